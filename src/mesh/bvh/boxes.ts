/** Boxes are packed in flat arrays: the low corner, then the high one. */
export const BOX_SIZE = 6;

export function emptyBox(boxes: Float32Array, box: number): void {
  const at = box * BOX_SIZE;
  boxes[at] = boxes[at + 1] = boxes[at + 2] = Infinity;
  boxes[at + 3] = boxes[at + 4] = boxes[at + 5] = -Infinity;
}

export function growBox(
  boxes: Float32Array,
  box: number,
  others: Float32Array,
  other: number,
): void {
  const to = box * BOX_SIZE;
  const from = other * BOX_SIZE;
  if (others[from] < boxes[to]) boxes[to] = others[from];
  if (others[from + 1] < boxes[to + 1]) boxes[to + 1] = others[from + 1];
  if (others[from + 2] < boxes[to + 2]) boxes[to + 2] = others[from + 2];
  if (others[from + 3] > boxes[to + 3]) boxes[to + 3] = others[from + 3];
  if (others[from + 4] > boxes[to + 4]) boxes[to + 4] = others[from + 4];
  if (others[from + 5] > boxes[to + 5]) boxes[to + 5] = others[from + 5];
}

export function halfAreaOfBox(boxes: Float32Array, box: number): number {
  const at = box * BOX_SIZE;
  const x = boxes[at + 3] - boxes[at];
  const y = boxes[at + 4] - boxes[at + 1];
  const z = boxes[at + 5] - boxes[at + 2];
  return x * y + y * z + z * x;
}

/** A box for each triangle, given three point indices a triangle. */
export function triangleBoxes(positions: Float32Array, indices: Uint32Array): Float32Array {
  const boxes = new Float32Array(indices.length * 2);
  for (let corner = 0; corner < indices.length; corner += 3) {
    for (let axis = 0; axis < 3; axis++) {
      const a = positions[indices[corner] * 3 + axis];
      const b = positions[indices[corner + 1] * 3 + axis];
      const c = positions[indices[corner + 2] * 3 + axis];
      boxes[corner * 2 + axis] = Math.min(a, b, c);
      boxes[corner * 2 + 3 + axis] = Math.max(a, b, c);
    }
  }
  return boxes;
}
