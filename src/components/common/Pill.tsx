import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import { Label } from './Label';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Pill({ label, selected, icon: Icon, ...pressable }: Props): ReactElement {
  const palette = usePalette();
  const tone = selected ? 'accentText' : 'muted';
  const fill = selected ? palette.accentTint : palette.card;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      {...pressable}
      style={[styles.target, pressable.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            {
              backgroundColor: pressed ? palette.pressed : fill,
              borderColor: selected ? palette.accent : palette.border,
            },
          ]}
        >
          {Icon && <Icon size={16} color={palette[tone]} />}
          <Label variant="label" tone={tone} numberOfLines={1}>
            {label}
          </Label>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
