import { triangleBoxes } from '@/mesh/bvh/boxes';
import { buildBvh } from '@/mesh/bvh/buildBvh';
import type { ShadedMesh } from '@/mesh/shading';
import type { Bounds } from '@/types/geometry';
import { asVec3 } from '@/utils/math';
import { asPart, type Task } from '@/utils/task';
import { packTree, STEP, type PackedTree } from './packTree';

export const FLOATS_PER_VERTEX = 8;
export const WORDS_PER_TRIANGLE = 4;
const LEAF_SIZE = 2;

export type TriangleMesh = Omit<ShadedMesh, 'trianglePolygons'>;

/** A mesh as the shader reads it, with its triangles in the order of its tree's leaves. */
export interface PackedMesh {
  readonly tree: PackedTree;
  readonly bounds: Bounds;
  readonly slots: readonly number[];
  readonly triangles: Uint32Array;
  readonly vertices: Float32Array;
}

const known = new WeakMap<TriangleMesh, PackedMesh>();

function* packVertices({ positions, normals, uvs }: TriangleMesh): Task<Float32Array> {
  const count = positions.length / 3;
  const vertices = new Float32Array(count * FLOATS_PER_VERTEX);
  for (let vertex = 0; vertex < count; vertex++) {
    const at = vertex * FLOATS_PER_VERTEX;
    for (let axis = 0; axis < 3; axis++) {
      vertices[at + axis] = positions[vertex * 3 + axis];
      vertices[at + 4 + axis] = normals[vertex * 3 + axis];
    }
    vertices[at + 3] = uvs[vertex * 2];
    vertices[at + 7] = uvs[vertex * 2 + 1];
    if (vertex % STEP === 0) yield vertex / count;
  }
  return vertices;
}

function* packTriangles(mesh: TriangleMesh, order: Uint32Array): Task<Uint32Array> {
  const { indices, slotRanges } = mesh;
  const slots = new Uint32Array(order.length);
  for (const { slot, firstTriangle, triangleCount } of slotRanges) {
    slots.fill(slot, firstTriangle, firstTriangle + triangleCount);
  }
  const triangles = new Uint32Array(order.length * WORDS_PER_TRIANGLE);
  for (let place = 0; place < order.length; place++) {
    const triangle = order[place];
    const at = place * WORDS_PER_TRIANGLE;
    triangles[at] = indices[triangle * 3];
    triangles[at + 1] = indices[triangle * 3 + 1];
    triangles[at + 2] = indices[triangle * 3 + 2];
    triangles[at + 3] = slots[triangle];
    if (place % STEP === 0) yield place / order.length;
  }
  return triangles;
}

/** Built once for each mesh, which must have a triangle. */
export function* packMesh(mesh: TriangleMesh): Task<PackedMesh> {
  let packed = known.get(mesh);
  if (!packed) {
    const boxes = triangleBoxes(mesh.positions, mesh.indices);
    const bvh = yield* asPart(buildBvh(boxes, LEAF_SIZE), 0, 0.85);
    packed = {
      bounds: { min: asVec3(bvh.boxes), max: asVec3(bvh.boxes, 3) },
      slots: mesh.slotRanges.map(range => range.slot),
      tree: yield* asPart(packTree(bvh), 0.85, 0.9),
      triangles: yield* asPart(packTriangles(mesh, bvh.order), 0.9, 0.95),
      vertices: yield* asPart(packVertices(mesh), 0.95, 1),
    };
    known.set(mesh, packed);
  }
  return packed;
}
