import { PLAIN_MATERIAL } from '@/document/create';
import { MAP_CHANNELS, type Material } from '@/document/model';
import type { EvaluatedScene } from '@/document/scene';
import { perDevice } from '@/gpu/device';
import { createMapTexture, type MapTextures } from '@/gpu/textures/mapTextures';
import type { MapImage } from '@/types/image';
import { asVec3, vec3 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import { type Batch, batchesOf } from './batches';
import type { ViewportFrame } from './frame';
import { packLighting } from './lighting';
import { bindMesh, MESH_VERTEX_LAYOUT, meshBuffers } from './meshBuffers';
import {
  applyRecipe,
  bindGroup,
  type Painter,
  type PipelineRecipe,
  type Resource,
} from './pipeline';
import { SURFACES_WGSL } from './surfaces.wgsl';

const SOLID: PipelineRecipe = { code: SURFACES_WGSL, buffers: MESH_VERTEX_LAYOUT, layer: 'solid' };
const SEE_THROUGH: PipelineRecipe = { ...SOLID, layer: 'tested' };

const defaultsOf = perDevice(device => {
  const white = createMapTexture(device, { width: 1, height: 1 });
  device.queue.writeTexture({ texture: white }, new Uint8Array(4).fill(255), {}, [1, 1]);
  const sampler = device.createSampler({
    addressModeU: 'repeat',
    addressModeV: 'repeat',
    magFilter: 'linear',
    minFilter: 'linear',
  });
  return { white, sampler };
});

const viewsOf = memoByIdentity((texture: GPUTexture) => ({
  linear: texture.createView(),
  srgb: texture.createView({ format: 'rgba8unorm-srgb' }),
}));

const packMaterial = memoByIdentity((material: Material) =>
  Float32Array.from([
    ...material.baseColor,
    ...vec3.mulScalar(material.emission, material.emissionStrength),
    material.metallic,
    material.roughness,
    material.ior,
    material.transmission,
  ]),
);

function materialResources(device: GPUDevice, material: Material, maps: MapTextures): Resource[] {
  const { white, sampler } = defaultsOf(device);
  const views = MAP_CHANNELS.map(channel => {
    const image = material.maps[channel];
    const { srgb, linear } = viewsOf((image && maps.peek(image)) ?? white);
    return channel === 'color' || channel === 'emission' ? srgb : linear;
  });
  return [packMaterial(material), sampler, ...views];
}

function isSeeThrough(material: Material): boolean {
  return material.transmission > 0 || material.baseColor[3] < 1;
}

function drawBatches(
  painter: Painter,
  recipe: PipelineRecipe,
  scene: EvaluatedScene,
  batches: readonly Batch[],
  maps: MapTextures,
): void {
  if (batches.length === 0) return;
  const { device, pass } = painter;
  const { placements } = batchesOf(scene.instances);
  const pipeline = applyRecipe(painter, recipe, [placements, packLighting(scene)]);
  let bound: Material | null = null;
  for (const { instance, shaded, first, count } of batches) {
    bindMesh(pass, meshBuffers(device, shaded));
    for (const { slot, firstTriangle, triangleCount } of shaded.slotRanges) {
      const material = instance.materials[slot] ?? PLAIN_MATERIAL;
      if (isSeeThrough(material) !== (recipe === SEE_THROUGH)) continue;
      if (material !== bound) {
        bindGroup(painter, pipeline, 1, materialResources(device, material, maps));
        bound = material;
      }
      pass.drawIndexed(3 * triangleCount, count, 3 * firstTriangle, 0, first);
    }
  }
}

export function drawSolids(painter: Painter, { scene }: ViewportFrame, maps: MapTextures): void {
  drawBatches(painter, SOLID, scene, batchesOf(scene.instances).batches, maps);
}

/** Farthest object first. */
export function drawSeeThrough(
  painter: Painter,
  { scene, view }: ViewportFrame,
  maps: MapTextures,
): void {
  const eye = asVec3(view.eyeMatrix, 12);
  const distance = (batch: Batch): number => vec3.distance(eye, asVec3(batch.instance.matrix, 12));
  const batches = batchesOf(scene.instances)
    .batches.filter(batch => batch.instance.materials.some(isSeeThrough))
    .sort((a, b) => distance(b) - distance(a));
  drawBatches(painter, SEE_THROUGH, scene, batches, maps);
}

/** The maps that a scene shows, each once. */
export const mapsOfScene: (scene: EvaluatedScene) => readonly MapImage[] = memoByIdentity(
  (scene: EvaluatedScene) => {
    const materials = batchesOf(scene.instances).batches.flatMap(batch => batch.instance.materials);
    const images = materials.flatMap(material => Object.values(material.maps));
    return Array.from(new Set(images)).filter(image => image !== null);
  },
);
