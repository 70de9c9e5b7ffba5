import Group from 'lucide-react-native/icons/group';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { Pill } from '@/components/common/Pill';
import type { SceneNode } from '@/document/model';
import { editor } from '@/stores/editorStore';
import { space, TOUCH_TARGET } from '@/theme';
import { clamp } from '@/utils/math';
import { LayerMenu } from './LayerMenu';
import { LayerRow } from './LayerRow';
import { type Drop, dropAt } from './layerRows';
import { useLayers } from './useLayers';

// An import can hold thousands of nodes, and a virtual list cannot sit in the panel's scroll view.
const PAGE = 50;

/** Part of a row should show, as the sign that the list scrolls. */
export function LayersPanel({ visibleRows }: { visibleRows: number }): ReactElement {
  const layers = useLayers();
  const { rows, selected } = layers;
  const [several, setSeveral] = useState(false);
  const [drop, setDrop] = useState<Drop | null>(null);
  const [menuNode, setMenuNode] = useState<SceneNode | null>(null);
  const [extraRows, setExtraRows] = useState({ above: 0, below: 0 });

  const selectedRow = rows.findIndex(({ node }) => node === selected[0]);
  const pageStart = Math.floor(Math.max(0, selectedRow) / PAGE) * PAGE;
  const first = Math.max(0, pageStart - extraRows.above);
  const shown = rows.slice(first, pageStart + PAGE + extraRows.below);
  const showMore = (side: keyof typeof extraRows): void =>
    setExtraRows({ ...extraRows, [side]: extraRows[side] + PAGE });

  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);
  const height = visibleRows * TOUCH_TARGET;
  const selectedTop = (selectedRow - first + Number(first > 0)) * TOUCH_TARGET;
  const selectedId = selected[0]?.id;
  useEffect(() => {
    if (selectedId === undefined) return;
    const y = clamp(scrolled.current, selectedTop + TOUCH_TARGET - height, selectedTop);
    list.current?.scrollTo({ y, animated: false });
  }, [selectedId, selectedTop, height]);

  return (
    <View testID="layers">
      <View style={styles.actions}>
        <Pill label="Several" selected={several} onPress={() => setSeveral(!several)} />
        <Pill icon={Group} label="Group" disabled={selected.length === 0} onPress={layers.group} />
        {selected[0]?.kind === 'group' && (
          <Pill icon={Ungroup} label="Ungroup" onPress={layers.ungroup} />
        )}
      </View>
      {rows.length === 0 && <Label tone="muted">Nothing here yet. Press Add for a shape.</Label>}
      <ScrollView
        ref={list}
        nestedScrollEnabled
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        style={{ maxHeight: height }}
      >
        {first > 0 && <Pill label="Show earlier" onPress={() => showMore('above')} />}
        {shown.map((entry, row) => {
          const { id } = entry.node;
          const dropFor = (place: number): Drop | null =>
            dropAt(editor.committed(), shown, id, row + place);
          return (
            <LayerRow
              key={id}
              {...entry}
              selected={selected.includes(entry.node)}
              dropSide={drop?.row === row ? drop.side : null}
              onSelect={() => layers.select(id, several)}
              onMenu={() => setMenuNode(entry.node)}
              onFold={() => layers.toggleFold(id)}
              onDrag={place => {
                const next = dropFor(place);
                if (next?.row !== drop?.row || next?.side !== drop?.side) setDrop(next);
              }}
              onDrop={place => {
                const landing = place === null ? null : dropFor(place);
                setDrop(null);
                if (landing) layers.move(id, landing.parentId, landing.beforeId);
              }}
            />
          );
        })}
        {first + shown.length < rows.length && (
          <Pill label="Show more" onPress={() => showMore('below')} />
        )}
      </ScrollView>
      {menuNode && (
        <LayerMenu
          node={menuNode}
          onMoveOut={() => {
            const parent = editor.committed().nodes.get(menuNode.parentId ?? '');
            if (parent) layers.move(menuNode.id, parent.parentId, parent.id);
          }}
          onClose={() => setMenuNode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
