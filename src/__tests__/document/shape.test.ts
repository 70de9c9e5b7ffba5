import { at, docOf, near } from '@/__tests__/support/documents';
import { createMeshNode } from '@/document/create';
import { shapeOf } from '@/document/shape';
import { isClosed, volumeOf } from '@/mesh/measure';
import { meshFromPolygons, pointCount, polygonCount, withPositions } from '@/mesh/mesh';
import { cubeMesh } from '@/modeling/primitives/cube';

const modified = (id, mesh, type, params, enabled = true) =>
  createMeshNode(id, mesh, { id, modifiers: [{ id: `${id}-1`, type, params, enabled }] });

describe('Mirror', () => {
  const mirrored = (shift: number, enabled = true) => {
    const cube = cubeMesh();
    const mesh = withPositions(
      cube,
      cube.positions.map((value, n) => value + (n % 3 === 0 ? shift : 0)),
    );
    const node = modified('cube', mesh, 'mirror', { axis: 'x', weldDistance: 0.01 }, enabled);
    return shapeOf(docOf(node), node);
  };

  test('welds a cube that touches the plane into one closed box with no inner wall', () => {
    const box = mirrored(0.505);
    expect([pointCount(box), polygonCount(box), isClosed(box)]).toEqual([12, 10, true]);
    expect(volumeOf(box)).toBeCloseTo(2.01, 5);
  });

  test('reflects a cube apart from the plane right side out, unless it is off', () => {
    expect(pointCount(mirrored(2))).toBe(16);
    expect(volumeOf(mirrored(2))).toBeCloseTo(2, 5);
    expect(pointCount(mirrored(2, false))).toBe(8);
  });
});

describe('Shrinkwrap', () => {
  const wrapped = (points, offset, scale) => {
    const node = modified('skin', meshFromPolygons(points, [[0, 1, 2]]), 'shrinkwrap', {
      targetId: 'box',
      offset,
    });
    const box = createMeshNode('Box', cubeMesh(), {
      id: 'box',
      transform: at([10, 0, 0], { scale }),
    });
    return [...shapeOf(docOf(node, box), node).positions];
  };

  test('finds the nearest face, edge and corner of a moved and stretched target', () => {
    expect(wrapped([10.2, 7, 0.3, 20, 7, 0.3, 0, -7, -7], 0, [2, 4, 2])).toEqual(
      near([10.2, 2, 0.3, 11, 2, 0.3, 9, -2, -1]),
    );
  });

  test.each([2, -2])('offsets outward from inside or outside a target of X scale %i', x => {
    expect(wrapped([10, 7, 0, 10.8, 0, 0, 10, 0, -3], 0.25, [x, 2, 2])).toEqual(
      near([10, 1.25, 0, 11.25, 0, 0, 10, 0, -1.25]),
    );
  });

  test('two meshes that wrap onto each other still give a shape', () => {
    const [a, b] = ['ab', 'ba'].map(([id, targetId]) =>
      modified(id, cubeMesh(), 'shrinkwrap', { targetId, offset: 0 }),
    );
    expect(volumeOf(shapeOf(docOf(a, b), a))).toBeCloseTo(1, 5);
  });
});
