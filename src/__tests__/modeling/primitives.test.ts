import { isClosed, volumeOf } from '@/mesh/measure';
import { polygonCount } from '@/mesh/mesh';
import { PRIMITIVES } from '@/modeling/primitives';
import { uvProblem } from '@/modeling/uv/uvProblem';
import { runToEnd } from '@/utils/task';
import { eulerNumber } from '../support/modeling';

const regularArea = (sides: number, radius: number) =>
  (sides / 2) * radius ** 2 * Math.sin((2 * Math.PI) / sides);
// A faceted solid of revolution is this share of the round one, whose volume Pappus gives.
const FACETED = regularArea(32, 1) / Math.PI;

test.each([
  ['cube', 6, 2, 1],
  ['sphere', 512, 2, (FACETED * Math.PI * (1 + Math.cos(Math.PI / 16))) / 12],
  ['cylinder', 34, 2, regularArea(32, 0.5)],
  ['cone', 33, 2, regularArea(32, 0.5) / 3],
  ['torus', 512, 0, FACETED * 2 * Math.PI * 0.375 * regularArea(16, 0.125)],
  ['plane', 1, 1, 0],
])('the %s has its shape, and UVs that take paint', (id, polygons, euler, volume) => {
  const mesh = PRIMITIVES.find(primitive => primitive.id === id)!.build();
  expect(polygonCount(mesh)).toBe(polygons);
  expect(eulerNumber(mesh)).toBe(euler);
  expect(volumeOf(mesh)).toBeCloseTo(volume, 6);
  expect(isClosed(mesh)).toBe(id !== 'plane');
  expect(runToEnd(uvProblem(mesh, 0))).toBeNull();
});
