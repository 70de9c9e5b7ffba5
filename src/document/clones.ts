import { pointCount } from '@/mesh/mesh';
import type { Mat4, Vec3 } from '@/types/geometry';
import { asVec3, composeMatrix, mat4, toRadians, vec3 } from '@/utils/math';
import { meshNode } from './edit';
import {
  AXES,
  type CloneNode,
  type CloneParams,
  type MeshNode,
  type SceneNode,
  type StudioDocument,
} from './model';
import { shapeOf } from './shape';
import { matrixBetween } from './spaces';
import { childrenOf } from './tree';

const times = (count: number, place: (copy: number) => Mat4): Mat4[] =>
  Array.from({ length: count }, (_, copy) => place(copy));

function radialPlaces(count: number, { axis, radius, sweep }: CloneParams['radial']): Mat4[] {
  const about = AXES.map(name => Number(name === axis));
  const outward: Vec3 = axis === 'x' ? [0, radius, 0] : [radius, 0, 0];
  // In a whole turn, a copy at the end would stand on the first.
  const gaps = Math.abs(sweep) >= 360 ? count : Math.max(1, count - 1);
  return times(count, copy =>
    mat4.translate(mat4.axisRotation(about, toRadians(sweep * copy) / gaps), outward),
  );
}

/** Saved scenes depend on this sequence: a linear congruential one, from the seed alone. */
function randomPlaces(
  count: number,
  { seed, size, turn, scaleSpread }: CloneParams['random'],
): Mat4[] {
  let state = Math.imul(seed, 0x9e3779b1);
  const signed = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
  return times(count, () => {
    const moved = mat4.translation(size.map(side => (side / 2) * signed()));
    return mat4.uniformScale(
      mat4.rotateY(moved, toRadians(turn) * signed()),
      1 + scaleSpread * signed(),
    );
  });
}

function pointPlaces(
  doc: StudioDocument,
  node: CloneNode,
  { targetId }: CloneParams['point'],
): Mat4[] {
  const target = meshNode(doc, targetId ?? '');
  const toClone = target && matrixBetween(doc, target.id, node.id);
  if (!toClone) return [];
  const mesh = shapeOf(doc, target);
  const count = Math.min(node.clone.count, pointCount(mesh));
  return times(count, copy => {
    const point = Math.floor((copy * pointCount(mesh)) / count);
    return mat4.translation(vec3.transformMat4(asVec3(mesh.positions, point * 3), toClone));
  });
}

function placesOf(doc: StudioDocument, node: CloneNode): Mat4[] {
  const { clone } = node;
  switch (clone.type) {
    case 'array':
      return times(clone.count, copy => mat4.translation(vec3.scale(clone.params.step, copy)));
    case 'radial':
      return radialPlaces(clone.count, clone.params);
    case 'random':
      return randomPlaces(clone.count, clone.params);
    case 'point':
      return pointPlaces(doc, node, clone.params);
  }
}

export interface Copy {
  readonly source: MeshNode;
  /** In the clone node's space. */
  readonly matrix: Mat4;
}

function meshesIn(doc: StudioDocument, node: SceneNode, matrix: Mat4): Copy[] {
  const inside = childrenOf(doc, node.id)
    .filter(child => !child.hidden)
    .flatMap(child => meshesIn(doc, child, mat4.multiply(matrix, composeMatrix(child.transform))));
  return node.kind === 'mesh' ? [{ source: node, matrix }, ...inside] : inside;
}

/** Copies take the source's meshes, rotation and scale, and show even if it is hidden itself. */
export function copiesOf(doc: StudioDocument, node: CloneNode): Copy[] {
  const source = doc.nodes.get(node.clone.sourceId ?? '');
  if (!source) return [];
  const parts = meshesIn(doc, source, composeMatrix({ ...source.transform, position: [0, 0, 0] }));
  return placesOf(doc, node).flatMap(place =>
    parts.map(part => ({ ...part, matrix: mat4.multiply(place, part.matrix) })),
  );
}
