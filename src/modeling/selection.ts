import { adjacencyOf } from '@/mesh/adjacency';
import {
  pointCount,
  polygonCount,
  type ElementMode,
  type ElementSelection,
  type Mesh,
} from '@/mesh/mesh';

export function elementCount(mesh: Mesh, mode: ElementMode): number {
  if (mode === 'edge') return adjacencyOf(mesh).edgeCount;
  return mode === 'point' ? pointCount(mesh) : polygonCount(mesh);
}

export function selectAll(mesh: Mesh, mode: ElementMode): ElementSelection {
  return selectionOfMask(mode, new Uint8Array(elementCount(mesh, mode)).fill(1));
}

/** For each element of the selection's mode, 1 if it is selected. */
export function maskOfSelection(mesh: Mesh, { mode, indices }: ElementSelection): Uint8Array {
  const mask = new Uint8Array(elementCount(mesh, mode));
  for (let at = 0; at < indices.length; at++) mask[indices[at]] = 1;
  return mask;
}

export function selectionOfMask(mode: ElementMode, mask: Uint8Array): ElementSelection {
  const indices = new Uint32Array(mask.length);
  let count = 0;
  for (let index = 0; index < mask.length; index++) if (mask[index]) indices[count++] = index;
  return { mode, indices: indices.slice(0, count) };
}

/** The points of the selected elements, ascending. */
export function selectedPoints(mesh: Mesh, selection: ElementSelection): Uint32Array {
  return convertSelection(mesh, selection, 'point').indices;
}

/** Going to smaller elements takes all the parts; going to larger ones, those wholly selected. */
export function convertSelection(
  mesh: Mesh,
  selection: ElementSelection,
  mode: ElementMode,
): ElementSelection {
  if (selection.mode === mode) return selection;
  const { edgePoints, cornerEdges } = adjacencyOf(mesh);
  const selected = maskOfSelection(mesh, selection);
  const converted = new Uint8Array(elementCount(mesh, mode));
  const toLarger = mode === 'polygon' || selection.mode === 'point';
  const [smaller, larger] = toLarger ? [selection.mode, mode] : [mode, selection.mode];
  const polygonParts = smaller === 'point' ? mesh.cornerPoints : cornerEdges;
  const parts = larger === 'edge' ? edgePoints : polygonParts;
  for (let whole = 0, count = elementCount(mesh, larger); whole < count; whole++) {
    let at = larger === 'edge' ? 2 * whole : mesh.polygonStarts[whole];
    const end = larger === 'edge' ? at + 2 : mesh.polygonStarts[whole + 1];
    if (toLarger) {
      while (at < end && selected[parts[at]]) at++;
      if (at === end) converted[whole] = 1;
    } else if (selected[whole]) {
      while (at < end) converted[parts[at++]] = 1;
    }
  }
  return selectionOfMask(mode, converted);
}
