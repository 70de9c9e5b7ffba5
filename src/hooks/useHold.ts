import { useRef } from 'react';
import type { PressableProps } from 'react-native';

/**
 * A Pressable's props for a long press. A browser turns the lifting finger into a click on
 * whatever has opened under it meanwhile, so that click is stopped.
 */
export function useHold(action: () => void): Pick<PressableProps, 'onLongPress' | 'onTouchEnd'> {
  const held = useRef(false);
  return {
    onLongPress() {
      held.current = true;
      action();
    },
    onTouchEnd(event) {
      if (held.current) event.preventDefault();
      held.current = false;
    },
  };
}
