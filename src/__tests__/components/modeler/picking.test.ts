import { meshOnScreen } from '@/components/modeler/meshOnScreen';
import { pickByBox } from '@/components/modeler/pickByBox';
import { pickByTap } from '@/components/modeler/pickByTap';
import {
  centreOfSelection,
  selectionOn,
  withAdded,
  withToggled,
} from '@/components/modeler/selectionEdits';
import { projectPoint } from '@/components/viewport/projection';
import { HOME_ORBIT, viewOfOrbit, type Orbit } from '@/gpu/viewport/orbit';
import { emptySelection, type ElementMode } from '@/mesh/mesh';
import { cubeMesh } from '@/modeling/primitives/cube';
import type { Vec2, Vec3 } from '@/types/geometry';
import { asVec3, IDENTITY_MATRIX, mat4, vec3 } from '@/utils/math';
import { runToEnd } from '@/utils/task';

const cube = cubeMesh();
const FRONT: Orbit = { ...HOME_ORBIT, rotation: [0, 0, 0, 1], orthographic: true };

/** The cube seen from above its +X +Z corner unless told otherwise. Places are on the unit cube. */
function looking(size = 1, orbit = HOME_ORBIT) {
  const target: Vec3 = [3 * size, 0, -size];
  const matrix = mat4.uniformScale(mat4.translation(target), size);
  const view = viewOfOrbit({ ...orbit, target, distance: 4 * size }, { width: 390, height: 600 });
  const shown = meshOnScreen(cube, matrix, view);
  const middleOf = (mode: ElementMode, index: number) =>
    centreOfSelection(cube, { mode, indices: Uint32Array.of(index) }, IDENTITY_MATRIX);
  const spotOf = (place: Vec3): Vec2 => {
    const [x, y] = projectPoint(view, asVec3(vec3.transformMat4(place, matrix)));
    return [x, y];
  };
  return {
    spotOf,
    tap(mode: ElementMode, place: Vec3, [right, down] = [0, 0]) {
      const [x, y] = spotOf(place);
      const index = pickByTap(shown, mode, [x + right, y + down]);
      return index === null ? null : middleOf(mode, index);
    },
    box: (mode: ElementMode, from: Vec2, to: Vec2) =>
      runToEnd(pickByBox(shown, mode, { from, to })).map(index => middleOf(mode, index)),
  };
}

describe.each([0.002, 1, 20])('on a cube of %p m', size => {
  const { tap, box } = looking(size);

  it('picks a point within a fingertip and no further', () => {
    expect(tap('point', [0.5, 0.5, 0.5], [14, -14])).toEqual([0.5, 0.5, 0.5]);
    expect(tap('point', [0.5, 0.5, 0.5], [0, 30])).toBeNull();
  });

  it('picks an edge anywhere along it', () => {
    expect(tap('edge', [0.2, 0.5, 0.5], [0, 8])).toEqual([0, 0.5, 0.5]);
  });

  it('picks the polygon under the finger', () => {
    expect(tap('polygon', [0.1, 0.5, -0.2])).toEqual([0, 0.5, 0]);
    expect(tap('polygon', [0.5, 0, 0])).toEqual([0.5, 0, 0]);
  });

  it('does not pick through the mesh', () => {
    expect(tap('point', [-0.5, -0.5, -0.5])).toBeNull();
    expect(tap('edge', [-0.5, -0.5, -0.5])).not.toEqual([-0.5, 0, -0.5]);
    expect(tap('edge', [-0.5, -0.5, 0])).toBeNull();
  });

  it('boxes the 7 points, 9 edges and 3 polygons that are in sight', () => {
    expect(box('point', [0, 0], [390, 600])).toHaveLength(7);
    expect(box('edge', [390, 600], [0, 0])).toHaveLength(9);
    expect(box('polygon', [0, 600], [390, 0])).toHaveLength(3);
  });
});

describe('from the front', () => {
  const { tap, box, spotOf } = looking(1, FRONT);

  it('takes the nearer of two points in line', () => {
    expect(tap('point', [0.5, 0.5, -0.5])).toEqual([0.5, 0.5, 0.5]);
  });

  it('forgives a tap just off a polygon', () => {
    expect(tap('polygon', [0.5, 0, 0.5], [12, 0])).toEqual([0, 0, 0.5]);
    expect(tap('polygon', [0.5, 0, 0.5], [30, 0])).toBeNull();
  });

  it('boxes only what is inside', () => {
    expect(box('point', spotOf([0, 1, 0]), spotOf([1, 0, 0]))).toEqual([[0.5, 0.5, 0.5]]);
  });
});

describe('changing a selection', () => {
  it('toggles and adds in ascending order', () => {
    const added = withAdded(cube, withToggled(cube, emptySelection('edge'), 7), [9, 2, 7]);
    expect(Array.from(added.indices)).toEqual([2, 7, 9]);
    expect(Array.from(withToggled(cube, added, 7).indices)).toEqual([2, 9]);
  });

  it('drops a selection that belongs to a larger mesh', () => {
    expect(selectionOn(cube, { mode: 'point', indices: Uint32Array.of(1, 8) })).toEqual(
      emptySelection('point'),
    );
  });
});
