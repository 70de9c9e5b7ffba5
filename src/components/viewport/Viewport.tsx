import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewportProps } from './viewportProps';

export type { Gizmo, GizmoMode, ViewportProps } from './viewportProps';

export function Viewport({ children }: ViewportProps): ReactElement {
  return (
    <View testID="viewport" style={styles.viewport}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
