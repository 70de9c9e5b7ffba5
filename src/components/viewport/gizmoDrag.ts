import type { Mat4, Ray, Vec2, Vec3 } from '@/types/geometry';
import { asVec3, mat4, vec3 } from '@/utils/math';
import {
  GIZMO_RADIUS,
  type GizmoHandle,
  type GizmoPlace,
  nearestSegment,
  towardsEye,
  WORLD_AXES,
} from './gizmoHandles';
import { projectPoint, rayThrough } from './projection';
import type { ViewportView } from './viewportTool';

/** The world-space change for a finger at a point. Null where the point means nothing. */
export type GizmoDrag = (point: Vec2) => Mat4 | null;

interface Grip {
  readonly view: ViewportView;
  readonly origin: Vec3;
  readonly handle: GizmoHandle;
  readonly start: Vec2;
}

// A scale of zero could never be scaled back.
const MIN_SCALE = 0.01;
const EDGE_ON = 0.25;

function hitPlane(ray: Ray, origin: Vec3, normal: Vec3): Vec3 | null {
  const distance =
    vec3.dot(vec3.subtract(origin, ray.origin), normal) / vec3.dot(ray.direction, normal);
  if (!Number.isFinite(distance) || distance < 0) return null;
  return asVec3(vec3.addScaled(ray.origin, ray.direction, distance));
}

function about(origin: Vec3, change: Mat4): Mat4 {
  return mat4.translate(mat4.multiply(mat4.translation(origin), change), vec3.negate(origin));
}

/** How far the finger has gone along one of the handle's segments, in layout points. */
function slide({ handle, start }: Grip, point: Vec2): number {
  const { index } = nearestSegment(handle.path, start);
  const [from, to] = handle.path.slice(index);
  const [x, y] = [to[0] - from[0], to[1] - from[1]];
  return ((point[0] - start[0]) * x + (point[1] - start[1]) * y) / (Math.hypot(x, y) || 1);
}

function moveDrag(grip: Grip): GizmoDrag {
  const { view, origin, handle, start } = grip;
  if (handle.axis === 'centre') {
    const normal = asVec3(view.eyeMatrix, 8);
    const from = hitPlane(rayThrough(view, start), origin, normal);
    return point => {
      const to = hitPlane(rayThrough(view, point), origin, normal);
      return from && to && mat4.translation(vec3.subtract(to, from));
    };
  }
  const index = handle.axis;
  const axis = WORLD_AXES[index];
  // The plane that holds the axis and faces the eye as squarely as it can.
  const normal = towardsEye(view, origin);
  normal[index] = 0;
  const [base, tip] = handle.path;
  const length = Math.hypot(tip[0] - base[0], tip[1] - base[1]);
  const grabbed =
    ((start[0] - base[0]) * (tip[0] - base[0]) + (start[1] - base[1]) * (tip[1] - base[1])) /
    length;
  const placeAt = (distance: number): Vec3 | null => {
    const share = (grabbed + distance) / length;
    const onShaft: Vec2 = [
      base[0] + (tip[0] - base[0]) * share,
      base[1] + (tip[1] - base[1]) * share,
    ];
    return hitPlane(rayThrough(view, onShaft), origin, normal);
  };
  const from = placeAt(0);
  return point => {
    const to = placeAt(slide(grip, point));
    return from && to && mat4.translation(vec3.mulScalar(axis, to[index] - from[index]));
  };
}

function rotateDrag(grip: Grip, index: number): GizmoDrag {
  const { view, origin, start } = grip;
  const axis = WORLD_AXES[index];
  const facing = towardsEye(view, origin)[index];
  const [centreX, centreY] = projectPoint(view, origin);
  const bearing = ([x, y]: Vec2): number => Math.atan2(centreY - y, x - centreX);
  return point => {
    // A ring seen edge on is a line: the finger rolls it, as it cannot circle it.
    const angle =
      Math.abs(facing) < EDGE_ON
        ? slide(grip, point) / GIZMO_RADIUS
        : Math.sign(facing) * (bearing(point) - bearing(start));
    return about(origin, mat4.axisRotation(axis, angle));
  };
}

function scaleDrag(grip: Grip): GizmoDrag {
  const { origin, handle, start } = grip;
  return point => {
    if (handle.axis === 'centre') {
      const outwards = point[0] - start[0] + start[1] - point[1];
      return about(origin, mat4.uniformScaling(2 ** (outwards / (2 * GIZMO_RADIUS))));
    }
    const factors: Vec3 = [1, 1, 1];
    factors[handle.axis] = Math.max(MIN_SCALE, 1 + slide(grip, point) / GIZMO_RADIUS);
    return about(origin, mat4.scaling(factors));
  };
}

export function beginGizmoDrag(
  view: ViewportView,
  { mode, origin }: GizmoPlace,
  handle: GizmoHandle,
  start: Vec2,
): GizmoDrag {
  const grip = { view, origin, handle, start };
  if (mode === 'scale') return scaleDrag(grip);
  if (mode === 'rotate' && handle.axis !== 'centre') return rotateDrag(grip, handle.axis);
  return moveDrag(grip);
}
