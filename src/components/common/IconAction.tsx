import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import { Label } from './Label';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Text under the icon; true repeats the label. */
  caption?: string | boolean;
  active?: boolean;
  disabled?: boolean;
  /** Gives it a backing of its own, for use over the viewport. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconAction({
  icon: Icon,
  label,
  caption,
  active,
  floating,
  style,
  ...pressable
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={active}
      {...pressable}
      style={({ pressed }) => [
        styles.action,
        !!caption && styles.captioned,
        floating && [styles.floating, { backgroundColor: palette.overlay }],
        floating && { borderColor: active ? palette.accent : palette.border },
        active && !floating && { backgroundColor: palette.accentTint },
        pressed && { backgroundColor: palette.pressed },
        pressable.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={20} color={active ? palette.accentText : palette.text} />
      {!!caption && (
        <Label variant="caption" tone={active ? 'accentText' : 'muted'} numberOfLines={1}>
          {caption === true ? label : caption}
        </Label>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  captioned: { minWidth: 52, minHeight: 52, paddingHorizontal: space.xs, gap: 3 },
  floating: { borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
