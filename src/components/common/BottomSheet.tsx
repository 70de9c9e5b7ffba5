import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, usePalette } from '@/theme';
import { IconAction } from './IconAction';
import { Label } from './Label';
import { ModalLayer } from './ModalLayer';

interface Props {
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** Covers the sheet and the screen behind it, as a BusyOverlay does. */
  overlay?: ReactNode;
  children: ReactNode;
}

const RISE = FadeInDown.duration(160);

/** A modal sheet that scrolls. Fill it with ActionRows or fields. */
export function BottomSheet({
  visible = true,
  title,
  onClose,
  overlay,
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <ModalLayer placement="flex-end" onClose={onClose}>
      <Animated.View entering={RISE} style={[styles.sheet, { backgroundColor: palette.card }]}>
        <View style={styles.header}>
          <Label variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Label>
          <IconAction icon={X} label="Close" floating onPress={onClose} style={styles.close} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
      {overlay}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  close: { borderRadius: radius.pill },
  body: { paddingHorizontal: space.lg, gap: space.xs },
});
