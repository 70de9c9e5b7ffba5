import type { Size, Vec2 } from '@/types/geometry';
import { TILE_SIZE } from '@/types/image';
import { tilesAcross } from '@/utils/tiles';

/** The texels that a tile holds. Those at the right and bottom edges may hold fewer. */
export function tileRegion({ width, height }: Size, tile: number): { origin: Vec2; size: Vec2 } {
  const columns = tilesAcross(width);
  const x = (tile % columns) * TILE_SIZE;
  const y = Math.floor(tile / columns) * TILE_SIZE;
  return {
    origin: [x, y],
    size: [Math.min(TILE_SIZE, width - x), Math.min(TILE_SIZE, height - y)],
  };
}
