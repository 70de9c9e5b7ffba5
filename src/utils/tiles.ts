import { TILE_SIZE, type Bytes, type Pixels, type TiledImage } from '@/types/image';

const TILE_ROW_BYTES = TILE_SIZE * 4;

export function tilesAcross(pixelCount: number): number {
  return Math.ceil(pixelCount / TILE_SIZE);
}

/** Visits each row of each tile with its place in the whole image, all in bytes. */
function forEachTileRow(
  width: number,
  height: number,
  visit: (tile: number, inTile: number, inImage: number, length: number) => void,
): void {
  const columns = tilesAcross(width);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < columns; column++) {
      const x = column * TILE_SIZE;
      const tile = Math.floor(y / TILE_SIZE) * columns + column;
      const length = Math.min(TILE_SIZE, width - x) * 4;
      visit(tile, (y % TILE_SIZE) * TILE_ROW_BYTES, (y * width + x) * 4, length);
    }
  }
}

export function splitIntoTiles({ width, height, data }: Pixels): TiledImage {
  const tiles: Bytes[] = Array.from(
    { length: tilesAcross(width) * tilesAcross(height) },
    () => new Uint8Array(TILE_SIZE * TILE_ROW_BYTES),
  );
  forEachTileRow(width, height, (tile, inTile, inImage, length) =>
    tiles[tile].set(data.subarray(inImage, inImage + length), inTile),
  );
  return { kind: 'tiled', width, height, tiles };
}

export function joinTiles({ width, height, tiles }: TiledImage): Pixels {
  const data = new Uint8Array(width * height * 4);
  forEachTileRow(width, height, (tile, inTile, inImage, length) =>
    data.set(tiles[tile].subarray(inTile, inTile + length), inImage),
  );
  return { width, height, data };
}
