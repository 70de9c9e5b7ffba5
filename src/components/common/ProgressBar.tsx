import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';
import { clamp } from '@/utils/math';

export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const palette = usePalette();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.control }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
