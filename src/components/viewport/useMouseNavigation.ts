import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';
import type { TouchActions } from './touchRecognizer';

/** Only the browser has a wheel: see the .web file. */
export function useMouseNavigation(_actions: TouchActions): Ref<ComponentRef<typeof View>> {
  return null;
}
