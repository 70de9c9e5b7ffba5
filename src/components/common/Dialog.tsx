import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { radius, space, usePalette } from '@/theme';
import { ActionButton } from './ActionButton';
import { IconBadge } from './IconBadge';
import { Label } from './Label';
import { ModalLayer } from './ModalLayer';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  confirmLabel?: string;
  /** Without it the dialog has one button, which closes it. */
  onConfirm?: () => void;
  closeLabel?: string;
  onClose: () => void;
  /** Takes the place of onClose for a tap outside and Android's Back. */
  onDismiss?: () => void;
  children?: ReactNode;
}

const APPEAR = FadeIn.duration(120);

export function Dialog({
  visible = true,
  title,
  message,
  icon,
  destructive,
  confirmLabel = 'OK',
  onConfirm,
  closeLabel = onConfirm ? 'Cancel' : 'OK',
  onClose,
  onDismiss = onClose,
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  if (!visible) return null;
  return (
    <ModalLayer placement="center" onClose={onDismiss}>
      <Animated.View
        entering={APPEAR}
        style={[styles.dialog, { backgroundColor: palette.card, borderColor: palette.border }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {icon && (
            <IconBadge icon={icon} size="dialog" tone={destructive ? 'error' : 'accentText'} />
          )}
          <Label variant="heading" role="heading" style={styles.centred}>
            {title}
          </Label>
          {!!message && (
            <Label tone="muted" style={styles.centred}>
              {message}
            </Label>
          )}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <ActionButton
            label={closeLabel}
            variant="secondary"
            onPress={onClose}
            style={styles.button}
          />
          {onConfirm && (
            <ActionButton
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={onConfirm}
              style={styles.button}
            />
          )}
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 340,
    maxHeight: '88%',
    padding: space.xxl,
    gap: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  body: { gap: space.md },
  centred: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
