import { type Ref, useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  AppState,
  type LayoutChangeEvent,
  PixelRatio,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { acquireDevice } from '@/gpu/device';
import type { Size } from '@/types/geometry';
import { messageOf } from '@/utils/errors';

export interface GpuCanvasHandle {
  /** Draws once on the next frame, however often it is called before then. */
  redraw(): void;
}

export interface GpuCanvasProps {
  readonly ref?: Ref<GpuCanvasHandle>;
  /** Fills the target, whose format is the platform's preferred one (8 bits, not sRGB). */
  readonly draw: (device: GPUDevice, target: GPUTexture) => void;
  readonly style?: StyleProp<ViewStyle>;
}

type CanvasContext = GPUCanvasContext & { present?(): void };

interface CanvasDrawing {
  readonly onLayout: (event: LayoutChangeEvent) => void;
  /** Why nothing can be drawn. */
  readonly failure: string | null;
}

// With multisampling on top, a third pixel a point costs battery and shows nothing more.
const MAX_PIXEL_RATIO = 2;

function fitCanvas({ canvas }: CanvasContext, size: Size): void {
  const ratio = Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const width = Math.max(1, Math.round(size.width * ratio));
  const height = Math.max(1, Math.round(size.height * ratio));
  if (canvas.width !== width) canvas.width = width;
  if (canvas.height !== height) canvas.height = height;
}

/** What both hosts' canvases do: draw on demand, follow the layout and outlive a lost device. */
export function useCanvasDrawing(
  { ref, draw }: GpuCanvasProps,
  openContext: () => CanvasContext | null | undefined,
): CanvasDrawing {
  const [failure, setFailure] = useState<string | null>(null);
  const latest = useRef({ draw, openContext });
  const canvas = useRef({
    size: { width: 0, height: 0 } as Size,
    context: null as CanvasContext | null | undefined,
    device: null as GPUDevice | null,
    mounted: false,
    wanted: false,
    busy: false,
  }).current;

  const redraw = useCallback(() => {
    const drawFrame = async (): Promise<void> => {
      const device = await acquireDevice();
      canvas.wanted = false;
      const hidden = AppState.currentState === 'background' || !canvas.mounted;
      if (hidden || canvas.size.width === 0 || canvas.size.height === 0) return;
      const context = (canvas.context ??= latest.current.openContext());
      if (!context) return;
      fitCanvas(context, canvas.size);
      if (canvas.device !== device) {
        const format = navigator.gpu.getPreferredCanvasFormat();
        context.configure({ device, format, alphaMode: 'opaque' });
        canvas.device = device;
        void device.lost.then(redraw);
      }
      latest.current.draw(device, context.getCurrentTexture());
      context.present?.();
      setFailure(null);
      // One frame in flight: a slow GPU skips frames and does not trail the finger.
      await device.queue.onSubmittedWorkDone().catch(() => undefined);
    };

    canvas.wanted = true;
    if (canvas.busy) return;
    canvas.busy = true;
    requestAnimationFrame(async () => {
      try {
        await drawFrame();
      } catch (error) {
        canvas.wanted = false;
        setFailure(messageOf(error));
      }
      canvas.busy = false;
      if (canvas.wanted) redraw();
    });
  }, [canvas]);

  useImperativeHandle(ref, () => ({ redraw }), [redraw]);

  useEffect(() => {
    latest.current = { draw, openContext };
  });

  useEffect(() => {
    canvas.mounted = true;
    const subscription = AppState.addEventListener('change', redraw);
    return () => {
      canvas.mounted = false;
      subscription.remove();
    };
  }, [canvas, redraw]);

  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    canvas.size = nativeEvent.layout;
    redraw();
  };
  return { onLayout, failure };
}
