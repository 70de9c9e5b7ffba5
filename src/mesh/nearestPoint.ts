import type { Vec3 } from '@/types/geometry';
import { BOX_SIZE } from './bvh/boxes';
import type { Mesh } from './mesh';
import { buildSearchTree } from './searchTree';

const LEAF_SIZE = 4;

export interface NearestPoint {
  readonly position: Vec3;
  readonly polygon: number;
}

function squaredDistanceToBox(boxes: Float32Array, box: number, point: Vec3): number {
  let sum = 0;
  for (let axis = 0, at = box * BOX_SIZE; axis < 3; axis++, at++) {
    const gap = Math.max(boxes[at] - point[axis], 0, point[axis] - boxes[at + 3]);
    sum += gap * gap;
  }
  return sum;
}

/** (b − a) · (to − a), where a and b are places in the positions. */
function along(p: Float32Array, a: number, b: number, to: ArrayLike<number>, at: number): number {
  return (
    (p[b] - p[a]) * (to[at] - p[a]) +
    (p[b + 1] - p[a + 1]) * (to[at + 1] - p[a + 1]) +
    (p[b + 2] - p[a + 2]) * (to[at + 2] - p[a + 2])
  );
}

/** Gives a search for the nearest place on a mesh that has at least one polygon. */
export function nearestPointFinder(mesh: Mesh): (point: Vec3) => NearestPoint {
  const p = mesh.positions;
  const { points, polygons, bvh } = buildSearchTree(mesh, LEAF_SIZE);
  const { boxes, firsts, counts, order } = bvh;

  let query: Vec3;
  let best: NearestPoint;
  let bestDistance: number;

  function offer(triangle: number, a: number, b: number, c: number, u: number, v: number): void {
    const x = p[a] + u * (p[b] - p[a]) + v * (p[c] - p[a]);
    const y = p[a + 1] + u * (p[b + 1] - p[a + 1]) + v * (p[c + 1] - p[a + 1]);
    const z = p[a + 2] + u * (p[b + 2] - p[a + 2]) + v * (p[c + 2] - p[a + 2]);
    const distance = (x - query[0]) ** 2 + (y - query[1]) ** 2 + (z - query[2]) ** 2;
    if (!(distance < bestDistance)) return;
    bestDistance = distance;
    best = { position: [x, y, z], polygon: polygons[triangle] };
  }

  function offerEdge(triangle: number, a: number, b: number): void {
    const share = along(p, a, b, query, 0) / along(p, a, b, p, b) || 0;
    offer(triangle, a, b, a, Math.min(1, Math.max(0, share)), 0);
  }

  function offerTriangle(triangle: number): void {
    const a = 3 * points[3 * triangle];
    const b = 3 * points[3 * triangle + 1];
    const c = 3 * points[3 * triangle + 2];
    const bb = along(p, a, b, p, b);
    const bc = along(p, a, b, p, c);
    const cc = along(p, a, c, p, c);
    const qb = along(p, a, b, query, 0);
    const qc = along(p, a, c, query, 0);
    const u = (qb * cc - qc * bc) / (bb * cc - bc * bc);
    const v = (qc * bb - qb * bc) / (bb * cc - bc * bc);
    if (u >= 0 && v >= 0 && u + v <= 1) {
      offer(triangle, a, b, c, u, v);
    } else {
      offerEdge(triangle, a, b);
      offerEdge(triangle, b, c);
      offerEdge(triangle, c, a);
    }
  }

  function visit(node: number, distance: number): void {
    if (distance >= bestDistance) return;
    const first = firsts[node];
    for (let at = first; at < first + counts[node]; at++) offerTriangle(order[at]);
    if (counts[node] > 0) return;
    const left = squaredDistanceToBox(boxes, first, query);
    const right = squaredDistanceToBox(boxes, first + 1, query);
    visit(left <= right ? first : first + 1, Math.min(left, right));
    visit(left <= right ? first + 1 : first, Math.max(left, right));
  }

  return point => {
    query = point;
    best = { position: point, polygon: 0 };
    bestDistance = Infinity;
    visit(0, 0);
    return best;
  };
}
