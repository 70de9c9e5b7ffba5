import type { Vec2, Vec3 } from '@/types/geometry';
import { asVec3, clamp, vec3 } from '@/utils/math';
import { isInRange, metresPerPoint, projectPoint } from './projection';
import type { Gizmo } from './viewportProps';
import type { ViewportView } from './viewportTool';

export type GizmoPlace = Pick<Gizmo, 'mode' | 'origin'>;

export interface GizmoHandle {
  /** A world axis, or the centre, which works in the view's plane or on all axes at once. */
  readonly axis: 0 | 1 | 2 | 'centre';
  /** Its line on the screen. */
  readonly path: readonly Vec2[];
}

export const WORLD_AXES: readonly Vec3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
/** In layout points, whatever the zoom. */
export const GIZMO_RADIUS = 84;
const TOUCH_RADIUS = 22;
const SHAFT_START = 0.2;
// An axis that points at the eye cannot be dragged along with any control.
const MIN_SHAFT_LENGTH = 26;
const ARC_STEPS = 32;
const FACE_ON = 0.9;
const AXIS_INDICES = [0, 1, 2] as const;

export function towardsEye(view: ViewportView, place: Vec3): Vec3 {
  if (view.orthographic) return asVec3(view.eyeMatrix, 8);
  return asVec3(vec3.normalize(vec3.subtract(asVec3(view.eyeMatrix, 12), place)));
}

/** The half of an axis's ring that is nearer the eye, or all of a ring seen face on. */
function ringDirections(axis: number, toEye: Vec3): Vec3[] {
  const first = (axis + 1) % 3;
  const second = (axis + 2) % 3;
  const middle = Math.atan2(toEye[second], toEye[first]);
  const sweep = Math.abs(toEye[axis]) > FACE_ON ? 2 * Math.PI : Math.PI;
  return Array.from({ length: ARC_STEPS + 1 }, (_, step) => {
    const angle = middle + sweep * (step / ARC_STEPS - 0.5);
    const direction: Vec3 = [0, 0, 0];
    direction[first] = Math.cos(angle);
    direction[second] = Math.sin(angle);
    return direction;
  });
}

export function gizmoHandles(view: ViewportView, { mode, origin }: GizmoPlace): GizmoHandle[] {
  if (!isInRange(projectPoint(view, origin))) return [];
  const radius = GIZMO_RADIUS * metresPerPoint(view, origin);
  const shown = (direction: Vec3, share = 1): Vec2 => {
    const [x, y] = projectPoint(view, asVec3(vec3.addScaled(origin, direction, radius * share)));
    return [x, y];
  };
  if (mode === 'rotate') {
    const toEye = towardsEye(view, origin);
    return AXIS_INDICES.map(axis => ({
      axis,
      path: ringDirections(axis, toEye).map(direction => shown(direction)),
    }));
  }
  const centre = shown([0, 0, 0]);
  const shafts = AXIS_INDICES.map(axis => ({
    axis,
    path: [shown(WORLD_AXES[axis], SHAFT_START), shown(WORLD_AXES[axis])],
  })).filter(({ path }) => distanceToSegment(path[1], centre, centre) > MIN_SHAFT_LENGTH);
  return [{ axis: 'centre', path: [centre, centre] }, ...shafts];
}

function distanceToSegment(point: Vec2, from: Vec2, to: Vec2): number {
  const [x, y] = [point[0] - from[0], point[1] - from[1]];
  const [alongX, alongY] = [to[0] - from[0], to[1] - from[1]];
  const share = clamp((x * alongX + y * alongY) / (alongX ** 2 + alongY ** 2 || 1), 0, 1);
  return Math.hypot(x - share * alongX, y - share * alongY);
}

/** The index of the path's segment that is nearest a point, and how near. */
export function nearestSegment(
  path: readonly Vec2[],
  point: Vec2,
): { index: number; distance: number } {
  const distances = path.slice(1).map((to, index) => distanceToSegment(point, path[index], to));
  const distance = Math.min(...distances);
  return { index: distances.indexOf(distance), distance };
}

export function handleAt(handles: readonly GizmoHandle[], point: Vec2): GizmoHandle | null {
  const inReach = handles
    .map(handle => ({ handle, distance: nearestSegment(handle.path, point).distance }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((a, b) => a.distance - b.distance)
    .map(({ handle }) => handle);
  return inReach.find(handle => handle.axis === 'centre') ?? inReach[0] ?? null;
}
