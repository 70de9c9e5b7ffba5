import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useUnwrapping } from '@/stores/strokeQueue';
import { radius, space, usePalette } from '@/theme';

/** Says why paint is late on a large model. It takes no touches, so the stroke carries on. */
export function UnwrapProgress(): ReactElement | null {
  const palette = usePalette();
  const progress = useUnwrapping(state => state.progress);
  if (progress === null) return null;
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <Label variant="label">Preparing the surface for paint…</Label>
      <ProgressBar fraction={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
