import { meshFromPolygons } from '@/mesh/mesh';
import { triangulate } from '@/mesh/triangulate';
import { PRIMITIVES } from '@/modeling/primitives';
import { cubeMesh } from '@/modeling/primitives/cube';
import { makePaintable, unwrapSlot } from '@/modeling/uv/unwrap';
import { uvProblem } from '@/modeling/uv/uvProblem';
import { runToEnd } from '@/utils/task';

const square = (x, y, side) => [x, y, x + side, y, x + side, y + side, x, y + side];
const twoQuads = uvs =>
  meshFromPolygons(
    [0, 0, 0, 1, 0, 0, 2, 0, 0, 0, 1, 0, 1, 1, 0, 2, 1, 0],
    [
      [0, 1, 4, 3],
      [1, 2, 5, 4],
    ],
    uvs,
  );

/** Three turns, so gentle that it all faces one way. */
function spiralRamp() {
  const positions = [];
  const polygons = [];
  for (let step = 0; step <= 48; step++) {
    const angle = (step * Math.PI) / 8;
    for (const radius of [1, 2]) {
      positions.push(radius * Math.cos(angle), radius * Math.sin(angle), step / 50);
    }
    if (step > 0) polygons.push([2 * step - 2, 2 * step - 1, 2 * step + 1, 2 * step]);
  }
  return meshFromPolygons(positions, polygons);
}

/** By brute force: how many triangles' centres lie inside another triangle. */
function coveredCentres(mesh) {
  const { corners, polygons } = triangulate(mesh);
  const uv = corner => [mesh.cornerUvs[2 * corner], mesh.cornerUvs[2 * corner + 1]];
  const triangles = Array.from(polygons, (_, at) => [0, 1, 2].map(k => uv(corners[3 * at + k])));
  const side = (a, b, x, y) => Math.sign((b[0] - a[0]) * (y - a[1]) - (b[1] - a[1]) * (x - a[0]));
  const holds = ([a, b, c], x, y) =>
    Math.abs(side(a, b, x, y) + side(b, c, x, y) + side(c, a, x, y)) === 3;
  return triangles.filter(own => {
    const [x, y] = [0, 1].map(axis => (own[0][axis] + own[1][axis] + own[2][axis]) / 3);
    return triangles.some(other => other !== own && holds(other, x, y));
  }).length;
}

describe('checking UVs for paint', () => {
  it.each([
    [null, [...square(0, 0, 0.5), ...square(0.5, 0, 0.5)]],
    ['missing', undefined],
    ['outOfRange', [...square(0, 0, 1), ...square(1, 0, 1)]],
    ['outOfRange', [...square(0, 0, 0.5), ...square(NaN, 0, 0.5)]],
    ['degenerate', [...square(0, 0, 0.5), ...square(0.7, 0.7, 0)]],
    ['overlapping', [...square(0, 0, 0.5), ...square(0.49, 0.49, 0.5)]],
  ])('finds %s', (problem, uvs) => {
    expect(runToEnd(uvProblem(twoQuads(uvs), 0))).toBe(problem);
  });

  it('lets two slots use the same part of their maps', () => {
    const mesh = twoQuads([...square(0, 0, 1), ...square(0, 0, 1)]);
    const slotted = { ...mesh, polygonSlots: Uint16Array.of(0, 1) };
    expect(runToEnd(makePaintable(slotted)).mesh).toBe(slotted);
  });

  it('leaves a new cube as it is', () => {
    const mesh = cubeMesh();
    expect(runToEnd(makePaintable(mesh)).mesh).toBe(mesh);
  });
});

describe('unwrapping', () => {
  const tinyCube = () => ({
    ...cubeMesh(),
    positions: cubeMesh().positions.map(part => part / 1e6),
  });

  it.each([
    ...PRIMITIVES.map(({ name, build }) => [name, build]),
    ['a spiral ramp', spiralRamp],
    ['a tiny cube', tinyCube],
  ])('lays out %s with nothing covered or starved', (_, build) => {
    const mesh = runToEnd(unwrapSlot({ ...build(), cornerUvs: null }, 0));
    expect(mesh.cornerUvs.every(part => part > 0 && part < 1)).toBe(true);
    expect(coveredCentres(mesh)).toBe(0);
    expect(runToEnd(uvProblem(mesh, 0))).toBeNull();
  });

  it("fills the map with a cube's faces, and leaves gutters between them", () => {
    const { cornerUvs } = runToEnd(unwrapSlot(cubeMesh(), 0));
    const boxes = [0, 1, 2, 3, 4, 5].map(face =>
      [0, 1].map(axis => {
        const parts = [0, 1, 2, 3].map(corner => cornerUvs[8 * face + 2 * corner + axis]);
        return [Math.min(...parts), Math.max(...parts)];
      }),
    );
    const gap = (a, b) => Math.max(...[0, 1].flatMap(k => [a[k][0] - b[k][1], b[k][0] - a[k][1]]));
    const gaps = boxes.flatMap((a, at) => boxes.slice(at + 1).map(b => gap(a, b) * 1024));
    expect(Math.min(...gaps)).toBeGreaterThan(7.5);
    const area = boxes.reduce((sum, [u, v]) => sum + (u[1] - u[0]) * (v[1] - v[0]), 0);
    expect(area).toBeGreaterThan(0.9);
  });
});
