import { AXIS_COLOURS, HIGHLIGHT_COLOUR } from '@/gpu/viewport/colours';
import type { Stroke } from '@/gpu/viewport/frame';
import type { Rgba, Vec2 } from '@/types/geometry';
import { GIZMO_RADIUS, type GizmoHandle, gizmoHandles, type GizmoPlace } from './gizmoHandles';
import { isInRange, projectPoint } from './projection';
import { circlePath, dot, polyline, withHalo } from './strokes';
import type { GizmoMode } from './viewportProps';
import type { ViewportView } from './viewportTool';

const WHITE: Rgba = [1, 1, 1, 1];
const BALL: Rgba = [1, 1, 1, 0.08];
const LINE_WIDTH = 3.5;
const CENTRE_RADIUS = 11;
const TIPS = {
  move: { shape: 'arrowhead', length: 20, width: 16 },
  scale: { shape: 'box', length: 14, width: 14 },
} as const;

function handleStrokes({ axis, path }: GizmoHandle, mode: GizmoMode, colour: Rgba): Stroke[] {
  if (axis === 'centre') {
    return [...polyline(circlePath(path[0], CENTRE_RADIUS), 2, colour), dot(path[0], 5, colour)];
  }
  if (mode === 'rotate') return polyline(path, LINE_WIDTH, colour);
  const { shape, length, width } = TIPS[mode];
  const [base, tip] = path;
  const share = length / Math.hypot(tip[0] - base[0], tip[1] - base[1]);
  const beyond: Vec2 = [tip[0] + (tip[0] - base[0]) * share, tip[1] + (tip[1] - base[1]) * share];
  return [...polyline(path, LINE_WIDTH, colour), { from: tip, to: beyond, width, colour, shape }];
}

export function gizmoStrokes(
  view: ViewportView,
  gizmo: GizmoPlace,
  held: GizmoHandle['axis'] | null,
): Stroke[] {
  const strokes = withHalo(
    gizmoHandles(view, gizmo).flatMap(handle => {
      const colour = handle.axis === 'centre' ? WHITE : AXIS_COLOURS[handle.axis];
      return handleStrokes(handle, gizmo.mode, handle.axis === held ? HIGHLIGHT_COLOUR : colour);
    }),
  );
  const centre = projectPoint(view, gizmo.origin);
  if (gizmo.mode !== 'rotate' || !isInRange(centre)) return strokes;
  return [dot([centre[0], centre[1]], 2 * GIZMO_RADIUS, BALL), ...strokes];
}
