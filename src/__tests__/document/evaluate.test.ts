import { createEmptyDocument, createGroupNode, createMeshNode } from '@/document/create';
import { putNodes } from '@/document/edit';
import { evaluate, sceneBounds } from '@/document/evaluate';
import { cubeMesh } from '@/modeling/primitives/cube';

const QUARTER_TURN_Y = [0, Math.SQRT1_2, 0, Math.SQRT1_2];
const near = values => values.map(value => expect.closeTo(value, 5));
const cubeDoc = (fields = {}) =>
  putNodes(
    createEmptyDocument('Test'),
    createMeshNode('Cube', cubeMesh(), { id: 'cube', ...fields }),
  );

function keyed(doc, property, ...keys) {
  const entries = keys.map((key, n) => [
    `${n}`,
    { id: `${n}`, ownerId: 'cube', property, easing: 'linear', ...key },
  ]);
  return { ...doc, keyframes: new Map(entries) };
}

test('a child is carried by its parent, and hidden with it', () => {
  const transform = { position: [0, 5, 0], rotation: QUARTER_TURN_Y, scale: [2, 2, 2] };
  const group = createGroupNode('Group', { id: 'group', transform });
  const doc = cubeDoc({
    parentId: 'group',
    transform: { position: [1, 0, 0], rotation: [0, 0, 0, 1], scale: [1, 1, 1] },
  });
  expect(sceneBounds(evaluate(putNodes(doc, group), 0))).toEqual({
    min: near([-1, 4, -3]),
    max: near([1, 6, -1]),
  });
  expect(evaluate(putNodes(doc, { ...group, hidden: true }), 0).instances).toEqual([]);
});

test('renaming a subdivided node does not subdivide it again', () => {
  const doc = cubeDoc({ subdivisionLevel: 2 });
  const { mesh } = evaluate(doc, 0).instances[0];
  expect(mesh.polygonSlots).toHaveLength(96);
  expect(
    evaluate(putNodes(doc, { ...doc.nodes.get('cube'), name: 'Ball' }), 0).instances[0].mesh,
  ).toBe(mesh);
});

test.each([
  ['linear', 2],
  ['easeIn', 0.5],
  ['easeOut', 3.5],
  ['easeInOut', 1.25],
  ['constant', 0],
])('a quarter of the way from 0 to 8, %s easing gives %f', (easing, x) => {
  const doc = keyed(
    cubeDoc(),
    'position',
    { frame: 0, value: [0, 0, 0], easing },
    { frame: 40, value: [8, 0, 0] },
  );
  expect(evaluate(doc, 10).instances[0].matrix[12]).toBeCloseTo(x, 9);
  expect(evaluate(doc, 99).instances[0].matrix[12]).toBe(8);
});

test('a keyed morph moves points by its weight', () => {
  const deltas = new Float32Array(24).map((_, at) => (at % 3 === 1 ? 4 : 0));
  const mesh = { ...cubeMesh(), morphTargets: [{ name: 'up.high', deltas }] };
  const doc = keyed(
    cubeDoc({ mesh }),
    'morph.up.high',
    { frame: 0, value: 0 },
    { frame: 10, value: 1 },
  );
  expect(sceneBounds(evaluate(doc, 5)).max).toEqual([0.5, 2.5, 0.5]);
});
