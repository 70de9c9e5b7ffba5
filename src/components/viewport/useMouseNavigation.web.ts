import { type ComponentRef, type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import type { Vec2 } from '@/types/geometry';
import type { TouchActions } from './touchRecognizer';

const ZOOM_PER_PIXEL = 0.0015;
const PIXELS_PER_LINE = 32;
// A trackpad's pinch comes as a wheel with the control key, in much smaller steps.
const TRACKPAD_PINCH_GAIN = 6;
const RIGHT_OR_MIDDLE_BUTTON = 0b110;
const PAUSE_MS = 300;

/** The wheel zooms at the pointer, and the right or middle button pans. */
export function useMouseNavigation(actions: TouchActions): Ref<ComponentRef<typeof View>> {
  const surface = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    let pause: ReturnType<typeof setTimeout> | undefined;

    const pinch = (event: MouseEvent, [x, y]: Vec2, factor: number): void => {
      const { left, top } = element.getBoundingClientRect();
      const to: Vec2 = [event.clientX - left, event.clientY - top];
      actions.pinch([to[0] - x, to[1] - y], to, factor);
      clearTimeout(pause);
      pause = setTimeout(actions.finish, PAUSE_MS);
    };
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const pixels = event.deltaY * (event.deltaMode === 0 ? 1 : PIXELS_PER_LINE);
      const gain = event.ctrlKey ? TRACKPAD_PINCH_GAIN : 1;
      pinch(event, [0, 0], Math.exp(-pixels * gain * ZOOM_PER_PIXEL));
    };
    const pan = (event: MouseEvent): void => {
      if (event.buttons & RIGHT_OR_MIDDLE_BUTTON) {
        pinch(event, [event.movementX, event.movementY], 1);
      }
    };

    const listeners = new AbortController();
    const options = { signal: listeners.signal, passive: false };
    element.addEventListener('wheel', zoom, options);
    element.addEventListener('pointermove', pan, options);
    element.addEventListener('contextmenu', event => event.preventDefault(), options);
    return () => listeners.abort();
  }, [actions]);
  return surface;
}
