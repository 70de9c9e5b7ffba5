import type { Vec2, Vec3 } from '@/types/geometry';
import { asVec3 } from '@/utils/math';
import type { Mesh } from './mesh';
import { triangulate } from './triangulate';
import { cross, dot, subtract } from './vectors';

// Further outside a triangle than this, in its own heights, its mapping says nothing useful.
const FURTHEST_OUTSIDE = 4;

/** The UV that a polygon shows under a position, continued past its outline if need be. */
export function uvOnPolygon(mesh: Mesh, uvs: Float32Array, polygon: number, position: Vec3): Vec2 {
  const { corners } = triangulate(mesh);
  const start = mesh.polygonStarts[polygon];
  const offsetTo = (corner: number) =>
    subtract(asVec3(mesh.positions, 3 * mesh.cornerPoints[corner]), position);
  let uv: Vec2 = [uvs[2 * start], uvs[2 * start + 1]];
  let deepest = -FURTHEST_OUTSIDE;
  // Each polygon before this one has two triangles fewer than it has corners.
  const end = 3 * (mesh.polygonStarts[polygon + 1] - 2 * (polygon + 1));
  for (let at = 3 * (start - 2 * polygon); at < end && deepest < 0; at += 3) {
    const weights = barycentric(
      offsetTo(corners[at]),
      offsetTo(corners[at + 1]),
      offsetTo(corners[at + 2]),
    );
    const depth = Math.min(weights[0], weights[1], weights[2]);
    if (!(depth > deepest)) continue;
    deepest = depth;
    uv = [0, 0];
    for (let step = 0; step < 3; step++) {
      uv[0] += weights[step] * uvs[2 * corners[at + step]];
      uv[1] += weights[step] * uvs[2 * corners[at + step] + 1];
    }
  }
  return uv;
}

/** The weights of the origin's shadow on a triangle; NaN for a triangle without area. */
function barycentric(a: Vec3, b: Vec3, c: Vec3): Vec3 {
  const normal = cross(subtract(b, a), subtract(c, a));
  const whole = dot(normal, normal);
  const ofA = dot(cross(b, c), normal) / whole;
  const ofB = dot(cross(c, a), normal) / whole;
  return [ofA, ofB, 1 - ofA - ofB];
}
