import { withPositions, type Mesh } from '@/mesh/mesh';
import { mirror } from '@/modeling/modifiers/mirror';
import { shrinkwrap } from '@/modeling/modifiers/shrinkwrap';
import { subdivide } from '@/modeling/subdivide';
import type { Id } from '@/utils/ids';
import { memoByIdentity } from '@/utils/memo';
import { runToEnd } from '@/utils/task';
import { meshNode } from './edit';
import {
  AXES,
  type MeshNode,
  type Modifier,
  type ModifierParams,
  type StudioDocument,
} from './model';
import { matrixBetween } from './spaces';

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

const mirrored = memoByIdentity((mesh: Mesh) =>
  memoByIdentity(({ axis, weldDistance }: ModifierParams['mirror']) =>
    mirror(mesh, AXES.indexOf(axis), weldDistance),
  ),
);

const lastWraps = new WeakMap<Modifier, { inputs: readonly unknown[]; result: Mesh }>();

function wrapped(
  doc: StudioDocument,
  chain: readonly Id[],
  mesh: Mesh,
  modifier: Modifier & { type: 'shrinkwrap' },
): Mesh {
  const target = meshNode(doc, modifier.params.targetId ?? '');
  // Meshes that wrap onto each other would wait for each other for ever.
  if (!target || chain.includes(target.id)) return mesh;
  const matrix = matrixBetween(doc, target.id, chain[0]);
  if (!matrix) return mesh;
  const surface = shapeOf(doc, target, chain);
  const inputs = [mesh, surface, ...matrix];
  const last = lastWraps.get(modifier);
  if (last?.inputs.every((input, index) => input === inputs[index])) return last.result;
  const result = shrinkwrap(mesh, surface, matrix, modifier.params.offset);
  lastWraps.set(modifier, { inputs, result });
  return result;
}

/** The node's mesh as it is drawn, in its own space. `waiting` are the nodes that wrap onto it. */
export function shapeOf(doc: StudioDocument, node: MeshNode, waiting: readonly Id[] = []): Mesh {
  let mesh = morphed(node.mesh)(node.morphWeights);
  for (const modifier of node.modifiers) {
    if (!modifier.enabled) continue;
    if (modifier.type === 'mirror') mesh = mirrored(mesh)(modifier.params);
    if (modifier.type === 'shrinkwrap') mesh = wrapped(doc, [node.id, ...waiting], mesh, modifier);
  }
  const levels = subdivisions(mesh);
  levels[node.subdivisionLevel] ??= runToEnd(subdivide(mesh, node.subdivisionLevel));
  return levels[node.subdivisionLevel];
}
