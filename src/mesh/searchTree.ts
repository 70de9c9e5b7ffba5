import { runToEnd } from '@/utils/task';
import { triangleBoxes } from './bvh/boxes';
import { buildBvh, type Bvh } from './bvh/buildBvh';
import type { Mesh } from './mesh';
import { triangulate } from './triangulate';

export interface SearchTree {
  /** Three for each triangle. */
  readonly points: Uint32Array;
  /** The polygon of each triangle. */
  readonly polygons: Uint32Array;
  readonly bvh: Bvh;
}

/** Over the triangles of a mesh that has at least one polygon. */
export function buildSearchTree(mesh: Mesh, leafSize: number): SearchTree {
  const { corners, polygons } = triangulate(mesh);
  const points = corners.map(corner => mesh.cornerPoints[corner]);
  const bvh = runToEnd(buildBvh(triangleBoxes(mesh.positions, points), leafSize));
  return { points, polygons, bvh };
}
