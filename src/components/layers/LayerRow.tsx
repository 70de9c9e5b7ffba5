import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { nodeIcon } from '@/components/scene/nodeIcon';
import { commitNode } from '@/components/scene/sceneActions';
import { useHold } from '@/hooks/useHold';
import { radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import type { Drop, LayerEntry } from './layerRows';

const DEEPEST_INDENT = 4;

interface Props extends LayerEntry {
  selected: boolean;
  dropSide: Drop['side'] | null;
  onSelect: () => void;
  onMenu: () => void;
  onFold: () => void;
  /** In rows from this one's top. */
  onDrag: (place: number) => void;
  /** Null if the drag was taken away. */
  onDrop: (place: number | null) => void;
}

export function LayerRow({
  node,
  depth,
  children,
  selected,
  dropSide,
  ...on
}: Props): ReactElement {
  const palette = usePalette();
  const hold = useHold(on.onMenu);
  const [dragging, setDragging] = useState(false);
  const drag = usePanGesture({
    runOnJS: true,
    // Less than a scroll view needs, so that the grip wins.
    minDistance: 2,
    onActivate: () => setDragging(true),
    onUpdate: ({ y }) => on.onDrag(y / TOUCH_TARGET),
    onDeactivate: ({ y, canceled }) => {
      setDragging(false);
      on.onDrop(canceled ? null : y / TOUCH_TARGET);
    },
  });
  const { name, hidden, locked } = node;
  const Icon = nodeIcon(node);
  return (
    <View
      style={[
        styles.row,
        selected && { backgroundColor: palette.accentTint },
        dragging && { backgroundColor: palette.pressed },
      ]}
    >
      <GestureDetector gesture={drag}>
        <View accessible role="button" aria-label={`Drag ${name}`} style={styles.grip}>
          <GripVertical size={16} color={palette.muted} />
        </View>
      </GestureDetector>
      <Pressable
        role="button"
        aria-label={`Select ${name}`}
        aria-selected={selected}
        accessibilityHint="Hold to rename or delete"
        onPress={on.onSelect}
        {...hold}
        style={({ pressed }) => [
          styles.title,
          { paddingLeft: space.md * Math.min(depth, DEEPEST_INDENT) },
          pressed && { backgroundColor: palette.pressed },
        ]}
      >
        <Icon size={18} color={selected ? palette.accentText : palette.muted} />
        <Label
          tone={selected ? 'accentText' : hidden ? 'muted' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Label>
      </Pressable>
      {children !== 'none' && (
        <IconAction
          icon={children === 'open' ? ChevronDown : ChevronRight}
          label={`${children === 'open' ? 'Fold' : 'Unfold'} ${name}`}
          onPress={on.onFold}
        />
      )}
      <IconAction
        icon={locked ? Lock : LockOpen}
        label={`${locked ? 'Unlock' : 'Lock'} ${name}`}
        active={locked}
        onPress={() => commitNode({ ...node, locked: !locked })}
      />
      <IconAction
        icon={hidden ? EyeOff : Eye}
        label={`${hidden ? 'Show' : 'Hide'} ${name}`}
        onPress={() => commitNode({ ...node, hidden: !hidden })}
      />
      {dropSide && (
        <View style={[styles.drop, styles[dropSide], { borderColor: palette.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: TOUCH_TARGET, flexDirection: 'row', borderRadius: radius.sm },
  grip: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  drop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  above: { borderTopWidth: 2 },
  below: { borderBottomWidth: 2 },
  into: { borderWidth: 2, borderRadius: radius.sm },
});
