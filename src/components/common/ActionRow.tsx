import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, radius, space, usePalette } from '@/theme';
import { IconBadge } from './IconBadge';
import { Label } from './Label';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  description?: string;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function ActionRow({
  icon,
  label,
  description,
  selected,
  destructive,
  ...pressable
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      {...pressable}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: palette.pressed },
        pressable.disabled && styles.disabled,
      ]}
    >
      <IconBadge icon={icon} size="row" tone={destructive ? 'error' : 'accentText'} />
      <View style={styles.words}>
        <Label tone={destructive ? 'error' : 'text'}>{label}</Label>
        {!!description && (
          <Label variant="detail" tone="muted">
            {description}
          </Label>
        )}
      </View>
      {selected && <Check size={20} color={palette.accentText} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
