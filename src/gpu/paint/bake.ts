import { bufferFrom } from '@/gpu/buffers';
import { perDevice } from '@/gpu/device';
import type { MapChannel } from '@/document/model';
import { createMapTexture, MAP_FORMAT } from '@/gpu/textures/mapTextures';
import type { Mesh } from '@/mesh/mesh';
import { triangulate } from '@/mesh/triangulate';
import type { Rgb, Size } from '@/types/geometry';
import { TILE_SIZE, type TiledImage } from '@/types/image';
import { clamp } from '@/utils/math';
import { tilesAcross } from '@/utils/tiles';
import { BAKE_WGSL, PAD_WGSL } from './bake.wgsl';
import { CHANNEL_RULES, storedValue } from './channels';
import { findGutters, uvLayout } from './gutters';
import { createPipeline, runPass } from './passes';
import { readTiles } from './readTiles';

const NEW_MAP_SIDE = 1024;
// A stroke holds three copies of a map, and history one more.
const LARGEST_SIDE = 4096;

/** Triangles that say where each part of an old map goes on a new one. */
export interface UvTransfer {
  readonly oldUvs: Float32Array;
  readonly newUvs: Float32Array;
  readonly indices: Uint32Array;
}

const WHOLE_SQUARE = Float32Array.of(0, 0, 2, 0, 0, 2);
export const SAME_UVS: UvTransfer = {
  oldUvs: WHOLE_SQUARE,
  newUvs: WHOLE_SQUARE,
  indices: Uint32Array.of(0, 1, 2),
};

/** For a slot of two meshes that differ only in their UVs. */
export function transferBetween(before: Mesh, after: Mesh, slot: number): UvTransfer {
  const { corners, polygons } = triangulate(before);
  const uvsOf = (mesh: Mesh) => mesh.cornerUvs ?? new Float32Array(2 * mesh.cornerPoints.length);
  return {
    oldUvs: uvsOf(before),
    newUvs: uvsOf(after),
    indices: corners.filter((_, at) => before.polygonSlots[polygons[Math.floor(at / 3)]] === slot),
  };
}

/** A new map of one value. Its tiles are all the same one, until they are painted. */
export function plainMap(channel: MapChannel, value: Rgb): TiledImage {
  const tile = new Uint8Array(TILE_SIZE * TILE_SIZE * 4);
  tile.set([...storedValue(channel, value).map(part => Math.round(part * 255)), 255]);
  for (let filled = 4; filled < tile.length; filled *= 2) tile.copyWithin(filled, 0, filled);
  const tiles = Array.from({ length: tilesAcross(NEW_MAP_SIDE) ** 2 }, () => tile);
  return { kind: 'tiled', width: NEW_MAP_SIDE, height: NEW_MAP_SIDE, tiles };
}

const toolsOf = perDevice(device => ({
  carry: createPipeline(device, {
    code: BAKE_WGSL,
    vertex: 'place',
    fragment: 'carry',
    buffers: [uvLayout(0), uvLayout(1)],
    target: { format: MAP_FORMAT },
  }),
  pad: createPipeline(device, {
    code: PAD_WGSL,
    vertex: 'everyTexel',
    fragment: 'pad',
    target: { format: MAP_FORMAT },
  }),
  sampler: device.createSampler({
    addressModeU: 'repeat',
    addressModeV: 'repeat',
    magFilter: 'linear',
    minFilter: 'linear',
  }),
}));

function bakedSize({ width, height }: Size): Size {
  const side = clamp(Math.max(width, height), NEW_MAP_SIDE, LARGEST_SIDE);
  return { width: side, height: side };
}

/** A map that looks, on the new UVs, as the old map times the value did on the old ones. */
export async function bakeMap(
  device: GPUDevice,
  oldMap: GPUTexture,
  channel: MapChannel,
  value: Rgb,
  transfer: UvTransfer,
): Promise<TiledImage> {
  const { carry, pad, sampler } = toolsOf(device);
  const { component } = CHANNEL_RULES[channel];
  const size = bakedSize(oldMap);
  const settings = bufferFrom(
    device,
    Float32Array.of(...value, component ?? -1),
    GPUBufferUsage.UNIFORM,
  );
  const newUvs = bufferFrom(device, transfer.newUvs, GPUBufferUsage.VERTEX);
  const oldUvs = bufferFrom(device, transfer.oldUvs, GPUBufferUsage.VERTEX);
  const indices = bufferFrom(device, transfer.indices, GPUBufferUsage.INDEX);
  const draw = (pass: GPURenderPassEncoder): void => {
    pass.setVertexBuffer(0, newUvs);
    pass.setVertexBuffer(1, oldUvs);
    pass.setIndexBuffer(indices, 'uint32');
    pass.drawIndexed(transfer.indices.length);
  };
  const islands = createMapTexture(device, size);
  const padded = createMapTexture(device, size);
  const gutters = findGutters(device, size, draw);
  try {
    const source = oldMap.createView({ format: component ? MAP_FORMAT : 'rgba8unorm-srgb' });
    const resources = [{ buffer: settings }, source, sampler];
    runPass(device, { pipeline: carry, target: islands, resources, draw });
    runPass(device, {
      pipeline: pad,
      target: padded,
      resources: [gutters.createView(), islands.createView()],
    });
    const count = tilesAcross(size.width) * tilesAcross(size.height);
    const everyTile = Array.from({ length: count }, (_, tile) => tile);
    return { kind: 'tiled', ...size, tiles: await readTiles(device, padded, everyTile) };
  } finally {
    [settings, newUvs, oldUvs, indices, islands, padded, gutters].forEach(used => used.destroy());
  }
}
