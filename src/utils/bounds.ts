import type { Bounds, Mat4, Vec3 } from '@/types/geometry';

export function unionOfBounds(a: Bounds | null, b: Bounds | null): Bounds | null {
  if (!a || !b) return a ?? b;
  return {
    min: a.min.map((value, axis) => Math.min(value, b.min[axis])) as Vec3,
    max: a.max.map((value, axis) => Math.max(value, b.max[axis])) as Vec3,
  };
}

export function sizeOfBounds({ min, max }: Bounds): Vec3 {
  return [max[0] - min[0], max[1] - min[1], max[2] - min[2]];
}

export function centreOfBounds({ min, max }: Bounds): Vec3 {
  return [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2, (min[2] + max[2]) / 2];
}

/** The exact box around points, three numbers each, after a matrix. */
export function boundsOfPoints(points: ArrayLike<number>, matrix: Mat4): Bounds | null {
  if (points.length === 0) return null;
  const min: Vec3 = [0, 0, 0];
  const max: Vec3 = [0, 0, 0];
  for (let axis = 0; axis < 3; axis++) {
    const x = matrix[axis];
    const y = matrix[4 + axis];
    const z = matrix[8 + axis];
    let low = Infinity;
    let high = -Infinity;
    for (let at = 0, end = points.length; at < end; at += 3) {
      const value = points[at] * x + points[at + 1] * y + points[at + 2] * z;
      if (value < low) low = value;
      if (value > high) high = value;
    }
    min[axis] = low + matrix[12 + axis];
    max[axis] = high + matrix[12 + axis];
  }
  return { min, max };
}
