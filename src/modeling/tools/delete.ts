import { MeshBuilder } from '@/mesh/builder';
import { emptySelection, polygonCount } from '@/mesh/mesh';
import { inSteps } from '@/modeling/kernels/steps';
import { maskOfTouching } from '@/modeling/selection';
import { Refusal } from '@/utils/errors';
import type { Tool } from './tool';

export const deleteTool: Tool = {
  id: 'delete',
  name: 'Delete',
  description: 'Removes the selection and the polygons that use it, leaving a hole.',
  category: 'Clean up',
  icon: 'trash-2',
  modes: ['point', 'edge', 'polygon'],
  needsSelection: true,
  parameters: {},
  *run({ mesh, selection }) {
    const removed = maskOfTouching(mesh, selection, 'polygon');
    if (!removed.includes(0)) {
      throw new Refusal('That would leave nothing. Delete the object in the scene instead.');
    }
    const builder = new MeshBuilder(mesh);
    yield* inSteps(polygonCount(mesh), 0, 1, polygon => {
      if (!removed[polygon]) builder.keepPolygon(polygon);
    });
    return { mesh: builder.finish().mesh, selection: emptySelection(selection.mode) };
  },
};
