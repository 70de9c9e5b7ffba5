import { meshFromPolygons, type Mesh } from '@/mesh/mesh';

/** One metre a side, centred and facing up. */
export function planeMesh(): Mesh {
  const positions = [-0.5, 0, 0.5, 0.5, 0, 0.5, 0.5, 0, -0.5, -0.5, 0, -0.5];
  return meshFromPolygons(positions, [[0, 1, 2, 3]], [0, 0, 1, 0, 1, 1, 0, 1]);
}
