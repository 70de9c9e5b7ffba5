import { withPositions } from '@/mesh/mesh';
import { inSteps } from '@/modeling/kernels/steps';
import { selectedPoints } from '@/modeling/selection';
import { GREATEST_LENGTH } from './lengths';
import type { NumberParameter, Tool } from './tool';

const offset = { kind: 'length', initial: 0, min: -GREATEST_LENGTH, max: GREATEST_LENGTH } as const;

export const moveTool: Tool<Record<'x' | 'y' | 'z', NumberParameter>> = {
  id: 'move',
  name: 'Move',
  description: 'Moves the selection along the axes of the object.',
  category: 'Transform',
  icon: 'move-3d',
  modes: ['point', 'edge', 'polygon'],
  needsSelection: true,
  parameters: {
    x: { ...offset, label: 'X' },
    y: { ...offset, label: 'Y' },
    z: { ...offset, label: 'Z' },
  },
  *run({ mesh, selection, values: { x, y, z } }) {
    const points = selectedPoints(mesh, selection);
    const positions = mesh.positions.slice();
    yield* inSteps(points.length, 0, 1, index => {
      const at = 3 * points[index];
      positions[at] += x;
      positions[at + 1] += y;
      positions[at + 2] += z;
    });
    return { mesh: withPositions(mesh, positions), selection };
  },
};
