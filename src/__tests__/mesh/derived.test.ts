import { adjacencyOf, findEdge, NONE } from '@/mesh/adjacency';
import { isClosed, volumeOf } from '@/mesh/measure';
import { meshFromPolygons, withPositions } from '@/mesh/mesh';
import { shadeMesh } from '@/mesh/shading';
import { cubeMesh } from '@/modeling/primitives/cube';
import { cylinderMesh } from '@/modeling/primitives/round';
import { areaOf, L_OUTLINE, lPrism, pointsOf, triangleAreas } from '../support/modeling';

describe('triangulate', () => {
  test.each([0, 1, 2, 3, 4, 5])('covers an L once, either way round, from corner %i', first => {
    const outline = [0, 1, 2, 3, 4, 5].map(at => (at + first) % 6);
    for (const points of [outline, [...outline].reverse()]) {
      const mesh = meshFromPolygons(L_OUTLINE, [points]);
      expect(triangleAreas(mesh)).toHaveLength(4);
      expect(areaOf(mesh)).toBeCloseTo(3, 6);
    }
  });

  test('uses corners that lie in line, with no flat triangle', () => {
    const positions = [0, 0, 0, 1, 0, 0, 2, 0, 0, 3, 0, 0, 3, 1, 0, 0, 1, 0];
    const mesh = meshFromPolygons(positions, [[0, 1, 2, 3, 4, 5]]);
    expect(Math.min(...triangleAreas(mesh))).toBeGreaterThan(0.4);
    expect(areaOf(mesh)).toBeCloseTo(3, 6);
  });

  test('gives a collapsed polygon its triangles too', () => {
    const mesh = meshFromPolygons(new Array(15).fill(0), [[0, 1, 2, 3, 4]]);
    expect(triangleAreas(mesh)).toEqual([0, 0, 0]);
  });
});

describe('adjacency and measures', () => {
  test('finds the edges of a cube, and keeps them when points move', () => {
    const cube = cubeMesh();
    expect(adjacencyOf(cube).edgeCount).toBe(12);
    expect(findEdge(cube, 0, 1)).toBe(findEdge(cube, 1, 0));
    expect(findEdge(cube, 0, 7)).toBe(NONE);
    expect(adjacencyOf(withPositions(cube, cube.positions.slice()))).toBe(adjacencyOf(cube));
  });

  test('measures a concave solid, and takes a flipped polygon for a leak', () => {
    const prism = lPrism();
    expect(volumeOf(prism)).toBeCloseTo(3, 6);
    expect(isClosed(prism)).toBe(true);
    const cornerPoints = prism.cornerPoints.slice();
    cornerPoints.subarray(0, 6).reverse();
    expect(isClosed({ ...prism, cornerPoints })).toBe(false);
  });
});

describe('shadeMesh', () => {
  const bare = { ...cubeMesh(), cornerUvs: null };

  test('splits points at hard edges only', () => {
    expect(shadeMesh(bare, 30).positions).toHaveLength(3 * 24);
    const smooth = shadeMesh(bare, 91);
    expect(smooth.positions).toHaveLength(3 * 8);
    smooth.normals.forEach((value, at) =>
      expect(value).toBeCloseTo((2 * smooth.positions[at]) / Math.sqrt(3), 6),
    );
  });

  test('makes creased edges hard', () => {
    const points = Uint32Array.of(6, 7, 7, 3, 3, 2, 2, 6);
    const creases = { points, sharpness: new Float32Array(4).fill(1) };
    expect(shadeMesh({ ...bare, creases }, 91).positions).toHaveLength(3 * 12);
  });

  test('gives a cylinder radial sides across its UV seam, and flat caps', () => {
    const { positions, normals } = shadeMesh(cylinderMesh(), 30);
    const shaded = meshFromPolygons(positions, []);
    pointsOf(shaded, normals).forEach(([x, y, z], vertex) => {
      const [px, py, pz] = pointsOf(shaded)[vertex];
      expect(Math.abs(y) > 0.5 ? 2 * y * py : 2 * (x * px + z * pz)).toBeCloseTo(1, 6);
    });
  });

  test('keeps imported normals and sorts triangles by slot', () => {
    const cornerNormals = Float32Array.from({ length: 72 }, (_, at) => (at % 3 === 0 ? 1 : 0));
    const polygonSlots = Uint16Array.of(2, 0, 2, 0, 0, 0);
    const shaded = shadeMesh({ ...bare, cornerNormals, polygonSlots }, 30);
    expect(shaded.normals).toEqual(cornerNormals.slice(0, 24));
    expect(shaded.slotRanges).toEqual([
      { slot: 0, firstTriangle: 0, triangleCount: 8 },
      { slot: 2, firstTriangle: 8, triangleCount: 4 },
    ]);
    expect([...shaded.trianglePolygons.slice(8)]).toEqual([0, 0, 2, 2]);
  });
});
