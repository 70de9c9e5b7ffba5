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
  return selectionOfMask(mode, convertMask(mesh, selection, mode, 'whole'));
}

/** As a conversion, but a larger element needs only one of its parts selected. */
export function maskOfTouching(
  mesh: Mesh,
  selection: ElementSelection,
  mode: ElementMode,
): Uint8Array {
  return convertMask(mesh, selection, mode, 'part');
}

function convertMask(
  mesh: Mesh,
  selection: ElementSelection,
  mode: ElementMode,
  needed: 'whole' | 'part',
): Uint8Array {
  const selected = maskOfSelection(mesh, selection);
  if (selection.mode === mode) return selected;
  const { edgePoints, cornerEdges } = adjacencyOf(mesh);
  const converted = new Uint8Array(elementCount(mesh, mode));
  const toLarger = mode === 'polygon' || selection.mode === 'point';
  const [smaller, larger] = toLarger ? [selection.mode, mode] : [mode, selection.mode];
  const polygonParts = smaller === 'point' ? mesh.cornerPoints : cornerEdges;
  const parts = larger === 'edge' ? edgePoints : polygonParts;
  for (let whole = 0, count = elementCount(mesh, larger); whole < count; whole++) {
    const start = larger === 'edge' ? 2 * whole : mesh.polygonStarts[whole];
    const end = larger === 'edge' ? start + 2 : mesh.polygonStarts[whole + 1];
    if (toLarger) {
      let found = 0;
      for (let at = start; at < end; at++) found += selected[parts[at]];
      if (found >= (needed === 'whole' ? end - start : 1)) converted[whole] = 1;
    } else if (selected[whole]) {
      for (let at = start; at < end; at++) converted[parts[at]] = 1;
    }
  }
  return converted;
}
