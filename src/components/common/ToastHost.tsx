import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type NoticeKind,
  type Notify,
  NotifyContext,
  type ToastAction,
} from '@/contexts/NotifyContext';
import { space } from '@/theme';
import { Banner } from './Banner';
import { Pill } from './Pill';

const SHORTEST_MS = 3000;
const WITH_ACTION_MS = 8000;
const READING_MS_PER_CHARACTER = 60;
const HEADER_CLEARANCE = 72;

interface Props {
  children: ReactNode;
  /** A message that stays, shown above any toast. */
  pinned?: ReactNode;
}

/** Shows the latest toast under the header. Touches pass through one that has no action. */
export function ToastHost({ children, pinned }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    message: string;
    kind?: NoticeKind;
    action?: ToastAction;
  } | null>(null);
  const notify = useCallback<Notify>(
    (message, kind, action) => setToast({ message, kind, action }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = Math.max(
      toast.action ? WITH_ACTION_MS : SHORTEST_MS,
      toast.message.length * READING_MS_PER_CHARACTER,
    );
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  const act = (): void => {
    setToast(null);
    if (action?.isAvailable()) action.run();
  };

  return (
    <NotifyContext value={notify}>
      {children}
      <View style={[styles.stack, { top: insets.top + HEADER_CLEARANCE }]}>
        {pinned}
        {toast && (
          <View style={!action && styles.toast}>
            <Banner message={toast.message} kind={toast.kind}>
              {action && <Pill label={action.label} selected onPress={act} />}
            </Banner>
          </View>
        )}
      </View>
    </NotifyContext>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: { pointerEvents: 'none' },
});
