import type { Bounds, Vec3 } from '@/types/geometry';
import { centreOfBounds, sizeOfBounds } from '@/utils/bounds';
import { asVec3, composeMatrix, rotationLookingAlong, vec3 } from '@/utils/math';
import { DEFAULT_CAMERA } from './create';
import { verticalFieldOfView, type PlacedCamera } from './scene';

const THREE_QUARTER_VIEW: Vec3 = asVec3(vec3.normalize([-0.6, -0.45, -0.85]));
const MARGIN = 1.1;

/** A three-quarter view that holds the whole box. The aspect is width over height. */
export function framingCamera(bounds: Bounds | null, aspect: number): PlacedCamera {
  const radius = (bounds && vec3.length(sizeOfBounds(bounds)) / 2) || 1;
  const halfHeight = Math.tan(verticalFieldOfView(DEFAULT_CAMERA) / 2);
  const distance = (MARGIN * radius) / Math.sin(Math.atan(halfHeight * Math.min(1, aspect)));
  const centre = bounds ? centreOfBounds(bounds) : [0, 0, 0];
  return {
    nodeId: 'framing',
    camera: { ...DEFAULT_CAMERA, focusDistance: distance },
    matrix: composeMatrix({
      position: asVec3(vec3.addScaled(centre, THREE_QUARTER_VIEW, -distance)),
      rotation: rotationLookingAlong(THREE_QUARTER_VIEW),
      scale: [1, 1, 1],
    }),
  };
}
