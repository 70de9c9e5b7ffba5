import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editor, useEditor } from '@/stores/editorStore';
import { IconAction } from './IconAction';

/** Undo and Redo for a header's right side, then any actions of the screen's own. */
export function HistoryActions({ children }: { children?: ReactNode }): ReactElement {
  const canUndo = useEditor(state => state.canUndo);
  const canRedo = useEditor(state => state.canRedo);
  return (
    <View style={styles.row}>
      <IconAction icon={Undo} label="Undo" disabled={!canUndo} onPress={() => editor.undo()} />
      <IconAction icon={Redo} label="Redo" disabled={!canRedo} onPress={() => editor.redo()} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
