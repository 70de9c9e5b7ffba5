import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { Pill } from '@/components/common/Pill';
import { editor, useEditor } from '@/stores/editorStore';
import { radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import { nodeIcon } from './nodeIcon';
import { outlineOf, type OutlineRow } from './sceneQueries';

// An import can hold thousands of nodes, and a virtual list cannot sit in the panel's scroll view.
const PAGE = 50;
const DEEPEST_INDENT = 6;

function Row({ node, depth }: OutlineRow): ReactElement {
  const palette = usePalette();
  const selected = useEditor(state => state.selectedIds.includes(node.id));
  const tone = selected ? 'accentText' : 'text';
  const Icon = nodeIcon(node);
  return (
    <Pressable
      role="button"
      aria-label={`Select ${node.name}`}
      aria-selected={selected}
      onPress={() => editor.select([node.id])}
      style={({ pressed }) => [
        styles.row,
        { paddingLeft: space.sm + space.lg * Math.min(depth, DEEPEST_INDENT) },
        selected && { backgroundColor: palette.accentTint },
        pressed && { backgroundColor: palette.pressed },
      ]}
    >
      <Icon size={18} color={selected ? palette.accentText : palette.muted} />
      <Label tone={tone} numberOfLines={1} style={styles.name}>
        {node.name}
      </Label>
      {node.hidden && <EyeOff size={16} color={palette.muted} aria-label="Hidden" />}
      {node.locked && <Lock size={16} color={palette.muted} aria-label="Locked" />}
    </Pressable>
  );
}

export function ObjectList(): ReactElement {
  const doc = useEditor(state => state.committed);
  const [shown, setShown] = useState(PAGE);
  const rows = useMemo(() => (doc ? outlineOf(doc) : []), [doc]);
  return (
    <View>
      {rows.length === 0 && <Label tone="muted">Nothing here yet. Press Add for a shape.</Label>}
      {rows.slice(0, shown).map(row => (
        <Row key={row.node.id} {...row} />
      ))}
      {rows.length > shown && <Pill label="Show more" onPress={() => setShown(shown + PAGE)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.sm,
    borderRadius: radius.sm,
  },
  name: { flex: 1 },
});
