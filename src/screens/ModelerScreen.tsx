import Box from 'lucide-react-native/icons/box';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { HistoryActions } from '@/components/common/HistoryActions';
import { Pill } from '@/components/common/Pill';
import { MeshEditor } from '@/components/modeler/MeshEditor';
import { meshNode } from '@/document/edit';
import type { ScreenProps } from '@/navigation/routes';
import { editor, useDoc } from '@/stores/editorStore';
import { space } from '@/theme';

export function ModelerScreen({ navigation, route }: ScreenProps<'Modeler'>): ReactElement {
  const node = meshNode(useDoc(), route.params.nodeId);
  const title = node?.name ?? 'Modeler';

  useLayoutEffect(() => {
    const finish = () => {
      // Done keeps what is on screen, where going back drops a tool that was not applied.
      editor.commitPreview();
      navigation.goBack();
    };
    const headerRight = () => (
      <HistoryActions>
        <View style={styles.done}>
          <Pill label="Done" selected onPress={finish} />
        </View>
      </HistoryActions>
    );
    navigation.setOptions({ title, headerRight });
  }, [navigation, title]);

  if (node) return <MeshEditor node={node} />;
  return (
    <EmptyState
      icon={Box}
      title="This object was undone"
      message="Redo brings it back, or press Done to return to the scene."
    />
  );
}

const styles = StyleSheet.create({ done: { marginHorizontal: space.sm } });
