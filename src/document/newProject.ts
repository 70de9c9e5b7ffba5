import { cubeMesh } from '@/modeling/primitives/cube';
import type { Bounds, Vec3 } from '@/types/geometry';
import { centreOfBounds, sizeOfBounds } from '@/utils/bounds';
import {
  asVec3,
  decomposeMatrix,
  IDENTITY_TRANSFORM,
  rotationLookingAlong,
  vec3,
} from '@/utils/math';
import {
  createCameraNode,
  createEmptyDocument,
  createLightNode,
  createMeshNode,
  defaultLight,
  SOFT_SKY,
} from './create';
import { addNode } from './edit';
import { evaluate, sceneBounds } from './evaluate';
import { framingCamera } from './framing';
import type { StudioDocument } from './model';

const SUNLIGHT: Vec3 = [0.35, -0.8, -0.6];
// Wider than the first cube, so that the shot still holds it after some modeling.
const FIRST_SHOT: Bounds = { min: [-0.9, -0.7, -0.9], max: [0.9, 1.1, 0.9] };

function stageAround(model: StudioDocument, bounds: Bounds): StudioDocument {
  let doc = model;
  if (doc.project.activeCameraId === null) {
    const { camera, matrix } = framingCamera(bounds, 1);
    const node = createCameraNode('Camera', camera, { transform: decomposeMatrix(matrix) });
    doc = addNode({ ...doc, project: { ...doc.project, activeCameraId: node.id } }, node);
  }
  if (!Array.from(doc.nodes.values()).some(node => node.kind === 'light')) {
    const reach = vec3.length(sizeOfBounds(bounds)) * 0.55;
    const position = asVec3(vec3.addScaled(centreOfBounds(bounds), SUNLIGHT, -reach));
    const transform = { ...IDENTITY_TRANSFORM, position, rotation: rotationLookingAlong(SUNLIGHT) };
    doc = addNode(doc, createLightNode('Sun', defaultLight('directional'), { transform }));
  }
  const hasSky = doc.environment.image !== null || doc.environment.color.some(value => value > 0);
  return hasSky ? doc : { ...doc, environment: SOFT_SKY };
}

/** Gives an imported model a framing camera, a sun and a sky where it lacks them. */
export function stageModel(doc: StudioDocument): StudioDocument {
  return stageAround(doc, sceneBounds(evaluate(doc, doc.project.frameStart)) ?? FIRST_SHOT);
}

/** One cube, a camera and a directional light. */
export function createProject(name: string): StudioDocument {
  return stageAround(
    addNode(createEmptyDocument(name), createMeshNode('Cube', cubeMesh())),
    FIRST_SHOT,
  );
}
