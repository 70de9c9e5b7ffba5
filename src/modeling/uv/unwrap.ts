import type { Mesh } from '@/mesh/mesh';
import { asPart, type Task } from '@/utils/task';
import { cutCharts } from './charts';
import { overlappingPolygons } from './overlap';
import { packCharts } from './pack';
import { uvProblem } from './uvProblem';

const MOST_ATTEMPTS = 4;

/** The mesh with new UVs for one slot: within 0 to 1, apart from each other, with gutters. */
export function* unwrapSlot(mesh: Mesh, slot: number): Task<Mesh> {
  const cornerUvs = mesh.cornerUvs?.slice() ?? new Float32Array(2 * mesh.cornerPoints.length);
  const loners = new Set<number>();
  // A chart can wind over itself, as a spiral ramp does. The polygons on top are then cut loose.
  for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
    packCharts(mesh, yield* asPart(cutCharts(mesh, slot, loners), 0, 0.5), cornerUvs);
    const covering = yield* asPart(overlappingPolygons(mesh, cornerUvs, slot), 0.5, 1);
    if (covering.size === 0) break;
    covering.forEach(polygon => loners.add(polygon));
  }
  return { ...mesh, cornerUvs };
}

export interface PaintableMesh {
  readonly mesh: Mesh;
  /** Their maps no longer fit, and must be carried over from the old UVs. */
  readonly unwrappedSlots: readonly number[];
}

export function slotsOf(mesh: Mesh): number[] {
  return Array.from(new Set(mesh.polygonSlots));
}

// Every stroke asks, and only the first on a mesh should pay for the answer.
const paintable = new WeakSet<Mesh>();

/** Unwraps the slots that cannot take paint. Gives the same mesh if they all can. */
export function* makePaintable(original: Mesh): Task<PaintableMesh> {
  const unwrappedSlots: number[] = [];
  let mesh = original;
  const slots = paintable.has(original) ? [] : slotsOf(original);
  for (const [index, slot] of slots.entries()) {
    const progress = (share: number): number => (index + share) / slots.length;
    if (!(yield* asPart(uvProblem(original, slot), progress(0), progress(0.3)))) continue;
    mesh = yield* asPart(unwrapSlot(mesh, slot), progress(0.3), progress(1));
    unwrappedSlots.push(slot);
  }
  paintable.add(mesh);
  return { mesh, unwrappedSlots };
}
