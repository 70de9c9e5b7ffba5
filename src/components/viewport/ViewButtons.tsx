import Axis3d from 'lucide-react-native/icons/axis-3d';
import Focus from 'lucide-react-native/icons/focus';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/common/IconAction';
import { withDescendants } from '@/document/tree';
import { editor, useEditor } from '@/stores/editorStore';
import { cycleView, lookThroughCamera, useView } from '@/stores/viewStore';
import { space } from '@/theme';
import { selectionBounds } from './selectionBounds';
import { cameraInUse, frameView, shownScene } from './viewNavigation';
import type { ViewportLive } from './viewportActions';

function frameSelection({ props }: ViewportLive): void {
  const ids = withDescendants(editor.doc(), useEditor.getState().selectedIds);
  // A camera cannot frame itself.
  ids.delete(cameraInUse()?.nodeId ?? '');
  const bounds = selectionBounds(shownScene(), ids, props.cage);
  if (bounds) frameView(bounds);
}

export function ViewButtons({ live }: { readonly live: ViewportLive }): ReactElement {
  const hasCamera = useEditor(({ doc }) => Boolean(doc?.project.activeCameraId));
  const throughCamera = useView(view => view.throughCamera) && hasCamera;
  const name = useView(view => (throughCamera ? 'Camera' : view.name));
  return (
    <View style={styles.buttons}>
      <IconAction
        floating
        icon={Axis3d}
        label={`View: ${name}`}
        caption={name === 'Perspective' ? 'Persp' : name}
        onPress={cycleView}
      />
      <IconAction
        floating
        icon={Focus}
        label="Frame selection"
        onPress={() => frameSelection(live)}
      />
      <IconAction
        floating
        icon={Video}
        label="Look through camera"
        active={throughCamera}
        disabled={!hasCamera}
        onPress={() => lookThroughCamera(!throughCamera)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: space.sm, right: space.sm, gap: space.xs },
});
