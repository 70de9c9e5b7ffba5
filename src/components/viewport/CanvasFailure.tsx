import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { space, usePalette } from '@/theme';

export function CanvasFailure({ message }: { readonly message: string }): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="alert"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: palette.page }]}
    >
      <Label variant="strong">The picture cannot be drawn</Label>
      <Label tone="muted" style={styles.message}>
        {message}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xxxl },
  message: { textAlign: 'center' },
});
