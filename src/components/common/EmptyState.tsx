import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconBadge } from './IconBadge';
import { Label } from './Label';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  failed?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, failed, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconBadge icon={icon} size="page" tone={failed ? 'error' : 'accentText'} />
      <Label variant="title" role="heading" style={styles.words}>
        {title}
      </Label>
      {!!message && (
        <Label tone="muted" style={styles.words}>
          {message}
        </Label>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  words: { textAlign: 'center', maxWidth: 320 },
  actions: { minWidth: 200, marginTop: space.sm, gap: space.md },
});
