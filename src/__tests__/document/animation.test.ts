import { docOf, near, QUARTER_TURN_Y, withKeys } from '@/__tests__/support/documents';
import { posedAt } from '@/document/animation';
import {
  createCameraNode,
  createGroupNode,
  createMaterial,
  DEFAULT_CAMERA,
} from '@/document/create';
import { putMaterial } from '@/document/edit';
import { worldMatrix } from '@/document/evaluate';

const car = (faceAlongPath = false) => docOf(createGroupNode('Car', { id: 'car', faceAlongPath }));
const arch = doc =>
  withKeys(
    doc,
    'car',
    'position',
    [0, [0, 0, 0], { handleOut: [0, 0, -4] }],
    [10, [4, 0, 0], { handleIn: [0, 0, -4] }],
    [20, [4, 0, 0]],
  );
const column = (doc, frame, n) => [...worldMatrix(doc, 'car', frame).slice(4 * n, 4 * n + 3)];

test('a path follows its Bézier handles', () => {
  expect(column(arch(car()), 2.5, 3)).toEqual(near([0.625, 0, -2.25]));
  expect(column(arch(car()), 5, 3)).toEqual(near([2, 0, -3]));
});

test.each([
  [-5, [0, 0, -1]],
  [5, [1, 0, 0]],
  [15, [0, 0, 1]],
])('facing along the path, at frame %i its −Z points along %j', (frame, heading) => {
  expect(column(arch(car(true)), frame, 2)).toEqual(near(heading.map(value => -value)));
});

test('rotation turns evenly, the short way', () => {
  const doc = withKeys(
    car(),
    'car',
    'rotation',
    [0, [0, 0, 0, 1]],
    [9, QUARTER_TURN_Y.map(v => -v)],
  );
  expect(column(doc, 3, 0)).toEqual(near([Math.sqrt(3) / 2, 0, -0.5]));
});

test('materials and cameras blend, and visibility holds', () => {
  let doc = putMaterial(
    docOf(createCameraNode('Camera', DEFAULT_CAMERA, { id: 'lens' })),
    createMaterial({ id: 'paint' }),
  );
  doc = withKeys(doc, 'paint', 'material.baseColor', [0, [1, 0, 0, 1]], [4, [0, 0, 1, 1]]);
  doc = withKeys(doc, 'lens', 'camera.focal', [0, 20], [4, 60]);
  doc = withKeys(doc, 'lens', 'visibility', [0, false], [4, true]);
  expect(posedAt(doc, 3).materials.get('paint').baseColor).toEqual([0.25, 0, 0.75, 1]);
  expect(posedAt(doc, 3).nodes.get('lens')).toMatchObject({
    hidden: true,
    camera: { focalLength: 50 },
  });
  expect(posedAt(doc, 4).nodes.get('lens').hidden).toBe(false);
});
