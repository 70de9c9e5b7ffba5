import { type ReactElement, useLayoutEffect } from 'react';
import { EditorLayout } from '@/components/common/EditorLayout';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { HistoryActions } from '@/components/common/HistoryActions';
import { PillRow } from '@/components/common/PillRow';
import { MaterialFields } from '@/components/material/MaterialFields';
import { Viewport } from '@/components/viewport/Viewport';
import { useMaterialEditor } from '@/hooks/useMaterialEditor';
import type { ScreenProps } from '@/navigation/routes';
import { editor } from '@/stores/editorStore';

const headerRight = (): ReactElement => <HistoryActions />;

export function MaterialScreen({ navigation, route }: ScreenProps<'Material'>): ReactElement {
  const { objectName, materials, slot, chooseSlot, preview } = useMaterialEditor(
    route.params.nodeId,
  );
  useLayoutEffect(() => navigation.setOptions({ headerRight }), [navigation]);

  const panel = objectName !== null && (
    <FoldingPanel title={objectName}>
      {materials.length > 1 && (
        <PillRow
          options={materials.map(({ name }, value) => ({ value, label: name }))}
          value={slot}
          onChange={chooseSlot}
        />
      )}
      <MaterialFields
        material={materials[slot] ?? materials[0]}
        onChange={preview}
        onCommit={editor.commitPreview}
      />
    </FoldingPanel>
  );
  return (
    <EditorLayout panel={panel}>
      <Viewport />
    </EditorLayout>
  );
}
