import { type ReactElement, type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { space, usePalette } from '@/theme';

interface Props {
  /** The viewport, or whatever takes the free space. */
  children: ReactNode;
  /** Captioned IconActions, spread along the bottom. They scroll if they do not fit. */
  toolbar?: ReactNode;
  /** A FoldingPanel: under the viewport on an upright phone, at its side when wide. */
  panel?: ReactNode;
  /** Covers everything, as a BusyOverlay does. */
  overlay?: ReactNode;
}

/** The frame of every editing screen. It keeps clear of the safe areas and the keyboard. */
export function EditorLayout({ children, toolbar, panel, overlay }: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const { left, right, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // The screen reaches the window's bottom, so what is left above it is the header.
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeaderHeight(height - nativeEvent.layout.height)}
      style={[styles.fill, { backgroundColor: palette.card }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        <View style={[styles.fill, { marginLeft: left, marginRight: right, marginBottom: bottom }]}>
          <View style={[styles.fill, wide && styles.sideBySide]}>
            <View style={[styles.stage, { backgroundColor: palette.page }]}>{children}</View>
            {panel}
          </View>
          {!!toolbar && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              style={[styles.toolbar, { borderColor: palette.border }]}
              contentContainerStyle={[styles.tools, wide && styles.gathered]}
            >
              {toolbar}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 1, minHeight: 80, overflow: 'hidden' },
  toolbar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  tools: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-around', padding: space.xs },
  gathered: { justifyContent: 'center', gap: space.lg },
});
