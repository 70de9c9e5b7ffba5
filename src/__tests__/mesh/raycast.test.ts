import * as fc from 'fast-check';
import { buildBvh } from '@/mesh/bvh/buildBvh';
import { meshFromPolygons } from '@/mesh/mesh';
import { raycastMesh } from '@/mesh/raycast';
import { cubeMesh } from '@/modeling/primitives/cube';
import { runToEnd } from '@/utils/task';

test('a tree holds every item once, inside all the boxes above it', () => {
  const small = fc.integer({ min: 0, max: 6 });
  const box = fc
    .tuple(small, small, small, small)
    .map(([x, y, z, side]) => [x, y, z, x + side, y, z + 1]);
  fc.assert(
    fc.property(fc.array(box, { minLength: 1, maxLength: 200, size: 'max' }), items => {
      const { boxes, firsts, counts, order, depth } = runToEnd(
        buildBvh(Float32Array.from(items.flat()), 2),
      );
      let deepest = 0;
      function itemsBelow(node: number, level: number): number[] {
        deepest = Math.max(deepest, level);
        const first = firsts[node];
        const below = counts[node]
          ? Array.from(order.subarray(first, first + counts[node]))
          : [...itemsBelow(first, level + 1), ...itemsBelow(first + 1, level + 1)];
        const tight = [0, 1, 2, 3, 4, 5].map(side =>
          (side < 3 ? Math.min : Math.max)(...below.map(item => items[item][side])),
        );
        expect(Array.from(boxes.subarray(node * 6, node * 6 + 6))).toEqual(tight);
        return below;
      }
      expect(itemsBelow(0, 0).sort((a, b) => a - b)).toEqual(items.map((_, item) => item));
      expect(Math.max(...counts)).toBeLessThanOrEqual(2);
      expect(depth).toBe(deepest);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a ray finds the nearest of thousands of stacked polygons', () => {
  const layers = Array.from({ length: 3000 }, (_, layer) => layer);
  const stack = meshFromPolygons(
    layers.flatMap(z => [0, 0, z, 1, 0, z, 1, 1, z, 0, 1, z]),
    layers.map(layer => [0, 1, 2, 3].map(corner => layer * 4 + corner)),
  );
  const origin = [0.5, 0.5, 1234.5];
  expect(raycastMesh(stack, { origin, direction: [0, 0, 2] })).toEqual({
    distance: 0.25,
    polygon: 1235,
  });
  expect(raycastMesh(stack, { origin, direction: [0, 0, -1] })).toEqual({
    distance: 0.5,
    polygon: 1234,
  });
});

test('a ray misses what is beside or behind it, and an empty mesh', () => {
  expect(raycastMesh(cubeMesh(), { origin: [0.6, 0, 3], direction: [0, 0, -1] })).toBeNull();
  expect(raycastMesh(cubeMesh(), { origin: [0, 0, 3], direction: [0, 0, 1] })).toBeNull();
  expect(
    raycastMesh(meshFromPolygons([], []), { origin: [0, 0, 3], direction: [0, 0, -1] }),
  ).toBeNull();
});
