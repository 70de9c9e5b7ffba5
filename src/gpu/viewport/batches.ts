import type { MeshInstance } from '@/document/scene';
import { type ShadedMesh, shadeMesh } from '@/mesh/shading';
import { memoByIdentity } from '@/utils/memo';

/** A run of instances that one draw call covers, as a clone's copies are. */
export interface Batch {
  readonly instance: MeshInstance;
  readonly shaded: ShadedMesh;
  readonly first: number;
  count: number;
}

export interface Batches {
  readonly batches: readonly Batch[];
  /** Each instance's matrix. */
  readonly placements: Float32Array;
}

function drawsAlike(a: MeshInstance, b: MeshInstance): boolean {
  return (
    a.nodeId === b.nodeId &&
    a.mesh === b.mesh &&
    a.smoothAngle === b.smoothAngle &&
    a.materials.every((material, slot) => material === b.materials[slot])
  );
}

export const batchesOf: (instances: readonly MeshInstance[]) => Batches = memoByIdentity(
  (instances: readonly MeshInstance[]) => {
    const batches: Batch[] = [];
    const placements = new Float32Array(16 * instances.length);
    instances.forEach((instance, first) => {
      placements.set(instance.matrix, 16 * first);
      const last: Batch | undefined = batches[batches.length - 1];
      if (last && drawsAlike(last.instance, instance)) {
        last.count++;
      } else {
        const shaded = shadeMesh(instance.mesh, instance.smoothAngle);
        batches.push({ instance, shaded, first, count: 1 });
      }
    });
    return { batches, placements };
  },
);
