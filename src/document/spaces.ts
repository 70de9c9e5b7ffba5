import type { Mat4 } from '@/types/geometry';
import type { Id } from '@/utils/ids';
import { composeMatrix, IDENTITY_MATRIX, mat4 } from '@/utils/math';
import type { SceneNode, StudioDocument } from './model';
import { lineageOf } from './tree';

/** Each node's lineage, without the ancestors that the two have in common. */
export function branchesOf(
  doc: StudioDocument,
  a: Id | null,
  b: Id | null,
): [SceneNode[], SceneNode[]] {
  const first = lineageOf(doc, a);
  const second = lineageOf(doc, b);
  return [
    first.filter(node => !second.includes(node)),
    second.filter(node => !first.includes(node)),
  ];
}

const matrixOf = (branch: SceneNode[]): Mat4 =>
  branch.reduceRight(
    (parent, node) => mat4.multiply(parent, composeMatrix(node.transform)),
    IDENTITY_MATRIX,
  );

/**
 * From one node's space into another's; null if the second is scaled to nothing. It never passes
 * through their common ancestors, so moving a group changes nothing inside it, not even by rounding.
 */
export function matrixBetween(doc: StudioDocument, from: Id | null, to: Id | null): Mat4 | null {
  const [up, down] = branchesOf(doc, from, to).map(matrixOf);
  return mat4.determinant(down) === 0 ? null : mat4.multiply(mat4.inverse(down), up);
}
