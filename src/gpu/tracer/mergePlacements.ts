import type { SlotRange } from '@/mesh/shading';
import type { Mat4 } from '@/types/geometry';
import { IDENTITY_MATRIX, mat4 } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { TriangleMesh } from './packMesh';

export interface Placement {
  readonly mesh: TriangleMesh;
  readonly matrix: Mat4;
  /** Where its slots start in the table of materials. */
  readonly firstMaterial: number;
}

// One tree over many meshes is quicker to trace than a tree of trees, but is rebuilt for every
// render. This many triangles take the phone under a second.
export const MERGED_TRIANGLES = 100_000;

export const trianglesIn = ({ mesh }: Placement): number => mesh.indices.length / 3;

function transformInto(
  target: Float32Array,
  start: number,
  source: Float32Array,
  matrix: Mat4,
): void {
  for (let axis = 0; axis < 3; axis++) {
    const x = matrix[axis];
    const y = matrix[4 + axis];
    const z = matrix[8 + axis];
    const shift = matrix[12 + axis];
    for (let at = 0; at < source.length; at += 3) {
      target[start + at + axis] = source[at] * x + source[at + 1] * y + source[at + 2] * z + shift;
    }
  }
}

/** Keeps normals near unit length, whatever the scale. */
function normalMatrix(matrix: Mat4): Mat4 {
  const inverse = mat4.inverse(mat4.setTranslation(matrix, [0, 0, 0]));
  return mat4.uniformScale(mat4.transpose(inverse), Math.cbrt(Math.abs(mat4.determinant(matrix))));
}

function* merge(parts: readonly Placement[]): Task<Placement> {
  const vertexCount = parts.reduce((sum, { mesh }) => sum + mesh.positions.length / 3, 0);
  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const uvs = new Float32Array(vertexCount * 2);
  const indices = new Uint32Array(parts.reduce((sum, { mesh }) => sum + mesh.indices.length, 0));
  const slotRanges: SlotRange[] = [];
  let firstVertex = 0;
  let firstCorner = 0;
  for (const { mesh, matrix, firstMaterial } of parts) {
    transformInto(positions, firstVertex * 3, mesh.positions, matrix);
    transformInto(normals, firstVertex * 3, mesh.normals, normalMatrix(matrix));
    uvs.set(mesh.uvs, firstVertex * 2);
    // A mirror turns the winding inside out, and glass must know its outside.
    const second = mat4.determinant(matrix) < 0 ? 2 : 1;
    for (let corner = 0; corner < mesh.indices.length; corner += 3) {
      indices[firstCorner + corner] = firstVertex + mesh.indices[corner];
      indices[firstCorner + corner + 1] = firstVertex + mesh.indices[corner + second];
      indices[firstCorner + corner + 2] = firstVertex + mesh.indices[corner + 3 - second];
    }
    for (const { slot, firstTriangle, triangleCount } of mesh.slotRanges) {
      const moved = firstTriangle + firstCorner / 3;
      slotRanges.push({ slot: firstMaterial + slot, firstTriangle: moved, triangleCount });
    }
    firstVertex += mesh.positions.length / 3;
    firstCorner += mesh.indices.length;
    yield firstCorner / indices.length;
  }
  const mesh = { positions, normals, uvs, indices, slotRanges };
  return { mesh, matrix: IDENTITY_MATRIX, firstMaterial: 0 };
}

/** Joins the smallest placements into one in world space, and leaves the rest as instances. */
export function* mergePlacements(placements: readonly Placement[]): Task<Placement[]> {
  const bySize = [...placements].sort((a, b) => trianglesIn(a) - trianglesIn(b));
  let count = 0;
  for (let total = 0; count < bySize.length; count++) {
    total += trianglesIn(bySize[count]);
    if (total > MERGED_TRIANGLES) break;
  }
  return count === 0 ? bySize : [yield* merge(bySize.slice(0, count)), ...bySize.slice(count)];
}
