import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';

const GLYPH_SIZES = { row: 18, dialog: 22, page: 28 };
const TINT_ALPHA = '21';

interface Props {
  icon: LucideIcon;
  size: keyof typeof GLYPH_SIZES;
  tone?: 'accentText' | 'error';
}

/** An icon on a tint of its own colour. */
export function IconBadge({ icon: Icon, size, tone = 'accentText' }: Props): ReactElement {
  const colour = usePalette()[tone];
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colour + TINT_ALPHA }]}>
      <Icon size={GLYPH_SIZES[size]} color={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  row: { width: 36, height: 36, borderRadius: radius.sm },
  dialog: { width: 48, height: 48, borderRadius: radius.pill },
  page: { width: 72, height: 72, borderRadius: radius.pill },
});
