import { BLACK_SKY, createMaterial, DEFAULT_CAMERA, defaultLight } from '@/document/create';
import type { Light, LightType, Material } from '@/document/model';
import type { EvaluatedScene, MeshInstance, PlacedLight } from '@/document/scene';
import { meshFromPolygons, type Mesh } from '@/mesh/mesh';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createGpuRenderer } from '@/services/renderer/gpuRenderer';
import type { RenderJob } from '@/services/renderer/renderer';
import { renderToEnd } from '@/services/renderer/renderToEnd';
import type { Transform, Vec3 } from '@/types/geometry';
import type { FloatPixels } from '@/types/image';
import { composeMatrix, IDENTITY_TRANSFORM, rotationLookingAlong } from '@/utils/math';

export const WHITE_SKY = { ...BLACK_SKY, color: [1, 1, 1] as Vec3 };

/** One metre square, facing +Z. */
export const SQUARE = meshFromPolygons(
  [-0.5, -0.5, 0, 0.5, -0.5, 0, 0.5, 0.5, 0, -0.5, 0.5, 0],
  [[0, 1, 2, 3]],
  [0, 0, 1, 0, 1, 1, 0, 1],
);

const matrixOf = (transform: Partial<Transform>) =>
  composeMatrix({ ...IDENTITY_TRANSFORM, ...transform });

/** White and purely matte, unless the material says otherwise. */
export function place(
  mesh: Mesh,
  material: Partial<Material> = {},
  transform: Partial<Transform> = {},
): MeshInstance {
  const materials = [createMaterial({ baseColor: [1, 1, 1, 1], ior: 1, ...material })];
  const matrix = matrixOf(transform);
  return { nodeId: 'mesh', mesh, materials, matrix, smoothAngle: 30, reference: false };
}

export function lamp(
  type: LightType,
  light: Partial<Light>,
  position: Vec3,
  direction: Vec3 = [0, 0, -1],
): PlacedLight {
  const matrix = matrixOf({ position, rotation: rotationLookingAlong(direction) });
  return { nodeId: type, light: { ...defaultLight(type), ...light }, matrix };
}

/** By default its lens is so long that the whole image shows nearly one point. */
export function cameraAt(position: Vec3, direction: Vec3 = [0, 0, -1], focalLength = 2000) {
  const matrix = matrixOf({ position, rotation: rotationLookingAlong(direction) });
  return { nodeId: 'camera', camera: { ...DEFAULT_CAMERA, focalLength }, matrix };
}

export function jobOf(scene: Partial<EvaluatedScene>, job: Partial<RenderJob> = {}): RenderJob {
  const empty = { instances: [], lights: [], cameras: [], environment: BLACK_SKY };
  return {
    scene: { ...empty, activeCamera: cameraAt([0, 0, 1]), ...scene },
    mode: 'path',
    width: 8,
    height: 8,
    samplesTarget: 128,
    transparent: false,
    ...job,
  };
}

export async function radianceOf(job: RenderJob): Promise<FloatPixels> {
  const renderer = createGpuRenderer(nodeImages);
  try {
    await renderToEnd(renderer, job);
    return await renderer.readRadiance();
  } finally {
    renderer.release();
  }
}

export function meanOf({ data }: FloatPixels, channel = 0): number {
  let sum = 0;
  for (let at = channel; at < data.length; at += 4) sum += data[at];
  return (sum * 4) / data.length;
}

export const meanRadiance = async (scene: Partial<EvaluatedScene>) =>
  meanOf(await radianceOf(jobOf(scene)));

export function pixelAt(image: { width: number; data: ArrayLike<number> }, x: number, y: number) {
  return [0, 1, 2, 3].map(channel => image.data[(y * image.width + x) * 4 + channel]);
}
