import { meshFromPolygons, type Mesh } from '@/mesh/mesh';
import { UV_MARGIN } from './uvMargin';

// Bits 0, 1 and 2 of a point's number say whether it is at +X, +Y and +Z.
const FACES = [
  [5, 1, 3, 7],
  [0, 4, 6, 2],
  [6, 7, 3, 2],
  [0, 1, 5, 4],
  [4, 5, 7, 6],
  [1, 0, 2, 3],
];
const UV_COLUMNS = 3;

/** One metre a side and centred. Its polygons face +X, −X, +Y, −Y, +Z and −Z, in that order. */
export function cubeMesh(): Mesh {
  const positions = Array.from({ length: 8 }, (_, point) =>
    [0, 1, 2].map(axis => ((point >> axis) & 1) - 0.5),
  );
  const side = 1 / UV_COLUMNS - 2 * UV_MARGIN;
  const uvs = FACES.flatMap((_, face) => {
    const u = (face % UV_COLUMNS) / UV_COLUMNS + UV_MARGIN;
    const v = Math.floor(face / UV_COLUMNS) / UV_COLUMNS + UV_MARGIN;
    return [u, v, u + side, v, u + side, v + side, u, v + side];
  });
  return meshFromPolygons(positions.flat(), FACES, uvs);
}
