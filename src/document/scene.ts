import type { Mesh } from '@/mesh/mesh';
import type { Mat4 } from '@/types/geometry';
import type { Id } from '@/utils/ids';
import type { Camera, Environment, Light, Material } from './model';

export const SENSOR_HEIGHT_MM = 24;

export interface MeshInstance {
  /** The node that a tap selects: for a clone's copies, the clone node. */
  readonly nodeId: Id;
  /** After morphs, modifiers and subdivision. The same object for as long as it is unchanged. */
  readonly mesh: Mesh;
  readonly matrix: Mat4;
  /** One for every slot that the mesh uses. */
  readonly materials: readonly Material[];
  readonly smoothAngle: number;
  readonly reference: boolean;
}

export interface PlacedLight {
  readonly nodeId: Id;
  readonly light: Light;
  /** Its scale sizes an area light and affects nothing else. */
  readonly matrix: Mat4;
}

export interface PlacedCamera {
  readonly nodeId: Id;
  readonly camera: Camera;
  /** Rotation and position only. */
  readonly matrix: Mat4;
}

/** A document at one frame, in world space, without its hidden nodes. */
export interface EvaluatedScene {
  readonly instances: readonly MeshInstance[];
  readonly lights: readonly PlacedLight[];
  readonly cameras: readonly PlacedCamera[];
  /** Hiding a camera hides its marker; it still takes the shot. */
  readonly activeCamera: PlacedCamera | null;
  readonly environment: Environment;
}

/** In radians. */
export function verticalFieldOfView(camera: Camera): number {
  return 2 * Math.atan(SENSOR_HEIGHT_MM / 2 / camera.focalLength);
}

export function focalLengthFor(fieldOfView: number): number {
  return SENSOR_HEIGHT_MM / 2 / Math.tan(fieldOfView / 2);
}
