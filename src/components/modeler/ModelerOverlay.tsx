import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Banner } from '@/components/common/Banner';
import { Label } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import { polygonCount, type Mesh } from '@/mesh/mesh';
import { radius, space, usePalette } from '@/theme';
import type { ScreenBox } from './pickByBox';
import type { Modeler } from './useModeler';

function placeOf({ from, to }: ScreenBox): ViewStyle {
  return {
    left: Math.min(from[0], to[0]),
    top: Math.min(from[1], to[1]),
    width: Math.abs(to[0] - from[0]),
    height: Math.abs(to[1] - from[1]),
  };
}

function selectionNote({ selection, boxing, showsPreview }: Modeler): string {
  if (showsPreview) return 'Preview';
  if (selection.indices.length > 0) return `${selection.indices.length.toLocaleString()} selected`;
  return `${boxing ? 'Drag around' : 'Tap'} ${selection.mode}s to select`;
}

/** What the Modeler shows over the model: counts, the box being dragged, refusals and progress. */
export function ModelerOverlay({ mesh, modeler }: { mesh: Mesh; modeler: Modeler }): ReactElement {
  const palette = usePalette();
  const { box, boxSearch, session } = modeler;
  const count = polygonCount(mesh);
  const card = [styles.card, { backgroundColor: palette.overlay, borderColor: palette.border }];
  return (
    <>
      {box && (
        <View
          style={[
            styles.box,
            placeOf(box),
            { backgroundColor: palette.accentTint, borderColor: palette.accent },
          ]}
        />
      )}
      <View style={[card, styles.counts]}>
        <Label variant="label">{`${count.toLocaleString()} ${count === 1 ? 'polygon' : 'polygons'}`}</Label>
        <Label variant="caption" tone="muted">
          {selectionNote(modeler)}
        </Label>
      </View>
      {session.refusal !== null && (
        <View style={[styles.foot, styles.untouchable]}>
          <Banner kind="warning" message={session.refusal} />
        </View>
      )}
      {boxSearch.progress !== null && (
        <View style={[card, styles.foot, styles.search]}>
          <View style={styles.progress}>
            <Label variant="label">Selecting</Label>
            <ProgressBar fraction={boxSearch.progress} />
          </View>
          <ActionButton label="Cancel" variant="secondary" onPress={boxSearch.stop} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', borderWidth: 1, pointerEvents: 'none' },
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  counts: { position: 'absolute', left: space.sm, top: space.sm, pointerEvents: 'none' },
  foot: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
  untouchable: { pointerEvents: 'none' },
  search: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: space.xs },
});
