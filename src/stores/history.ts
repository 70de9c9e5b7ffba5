import type { StudioDocument } from '@/document/model';
import { imagesOf } from '@/document/references';
import type { ElementSelection } from '@/mesh/mesh';
import type { Id } from '@/utils/ids';

export interface Snapshot {
  readonly doc: StudioDocument;
  readonly selectedIds: readonly Id[];
  readonly elements: ElementSelection | null;
}

export interface Step {
  readonly snapshot: Snapshot;
  /** The memory that the next step does not share. */
  readonly bytes: number;
}

export const HISTORY_BYTES = 192 * 2 ** 20;
const BYTES_PER_RECORD = 48;

function arraysOf(doc: StudioDocument): Set<ArrayBufferView> {
  const meshes = Array.from(doc.nodes.values()).flatMap(node =>
    node.kind === 'mesh' ? [node.mesh] : [],
  );
  return new Set([
    ...meshes.flatMap(mesh => [
      ...Object.values(mesh).filter(ArrayBuffer.isView),
      ...mesh.morphTargets.map(({ deltas }) => deltas),
    ]),
    ...imagesOf(doc).flatMap(image => (image.kind === 'tiled' ? image.tiles : [image.bytes])),
  ]);
}

/** Drops the oldest steps past the cap, but never the one just made. */
export function pushStep(
  past: readonly Step[],
  snapshot: Snapshot,
  next: StudioDocument,
  cap = HISTORY_BYTES,
): Step[] {
  const shared = arraysOf(next);
  let bytes = (snapshot.doc.nodes.size + snapshot.doc.keyframes.size) * BYTES_PER_RECORD;
  arraysOf(snapshot.doc).forEach(array => {
    if (!shared.has(array)) bytes += array.byteLength;
  });
  const steps = [...past, { snapshot, bytes }];
  let total = steps.reduce((sum, step) => sum + step.bytes, 0);
  let first = 0;
  while (total > cap && first < steps.length - 1) total -= steps[first++].bytes;
  return steps.slice(first);
}
