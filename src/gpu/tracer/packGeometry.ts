import { BOX_SIZE } from '@/mesh/bvh/boxes';
import { buildBvh } from '@/mesh/bvh/buildBvh';
import type { Bounds, Mat4 } from '@/types/geometry';
import { boundsOfPoints } from '@/utils/bounds';
import { IDENTITY_MATRIX, mat4 } from '@/utils/math';
import { asPart, type Task } from '@/utils/task';
import { mergePlacements, trianglesIn, type Placement } from './mergePlacements';
import {
  FLOATS_PER_VERTEX,
  packMesh,
  WORDS_PER_TRIANGLE,
  type PackedMesh,
  type TriangleMesh,
} from './packMesh';
import { packTree, WORDS_PER_NODE, type PackedTree } from './packTree';

const WORDS_PER_INSTANCE = 36;

/** A tree needs a leaf, so an empty scene holds one triangle with no area. */
const NOTHING: Placement = {
  mesh: {
    positions: new Float32Array(3),
    normals: new Float32Array(3),
    uvs: new Float32Array(2),
    indices: new Uint32Array(3),
    slotRanges: [],
  },
  matrix: IDENTITY_MATRIX,
  firstMaterial: 0,
};

interface StoredMesh extends PackedMesh {
  readonly firstNode: number;
  readonly firstTriangle: number;
  readonly firstVertex: number;
}

export interface PackedInstance extends Omit<Placement, 'mesh'> {
  readonly mesh: StoredMesh;
}

export interface PackedGeometry {
  /** Each is uploaded end to end into one buffer. */
  readonly nodes: readonly Uint32Array[];
  readonly triangles: readonly Uint32Array[];
  readonly vertices: readonly Float32Array[];
  readonly instanceTable: Uint32Array;
  readonly instances: readonly PackedInstance[];
  readonly topTree: PackedTree;
  readonly topNode: number;
  /** False where everything is one mesh in world space. */
  readonly instanced: boolean;
  readonly stackSize: number;
}

function* storeMeshes(placements: readonly Placement[]): Task<Map<TriangleMesh, StoredMesh>> {
  const stored = new Map<TriangleMesh, StoredMesh>();
  const distinct = Array.from(new Map(placements.map(one => [one.mesh, one])).values());
  const total = distinct.reduce((sum, placement) => sum + trianglesIn(placement), 0);
  let [firstNode, firstTriangle, firstVertex] = [0, 0, 0];
  for (const placement of distinct) {
    const done = (firstTriangle + trianglesIn(placement)) / total;
    const packed = yield* asPart(packMesh(placement.mesh), firstTriangle / total, done);
    stored.set(placement.mesh, { ...packed, firstNode, firstTriangle, firstVertex });
    firstNode += packed.tree.nodes.length / WORDS_PER_NODE;
    firstTriangle += packed.triangles.length / WORDS_PER_TRIANGLE;
    firstVertex += packed.vertices.length / FLOATS_PER_VERTEX;
  }
  return stored;
}

function worldBox({ mesh, matrix }: PackedInstance): number[] {
  const corners = Array.from({ length: 24 }, (_, at) => {
    const axis = at % 3;
    return (Math.floor(at / 3) >> axis) & 1 ? mesh.bounds.max[axis] : mesh.bounds.min[axis];
  });
  const { min, max } = boundsOfPoints(corners, matrix) as Bounds;
  return [...min, ...max];
}

function packInstances(instances: readonly PackedInstance[]): Uint32Array {
  const words = new Uint32Array(instances.length * WORDS_PER_INSTANCE);
  const floats = new Float32Array(words.buffer);
  const rowsOf = (matrix: Mat4): Mat4 => mat4.transpose(matrix).subarray(0, 12);
  instances.forEach(({ mesh, matrix, firstMaterial }, index) => {
    const at = index * WORDS_PER_INSTANCE;
    floats.set(rowsOf(mat4.inverse(matrix)), at);
    floats.set(rowsOf(matrix), at + 12);
    floats.set(mesh.tree.gridLow, at + 24);
    words[at + 27] = mesh.firstNode;
    floats.set(mesh.tree.gridScale, at + 28);
    words.set([mesh.firstTriangle, mesh.firstVertex, firstMaterial], at + 31);
  });
  return words;
}

/** Builds a tree for each mesh, and one over their instances. */
export function* packGeometry(given: readonly Placement[]): Task<PackedGeometry> {
  const placements = yield* asPart(mergePlacements(given.length > 0 ? given : [NOTHING]), 0, 0.05);
  const stored = yield* asPart(storeMeshes(placements), 0.05, 0.95);
  const unordered = placements.map(one => ({ ...one, mesh: stored.get(one.mesh) as StoredMesh }));
  const boxes = new Float32Array(unordered.length * BOX_SIZE);
  unordered.forEach((instance, index) => boxes.set(worldBox(instance), index * BOX_SIZE));
  const bvh = yield* asPart(buildBvh(boxes, 1), 0.95, 0.99);
  const topTree = yield* asPart(packTree(bvh), 0.99, 1);
  const instances = Array.from(bvh.order, index => unordered[index]);

  const meshes = Array.from(stored.values());
  const meshNodes = meshes.map(mesh => mesh.tree.nodes);
  const meshDepth = meshes.reduce((deepest, mesh) => Math.max(deepest, mesh.tree.depth), 0);
  return {
    nodes: [...meshNodes, topTree.nodes],
    triangles: meshes.map(mesh => mesh.triangles),
    vertices: meshes.map(mesh => mesh.vertices),
    instanceTable: packInstances(instances),
    instances,
    topTree,
    topNode: meshNodes.reduce((sum, nodes) => sum + nodes.length / WORDS_PER_NODE, 0),
    instanced:
      instances.length > 1 ||
      instances[0].matrix !== IDENTITY_MATRIX ||
      instances[0].firstMaterial > 0,
    // Each level adds the marker at its bottom.
    stackSize: topTree.depth + meshDepth + 2,
  };
}
