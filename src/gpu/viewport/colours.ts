import type { Rgba } from '@/types/geometry';
import type { Backdrop } from './frame';

// Display colours: sRGB from 0 to 1.

export const DARK_BACKDROP: Backdrop = {
  top: [0.205, 0.215, 0.235],
  bottom: [0.115, 0.118, 0.128],
  grid: [0.62, 0.64, 0.68],
};
export const LIGHT_BACKDROP: Backdrop = {
  top: [0.9, 0.91, 0.93],
  bottom: [0.76, 0.775, 0.8],
  grid: [0.2, 0.22, 0.26],
};

/** Orange, since red, green and blue stand for the axes. */
export const SELECTION_COLOUR: Rgba = [1, 0.6, 0.12, 1];
export const HIGHLIGHT_COLOUR: Rgba = [1, 0.88, 0.3, 1];
export const CAGE_COLOUR: Rgba = [0.05, 0.06, 0.08, 0.9];
export const AXIS_COLOURS: readonly Rgba[] = [
  [0.96, 0.26, 0.33, 1],
  [0.45, 0.82, 0.18, 1],
  [0.2, 0.55, 1, 1],
];

export function wgslColour(colour: Rgba): string {
  return `vec4f(${colour.join(', ')})`;
}
