import { emptySelection } from '@/mesh/mesh';
import { subdivide } from '@/modeling/subdivide';
import type { NumberParameter, Tool } from './tool';

export const subdivideTool: Tool<{ levels: NumberParameter }> = {
  id: 'subdivide',
  name: 'Subdivide',
  description: 'Smooths the whole mesh by Catmull-Clark; each level has four times the polygons.',
  category: 'Smooth',
  icon: 'grid-3x3',
  modes: ['point', 'edge', 'polygon'],
  needsSelection: false,
  parameters: { levels: { kind: 'count', label: 'Levels', initial: 1, min: 1, max: 5 } },
  *run({ mesh, selection, values }) {
    return {
      mesh: yield* subdivide(mesh, values.levels),
      selection: emptySelection(selection.mode),
    };
  },
};
