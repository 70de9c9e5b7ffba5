import { at, docOf, near, QUARTER_TURN_Y } from '@/__tests__/support/documents';
import { createGroupNode, createMeshNode } from '@/document/create';
import { evaluate } from '@/document/evaluate';
import { meshFromPolygons } from '@/mesh/mesh';
import { cubeMesh } from '@/modeling/primitives/cube';

const SOURCE = createMeshNode('Cube', cubeMesh(), {
  id: 'cube',
  hidden: true,
  transform: at([50, 0, 0], { scale: [2, 2, 2] }),
});

function copies(type, count, params, ...others) {
  const clone = { type, count, params, sourceId: 'cube' };
  const node = {
    ...createGroupNode('Clones', { transform: at([0, 10, 0]) }),
    kind: 'clone',
    clone,
  };
  return evaluate(docOf(SOURCE, node, ...others), 0).instances.map(({ matrix }) => [...matrix]);
}
const places = matrices => matrices.map(matrix => matrix.slice(12, 15));

test('an array steps from the clone node, at the size of its hidden source', () => {
  const matrices = copies('array', 3, { step: [1, 0, -2] });
  expect(places(matrices)).toEqual(
    [
      [0, 10, 0],
      [1, 10, -2],
      [2, 10, -4],
    ].map(near),
  );
  expect(matrices[2][0]).toBe(2);
});

test('a radial clone spaces a whole turn evenly, and ends a part turn on its end', () => {
  const ring = [
    [3, 10, 0],
    [0, 10, -3],
    [-3, 10, 0],
    [0, 10, 3],
  ].map(near);
  expect(places(copies('radial', 4, { axis: 'y', radius: 3, sweep: 360 }))).toEqual(ring);
  const half = copies('radial', 3, { axis: 'y', radius: 3, sweep: 180 });
  expect(places(half)).toEqual(ring.slice(0, 3));
  expect(half[1].slice(0, 3)).toEqual(near([0, 0, -2]));
});

test('a random clone fills its box by its seed alone', () => {
  const params = { seed: 0, size: [2, 4, 6], turn: 90, scaleSpread: 0.5 };
  const matrices = copies('random', 300, params);
  // The sequence starts 1013904223, 1196435762, −775096599, each over 2³¹.
  expect(places(matrices)[0]).toEqual(near([0.47214, 11.11427, -1.0828]));
  expect(copies('random', 5, params)).toEqual(matrices.slice(0, 5));
  expect(copies('random', 5, { ...params, seed: 1 })).not.toEqual(matrices.slice(0, 5));
  const reach = values => Math.max(...values.map(Math.abs));
  expect(reach(matrices.map(matrix => matrix[14]))).toBeCloseTo(3, 1);
  expect(reach(matrices.map(matrix => matrix[5] - 2))).toBeCloseTo(1, 1);
});

test('a point clone stands on the points of its target, wherever that is', () => {
  const mesh = meshFromPolygons([0, 0, 0, 1, 0, 0, 1, 1, 0, 0, 1, 0], [[0, 1, 2, 3]]);
  const transform = at([5, 0, 0], { rotation: QUARTER_TURN_Y });
  const target = createMeshNode('Target', mesh, { id: 'target', hidden: true, transform });
  const corners = [
    [5, 0, 0],
    [5, 0, -1],
    [5, 1, -1],
    [5, 1, 0],
  ].map(near);
  expect(places(copies('point', 9, { targetId: 'target' }, target))).toEqual(corners);
  expect(places(copies('point', 2, { targetId: 'target' }, target))).toEqual([
    corners[0],
    corners[2],
  ]);
  expect(copies('point', 2, { targetId: null })).toEqual([]);
});
