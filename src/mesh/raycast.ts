import type { Ray } from '@/types/geometry';
import { memoByIdentity } from '@/utils/memo';
import { BOX_SIZE } from './bvh/boxes';
import type { Mesh } from './mesh';
import { buildSearchTree } from './searchTree';
import { triangulate } from './triangulate';

export interface MeshHit {
  /** In lengths of the ray's direction. */
  readonly distance: number;
  readonly polygon: number;
}

// A tap waits for the build and casts one ray, so a shallow tree with large leaves is quickest.
const LEAF_SIZE = 512;
// Closes the cracks that rounding opens along shared edges.
const EDGE_TOLERANCE = 1e-9;

const searchTreeOf = memoByIdentity((mesh: Mesh) => buildSearchTree(mesh, LEAF_SIZE));

function reachesBox(boxes: Float32Array, box: number, ray: Ray, limit: number): boolean {
  let near = 0;
  let far = limit;
  for (let axis = 0; axis < 3; axis++) {
    const low = boxes[box * BOX_SIZE + axis] - ray.origin[axis];
    const high = boxes[box * BOX_SIZE + 3 + axis] - ray.origin[axis];
    const step = ray.direction[axis];
    if (step === 0) {
      if (low > 0 || high < 0) return false;
    } else {
      near = Math.max(near, (step > 0 ? low : high) / step);
      far = Math.min(far, (step > 0 ? high : low) / step);
    }
  }
  return near <= far * (1 + EDGE_TOLERANCE);
}

/** Möller and Trumbore 1997. Infinity for a miss. */
function distanceToTriangle(p: Float32Array, points: Uint32Array, at: number, ray: Ray): number {
  const { origin, direction: d } = ray;
  const a = points[at] * 3;
  const b = points[at + 1] * 3;
  const c = points[at + 2] * 3;
  const abX = p[b] - p[a];
  const abY = p[b + 1] - p[a + 1];
  const abZ = p[b + 2] - p[a + 2];
  const acX = p[c] - p[a];
  const acY = p[c + 1] - p[a + 1];
  const acZ = p[c + 2] - p[a + 2];
  const hX = d[1] * acZ - d[2] * acY;
  const hY = d[2] * acX - d[0] * acZ;
  const hZ = d[0] * acY - d[1] * acX;
  const scale = 1 / (abX * hX + abY * hY + abZ * hZ);
  const sX = origin[0] - p[a];
  const sY = origin[1] - p[a + 1];
  const sZ = origin[2] - p[a + 2];
  const u = (sX * hX + sY * hY + sZ * hZ) * scale;
  if (!(u >= -EDGE_TOLERANCE)) return Infinity;
  const qX = sY * abZ - sZ * abY;
  const qY = sZ * abX - sX * abZ;
  const qZ = sX * abY - sY * abX;
  const v = (d[0] * qX + d[1] * qY + d[2] * qZ) * scale;
  if (!(v >= -EDGE_TOLERANCE && u + v <= 1 + EDGE_TOLERANCE)) return Infinity;
  const distance = (acX * qX + acY * qY + acZ * qZ) * scale;
  return distance > 0 ? distance : Infinity;
}

/** The nearest polygon, front or back, along a ray in the mesh's own space. */
export function raycastMesh(mesh: Mesh, ray: Ray): MeshHit | null {
  if (triangulate(mesh).polygons.length === 0) return null;
  const { points, polygons, bvh } = searchTreeOf(mesh);
  let nearest = Infinity;
  let polygon = -1;
  const pending = [0];
  for (let node = pending.pop(); node !== undefined; node = pending.pop()) {
    if (!reachesBox(bvh.boxes, node, ray, nearest)) continue;
    const first = bvh.firsts[node];
    if (bvh.counts[node] === 0) pending.push(first, first + 1);
    for (let at = first, end = first + bvh.counts[node]; at < end; at++) {
      const distance = distanceToTriangle(mesh.positions, points, bvh.order[at] * 3, ray);
      if (distance < nearest) {
        nearest = distance;
        polygon = polygons[bvh.order[at]];
      }
    }
  }
  return polygon < 0 ? null : { distance: nearest, polygon };
}
