import { type ReactElement, useLayoutEffect } from 'react';
import { EditorLayout } from '@/components/common/EditorLayout';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { HistoryActions } from '@/components/common/HistoryActions';
import { BrushFields } from '@/components/paint/BrushFields';
import { MapPills } from '@/components/paint/MapPills';
import { UnwrapProgress } from '@/components/paint/UnwrapProgress';
import { usePaintTool } from '@/components/paint/usePaintTool';
import { Viewport } from '@/components/viewport/Viewport';
import type { ScreenProps } from '@/navigation/routes';

const headerRight = (): ReactElement => <HistoryActions />;

export function PaintScreen({ navigation, route }: ScreenProps<'Paint'>): ReactElement {
  const tool = usePaintTool(route.params.nodeId);
  useLayoutEffect(() => navigation.setOptions({ headerRight }), [navigation]);

  const panel = (
    <FoldingPanel title="Brush">
      <BrushFields />
    </FoldingPanel>
  );
  return (
    <EditorLayout panel={panel} toolbar={<MapPills />}>
      <Viewport tool={tool}>
        <UnwrapProgress />
      </Viewport>
    </EditorLayout>
  );
}
