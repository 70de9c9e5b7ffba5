import { add, angleBetween, scale, unit } from '@/mesh/vectors';
import type { Vec3 } from '@/types/geometry';
import { clamp } from '@/utils/math';

export interface SurfacePoint {
  readonly position: Vec3;
  readonly normal: Vec3;
}

// The weights below are 0 / 0 for a flat edge, and the normals cancel for a knife edge.
const LEAST_ANGLE = 1e-3;

/**
 * A cross-section of a bevel, ends included, that leaves each end towards the apex. It is an evenly
 * divided circular arc, sheared as the three points are, so it also fits a mitre.
 */
export function arcBetween(
  from: SurfacePoint,
  apex: Vec3,
  to: SurfacePoint,
  segments: number,
): SurfacePoint[] {
  const turn = clamp(angleBetween(from.normal, to.normal), LEAST_ANGLE, Math.PI - LEAST_ANGLE);
  const weightAt = (angle: number) => (Math.sin(angle / 2) / Math.sin(turn / 2)) ** 2;
  return Array.from({ length: segments + 1 }, (_, step) => {
    const angle = (turn * step) / segments;
    const [ofFrom, ofTo] = [weightAt(turn - angle), weightAt(angle)];
    const ends = add(scale(from.position, ofFrom), to.position, ofTo);
    return {
      position: add(ends, apex, 1 - ofFrom - ofTo),
      normal: unit(add(scale(from.normal, Math.sin(turn - angle)), to.normal, Math.sin(angle))),
    };
  });
}
