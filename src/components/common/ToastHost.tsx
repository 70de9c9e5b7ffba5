import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type NoticeKind, type Notify, NotifyContext } from '@/contexts/NotifyContext';
import { space } from '@/theme';
import { Banner } from './Banner';

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 60;
const HEADER_CLEARANCE = 72;

interface Props {
  children: ReactNode;
  /** A message that stays, shown above any toast. */
  pinned?: ReactNode;
}

/** Shows the latest toast under the header. Touches pass through it. */
export function ToastHost({ children, pinned }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind?: NoticeKind } | null>(null);
  const notify = useCallback<Notify>((message, kind) => setToast({ message, kind }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = Math.max(SHORTEST_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <NotifyContext value={notify}>
      {children}
      <View style={[styles.stack, { top: insets.top + HEADER_CLEARANCE }]}>
        {pinned}
        {toast && (
          <View style={styles.toast}>
            <Banner {...toast} />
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
