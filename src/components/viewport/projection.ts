import type { Ray, Vec2, Vec3 } from '@/types/geometry';
import { asVec3, mat4, vec3 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import type { ViewportTouch, ViewportView } from './viewportTool';

const clipToWorld = memoByIdentity((view: ViewportView) => mat4.inverse(view.viewProjection));

/** Layout points from the top left, then a depth that is within 0 to 1 only for what is in range. */
export function projectPoint(view: ViewportView, point: Vec3): Vec3 {
  const clip = vec3.transformMat4(point, view.viewProjection);
  return [((clip[0] + 1) / 2) * view.width, ((1 - clip[1]) / 2) * view.height, clip[2]];
}

export function isInRange([, , depth]: Vec3): boolean {
  return depth >= 0 && depth <= 1;
}

/** Starts on the near plane, so it meets only what is drawn. */
export function rayThrough(view: ViewportView, point: Vec2): Ray {
  const x = (point[0] / view.width) * 2 - 1;
  const y = 1 - (point[1] / view.height) * 2;
  const near = vec3.transformMat4([x, y, 0], clipToWorld(view));
  const beyond = vec3.transformMat4([x, y, 0.5], clipToWorld(view));
  return { origin: asVec3(near), direction: asVec3(vec3.normalize(vec3.subtract(beyond, near))) };
}

export function touchAt(view: ViewportView, point: Vec2): ViewportTouch {
  return { point, ray: rayThrough(view, point), view };
}

/** The metres that one layout point covers at a place in the world. */
export function metresPerPoint(view: ViewportView, place: Vec3): number {
  const matrix = view.viewProjection;
  const w = matrix[3] * place[0] + matrix[7] * place[1] + matrix[11] * place[2] + matrix[15];
  return (2 * Math.abs(w)) / (Math.hypot(matrix[1], matrix[5], matrix[9]) * view.height);
}
