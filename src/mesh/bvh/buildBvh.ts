import type { Task } from '@/utils/task';
import { BOX_SIZE, emptyBox, growBox } from './boxes';
import { BIN_COUNT, createSplitFinder } from './sahSplit';

/** Node 0 is the root. Children come after their parent, side by side. */
export interface Bvh {
  readonly nodeCount: number;
  /** A box for each node. */
  readonly boxes: Float32Array;
  /** A leaf's first place in `order`, or an inner node's first child. */
  readonly firsts: Uint32Array;
  /** A leaf's number of items; 0 for an inner node. */
  readonly counts: Uint32Array;
  /** The items, leaf by leaf. */
  readonly order: Uint32Array;
  /** The most inner nodes above any leaf. */
  readonly depth: number;
}

// Past this depth nodes are halved, so that no input can make a tree as deep as it is long.
const MAX_SAH_DEPTH = 32;
const ITEMS_PER_STEP = 4096;

/** Builds a binned surface-area-heuristic tree (Wald 2007) over one or more boxes. */
export function* buildBvh(itemBoxes: Float32Array, maxLeafSize: number): Task<Bvh> {
  const itemCount = itemBoxes.length / BOX_SIZE;
  const capacity = 2 * itemCount - 1;
  const boxes = new Float32Array(capacity * BOX_SIZE);
  const firsts = new Uint32Array(capacity);
  const counts = new Uint32Array(capacity);
  const depths = new Uint8Array(capacity);
  const order = new Uint32Array(itemCount);
  for (let item = 0; item < itemCount; item++) order[item] = item;
  const finder = createSplitFinder(itemBoxes, order);

  const fit = (node: number): void => {
    emptyBox(boxes, node);
    for (let at = firsts[node], end = at + counts[node]; at < end; at++) {
      growBox(boxes, node, itemBoxes, order[at]);
    }
  };
  counts[0] = itemCount;
  fit(0);

  const expectedWork = itemCount * (Math.log2(itemCount) + 1);
  let nodeCount = 1;
  let work = 0;
  let nextStep = ITEMS_PER_STEP;
  for (let node = 0; node < nodeCount; node++) {
    const start = firsts[node];
    const count = counts[node];
    if (count <= maxLeafSize) continue;
    const end = start + count;

    finder.begin(boxes, node, Math.min(BIN_COUNT, 2 * count));
    for (let from = start; from < end; from += ITEMS_PER_STEP) {
      const to = Math.min(end, from + ITEMS_PER_STEP);
      finder.add(from, to);
      work += to - from;
      if (work >= nextStep) {
        nextStep = work + ITEMS_PER_STEP;
        yield Math.min(1, work / expectedWork);
      }
    }

    const left = nodeCount;
    const split = depths[node] < MAX_SAH_DEPTH ? finder.split(start, end, boxes, left) : -1;
    const middle = split < 0 ? start + (count >> 1) : split;
    firsts[left] = start;
    counts[left] = middle - start;
    firsts[left + 1] = middle;
    counts[left + 1] = end - middle;
    depths[left] = depths[left + 1] = depths[node] + 1;
    if (split < 0) {
      fit(left);
      fit(left + 1);
    }
    firsts[node] = left;
    counts[node] = 0;
    nodeCount += 2;
  }
  return {
    nodeCount,
    boxes: boxes.slice(0, nodeCount * BOX_SIZE),
    firsts: firsts.slice(0, nodeCount),
    counts: counts.slice(0, nodeCount),
    order,
    depth: depths[nodeCount - 1],
  };
}
