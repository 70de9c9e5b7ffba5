import { readBack } from '@/gpu/buffers';
import { tileRegion } from '@/gpu/textures/tileRegion';
import { TILE_SIZE, type Bytes } from '@/types/image';

const TILE_BYTES = TILE_SIZE * TILE_SIZE * 4;

export async function readTiles(
  device: GPUDevice,
  texture: GPUTexture,
  tiles: readonly number[],
): Promise<Bytes[]> {
  const bytes = await readBack(device, tiles.length * TILE_BYTES, (encoder, buffer) =>
    tiles.forEach((tile, place) => {
      const { origin, size } = tileRegion(texture, tile);
      const destination = { buffer, offset: place * TILE_BYTES, bytesPerRow: TILE_SIZE * 4 };
      encoder.copyTextureToBuffer({ texture, origin }, destination, size);
    }),
  );
  // Copies, so that one tile in the history does not keep all the others alive.
  return tiles.map((_, place) => bytes.slice(place * TILE_BYTES, (place + 1) * TILE_BYTES));
}
