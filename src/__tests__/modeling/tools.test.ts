import { isClosed, volumeOf } from '@/mesh/measure';
import { meshFromPolygons, pointCount, polygonCount, type Mesh } from '@/mesh/mesh';
import { cubeMesh } from '@/modeling/primitives/cube';
import { planeMesh } from '@/modeling/primitives/plane';
import { coneMesh, cylinderMesh } from '@/modeling/primitives/round';
import { convertSelection, selectAll, selectedPoints } from '@/modeling/selection';
import { subdivide } from '@/modeling/subdivide';
import { runToEnd } from '@/utils/task';
import { applyTool, areaOf, lPrism, pointsOf, select, selectWhere } from '../support/modeling';

const cube = cubeMesh();
const TOP = select('polygon', 2);
const upright = selectWhere(cube, 'edge', ([x, , z]) => x > 0 && z > 0);
const sheet = runToEnd(subdivide(planeMesh(), 2));

function expectSolid(mesh: Mesh, polygons: number, volume: number) {
  expect(polygonCount(mesh)).toBe(polygons);
  expect(volumeOf(mesh)).toBeCloseTo(volume, 5);
  expect(isClosed(mesh)).toBe(true);
}

test('a selection converts between modes', () => {
  expect([...selectedPoints(cube, TOP)]).toEqual([2, 3, 6, 7]);
  const edges = convertSelection(cube, TOP, 'edge');
  expect(edges.indices).toHaveLength(4);
  expect(convertSelection(cube, edges, 'polygon')).toEqual(TOP);
  expect(convertSelection(cube, select('point', 2, 3, 6), 'polygon').indices).toHaveLength(0);
});

test('Move shifts only the selection', () => {
  expectSolid(applyTool('move', cube, TOP, { x: 3, y: 0.5 }).mesh, 6, 1.5);
  expect(volumeOf(cube)).toBeCloseTo(1, 6);
});

describe('Extrude', () => {
  test('adds four walls to a face, which stays selected and keeps its UVs', () => {
    const { mesh, selection } = applyTool('extrude', cube, TOP, { distance: 1 });
    expectSolid(mesh, 10, 2);
    expect(selection).toEqual(selectWhere(mesh, 'polygon', ([, y]) => y === 1.5));
    expect(mesh.cornerUvs!.slice(0, 48)).toEqual(cube.cornerUvs);
  });

  test('builds no wall between neighbours, and raises each by the distance', () => {
    const { mesh } = applyTool('extrude', cube, select('polygon', 0, 2), { distance: 1 });
    expectSolid(mesh, 12, 4);
    expectSolid(
      applyTool('extrude', cube, selectAll(cube, 'polygon'), { distance: 1 }).mesh,
      6,
      27,
    );
  });

  test('digs a pocket', () => {
    const inset = applyTool('inset', cube, TOP, { width: 0.25 });
    expectSolid(applyTool('extrude', inset.mesh, TOP, { distance: -0.4 }).mesh, 14, 0.9);
  });

  test('carries slots, morphs and creases', () => {
    const source: Mesh = {
      ...cube,
      polygonSlots: Uint16Array.of(1, 0, 1, 0, 0, 0),
      creases: { points: Uint32Array.of(3, 7), sharpness: Float32Array.of(0.5) },
      morphTargets: [
        { name: 'Lift', deltas: cube.positions.map((v, at) => +(at % 3 === 1 && v > 0)) },
      ],
    };
    const { mesh } = applyTool('extrude', source, select('polygon', 0, 2), { distance: 1 });
    const points = pointsOf(mesh);
    expect(mesh.polygonSlots.filter(slot => slot === 1)).toHaveLength(8);
    expect(Array.from(mesh.creases.points, point => points[point][1])).toEqual([1.5, 1.5]);
    expect(pointsOf(mesh, mesh.morphTargets[0].deltas)).toEqual(
      points.map(([, y]) => [0, +(y > 0), 0]),
    );
  });
});

describe('Inset', () => {
  const innerArea = (mesh: Mesh, polygon: number) => {
    const others = [...selectAll(mesh, 'polygon').indices].filter(other => other !== polygon);
    return areaOf(applyTool('delete', mesh, select('polygon', ...others)).mesh);
  };

  test('leaves an even border, round an inside corner too', () => {
    const { mesh } = applyTool('inset', lPrism(), select('polygon', 0), { width: 0.1 });
    expectSolid(mesh, 14, 3);
    expect(innerArea(mesh, 0)).toBeCloseTo(1.8 * 1.8 - 1, 5);
  });

  test('stops before a polygon turns inside out', () => {
    const { mesh } = applyTool('inset', cube, TOP, { width: 5 });
    expect(areaOf(mesh)).toBeCloseTo(6, 5);
    expect(innerArea(mesh, 2)).toBeCloseTo(0.01 ** 2, 6);
  });

  test('stops before a narrow waist closes', () => {
    const positions = [0, 0, 0, 10, 0, 0, 10, 5, 0, 5, 1, 0, 0, 5, 0];
    const waisted = meshFromPolygons(positions, [[0, 1, 2, 3, 4]]);
    const { mesh } = applyTool('inset', waisted, select('polygon', 0), { width: 1 });
    expect(areaOf(mesh)).toBeCloseTo(30, 4);
  });
});

describe('Loop Cut', () => {
  test('goes all the way round, level, and selects the new loop', () => {
    const { mesh, selection } = applyTool('loopCut', cube, upright, { position: 0.25 });
    expectSolid(mesh, 10, 1);
    expect(selection.indices).toHaveLength(4);
    expect(selection).toEqual(selectWhere(mesh, 'edge', ([, y]) => y === -0.25));
  });

  test('lets rings cross', () => {
    const { mesh } = applyTool('loopCut', cube, selectAll(cube, 'edge'), { cuts: 2 });
    expectSolid(mesh, 54, 1);
    expect(pointCount(mesh)).toBe(4 ** 3 - 2 ** 3);
  });

  test('ends at the caps of a cylinder without opening them', () => {
    const cylinder = cylinderMesh();
    const rim = selectWhere(cylinder, 'edge', ([x, y, z]) => y > 0 && x >= 0 && z > 0.48);
    expectSolid(applyTool('loopCut', cylinder, rim).mesh, 35, volumeOf(cylinder));
  });
});

test('Delete removes the polygons that use a point, and the point', () => {
  const { mesh } = applyTool('delete', cube, select('point', 7));
  expect([polygonCount(mesh), pointCount(mesh), isClosed(mesh)]).toEqual([3, 7, false]);
});

test.each([
  ['inset', select('polygon', 0, 1, 5), { width: 0.05 }],
  ['loopCut', select('edge', 0, 1, 20), { cuts: 3, position: 0.3 }],
  ['bevel', selectAll(sheet, 'edge'), { width: 0.05, segments: 4 }],
  ['bevel', select('polygon', 0, 1, 5), { width: 0.05, segments: 3 }],
  ['delete', select('polygon', 3), {}],
])('%s leaves the paint of a flat sheet where it was', (id, selection, values) => {
  const { mesh } = applyTool(id, sheet, selection, values);
  const points = pointsOf(mesh);
  const expected = Array.from(mesh.cornerPoints, point => points[point]).flatMap(([x, , z]) => [
    expect.closeTo(x + 0.5, 5),
    expect.closeTo(0.5 - z, 5),
  ]);
  expect([...mesh.cornerUvs!]).toEqual(expected);
  expect(areaOf(mesh)).toBeCloseTo(id === 'delete' ? 15 / 16 : 1, 5);
});

test.each([
  ['extrude', cube, upright, {}, 'Extrude works on polygons.'],
  ['extrude', cube, select('polygon'), {}, 'Select polygons first.'],
  ['extrude', cube, select('polygon', 6), {}, 'no longer part of the mesh'],
  ['extrude', cube, TOP, { distance: NaN }, 'Distance must be from'],
  ['bevel', cube, TOP, { width: 0 }, 'Width must be from'],
  ['bevel', cube, TOP, { segments: 33 }, 'Segments must be a whole number from 1 to 32.'],
  ['bevel', cube, TOP, { segments: 1.5 }, 'Segments must be a whole number from 1 to 32.'],
  ['bevel', planeMesh(), select('polygon', 0), {}, 'between two polygons'],
  ['inset', cube, selectAll(cube, 'polygon'), {}, 'no border'],
  ['loopCut', coneMesh(), select('edge', 0), {}, 'four-sided'],
  ['delete', cube, selectAll(cube, 'point'), {}, 'leave nothing'],
])('%s refuses bad input (case %#)', (id, mesh, selection, values, message) => {
  expect(() => applyTool(id, mesh, selection, values)).toThrow(message);
});
