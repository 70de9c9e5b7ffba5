import { isClosed, volumeOf } from '@/mesh/measure';
import { polygonCount, withPositions, type ElementSelection, type Mesh } from '@/mesh/mesh';
import { polygonNormals } from '@/mesh/normals';
import { cubeMesh } from '@/modeling/primitives/cube';
import { cylinderMesh, torusMesh } from '@/modeling/primitives/round';
import { selectAll } from '@/modeling/selection';
import { uvProblem } from '@/modeling/uv/uvProblem';
import { runToEnd } from '@/utils/task';
import {
  applyTool,
  eulerNumber,
  lPrism,
  pointsOf,
  select,
  selectWhere,
  triangleAreas,
} from '../support/modeling';

const cube = cubeMesh();
const allEdges = selectAll(cube, 'edge');

/** Bevels a solid, and checks that the result is still a clean one. */
function bevel(solid: Mesh, selection: ElementSelection, width: number, segments: number): Mesh {
  const { mesh } = applyTool('bevel', solid, selection, { width, segments });
  expect(isClosed(mesh)).toBe(true);
  expect(eulerNumber(mesh)).toBe(eulerNumber(solid));
  expect(Math.min(...triangleAreas(mesh))).toBeGreaterThan(0);
  return mesh;
}

/** The section that rounding takes off a right angle: a square less a fan of triangles. */
const removedArea = (width: number, segments: number) =>
  width ** 2 * (1 - (segments / 2) * Math.sin(Math.PI / 2 / segments));

test.each([1, 2, 5, 32])('one edge loses a prism, with %i segments', segments => {
  const edge = selectWhere(cube, 'edge', ([x, y]) => x > 0 && y > 0);
  const mesh = bevel(cube, edge, 0.3, segments);
  expect(polygonCount(mesh)).toBe(6 + segments);
  expect(volumeOf(mesh)).toBeCloseTo(1 - removedArea(0.3, segments), 6);
});

test('an inside edge gains that prism', () => {
  const edge = selectWhere(lPrism(), 'edge', ([x, y]) => x === 1 && y === 1);
  expect(volumeOf(bevel(lPrism(), edge, 0.3, 4))).toBeCloseTo(3 + removedArea(0.3, 4), 6);
});

test('an edge that ends at an inside corner runs right up to the wall', () => {
  const edge = selectWhere(lPrism(), 'edge', ([, y, z]) => y === 1 && z === 1);
  const volume = 3 - removedArea(0.3, 1);
  expect(volumeOf(bevel(lPrism(), edge, 0.3, 1))).toBeCloseTo(volume, 6);
});

test('a chamfered face is a frustum', () => {
  const mesh = bevel(cube, select('polygon', 2), 0.1, 1);
  expect(polygonCount(mesh)).toBe(10);
  expect(volumeOf(mesh)).toBeCloseTo(0.9 + (0.1 / 3) * (1 + 0.8 + 0.64), 6);
});

test('a chamfered cube is a core, six slabs, twelve wedges and eight tips', () => {
  const mesh = bevel(cube, allEdges, 0.1, 1);
  expect(polygonCount(mesh)).toBe(26);
  expect(volumeOf(mesh)).toBeCloseTo(0.512 + 6 * 0.064 + 12 * 0.004 + (8 * 0.001) / 6, 6);
});

test.each([
  [2, 54],
  [3, 98],
  [8, 486],
  [32, 6534],
])('a cube rounded by %i segments has spherical corners', (segments, polygons) => {
  const mesh = bevel(cube, allEdges, 0.2, segments);
  expect(polygonCount(mesh)).toBe(polygons);
  const errors = pointsOf(mesh).map(point =>
    Math.abs(Math.hypot(...point.map(value => Math.max(Math.abs(value) - 0.3, 0))) - 0.2),
  );
  expect(Math.max(...errors)).toBeLessThan(1e-6);
});

test('fine rounding nears the volume that Steiner gives, at 2 mm as at 20 m', () => {
  const exact = 0.216 + 6 * 0.36 * 0.2 + 3 * Math.PI * 0.6 * 0.04 + (4 / 3) * Math.PI * 0.008;
  for (const size of [0.002, 20]) {
    const scaled = withPositions(
      cube,
      cube.positions.map(value => value * size),
    );
    expect(volumeOf(bevel(scaled, allEdges, 0.2 * size, 24)) / size ** 3).toBeCloseTo(exact, 3);
  }
});

test('too great a width stops just short of using up a face', () => {
  expect(bevel(cube, allEdges, 50, 2).positions).toEqual(bevel(cube, allEdges, 0.495, 2).positions);
});

test('a rounded cube can be painted without a new unwrap', () => {
  expect(runToEnd(uvProblem(bevel(cube, allEdges, 0.1, 4), 0))).toBeNull();
});

test('a lone point stands for its edges', () => {
  expect(polygonCount(bevel(cube, select('point', 7), 0.1, 1))).toBe(10);
});

test('ends, crossings and loops close on curved meshes', () => {
  const torus = torusMesh();
  bevel(torus, select('edge', 40), 0.01, 3);
  bevel(torus, select('point', 200), 0.01, 4);
  bevel(torus, selectAll(torus, 'edge'), 0.01, 2);
  expect(polygonCount(bevel(cylinderMesh(), select('polygon', 32, 33), 0.1, 3))).toBe(34 + 64 * 3);
});

test('a face that continues flat into another leaves the polygons round it flat', () => {
  const tower = applyTool('extrude', cube, select('polygon', 2), { distance: 1 }).mesh;
  const mesh = bevel(tower, select('polygon', 4), 0.15, 3);
  const normals = [...polygonNormals(mesh).slice(0, 3 * polygonCount(tower))];
  expect(normals).toEqual(Array.from(polygonNormals(tower), value => expect.closeTo(value, 5)));
});
