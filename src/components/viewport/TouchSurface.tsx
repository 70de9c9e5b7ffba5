import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  type GestureTouchEvent,
  usePanGesture,
} from 'react-native-gesture-handler';
import { createTouchRecognizer, type TouchActions } from './touchRecognizer';
import { useMouseNavigation } from './useMouseNavigation';

export function TouchSurface({ actions }: { readonly actions: TouchActions }): ReactElement {
  const recognizer = useMemo(() => createTouchRecognizer(actions), [actions]);
  useEffect(() => recognizer.cancel, [recognizer]);
  // The pan only claims the touches from other views; the recognizer reads the fingers itself.
  const config = useMemo(
    () => ({
      runOnJS: true,
      onTouchesDown: (event: GestureTouchEvent) => recognizer.down(event.changedTouches),
      onTouchesMove: (event: GestureTouchEvent) => recognizer.move(event.changedTouches),
      onTouchesUp: (event: GestureTouchEvent) => recognizer.up(event.changedTouches),
      onTouchesCancel: () => recognizer.cancel(),
    }),
    [recognizer],
  );
  const gesture = usePanGesture(config);
  const surface = useMouseNavigation(actions);
  return (
    <View ref={surface} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="3D view. Drag to orbit, pinch to zoom, and pan with two fingers."
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}
