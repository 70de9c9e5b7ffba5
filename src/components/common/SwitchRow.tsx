import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { DISABLED_OPACITY, radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import { Label } from './Label';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the target; the switch only shows the state. */
export function SwitchRow({ label, description, value, onChange, disabled }: Props): ReactElement {
  const palette = usePalette();
  // react-native-web colours the knob of a switch that is on through a prop of its own.
  const knob = { thumbColor: palette.thumb, activeThumbColor: palette.thumb };
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: palette.pressed },
        disabled && styles.disabled,
      ]}
    >
      <View style={styles.words}>
        <Label>{label}</Label>
        {!!description && (
          <Label variant="detail" tone="muted">
            {description}
          </Label>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: palette.muted, true: palette.accent }}
          {...knob}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
});
