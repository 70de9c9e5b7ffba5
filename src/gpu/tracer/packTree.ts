import { BOX_SIZE } from '@/mesh/bvh/boxes';
import type { Bvh } from '@/mesh/bvh/buildBvh';
import type { Vec3 } from '@/types/geometry';
import { asVec3 } from '@/utils/math';
import type { Task } from '@/utils/task';
import { LEAF_BIT, LEAF_SIZE_SHIFT } from './wgsl/traversal.wgsl';

export const WORDS_PER_NODE = 4;
/** How many items a loop handles between yields. */
export const STEP = 4096;

// Boxes are widened by half a cell, which covers the rounding of the shader's slab test.
const GRID_CELLS = 0xffff - 4;

/** A tree with its boxes on a 16-bit grid, which halves what a ray has to read. */
export interface PackedTree {
  readonly nodes: Uint32Array;
  readonly gridLow: Vec3;
  readonly gridScale: Vec3;
  readonly depth: number;
}

export function* packTree(bvh: Bvh): Task<PackedTree> {
  const { nodeCount, boxes, firsts, counts, depth } = bvh;
  const low = asVec3(boxes);
  const extents = low.map((value, axis) => boxes[3 + axis] - value);
  const longest = Math.max(...extents) || 1;
  // A flat or distant model gets cells no finer than a float can tell apart.
  const cells = extents.map((extent, axis) =>
    Math.fround(Math.max(extent, longest / 16, Math.abs(low[axis]) / 16) / GRID_CELLS),
  );
  const gridScale = asVec3(cells.map(cell => Math.fround(1 / cell)));
  const gridLow = asVec3(low.map((value, axis) => Math.fround(value - 2 * cells[axis])));

  const nodes = new Uint32Array(nodeCount * WORDS_PER_NODE);
  for (let node = 0; node < nodeCount; node++) {
    for (let axis = 0; axis < 3; axis++) {
      const from = (boxes[node * BOX_SIZE + axis] - gridLow[axis]) * gridScale[axis];
      const to = (boxes[node * BOX_SIZE + 3 + axis] - gridLow[axis]) * gridScale[axis];
      nodes[node * WORDS_PER_NODE + axis] = (from - 0.5) | ((to + 1.5) << 16);
    }
    const leafBits = counts[node] > 0 ? LEAF_BIT | ((counts[node] - 1) << LEAF_SIZE_SHIFT) : 0;
    nodes[node * WORDS_PER_NODE + 3] = leafBits | firsts[node];
    if (node % STEP === 0) yield node / nodeCount;
  }
  return { nodes, gridLow, gridScale, depth };
}
