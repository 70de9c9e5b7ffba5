import * as fc from 'fast-check';
import { createGroupNode } from '@/document/create';
import { EASINGS, FRAME_RATES, PROJECTIONS, type StudioDocument } from '@/document/model';
import { cubeMesh } from '@/modeling/primitives/cube';
import { quat } from '@/utils/math';
import { docOf, withKeys, withProject } from './documents';

type Draw = fc.GeneratorValue;

const unbiased = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const whole = (draw: Draw, min: number, max: number) => draw(unbiased, min, max);
const between = (draw: Draw, min: number, max: number) =>
  min + ((max - min) * whole(draw, 0, 997)) / 997;
const oneOf = (draw: Draw, items: readonly unknown[]) => items[whole(draw, 0, items.length - 1)];
const triple = (draw: Draw, min: number, max: number) =>
  [0, 1, 2].map(() => between(draw, min, max));

export function randomTransform(draw: Draw) {
  return {
    position: triple(draw, -3, 3),
    rotation: [...quat.fromEuler(...triple(draw, -3, 3), 'xyz')],
    scale: triple(draw, 0.5, 2),
  };
}

function randomValue(draw: Draw, { property, value }) {
  if (['position', 'rotation', 'scale'].includes(property)) return randomTransform(draw)[property];
  if (typeof value === 'boolean') return whole(draw, 0, 3) > 0;
  if (Array.isArray(value)) return value.map(() => between(draw, 0, 1));
  return between(draw, 0.1, 1) + Number(/ior|focal/.test(property));
}

/**
 * Rewires `wholeDocument()`, so that whatever the data model gains there is covered. The ids stay,
 * so any two results clash in all of them. Keys lie on sixths of a second, which every rate has.
 */
export function randomDocument(draw: Draw, template: StudioDocument): StudioDocument {
  const cube = cubeMesh();
  const deltas = cube.positions.map((_, index) => Math.sin(index));
  const originals = [...template.nodes.values(), createGroupNode('Group', { id: 'spare' })];
  const ids = originals.map(node => node.id);
  const meshIds = originals.filter(node => node.kind === 'mesh').map(node => node.id);
  const modifiers = originals.flatMap(node => node.modifiers ?? []);
  const aimed = params =>
    'targetId' in params ? { ...params, targetId: oneOf(draw, meshIds) } : params;

  const nodes = originals.map((original, index) => {
    const node = {
      ...original,
      parentId: oneOf(draw, [null, null, ...ids.slice(0, index)]),
      order: whole(draw, 0, 9) + index / 100,
      hidden: whole(draw, 0, 9) === 0,
      locked: whole(draw, 0, 3) === 0,
      faceAlongPath: whole(draw, 0, 1) === 0,
      transform: randomTransform(draw),
    };
    if (node.kind === 'clone') {
      const sourceId = oneOf(draw, [...meshIds, ids[0]]);
      return { ...node, clone: { ...node.clone, sourceId, params: aimed(node.clone.params) } };
    }
    if (node.kind !== 'mesh') return node;
    const morphTargets = node.mesh.morphTargets.map(({ name }) => ({ name, deltas }));
    return {
      ...node,
      mesh: { ...cube, morphTargets, polygonSlots: Uint16Array.of(0, 1, 2, 0, 1, 2) },
      materialIds: [0, 1, 2].map(() => oneOf(draw, [null, ...template.materials.keys()])),
      subdivisionLevel: whole(draw, 0, 1),
      modifiers: modifiers
        .filter(() => whole(draw, 0, 1) === 0)
        .map(each => ({ ...each, id: `${each.id}-${index}`, params: aimed(each.params) })),
    };
  });
  const materials = new Map(
    [...template.materials].map(([id, material]) => [
      id,
      { ...material, roughness: between(draw, 0, 1), projection: oneOf(draw, PROJECTIONS) },
    ]),
  );

  const fps = oneOf(draw, FRAME_RATES);
  const frameStart = whole(draw, 0, 20);
  const unkeyed = { ...docOf(...nodes), materials, project: template.project };
  return [...template.keyframes.values()].reduce(
    (doc, key) => {
      const ofAnyNode = !key.property.includes('.');
      const handle = () => key.handleIn && oneOf(draw, [null, triple(draw, -1, 1)]);
      const keys = [0, 3, 6].map(sixths => [
        frameStart + ((sixths + whole(draw, 0, 2)) * fps) / 6,
        randomValue(draw, key),
        { easing: oneOf(draw, EASINGS), handleIn: handle(), handleOut: handle() },
      ]);
      return withKeys(doc, ofAnyNode ? oneOf(draw, ids) : key.ownerId, key.property, ...keys);
    },
    withProject(unkeyed, { fps, frameStart, frameEnd: frameStart + 10 }),
  );
}
