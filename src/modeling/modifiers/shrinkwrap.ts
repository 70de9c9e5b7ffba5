import { polygonCount, withPositions, type Mesh } from '@/mesh/mesh';
import { nearestPointFinder } from '@/mesh/nearestPoint';
import { polygonNormals } from '@/mesh/normals';
import type { Mat4 } from '@/types/geometry';
import { asVec3, mat4, vec3 } from '@/utils/math';

/** Moves each point to the nearest place on the target, then the offset out along its normal. */
export function shrinkwrap(mesh: Mesh, target: Mesh, targetToMesh: Mat4, offset: number): Mesh {
  if (polygonCount(target) === 0) return mesh;
  const placed = new Float32Array(target.positions.length);
  for (let at = 0; at < placed.length; at += 3) {
    placed.set(vec3.transformMat4(asVec3(target.positions, at), targetToMesh), at);
  }
  const surface = withPositions(target, placed);
  const normals = polygonNormals(surface);
  const outward = mat4.determinant(targetToMesh) < 0 ? -offset : offset;
  const nearestTo = nearestPointFinder(surface);

  const positions = new Float32Array(mesh.positions.length);
  for (let at = 0; at < positions.length; at += 3) {
    const { position, polygon } = nearestTo(asVec3(mesh.positions, at));
    for (let axis = 0; axis < 3; axis++)
      positions[at + axis] = position[axis] + outward * normals[3 * polygon + axis];
  }
  return withPositions(mesh, positions);
}
