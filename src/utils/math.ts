import { mat4d as mat4, quatd as quat, vec3d as vec3 } from 'wgpu-matrix';
import type { Mat4, Quat, Transform, Vec3 } from '@/types/geometry';

// Double precision, so that a 2 mm part stays exact in a 20 m scene.
export { mat4, quat, vec3 };

export const IDENTITY_TRANSFORM: Transform = {
  position: [0, 0, 0],
  rotation: [0, 0, 0, 1],
  scale: [1, 1, 1],
};
export const IDENTITY_MATRIX: Mat4 = mat4.identity();

export function asVec3(values: ArrayLike<number>, start = 0): Vec3 {
  return [values[start], values[start + 1], values[start + 2]];
}

export function asQuat(values: ArrayLike<number>): Quat {
  return [values[0], values[1], values[2], values[3]];
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function composeMatrix({ position, rotation, scale }: Transform): Mat4 {
  const matrix = mat4.fromQuat(rotation);
  return mat4.setTranslation(mat4.scale(matrix, scale, matrix), position, matrix);
}

/** The nearest position, rotation and scale. Shear is lost, and a mirror goes to the X scale. */
export function decomposeMatrix(matrix: Mat4): Transform {
  const scale = asVec3(mat4.getScaling(matrix));
  if (mat4.determinant(matrix) < 0) scale[0] = -scale[0];
  const axes = mat4.scale(
    matrix,
    scale.map(factor => (factor === 0 ? 0 : 1 / factor)),
  );
  const rotation = asQuat(quat.normalize(quat.fromMat(axes)));
  return { position: asVec3(matrix, 12), rotation, scale };
}

/** The rotation that points −Z along a direction, as cameras and lights look, keeping +Y up. */
export function rotationLookingAlong(direction: Vec3): Quat {
  const yaw = Math.atan2(-direction[0], -direction[2]);
  const pitch = Math.atan2(direction[1], Math.hypot(direction[0], direction[2]));
  return asQuat(quat.fromEuler(pitch, yaw, 0, 'yxz'));
}
