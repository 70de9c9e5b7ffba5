import { emptySelection, type ElementSelection, type Mesh } from '@/mesh/mesh';
import {
  elementCount,
  maskOfSelection,
  selectedPoints,
  selectionOfMask,
} from '@/modeling/selection';
import type { Mat4, Vec3 } from '@/types/geometry';
import { asVec3, vec3 } from '@/utils/math';

export const NOTHING_SELECTED: ElementSelection = emptySelection('polygon');

/** Undo can bring back a selection that was made on another, larger mesh. */
export function selectionOn(mesh: Mesh, selection: ElementSelection | null): ElementSelection {
  if (!selection) return NOTHING_SELECTED;
  const { mode, indices } = selection;
  const fits = indices.length === 0 || indices[indices.length - 1] < elementCount(mesh, mode);
  return fits ? selection : emptySelection(mode);
}

export function withToggled(
  mesh: Mesh,
  selection: ElementSelection,
  index: number,
): ElementSelection {
  const mask = maskOfSelection(mesh, selection);
  mask[index] ^= 1;
  return selectionOfMask(selection.mode, mask);
}

export function withAdded(
  mesh: Mesh,
  selection: ElementSelection,
  indices: readonly number[],
): ElementSelection {
  const mask = maskOfSelection(mesh, selection);
  for (const index of indices) mask[index] = 1;
  return selectionOfMask(selection.mode, mask);
}

/** The mean of the selected points, in the world. */
export function centreOfSelection(
  mesh: Mesh,
  selection: ElementSelection,
  matrix: Mat4,
): Vec3 | null {
  if (selection.indices.length === 0) return null;
  const points = selectedPoints(mesh, selection);
  const mean = [0, 1, 2].map(axis => {
    let sum = 0;
    for (let at = 0; at < points.length; at++) sum += mesh.positions[3 * points[at] + axis];
    return sum / points.length;
  });
  return asVec3(vec3.transformMat4(mean, matrix));
}
