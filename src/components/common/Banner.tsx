import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoticeKind } from '@/contexts';
import { radius, space, usePalette } from '@/theme';
import { Label } from './Label';

const LOOKS = {
  info: { Icon: Info, tone: 'info' },
  success: { Icon: CircleCheck, tone: 'accentText' },
  warning: { Icon: TriangleAlert, tone: 'warning' },
  error: { Icon: CircleAlert, tone: 'error' },
} as const;

interface Props {
  message: string;
  kind?: NoticeKind;
  /** An action beside the message. */
  children?: ReactNode;
}

export function Banner({ message, kind = 'info', children }: Props): ReactElement {
  const palette = usePalette();
  const { Icon, tone } = LOOKS[kind];
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: palette.card, borderColor: palette[tone] }]}
    >
      <Icon size={20} color={palette[tone]} />
      <Label variant="label" style={styles.message}>
        {message}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderLeftWidth: 4,
  },
  message: { flex: 1 },
});
