import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Canvas, type CanvasRef } from 'react-native-webgpu';
import { CanvasFailure } from './CanvasFailure';
import { type GpuCanvasProps, useCanvasDrawing } from './useCanvasDrawing';

export type { GpuCanvasHandle } from './useCanvasDrawing';

// A SurfaceView ignores screen transitions and clipping, and loses its picture when it is covered.
const ANDROID_SURFACE = { surfaceType: 'TextureView' } as const;

export function GpuCanvas(props: GpuCanvasProps): ReactElement {
  const canvas = useRef<CanvasRef>(null);
  const { onLayout, failure } = useCanvasDrawing(props, () => canvas.current?.getContext('webgpu'));
  return (
    <View style={props.style} onLayout={onLayout}>
      <Canvas ref={canvas} android={ANDROID_SURFACE} style={StyleSheet.absoluteFill} />
      {failure !== null && <CanvasFailure message={failure} />}
    </View>
  );
}
