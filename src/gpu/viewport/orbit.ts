import type { Bounds, Mat4, Quat, Size, Vec2, Vec3 } from '@/types/geometry';
import { centreOfBounds, sizeOfBounds } from '@/utils/bounds';
import {
  asQuat,
  asVec3,
  clamp,
  mat4,
  quat,
  rotationLookingAlong,
  toRadians,
  vec3,
} from '@/utils/math';

/** An eye that circles a target. Its clip planes follow the distance, so any scale works. */
export interface Orbit {
  readonly target: Vec3;
  readonly rotation: Quat;
  readonly distance: number;
  readonly orthographic: boolean;
}

export interface OrbitView extends Size {
  readonly viewProjection: Mat4;
  readonly eyeMatrix: Mat4;
  readonly orthographic: boolean;
}

/** Across the shorter side, so that a framed model fits in portrait and in landscape. */
const FIELD_OF_VIEW = toRadians(36);
const FRAMING_MARGIN = 1.3;
const MIN_DISTANCE = 1e-4;
const MAX_DISTANCE = 1e5;
// Clip planes, in distances to the target.
const NEAR = 0.02;
const FAR = 5000;
const ORTHOGRAPHIC_REACH = 50;

export const HOME_ORBIT: Orbit = {
  target: [0, 0, 0],
  // Well to one side of the framing camera, whose marker would otherwise cover the model.
  rotation: rotationLookingAlong([-0.42, -0.44, -0.91]),
  distance: 4,
  orthographic: false,
};

function axisOf(rotation: Quat, axis: Vec3): Vec3 {
  return asVec3(vec3.transformQuat(axis, rotation));
}

export function eyeOf({ target, rotation, distance }: Orbit): Vec3 {
  return asVec3(vec3.addScaled(target, axisOf(rotation, [0, 0, 1]), distance));
}

/** The orbit whose eye is the given rigid matrix. */
export function orbitFromEye(eyeMatrix: Mat4, distance: number): Orbit {
  return {
    target: asVec3(vec3.transformMat4([0, 0, -distance], eyeMatrix)),
    rotation: asQuat(quat.normalize(quat.fromMat(eyeMatrix))),
    distance,
    orthographic: false,
  };
}

/** Turns about the world's vertical and tilts, in radians, stopping at straight up or down. */
export function turnOrbit(orbit: Orbit, yaw: number, pitch: number): Orbit {
  const tilt = Math.asin(clamp(-axisOf(orbit.rotation, [0, 0, 1])[1], -1, 1));
  const allowed = clamp(tilt + pitch, -Math.PI / 2, Math.PI / 2) - tilt;
  const turned = quat.multiply(quat.fromAxisAngle([0, 1, 0], yaw), orbit.rotation);
  const rotation = asQuat(quat.normalize(quat.rotateX(turned, allowed)));
  return { ...orbit, rotation, orthographic: false };
}

/** Slides the target by metres along the view's right and up. */
export function panOrbit(orbit: Orbit, [right, up]: Vec2): Orbit {
  const shift = axisOf(orbit.rotation, [right, up, 0]);
  return { ...orbit, target: asVec3(vec3.add(orbit.target, shift)) };
}

/** A factor above 1 magnifies. */
export function zoomOrbit(orbit: Orbit, factor: number): Orbit {
  return { ...orbit, distance: clamp(orbit.distance / factor, MIN_DISTANCE, MAX_DISTANCE) };
}

/** Centres the bounds and fits them. A single point keeps the zoom. */
export function frameOrbit(orbit: Orbit, bounds: Bounds, fieldOfView = FIELD_OF_VIEW): Orbit {
  const radius = vec3.length(sizeOfBounds(bounds)) / 2;
  const fitted = (FRAMING_MARGIN * radius) / Math.sin(fieldOfView / 2);
  const distance = radius > 0 ? clamp(fitted, MIN_DISTANCE, MAX_DISTANCE) : orbit.distance;
  return { ...orbit, target: centreOfBounds(bounds), distance };
}

/** The metres that the view's shorter side spans at the target. */
export function visibleSpan(orbit: Orbit): number {
  return 2 * orbit.distance * Math.tan(FIELD_OF_VIEW / 2);
}

/** `slope` is the tangent of half the vertical field of view. */
export function viewOfOrbit(
  orbit: Orbit,
  { width, height }: Size,
  slope = Math.tan(FIELD_OF_VIEW / 2) * Math.max(1, height / width),
): OrbitView {
  const { distance, orthographic } = orbit;
  const aspect = width / height;
  const top = distance * slope;
  // A parallel view's eye stands far back, so that zooming in does not cut the model open.
  const reach = orthographic ? distance * ORTHOGRAPHIC_REACH : distance;
  const eye = eyeOf({ ...orbit, distance: reach });
  const eyeMatrix = mat4.setTranslation(mat4.fromQuat(orbit.rotation), eye);
  const projection = orthographic
    ? mat4.ortho(-top * aspect, top * aspect, -top, top, 0, 2 * reach)
    : mat4.perspective(2 * Math.atan(slope), aspect, distance * NEAR, distance * FAR);
  const viewProjection = mat4.multiply(projection, mat4.inverse(eyeMatrix));
  return { width, height, viewProjection, eyeMatrix, orthographic };
}
