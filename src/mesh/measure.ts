import { memoByIdentity } from '@/utils/memo';
import { adjacencyOf, NONE } from './adjacency';
import { polygonCount, type Mesh } from './mesh';
import { triangulate } from './triangulate';

/** Signed: negative for a mesh that is inside out. It means little for an open one. */
export const volumeOf: (mesh: Mesh) => number = memoByIdentity((mesh: Mesh) => {
  const { positions: p, cornerPoints } = mesh;
  const { corners } = triangulate(mesh);
  let sum = 0;
  for (let at = 0; at < corners.length; at += 3) {
    const a = 3 * cornerPoints[corners[at]];
    const b = 3 * cornerPoints[corners[at + 1]];
    const c = 3 * cornerPoints[corners[at + 2]];
    sum +=
      p[a] * (p[b + 1] * p[c + 2] - p[b + 2] * p[c + 1]) +
      p[a + 1] * (p[b + 2] * p[c] - p[b] * p[c + 2]) +
      p[a + 2] * (p[b] * p[c + 1] - p[b + 1] * p[c]);
  }
  return sum / 6;
});

/** Whether every edge joins exactly two polygons that face the same way. */
export const isClosed: (mesh: Mesh) => boolean = memoByIdentity(
  (mesh: Mesh) => polygonCount(mesh) > 0 && !adjacencyOf(mesh).twinCorners.includes(NONE),
);
