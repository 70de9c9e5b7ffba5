import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePalette } from '@/theme';

interface Props {
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/**
 * The app's one native modal. It closes without an animation, because iOS refuses to present
 * the next modal or a system picker while one is still leaving.
 */
export function ModalLayer({ placement, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: placement }]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
