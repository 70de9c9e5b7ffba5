import {
  createCameraNode,
  createLightNode,
  createMeshNode,
  DEFAULT_CAMERA,
  defaultLight,
} from '@/document/create';
import type { CameraNode, LightNode, LightType, MeshNode } from '@/document/model';
import type { Mesh } from '@/mesh/mesh';
import type { Transform, Vec3 } from '@/types/geometry';
import { boundsOfPoints, sizeOfBounds } from '@/utils/bounds';
import {
  asVec3,
  IDENTITY_MATRIX,
  IDENTITY_TRANSFORM,
  rotationLookingAlong,
  vec3,
} from '@/utils/math';

/** The view's centre, the eye's place, and the metres that the view's shorter side spans. */
export interface Focus {
  readonly target: Vec3;
  readonly eye: Vec3;
  readonly span: number;
}

export const LIGHT_NAMES: Record<LightType, string> = {
  directional: 'Sun',
  point: 'Point light',
  spot: 'Spot light',
  area: 'Area light',
};

const LARGEST_SHARE_OF_VIEW = 0.7;
const LIGHT_SHARE_OF_VIEW = 0.45;
const LIGHT_DIRECTION: Vec3 = asVec3(vec3.normalize([-0.2, -1, -0.35]));
/** How far from a surface the default intensities are meant to shine. */
const USUAL_LIGHT_DISTANCE = 2.5;

/** At the view's centre, shrunk if it would not fit. */
export function primitiveAt({ target, span }: Focus, name: string, mesh: Mesh): MeshNode {
  const bounds = boundsOfPoints(mesh.positions, IDENTITY_MATRIX);
  const size = bounds ? Math.max(...sizeOfBounds(bounds)) : 0;
  const factor = Math.min(1, (LARGEST_SHARE_OF_VIEW * span) / size);
  const transform: Transform = {
    ...IDENTITY_TRANSFORM,
    position: target,
    scale: [factor, factor, factor],
  };
  return createMeshNode(name, mesh, { transform });
}

/** Aimed at the view's centre from above, since a light at the centre would be inside the model. */
export function lightAt({ target, span }: Focus, type: LightType): LightNode {
  const distance = LIGHT_SHARE_OF_VIEW * span;
  const nearness = distance / USUAL_LIGHT_DISTANCE;
  const usual = defaultLight(type);
  const fallsOff = type === 'point' || type === 'spot';
  const intensity = fallsOff ? usual.intensity * nearness ** 2 : usual.intensity;
  const position = asVec3(vec3.addScaled(target, LIGHT_DIRECTION, -distance));
  return createLightNode(
    LIGHT_NAMES[type],
    { ...usual, intensity, size: [usual.size[0] * nearness, usual.size[1] * nearness] },
    {
      transform: {
        ...IDENTITY_TRANSFORM,
        position,
        rotation: rotationLookingAlong(LIGHT_DIRECTION),
      },
    },
  );
}

/** Where the eye is, so that its shot is what the user is looking at. */
export function cameraAt({ target, eye }: Focus): CameraNode {
  const rotation = rotationLookingAlong(asVec3(vec3.subtract(target, eye)));
  return createCameraNode(
    'Camera',
    { ...DEFAULT_CAMERA, focusDistance: vec3.distance(target, eye) },
    { transform: { ...IDENTITY_TRANSFORM, position: eye, rotation } },
  );
}
