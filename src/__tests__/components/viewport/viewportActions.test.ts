import * as fc from 'fast-check';
import { pickMarker } from '@/components/viewport/pickMarker';
import { projectPoint, rayThrough, touchAt } from '@/components/viewport/projection';
import { createTouchRecognizer } from '@/components/viewport/touchRecognizer';
import { shownScene, shownView } from '@/components/viewport/viewNavigation';
import { viewportActions } from '@/components/viewport/viewportActions';
import { putNodes } from '@/document/edit';
import { createProject } from '@/document/newProject';
import { pickScene } from '@/document/pick';
import { editor, useEditor } from '@/stores/editorStore';
import { cycleView, frameBounds, lookThroughCamera, useView, viewFocus } from '@/stores/viewStore';
import { asVec3, mat4, vec3 } from '@/utils/math';

const size = { width: 400, height: 600 };
const view = () => shownView(size);
const eye = () => asVec3(view().eyeMatrix, 12);
const near = values => Array.from(values, (value: number) => expect.closeTo(value, 5));
const cameraNode = () => editor.doc().nodes.get(editor.doc().project.activeCameraId);
const fingersAt = points => points.map(([x, y], id) => ({ id, x, y }));

function hand(props = {}) {
  const clock = { time: 0 };
  const actions = viewportActions({ props, size, heldHandle: null });
  const touch = createTouchRecognizer(actions, () => clock.time);
  const gesture = (...steps) => {
    fingersAt(steps[0]).forEach(finger => touch.down([finger]));
    steps.slice(1).forEach(step => touch.move(fingersAt(step)));
    fingersAt(steps.at(-1)).forEach(finger => touch.up([finger]));
  };
  return { touch, gesture, clock };
}

beforeEach(() => editor.open(createProject('Test')));

describe('the view', () => {
  test('a ray through a projected point passes through it, at any zoom and in each view', () => {
    const coordinate = fc.double({ min: -1, max: 1, noNaN: true });
    const place = fc.tuple(coordinate, coordinate, coordinate);
    const property = fc.property(place, fc.constantFrom(0.001, 1, 20), (unit, scale) => {
      cycleView();
      frameBounds({ min: [-scale, -scale, -scale], max: [scale, scale, scale] });
      const point = vec3.mulScalar(unit, scale);
      const [x, y, depth] = projectPoint(view(), point);
      const { origin, direction } = rayThrough(view(), [x, y]);
      const miss = vec3.length(vec3.cross(vec3.subtract(point, origin), direction));
      expect(miss).toBeLessThan(1e-7 * scale);
      [x / 400, y / 600, depth].forEach(share => expect(Math.abs(share - 0.5)).toBeLessThan(0.5));
    });
    fc.assert(property, { seed: 1 });
  });

  test('cycles Top, Front, Right and Perspective', () => {
    for (const [name, direction] of [
      ['Top', [0, -1, 0]],
      ['Front', [0, 0, -1]],
      ['Right', [-1, 0, 0]],
    ]) {
      cycleView();
      expect(useView.getState().name).toBe(name);
      expect(rayThrough(view(), [10, 10]).direction).toEqual(near(direction));
    }
    cycleView();
    expect(view().orthographic).toBe(false);
  });

  test('opening a project resets it', () => {
    const home = eye();
    cycleView();
    lookThroughCamera(true);
    editor.open(createProject('Another'));
    expect(eye()).toEqual(near(home));
  });

  test('picks the nearest surface, in world distances, and markers', () => {
    const [cube] = shownScene().instances;
    const nearer = { ...cube, matrix: mat4.scale(mat4.translation([0, 0, 3]), [-2, 2, 2]) };
    const scene = { ...shownScene(), instances: [cube, nearer] };
    const hit = pickScene(scene, { origin: [0.1, 0.2, 10], direction: [0, 0, -1] });
    expect(hit).toMatchObject({ instance: nearer, distance: expect.closeTo(6) });
    expect(pickScene(scene, { origin: [5, 0, 10], direction: [0, 0, -1] })).toBeNull();

    const [x, y] = projectPoint(view(), asVec3(scene.lights[0].matrix, 12));
    expect(pickMarker(scene, touchAt(view(), [x + 20, y]))).toBe(scene.lights[0].nodeId);
    expect(pickMarker(scene, touchAt(view(), [200, 300]))).toBeNull();
  });
});

describe('fingers', () => {
  test('one orbits at a fixed distance, and stops straight above', () => {
    const { distance } = viewFocus();
    hand().gesture([[200, 0]], [[230, 590]]);
    expect(eye()).toEqual(near([0, distance, 0]));
  });

  test('two carry the model along and magnify it by their spread', () => {
    const { distance } = viewFocus();
    hand().gesture(
      [
        [150, 300],
        [250, 300],
      ],
      [
        [130, 350],
        [330, 350],
      ],
    );
    expect(viewFocus().distance).toBeCloseTo(distance / 2);
    expect(projectPoint(view(), [0, 0, 0]).slice(0, 2)).toEqual(near([230, 350]));
  });

  test('a second one cancels the drag, and undoes nothing', () => {
    const drag = { move: jest.fn(), end: jest.fn(), cancel: jest.fn() };
    const beginDrag = jest.fn(() => drag);
    const { touch } = hand({ tool: { beginDrag } });
    editor.commit({ ...editor.doc() });
    touch.down(fingersAt([[10, 10]]));
    touch.move(fingersAt([[40, 10]]));
    touch.down([{ id: 1, x: 90, y: 90 }]);
    touch.up(
      fingersAt([
        [40, 10],
        [90, 90],
      ]),
    );
    expect(beginDrag).toHaveBeenCalledWith(expect.objectContaining({ point: [10, 10] }));
    expect(drag.cancel).toHaveBeenCalledTimes(1);
    expect(drag.end).not.toHaveBeenCalled();
    expect(useEditor.getState().canUndo).toBe(true);
  });

  test('a two-finger tap undoes and a three-finger tap redoes', () => {
    editor.commit({ ...editor.doc() });
    hand().gesture([
      [10, 10],
      [60, 10],
    ]);
    expect(useEditor.getState()).toMatchObject({ canUndo: false, canRedo: true });
    hand().gesture([
      [10, 10],
      [60, 10],
      [110, 10],
    ]);
    expect(useEditor.getState()).toMatchObject({ canUndo: true, canRedo: false });
  });

  test('only a quick second tap is a double tap', () => {
    const seen = [];
    const tool = { tap: () => seen.push('tap'), doubleTap: () => seen.push('double') };
    const { gesture, clock } = hand({ tool });
    for (const time of [0, 1000, 1200, 1300]) {
      clock.time = time;
      gesture([[50, 50]], [[52, 51]]);
    }
    expect(seen).toEqual(['tap', 'tap', 'double', 'tap']);
  });

  test('the gizmo takes a drag before the tool', () => {
    const gizmo = { mode: 'move', origin: [0, 0, 0], onDrag: jest.fn(), onEnd: jest.fn() };
    const beginDrag = jest.fn();
    hand({ gizmo, tool: { beginDrag } }).gesture([[200, 240]], [[200, 200]]);
    expect(gizmo.onDrag.mock.calls[0][0][13]).toBeGreaterThan(0.1);
    expect(gizmo.onEnd).toHaveBeenCalledTimes(1);
    expect(beginDrag).not.toHaveBeenCalled();
  });
});

describe('looking through the camera', () => {
  beforeEach(() => lookThroughCamera(true));

  test('a gesture moves the camera as one undo step, and leaves the free view alone', () => {
    const { transform } = cameraNode();
    const { orbit } = useView.getState();
    hand().gesture([[200, 300]], [[240, 300]], [[280, 320]]);
    expect(vec3.distance(cameraNode().transform.position, transform.position)).toBeGreaterThan(1);
    expect(eye()).toEqual(near(cameraNode().transform.position));
    expect(useView.getState().orbit).toBe(orbit);
    editor.undo();
    expect(cameraNode().transform).toBe(transform);
    expect(useEditor.getState().canUndo).toBe(false);
  });

  test('a locked camera stays, and the view leaves it', () => {
    editor.commit(putNodes(editor.doc(), { ...cameraNode(), locked: true }));
    const doc = editor.doc();
    hand().gesture([[200, 300]], [[240, 300]]);
    expect(editor.doc()).toBe(doc);
    expect(useView.getState().throughCamera).toBe(false);
  });
});
