import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/stores/editorStore';
import { onRedrawRequest, useView } from '@/stores/viewStore';
import { GpuCanvas, type GpuCanvasHandle } from './GpuCanvas';
import { TouchSurface } from './TouchSurface';
import { useViewportDrawing } from './useViewportDrawing';
import { ViewButtons } from './ViewButtons';
import { viewportActions, type ViewportLive } from './viewportActions';
import type { ViewportProps } from './viewportProps';

export type { Gizmo, GizmoMode, ViewportProps } from './viewportProps';

/** The open project in 3D. It draws only when something changed and its screen is in front. */
export function Viewport(props: ViewportProps): ReactElement {
  const focused = useIsFocused();
  const canvas = useRef<GpuCanvasHandle>(null);
  const live = useRef<ViewportLive>({
    props,
    size: { width: 1, height: 1 },
    heldHandle: null,
  }).current;
  const actions = useMemo(() => viewportActions(live), [live]);
  const draw = useViewportDrawing(live);

  useLayoutEffect(() => {
    live.props = props;
  });

  // The stores are watched outside React, so that orbiting renders no component.
  const { outlinedIds, cage, gizmo, showMarkers } = props;
  useEffect(() => {
    if (!focused) return undefined;
    const redraw = (): void => canvas.current?.redraw();
    redraw();
    const stops = [useEditor.subscribe(redraw), useView.subscribe(redraw), onRedrawRequest(redraw)];
    return () => stops.forEach(stop => stop());
  }, [focused, draw, outlinedIds, cage, gizmo, showMarkers]);

  return (
    <View
      testID="viewport"
      style={styles.viewport}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && height > 0) live.size = { width, height };
      }}
    >
      <GpuCanvas ref={canvas} draw={draw} style={StyleSheet.absoluteFill} />
      <TouchSurface actions={actions} />
      <ViewButtons live={live} />
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
