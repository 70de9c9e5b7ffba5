import { cutRings } from '@/modeling/kernels/rings';
import type { NumberParameter, Tool } from './tool';

export const loopCutTool: Tool<Record<'cuts' | 'position', NumberParameter>> = {
  id: 'loopCut',
  name: 'Loop Cut',
  description: 'Cuts across each selected edge and on round the ring of quads that it is part of.',
  category: 'Cut',
  icon: 'square-split-horizontal',
  modes: ['edge'],
  needsSelection: true,
  parameters: {
    cuts: { kind: 'count', label: 'Cuts', initial: 1, min: 1, max: 32 },
    position: { kind: 'ratio', label: 'Position', initial: 0.5, min: 0.01, max: 0.99 },
  },
  run({ mesh, selection, values: { cuts, position } }) {
    // The cuts stay evenly spaced, and slide together by up to one space each way.
    const fractions = Array.from({ length: cuts }, (_, cut) => (cut + 2 * position) / (cuts + 1));
    return cutRings(mesh, selection.indices, fractions);
  },
};
