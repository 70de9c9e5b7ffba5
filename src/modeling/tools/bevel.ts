import { polygonCount, type ElementSelection, type Mesh } from '@/mesh/mesh';
import { bevelEdges } from '@/modeling/bevel/bevelEdges';
import {
  convertSelection,
  maskOfSelection,
  maskOfTouching,
  selectionOfMask,
} from '@/modeling/selection';
import { GREATEST_LENGTH, LEAST_WIDTH } from './lengths';
import type { NumberParameter, Tool } from './tool';

/** Points stand for the edges between them or, where there are none, the edges that meet there. */
function edgeMaskOf(mesh: Mesh, selection: ElementSelection): Uint8Array {
  const edges = convertSelection(mesh, selection, 'edge');
  return edges.indices.length > 0
    ? maskOfSelection(mesh, edges)
    : maskOfTouching(mesh, selection, 'edge');
}

export const bevelTool: Tool<Record<'width' | 'segments', NumberParameter>> = {
  id: 'bevel',
  name: 'Bevel',
  description: 'Rounds off the edges of the selection, as far as the polygons beside them allow.',
  category: 'Edges',
  icon: 'square-round-corner',
  modes: ['point', 'edge', 'polygon'],
  needsSelection: true,
  parameters: {
    width: { kind: 'length', label: 'Width', initial: 0.1, min: LEAST_WIDTH, max: GREATEST_LENGTH },
    segments: { kind: 'count', label: 'Segments', initial: 3, min: 1, max: 32 },
  },
  *run({ mesh, selection, values }) {
    const bevelled = yield* bevelEdges(mesh, edgeMaskOf(mesh, selection), values);
    const added = new Uint8Array(polygonCount(bevelled)).fill(1, polygonCount(mesh));
    return {
      mesh: bevelled,
      selection: convertSelection(bevelled, selectionOfMask('polygon', added), selection.mode),
    };
  },
};
