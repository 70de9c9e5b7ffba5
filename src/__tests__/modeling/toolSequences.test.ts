import * as fc from 'fast-check';
import { findEdge, NONE } from '@/mesh/adjacency';
import { isClosed } from '@/mesh/measure';
import { pointCount, polygonCount, type Mesh } from '@/mesh/mesh';
import { shadeMesh } from '@/mesh/shading';
import { cornersOf } from '@/modeling/kernels/corners';
import { PRIMITIVES } from '@/modeling/primitives';
import { elementCount } from '@/modeling/selection';
import { TOOLS } from '@/modeling/tools';
import type { MeshEdit, NumberParameter, Tool } from '@/modeling/tools/tool';
import { Refusal } from '@/utils/errors';
import { applyTool, eulerNumber, lPrism, select } from '../support/modeling';

const MOST_POLYGONS = 1500;

function anyValue({ kind, min, max }: NumberParameter): fc.Arbitrary<number> {
  if (kind === 'count') return fc.integer({ min, max: Math.ceil(max / 6) });
  const hundredths = { min: Math.max(-80, Math.ceil(100 * min)), max: 80 };
  return fc.integer(hundredths).map(value => value / 100);
}

const anyStep = (tool: Tool) =>
  fc.record({
    id: fc.constant(tool.id),
    mode: fc.constantFrom(...tool.modes),
    // Close numbers are often neighbours, which is where the hard cases are.
    first: fc.nat(5000),
    offsets: fc.array(fc.nat(24), { minLength: 1, maxLength: 12 }),
    values: fc.record(
      Object.fromEntries(
        Object.entries(tool.parameters).map(([name, p]) => [name, anyValue(p as NumberParameter)]),
      ),
    ),
  });

function withEveryAttribute(mesh: Mesh): Mesh {
  return {
    ...mesh,
    creases: { points: mesh.cornerPoints.slice(0, 2), sharpness: Float32Array.of(0.5) },
    morphTargets: [{ name: 'Grow', deltas: mesh.positions }],
  };
}

function expectSound({ mesh, selection }: MeshEdit) {
  const { positions, cornerPoints, cornerUvs, creases, morphTargets } = mesh;
  const numbers = [positions, cornerUvs ?? [], morphTargets[0].deltas, shadeMesh(mesh, 30).normals];
  expect(numbers.map(values => [...values].every(Number.isFinite))).not.toContain(false);
  expect(morphTargets[0].deltas).toHaveLength(positions.length);
  expect(cornerUvs?.length ?? 2 * cornerPoints.length).toBe(2 * cornerPoints.length);
  expect(mesh.polygonSlots).toHaveLength(polygonCount(mesh));
  expect(cornerPoints.every(point => point < pointCount(mesh))).toBe(true);
  expect(new Set(cornerPoints).size).toBe(pointCount(mesh));
  const isSimple = (_: number, polygon: number) => {
    const points = cornersOf(mesh, polygon).map(corner => cornerPoints[corner]);
    return points.length >= 3 && new Set(points).size === points.length;
  };
  expect(mesh.polygonSlots.every(isSimple)).toBe(true);
  const isEdge = (_: number, at: number) =>
    findEdge(mesh, creases.points[2 * at], creases.points[2 * at + 1]) !== NONE;
  expect(creases.sharpness.every(isEdge)).toBe(true);
  expect(selection).toEqual(select(selection.mode, ...selection.indices));
  expect(selection.indices.every(index => index < elementCount(mesh, selection.mode))).toBe(true);
}

test('any sequence of tools leaves a sound mesh, and a closed one closed', () => {
  const starts = [...PRIMITIVES.map(primitive => primitive.build()), lPrism()];
  const steps = fc.array(fc.oneof(...TOOLS.map(anyStep)), { minLength: 3, maxLength: 8 });
  const property = fc.property(fc.nat(starts.length - 1), steps, (start, sequence) => {
    let mesh = withEveryAttribute(starts[start]);
    for (const { id, mode, first, offsets, values } of sequence) {
      if (polygonCount(mesh) > MOST_POLYGONS) return;
      const indices = offsets.map(offset => (first + offset) % elementCount(mesh, mode));
      let edit: MeshEdit;
      try {
        edit = applyTool(id, mesh, select(mode, ...indices), values);
      } catch (error) {
        if (error instanceof Refusal) continue;
        throw error;
      }
      expectSound(edit);
      if (isClosed(mesh) && id !== 'delete') {
        expect(isClosed(edit.mesh)).toBe(true);
        expect(eulerNumber(edit.mesh)).toBe(eulerNumber(mesh));
      }
      mesh = edit.mesh;
    }
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
