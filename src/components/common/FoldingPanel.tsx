import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import PanelRightOpen from 'lucide-react-native/icons/panel-right-open';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { space, TOUCH_TARGET, usePalette } from '@/theme';
import { IconAction } from './IconAction';
import { Label } from './Label';

const PHONE_HEIGHT_SHARE = 0.3;

interface Props {
  title: string;
  /** Applies below the viewport only: a docked panel starts open. */
  initiallyFolded?: boolean;
  /** Stays in view under the scrolling content, as for Apply and Cancel. */
  footer?: ReactNode;
  /** Beside the title while the panel is open. */
  tabs?: ReactNode;
  children: ReactNode;
}

/** The `panel` of an EditorLayout. Its content scrolls. */
export function FoldingPanel({
  title,
  initiallyFolded,
  footer,
  tabs,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const [folded, setFolded] = useState(!wide && !!initiallyFolded);
  const toggle = (): void => setFolded(!folded);
  const toggleLabel = `${folded ? 'Unfold' : 'Fold'} panel`;
  const surface = { backgroundColor: palette.card, borderColor: palette.border };

  if (wide && folded) {
    return (
      <View style={[styles.rail, surface]}>
        <IconAction icon={PanelRightOpen} label={toggleLabel} onPress={toggle} />
      </View>
    );
  }

  const Chevron = folded ? ChevronUp : ChevronDown;
  const Glyph = wide ? PanelRightClose : Chevron;
  return (
    <View testID="panel" style={[wide ? styles.docked : styles.below, surface]}>
      <View style={styles.top}>
        {!folded && !!tabs && <View style={styles.tabs}>{tabs}</View>}
        <Pressable
          role="button"
          aria-label={toggleLabel}
          aria-expanded={!folded}
          onPress={toggle}
          style={({ pressed }) => [styles.header, pressed && { backgroundColor: palette.pressed }]}
        >
          <Label variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Label>
          <Glyph size={20} color={palette.muted} />
        </Pressable>
      </View>
      {!folded && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={!wide && { maxHeight: height * PHONE_HEIGHT_SHARE }}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  below: { flexShrink: 1, borderTopWidth: 1 },
  docked: { width: 320, borderLeftWidth: 1 },
  rail: { padding: space.xs, borderLeftWidth: 1 },
  top: { flexDirection: 'row' },
  tabs: { paddingLeft: space.lg },
  header: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
