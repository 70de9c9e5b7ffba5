import { beginGizmoDrag } from '@/components/viewport/gizmoDrag';
import { gizmoHandles, handleAt } from '@/components/viewport/gizmoHandles';
import { projectPoint } from '@/components/viewport/projection';
import { HOME_ORBIT, viewOfOrbit } from '@/gpu/viewport/orbit';
import { vec3 } from '@/utils/math';

const SIZE = { width: 400, height: 600 };
const origin = [1, 2, 3];
const viewFrom = (fields = {}) => viewOfOrbit({ ...HOME_ORBIT, target: origin, ...fields }, SIZE);
const front = viewFrom({ rotation: [0, 0, 0, 1], orthographic: true });
const shown = (view, offset) => projectPoint(view, vec3.add(origin, offset)).slice(0, 2);

/** Where a drag takes the point at an offset from the gizmo, as an offset again. */
function dragged(view, mode, start, end, offset = [0, 0, 0]) {
  const handle = handleAt(gizmoHandles(view, { mode, origin }), start);
  const delta = beginGizmoDrag(view, { mode, origin }, handle, start)(end);
  return [...vec3.subtract(vec3.transformMat4(vec3.add(origin, offset), delta), origin)];
}
const near = values => values.map(value => expect.closeTo(value, 6));

test.each([0, 1, 2])('moving along axis %i keeps the grabbed place under the finger', axis => {
  const view = viewFrom();
  const along = length => [0, 1, 2].map(each => (each === axis ? length : 0));
  const moved = dragged(view, 'move', shown(view, along(0.45)), shown(view, along(1.2)));
  expect(moved).toEqual(near(along(0.75)));
});

test('the centre moves in the plane of the view', () => {
  const moved = dragged(front, 'move', [200, 300], shown(front, [0.3, -0.2, 0]));
  expect(moved).toEqual(near([0.3, -0.2, 0]));
});

test('a quarter circle anticlockwise turns +X to +Y, and the other way from behind', () => {
  const turn = view => dragged(view, 'rotate', [260, 240], [140, 240], [1, 0, 0]);
  expect(turn(front)).toEqual(near([0, 1, 0]));
  expect(turn(viewFrom({ rotation: [0, 1, 0, 0], orthographic: true }))).toEqual(near([0, -1, 0]));
});

test('a ring seen edge on rolls with the finger', () => {
  const turned = dragged(front, 'rotate', [240, 300], [240 + 42 * Math.PI, 300], [0, 0, 1]);
  expect(turned).toEqual(near([1, 0, 0]));
});

test('scaling stretches one axis about the origin and never reaches zero', () => {
  expect(dragged(front, 'scale', [284, 300], [368, 300], [1, 1, 1])).toEqual(near([2, 1, 1]));
  expect(dragged(front, 'scale', [284, 300], [0, 300], [1, 1, 1])[0]).toBeGreaterThan(0);
  expect(dragged(front, 'scale', [200, 300], [284, 216], [1, 1, 1])).toEqual(near([2, 2, 2]));
});

test.each([0.005, 50])('handles are 44 points thick from %s m away', distance => {
  const view = viewFrom({ rotation: [0, 0, 0, 1], distance });
  const handles = gizmoHandles(view, { mode: 'move', origin });
  expect(handles.map(handle => handle.axis)).toEqual(['centre', 0, 1]);
  expect(handleAt(handles, [270, 321])?.axis).toBe(0);
  expect(handleAt(handles, [270, 324])).toBeNull();
});

test('a gizmo behind the eye has no handles', () => {
  const view = viewFrom({ rotation: [0, 0, 0, 1] });
  expect(gizmoHandles(view, { mode: 'move', origin: [1, 2, 30] })).toEqual([]);
});
