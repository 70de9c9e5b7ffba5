import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

export function CanvasFailure({ message }: { readonly message: string }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Text role="alert">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
