import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, radius, space, usePalette } from '@/theme';
import { Label } from './Label';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'control', ink: 'text' },
  danger: { fill: 'danger', ink: 'onDanger' },
} as const;

// A number still being typed commits on blur, which a phone's buttons do not cause by themselves.
const endTyping = Platform.OS === 'web' ? undefined : () => Keyboard.dismiss();

interface Props {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ActionButton({
  label,
  icon: Icon,
  variant = 'primary',
  style,
  ...pressable
}: Props): ReactElement {
  const palette = usePalette();
  const { fill, ink } = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={endTyping}
      {...pressable}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: palette[fill] },
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
        style,
      ]}
    >
      {Icon && <Icon size={18} color={palette[ink]} />}
      <Label variant="strong" tone={ink} style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: DISABLED_OPACITY },
});
