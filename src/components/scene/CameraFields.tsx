import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/common/ActionButton';
import { Label } from '@/components/common/Label';
import { SliderField } from '@/components/common/SliderField';
import { RANGES } from '@/document/limits';
import type { CameraNode } from '@/document/model';
import { useDoc } from '@/stores/editorStore';
import { liveEdit, makeActiveCamera } from './sceneActions';

const USUAL_LENSES = { sliderMin: 12, sliderMax: 200 };

export function CameraFields({ node }: { node: CameraNode }): ReactElement {
  const active = useDoc().project.activeCameraId === node.id;
  return (
    <>
      <SliderField
        label="Focal length"
        unit="mm"
        value={node.camera.focalLength}
        {...RANGES.focalLength}
        {...USUAL_LENSES}
        {...liveEdit((focalLength: number) => ({
          ...node,
          camera: { ...node.camera, focalLength },
        }))}
      />
      {active ? (
        <Label variant="detail" tone="muted">
          This camera takes the render. Look through it to frame the shot.
        </Label>
      ) : (
        <ActionButton
          variant="secondary"
          icon={Video}
          label="Make active camera"
          onPress={() => makeActiveCamera(node.id)}
        />
      )}
    </>
  );
}
