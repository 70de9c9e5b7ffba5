import Aperture from 'lucide-react-native/icons/aperture';
import Brush from 'lucide-react-native/icons/brush';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Palette from 'lucide-react-native/icons/palette';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { AppendSheet } from '@/components/append/AppendSheet';
import { EditorLayout } from '@/components/common/EditorLayout';
import { HistoryActions } from '@/components/common/HistoryActions';
import { IconAction } from '@/components/common/IconAction';
import { AddSheet } from '@/components/scene/AddSheet';
import { GizmoModes } from '@/components/scene/GizmoModes';
import { ScenePanel } from '@/components/scene/ScenePanel';
import { useSceneEditor } from '@/components/scene/useSceneEditor';
import { Viewport } from '@/components/viewport/Viewport';
import type { ScreenProps } from '@/navigation/routes';
import { useDoc } from '@/stores/editorStore';

const headerRight = () => <HistoryActions />;

export function SceneScreen({ navigation }: ScreenProps<'Scene'>): ReactElement {
  const title = useDoc().project.name;
  const [sheet, setSheet] = useState<'add' | 'append' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const scene = useSceneEditor((route, nodeId) => navigation.navigate(route, { nodeId }));

  useLayoutEffect(() => navigation.setOptions({ title, headerRight }), [navigation, title]);

  const toolbar = (
    <>
      <IconAction icon={Plus} label="Add" caption onPress={() => setSheet('add')} />
      <IconAction
        icon={PencilRuler}
        label="Edit"
        caption
        onPress={() => scene.workOnMesh('Modeler')}
      />
      <IconAction
        icon={Palette}
        label="Material"
        caption
        onPress={() => scene.workOnMesh('Material')}
      />
      <IconAction icon={Brush} label="Paint" caption onPress={() => scene.workOnMesh('Paint')} />
      <IconAction
        icon={CloudSun}
        label="Environment"
        caption
        onPress={() => navigation.navigate('Environment')}
      />
      <IconAction
        icon={Aperture}
        label="Render"
        caption
        onPress={() => navigation.navigate('Render')}
      />
    </>
  );
  return (
    <EditorLayout
      toolbar={toolbar}
      panel={<ScenePanel selected={scene.selected} locked={scene.locked} />}
      overlay={
        sheet === 'append' ? (
          <AppendSheet onClose={closeSheet} />
        ) : (
          sheet && <AddSheet onAppend={() => setSheet('append')} onClose={closeSheet} />
        )
      }
    >
      <Viewport {...scene.viewport} showMarkers>
        {scene.viewport.gizmo && <GizmoModes value={scene.mode} onChange={scene.setMode} />}
      </Viewport>
    </EditorLayout>
  );
}
