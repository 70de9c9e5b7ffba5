import type { Quat, Vec3 } from '@/types/geometry';
import { asQuat, clamp, mat4, quat, toDegrees, toRadians } from './math';

// Degrees about X, Y and Z. Y is outermost, so a turn about the upright axis reads as one number.

export function rotationFromAngles([x, y, z]: Vec3): Quat {
  return asQuat(quat.fromEuler(toRadians(x), toRadians(y), toRadians(z), 'yxz'));
}

export function anglesOfRotation(rotation: Quat): Vec3 {
  const matrix = mat4.fromQuat(rotation);
  const sinX = clamp(-matrix[9], -1, 1);
  // Looking straight up or down, Y and Z turn about the same line: Y takes it all.
  const upright = Math.abs(sinX) > 1 - 1e-12;
  const y = upright ? Math.atan2(-matrix[2], matrix[0]) : Math.atan2(matrix[8], matrix[10]);
  const z = upright ? 0 : Math.atan2(matrix[1], matrix[5]);
  return [toDegrees(Math.asin(sinX)), toDegrees(y), toDegrees(z)];
}
