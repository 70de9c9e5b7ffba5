import { createEmptyDocument, createGroupNode } from '@/document/create';
import { putNodes } from '@/document/edit';
import { worldMatrix } from '@/document/evaluate';
import { transformNode, type TransformMode } from '@/document/transformNodes';
import type { Mat4, Vec3 } from '@/types/geometry';
import { rotationFromAngles } from '@/utils/euler';
import { mat4 } from '@/utils/math';

function dragChild(
  parentScale: Vec3,
  mode: TransformMode,
  change: Mat4,
  childAngles: Vec3 = [10, 70, -25],
) {
  const parent = createGroupNode('Parent', {
    transform: {
      position: [1, 2, 3],
      rotation: rotationFromAngles([0, 90, 0]),
      scale: parentScale,
    },
  });
  const child = createGroupNode('Child', {
    parentId: parent.id,
    transform: { position: [1, 0, 2], rotation: rotationFromAngles(childAngles), scale: [1, 2, 3] },
  });
  const doc = putNodes(createEmptyDocument('Test'), parent, child);
  const before = worldMatrix(doc, child.id, 0);
  const origin = mat4.translation(mat4.getTranslation(before));
  const delta = mat4.multiply(origin, mat4.multiply(change, mat4.inverse(origin)));
  const edited = transformNode(doc, child.id, 0, mode, delta);
  return {
    wanted: Array.from(mat4.multiply(delta, before), value => expect.closeTo(value, 9)),
    world: Array.from(worldMatrix(edited, child.id, 0)),
    transform: edited.nodes.get(child.id)?.transform,
    original: child.transform,
  };
}

describe('dragging a node that has a parent', () => {
  it('moves by the world offset under a turned and stretched parent', () => {
    const { world, wanted } = dragChild([2, 0.5, -3], 'move', mat4.translation([1, -2, 0.5]));
    expect(world).toEqual(wanted);
  });

  it.each<[Vec3]>([[[2, 2, 2]], [[2, -2, 2]]])(
    'turns about the world axis under a scale of %p',
    scale => {
      const { world, wanted } = dragChild(scale, 'rotate', mat4.rotationZ(0.7));
      expect(world).toEqual(wanted);
    },
  );

  it('keeps its place and size when turned under a stretched parent', () => {
    const { transform, original } = dragChild([1, 5, 2], 'rotate', mat4.rotationX(1));
    expect(transform).toMatchObject({ position: original.position, scale: original.scale });
  });

  it('stretches the own axis that lies along the world axis', () => {
    const { transform } = dragChild([2, 1, 3], 'scale', mat4.scaling([2, 1, 1]), [0, 0, 0]);
    expect(transform?.scale).toEqual([1, 2, 6].map(value => expect.closeTo(value, 9)));
  });

  it('scales evenly whatever its rotation', () => {
    const { world, wanted } = dragChild([2, 1, 3], 'scale', mat4.uniformScaling(1.5));
    expect(world).toEqual(wanted);
  });

  it('stays as it is under a flattened parent', () => {
    const { transform, original } = dragChild([1, 0, 1], 'move', mat4.translation([1, 1, 1]));
    expect(transform).toEqual(original);
  });
});
