import { withPositions, type Mesh } from '@/mesh/mesh';
import { subdivide } from '@/modeling/subdivide';
import { memoByIdentity } from '@/utils/memo';
import { runToEnd } from '@/utils/task';
import type { MeshNode } from './model';

// Kept by the weights' identity, which moving or renaming a node leaves alone.
const morphed = memoByIdentity((mesh: Mesh) =>
  memoByIdentity((weights: readonly number[]): Mesh => {
    if (!weights.some(weight => weight !== 0)) return mesh;
    const positions = mesh.positions.slice();
    mesh.morphTargets.forEach(({ deltas }, target) => {
      const weight = weights[target] ?? 0;
      for (let at = 0; at < positions.length; at++) positions[at] += deltas[at] * weight;
    });
    return withPositions(mesh, positions);
  }),
);

const subdivisions = memoByIdentity((mesh: Mesh): Mesh[] => [mesh]);

/** The node's mesh as it is drawn, in its own space. */
export function shapeOf(node: MeshNode): Mesh {
  const mesh = morphed(node.mesh)(node.morphWeights);
  const levels = subdivisions(mesh);
  levels[node.subdivisionLevel] ??= runToEnd(subdivide(mesh, node.subdivisionLevel));
  return levels[node.subdivisionLevel];
}
