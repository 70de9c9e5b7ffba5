import ImageOff from 'lucide-react-native/icons/image-off';
import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactElement, useLayoutEffect } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { BusyOverlay } from '@/components/common/BusyOverlay';
import { ColourPicker } from '@/components/common/ColourPicker';
import { EditorLayout } from '@/components/common/EditorLayout';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { HistoryActions } from '@/components/common/HistoryActions';
import { SliderField } from '@/components/common/SliderField';
import { Viewport } from '@/components/viewport/Viewport';
import { useEnvironmentEditor } from '@/hooks/useEnvironmentEditor';
import type { ScreenProps } from '@/navigation/routes';
import { editor } from '@/stores/editorStore';

const headerRight = (): ReactElement => <HistoryActions />;

export function EnvironmentScreen({ navigation }: ScreenProps<'Environment'>): ReactElement {
  const { environment, busy, preview, pickImage, removeImage } = useEnvironmentEditor();
  const { image } = environment;
  useLayoutEffect(() => navigation.setOptions({ headerRight }), [navigation]);

  const panel = (
    <FoldingPanel title="Sky">
      <ActionRow
        icon={Mountain}
        label="Choose HDR image"
        description={
          image
            ? `Using a ${image.width} × ${image.height} image`
            : 'A lat-long .hdr file that lights the render'
        }
        onPress={pickImage}
      />
      <SliderField
        label="Intensity"
        min={0}
        max={1000}
        sliderMax={5}
        value={environment.intensity}
        onChange={intensity => preview({ intensity })}
        onCommit={editor.commitPreview}
      />
      {image ? (
        <>
          <SliderField
            label="Rotation"
            unit="°"
            min={-180}
            max={180}
            value={environment.rotation}
            onChange={rotation => preview({ rotation })}
            onCommit={editor.commitPreview}
          />
          <ActionRow icon={ImageOff} label="Remove image" destructive onPress={removeImage} />
        </>
      ) : (
        <ColourPicker
          label="Sky colour"
          value={environment.color}
          onChange={color => preview({ color })}
          onCommit={editor.commitPreview}
        />
      )}
    </FoldingPanel>
  );
  return (
    <EditorLayout panel={panel} overlay={busy && <BusyOverlay {...busy} />}>
      <Viewport />
    </EditorLayout>
  );
}
