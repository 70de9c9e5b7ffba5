import type { Vec3 } from '@/types/geometry';

// wgpu-matrix allocates a typed array for each result, which is slow on Hermes, and it normalises
// anything under 0.01 mm to zero. Tools need plain tuples that work at every scale.

export function add(a: Vec3, b: Vec3, scaleOfB = 1): Vec3 {
  return [a[0] + b[0] * scaleOfB, a[1] + b[1] * scaleOfB, a[2] + b[2] * scaleOfB];
}

export function subtract(a: Vec3, b: Vec3): Vec3 {
  return add(a, b, -1);
}

export function scale(a: Vec3, factor: number): Vec3 {
  return [a[0] * factor, a[1] * factor, a[2] * factor];
}

export function mix(a: Vec3, b: Vec3, fraction: number): Vec3 {
  return add(a, subtract(b, a), fraction);
}

export function mean(vectors: readonly Vec3[]): Vec3 {
  return vectors.reduce<Vec3>((sum, vector) => add(sum, vector, 1 / vectors.length), [0, 0, 0]);
}

export function dot(a: Vec3, b: Vec3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vec3, b: Vec3): Vec3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function lengthOf(a: Vec3): number {
  return Math.sqrt(dot(a, a));
}

/** Zero stays zero. */
export function unit(a: Vec3): Vec3 {
  return scale(a, 1 / (lengthOf(a) || 1));
}

export function angleBetween(a: Vec3, b: Vec3): number {
  return Math.atan2(lengthOf(cross(a, b)), dot(a, b));
}
