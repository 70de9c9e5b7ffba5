import type { Stroke } from '@/gpu/viewport/frame';
import type { Rgba, Vec2 } from '@/types/geometry';

const HALO: Rgba = [0, 0, 0, 0.3];
const HALO_WIDTH = 2;
const CIRCLE_STEPS = 24;

export function polyline(path: readonly Vec2[], width: number, colour: Rgba): Stroke[] {
  return path
    .slice(1)
    .map((to, index) => ({ from: path[index], to, width, colour, shape: 'line' }));
}

export function dot(centre: Vec2, diameter: number, colour: Rgba): Stroke {
  return { from: centre, to: centre, width: diameter, colour, shape: 'line' };
}

export function circlePath([x, y]: Vec2, radius: number, steps = CIRCLE_STEPS): Vec2[] {
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / steps;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

/** A dark edge under the strokes keeps them legible over a model of any colour. */
export function withHalo(strokes: readonly Stroke[]): Stroke[] {
  const halo = strokes.map(each => ({ ...each, width: each.width + HALO_WIDTH, colour: HALO }));
  return [...halo, ...strokes];
}
