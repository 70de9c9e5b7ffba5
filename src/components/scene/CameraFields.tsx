import Eye from 'lucide-react-native/icons/eye';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/common/ActionButton';
import { SliderField } from '@/components/common/SliderField';
import { RANGES } from '@/document/limits';
import type { CameraNode } from '@/document/model';
import { useDoc } from '@/stores/editorStore';
import { lookThroughCamera, useView } from '@/stores/viewStore';
import { liveEdit, makeActiveCamera } from './sceneActions';

const USUAL_LENSES = { sliderMin: 12, sliderMax: 200 };

export function CameraFields({ node }: { node: CameraNode }): ReactElement {
  const active = useDoc().project.activeCameraId === node.id;
  const looking = useView(view => view.throughCamera);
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
        <ActionButton
          variant="secondary"
          icon={Eye}
          label={looking ? 'Leave the shot' : 'Frame the shot'}
          onPress={() => lookThroughCamera(!looking)}
        />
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
