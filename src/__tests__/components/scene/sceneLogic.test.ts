import { cameraAt, lightAt, primitiveAt, type Focus } from '@/components/scene/addNodes';
import { meshToWorkOn, nodeUnder } from '@/components/scene/sceneQueries';
import { touchAt } from '@/components/viewport/projection';
import { createEmptyDocument, createGroupNode, createMeshNode } from '@/document/create';
import { addNode } from '@/document/edit';
import type { SceneNode } from '@/document/model';
import { HOME_ORBIT, viewOfOrbit } from '@/gpu/viewport/orbit';
import { cubeMesh } from '@/modeling/primitives/cube';
import { IDENTITY_TRANSFORM, vec3 } from '@/utils/math';

const docOf = (...nodes: SceneNode[]) => nodes.reduce(addNode, createEmptyDocument('Test'));
const group = createGroupNode('Group');
const near = createMeshNode('Near', cubeMesh(), { parentId: group.id });
const far = createMeshNode('Far', cubeMesh(), {
  transform: { ...IDENTITY_TRANSFORM, position: [0, 0, -3] },
});

describe('tapping the scene', () => {
  const view = viewOfOrbit({ ...HOME_ORBIT, rotation: [0, 0, 0, 1] }, { width: 400, height: 400 });
  const middle = touchAt(view, [200, 200]);

  it('finds the nearest object, or none', () => {
    expect(nodeUnder(docOf(group, near, far), 0, middle)).toBe(near.id);
    expect(nodeUnder(docOf(group, near, far), 0, touchAt(view, [5, 5]))).toBeNull();
  });

  it('passes through an object in a locked group', () => {
    expect(nodeUnder(docOf({ ...group, locked: true }, near, far), 0, middle)).toBe(far.id);
  });
});

describe('the mesh to edit or paint', () => {
  it('is the selected one, the one in the selected group, or the only one', () => {
    expect(meshToWorkOn(docOf(group, near, far), far).id).toBe(far.id);
    expect(meshToWorkOn(docOf(group, near, far), group).id).toBe(near.id);
    expect(meshToWorkOn(docOf(group, near), null).id).toBe(near.id);
  });

  it('is refused where there is none, a choice, or a lock', () => {
    expect(() => meshToWorkOn(docOf(group), null)).toThrow('Add a shape first.');
    expect(() => meshToWorkOn(docOf(group, near, far), null)).toThrow('Tap the object');
    expect(() => meshToWorkOn(docOf({ ...group, locked: true }, near), null)).toThrow(
      'Near is locked.',
    );
  });
});

describe('adding', () => {
  const focus: Focus = { target: [1, 2, 3], eye: [1, 2, 8], span: 4 };

  it('puts a shape at the centre, shrunk only if it would not fit', () => {
    expect(primitiveAt(focus, 'Cube', cubeMesh()).transform).toMatchObject({
      position: [1, 2, 3],
      scale: [1, 1, 1],
    });
    expect(
      primitiveAt({ ...focus, span: 0.01 }, 'Cube', cubeMesh()).transform.scale[0],
    ).toBeLessThan(0.01);
  });

  it('aims lights and cameras at the centre', () => {
    for (const { transform } of [lightAt(focus, 'spot'), cameraAt(focus)]) {
      const towards = vec3.normalize(vec3.subtract(focus.target, transform.position));
      expect(vec3.dot(vec3.transformQuat([0, 0, -1], transform.rotation), towards)).toBeCloseTo(1);
    }
  });

  it('lights the centre equally at any zoom', () => {
    const irradiance = (span: number) => {
      const { light, transform } = lightAt({ ...focus, span }, 'point');
      return light.intensity / vec3.distanceSq(transform.position, focus.target);
    };
    expect(irradiance(0.01)).toBeCloseTo(irradiance(20));
  });
});
