import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { radius, space, usePalette } from '@/theme';
import { ActionButton } from './ActionButton';
import { Label } from './Label';
import { ProgressBar } from './ProgressBar';

interface Props {
  title: string;
  /** 0 to 1. Without it there is a spinner. */
  progress?: number | null;
  onCancel?: () => void;
}

// Touches are blocked at once, but quick work ends before anything shows.
const APPEAR = FadeIn.delay(200).duration(120);

/** Covers its parent, so it goes last in a screen. `useBusyTask` supplies its props. */
export function BusyOverlay({ title, progress = null, onCancel }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View testID="busy" aria-busy style={StyleSheet.absoluteFill}>
      <Animated.View entering={APPEAR} style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <View style={[styles.card, { backgroundColor: palette.card }]}>
          <Label variant="strong" aria-live="polite" style={styles.title}>
            {title}
          </Label>
          {progress === null ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <ProgressBar fraction={progress} />
          )}
          {onCancel && <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: 280, padding: space.xxl, gap: space.lg, borderRadius: radius.lg },
  title: { textAlign: 'center' },
});
