import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { CanvasFailure } from './CanvasFailure';
import { type GpuCanvasProps, useCanvasDrawing } from './useCanvasDrawing';

export type { GpuCanvasHandle } from './useCanvasDrawing';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function GpuCanvas(props: GpuCanvasProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { onLayout, failure } = useCanvasDrawing(
    props,
    () => canvas.current?.getContext('webgpu') as GPUCanvasContext | null,
  );
  return (
    <View style={props.style} onLayout={onLayout}>
      <canvas ref={canvas} style={FILL} />
      {failure !== null && <CanvasFailure message={failure} />}
    </View>
  );
}
