import { adjacencyOf } from '@/mesh/adjacency';
import { volumeOf } from '@/mesh/measure';
import { polygonCount, type Mesh } from '@/mesh/mesh';
import { cubeMesh } from '@/modeling/primitives/cube';
import { planeMesh } from '@/modeling/primitives/plane';
import { subdivide } from '@/modeling/subdivide';
import { runToEnd } from '@/utils/task';
import { applyTool, areaOf, pointsOf, select } from '../support/modeling';

const near = (...values: number[]) => values.map(value => expect.closeTo(value, 6));

function creasedCube(sharpness: number): Mesh {
  const cube = cubeMesh();
  const points = adjacencyOf(cube).edgePoints;
  return { ...cube, creases: { points, sharpness: new Float32Array(12).fill(sharpness) } };
}

test('a cube gets the textbook corner, edge and face points', () => {
  const points = pointsOf(runToEnd(subdivide(cubeMesh(), 1)));
  expect(points).toHaveLength(26);
  expect(points[7]).toEqual(near(5 / 18, 5 / 18, 5 / 18));
  expect(points).toContainEqual([0.375, 0.375, 0]);
  expect(points).toContainEqual([0, 0.5, 0]);
});

test('full creases keep a cube at every level, and half creases go half way', () => {
  const sharp = runToEnd(subdivide(creasedCube(1), 3));
  expect(polygonCount(sharp)).toBe(384);
  expect(volumeOf(sharp)).toBeCloseTo(1, 6);
  expect(sharp.creases.sharpness).toHaveLength(96);
  const half = pointsOf(runToEnd(subdivide(creasedCube(0.5), 1)));
  expect(half[7]).toEqual(near(7 / 18, 7 / 18, 7 / 18));
});

test('an open rim follows its own B-spline, and a sheet keeps its corners', () => {
  const box = applyTool('delete', cubeMesh(), select('polygon', 2)).mesh;
  expect(pointsOf(runToEnd(subdivide(box, 1)))[7]).toEqual([0.375, 0.5, 0.375]);
  expect(areaOf(runToEnd(subdivide(planeMesh(), 3)))).toBeCloseTo(1, 6);
});

test('UVs stay under the surface, and morphs and slots follow it', () => {
  const sheet = runToEnd(subdivide(planeMesh(), 2));
  sheet.cornerPoints.forEach((point, corner) => {
    const [x, , z] = pointsOf(sheet)[point];
    expect([...sheet.cornerUvs!.slice(2 * corner, 2 * corner + 2)]).toEqual(near(x + 0.5, 0.5 - z));
  });
  const cube = cubeMesh();
  const morphTargets = [{ name: 'Double', deltas: cube.positions }];
  const polygonSlots = Uint16Array.of(0, 0, 3, 0, 0, 0);
  const smooth = runToEnd(subdivide({ ...cube, morphTargets, polygonSlots }, 2));
  expect(smooth.morphTargets[0].deltas).toEqual(smooth.positions);
  expect(smooth.polygonSlots.filter(slot => slot === 3)).toHaveLength(16);
});

test('more than two million polygons are refused before any work', () => {
  expect(() => subdivide(cubeMesh(), 10).next()).toThrow('more than 2 million polygons');
});
