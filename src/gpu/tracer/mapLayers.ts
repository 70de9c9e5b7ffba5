import type { Size } from '@/types/geometry';
import type { MapImage } from '@/types/image';
import { Refusal } from '@/utils/errors';
import { drawImagePass } from './imagePass';
import { STRETCH_WGSL } from './wgsl/imagePasses.wgsl';

/** Holds 64 painted maps at their full size. */
export const MAP_BUDGET_BYTES = 256 * 2 ** 20;
const MAX_LAYERS = 256;

/** The maps of a scene as the layers of one array texture, which all have one size. */
export interface MapLayers extends Size {
  readonly maps: readonly MapImage[];
  readonly scaledDown: boolean;
}

export function planMapLayers(maps: readonly MapImage[]): MapLayers {
  if (maps.length > MAX_LAYERS) {
    throw new Refusal(`A render can use ${MAX_LAYERS} maps, and this scene has ${maps.length}.`);
  }
  let width = Math.max(1, ...maps.map(map => map.width));
  let height = Math.max(1, ...maps.map(map => map.height));
  let scaledDown = false;
  while (width * height * 4 * maps.length > MAP_BUDGET_BYTES) {
    width = Math.ceil(width / 2);
    height = Math.ceil(height / 2);
    scaledDown = true;
  }
  return { maps, width, height, scaledDown };
}

export function createLayerTexture(device: GPUDevice, layers: MapLayers): GPUTexture {
  return device.createTexture({
    size: [layers.width, layers.height, Math.max(1, layers.maps.length)],
    format: 'rgba8unorm',
    viewFormats: ['rgba8unorm-srgb'],
    usage: GPUTextureUsage.TEXTURE_BINDING | GPUTextureUsage.RENDER_ATTACHMENT,
  });
}

export function createMapSampler(device: GPUDevice): GPUSampler {
  return device.createSampler({
    magFilter: 'linear',
    minFilter: 'linear',
    addressModeU: 'repeat',
    addressModeV: 'repeat',
  });
}

export function drawLayer(
  device: GPUDevice,
  layers: GPUTexture,
  layer: number,
  map: GPUTexture,
): void {
  drawImagePass(device, {
    code: STRETCH_WGSL,
    format: layers.format,
    target: layers.createView({ dimension: '2d', baseArrayLayer: layer, arrayLayerCount: 1 }),
    resources: [map.createView(), createMapSampler(device)],
  });
}
