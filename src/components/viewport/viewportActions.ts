import { editor } from '@/stores/editorStore';
import { requestRedraw } from '@/stores/viewStore';
import type { Size, Vec2 } from '@/types/geometry';
import { beginGizmoDrag } from './gizmoDrag';
import { type GizmoHandle, gizmoHandles, handleAt } from './gizmoHandles';
import { touchAt } from './projection';
import type { FingerDrag, TouchActions } from './touchRecognizer';
import { finishNavigation, orbitView, pinchView, shownView } from './viewNavigation';
import type { ViewportProps } from './viewportProps';
import type { ViewportTouch } from './viewportTool';

/** What touches and drawing share. It changes many times a second, so it is not React state. */
export interface ViewportLive {
  props: ViewportProps;
  size: Size;
  heldHandle: GizmoHandle['axis'] | null;
}

const UNDO_FINGERS = 2;
const REDO_FINGERS = 3;

function touchOf(live: ViewportLive, point: Vec2): ViewportTouch {
  return touchAt(shownView(live.size), point);
}

function dragGizmo(live: ViewportLive, start: Vec2): FingerDrag | null {
  const { gizmo } = live.props;
  const view = shownView(live.size);
  const handle = gizmo && handleAt(gizmoHandles(view, gizmo), start);
  if (!handle) return null;
  const deltaAt = beginGizmoDrag(view, gizmo, handle, start);
  const hold = (axis: ViewportLive['heldHandle']): void => {
    live.heldHandle = axis;
    requestRedraw();
  };
  hold(handle.axis);
  return {
    move(point) {
      const delta = deltaAt(point);
      if (delta) gizmo.onDrag(delta);
    },
    end() {
      hold(null);
      gizmo.onEnd();
    },
    cancel() {
      hold(null);
      gizmo.onCancel();
    },
  };
}

function dragTool(live: ViewportLive, start: Vec2): FingerDrag | null {
  const drag = live.props.tool?.beginDrag?.(touchOf(live, start));
  if (!drag) return null;
  return {
    move: point => drag.move(touchOf(live, point)),
    end: () => drag.end(),
    cancel: () => drag.cancel(),
  };
}

function dragOrbit(start: Vec2): FingerDrag {
  let last = start;
  return {
    move(point) {
      orbitView(last, point);
      last = point;
    },
    // The view stays where it got to, and a second finger carries on from there.
    end: () => undefined,
    cancel: () => undefined,
  };
}

/** One finger goes to the gizmo, else to the tool, else orbits. More fingers always navigate. */
export function viewportActions(live: ViewportLive): TouchActions {
  return {
    tap: point => live.props.tool?.tap?.(touchOf(live, point)),
    doubleTap(point) {
      const { tool } = live.props;
      if (tool?.doubleTap) tool.doubleTap(touchOf(live, point));
      else tool?.tap?.(touchOf(live, point));
    },
    fingersTap(count) {
      if (count === UNDO_FINGERS) editor.undo();
      if (count === REDO_FINGERS) editor.redo();
    },
    beginDrag(point) {
      finishNavigation();
      return dragGizmo(live, point) ?? dragTool(live, point) ?? dragOrbit(point);
    },
    pinch: (from, to, factor) => pinchView(live.size, from, to, factor),
    finish: finishNavigation,
  };
}
