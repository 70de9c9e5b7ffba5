import { BOX_SIZE, emptyBox, growBox, halfAreaOfBox } from './boxes';

export const BIN_COUNT = 16;

/** Finds one node's split at a time. It takes the items in ranges so that a build can pause. */
export interface SplitFinder {
  begin(boxes: Float32Array, node: number, binCount: number): void;
  add(from: number, to: number): void;
  /**
   * Partitions the range at its cheapest plane, writes the boxes of `left` and its sibling, and
   * returns where the right half starts: −1 if no plane separates the items.
   */
  split(start: number, end: number, boxes: Float32Array, left: number): number;
}

export function createSplitFinder(itemBoxes: Float32Array, order: Uint32Array): SplitFinder {
  const binBoxes = new Float32Array(3 * BIN_COUNT * BOX_SIZE);
  const binSizes = new Uint32Array(3 * BIN_COUNT);
  const swept = new Float32Array(BOX_SIZE);
  const rightCosts = new Float64Array(BIN_COUNT);
  // Both apply to twice an item's centre, which saves halving it.
  const lows = new Float64Array(3);
  const scales = new Float64Array(3);
  let bins = BIN_COUNT;

  function binOf(item: number, axis: number): number {
    const at = item * BOX_SIZE + axis;
    return ((itemBoxes[at] + itemBoxes[at + 3] - lows[axis]) * scales[axis]) | 0;
  }

  /** The first bin of the right half, counted across all three axes, or −1. */
  function cheapestPlane(itemCount: number): number {
    let best = -1;
    let bestCost = Infinity;
    for (let base = 0; base < 3 * BIN_COUNT; base += BIN_COUNT) {
      emptyBox(swept, 0);
      for (let bin = bins - 1, size = 0; bin > 0; bin--) {
        if (binSizes[base + bin] === 0) continue;
        growBox(swept, 0, binBoxes, base + bin);
        size += binSizes[base + bin];
        rightCosts[bin] = size * halfAreaOfBox(swept, 0);
      }
      emptyBox(swept, 0);
      for (let bin = 0, size = 0; size < itemCount && bin < bins; bin++) {
        if (binSizes[base + bin] === 0) continue;
        const cost = size > 0 ? size * halfAreaOfBox(swept, 0) + rightCosts[bin] : Infinity;
        if (cost < bestCost) {
          bestCost = cost;
          best = base + bin;
        }
        growBox(swept, 0, binBoxes, base + bin);
        size += binSizes[base + bin];
      }
    }
    return best;
  }

  return {
    begin(boxes, node, binCount) {
      bins = binCount;
      binSizes.fill(0);
      for (let axis = 0; axis < 3; axis++) {
        const low = boxes[node * BOX_SIZE + axis];
        const extent = boxes[node * BOX_SIZE + 3 + axis] - low;
        lows[axis] = 2 * low;
        scales[axis] = extent > 0 ? (0.4999 * bins) / extent : 0;
      }
    },

    add(from, to) {
      for (let at = from; at < to; at++) {
        const item = order[at];
        for (let axis = 0; axis < 3; axis++) {
          const bin = axis * BIN_COUNT + binOf(item, axis);
          if (binSizes[bin]++ === 0) emptyBox(binBoxes, bin);
          growBox(binBoxes, bin, itemBoxes, item);
        }
      }
    },

    split(start, end, boxes, left) {
      const plane = cheapestPlane(end - start);
      if (plane < 0) return -1;
      const firstRight = plane % BIN_COUNT;
      const base = plane - firstRight;
      emptyBox(boxes, left);
      emptyBox(boxes, left + 1);
      for (let bin = base; bin < base + bins; bin++) {
        if (binSizes[bin] > 0) growBox(boxes, bin < plane ? left : left + 1, binBoxes, bin);
      }
      const axis = base / BIN_COUNT;
      let middle = start;
      for (let at = start; at < end; at++) {
        const item = order[at];
        if (binOf(item, axis) >= firstRight) continue;
        order[at] = order[middle];
        order[middle++] = item;
      }
      return middle;
    },
  };
}
