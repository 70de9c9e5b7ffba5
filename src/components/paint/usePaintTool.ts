import { useMemo } from 'react';
import type { ViewportTool, ViewportTouch } from '@/components/viewport/viewportTool';
import { useNotify } from '@/contexts';
import { evaluate } from '@/document/evaluate';
import { pickScene } from '@/document/pick';
import { currentBrush } from '@/stores/brushStore';
import { editor, useEditor } from '@/stores/editorStore';
import { startStroke, type StrokeHandle } from '@/stores/strokeQueue';
import { messageOf, Refusal } from '@/utils/errors';
import type { Id } from '@/utils/ids';

/** Paints where a finger comes down on the node, and leaves any other drag to orbit. */
export function usePaintTool(nodeId: Id): ViewportTool {
  const notify = useNotify();
  return useMemo(() => {
    function strokeFrom({ point, ray, view }: ViewportTouch): StrokeHandle | null {
      const hit = pickScene(evaluate(editor.committed(), useEditor.getState().frame), ray);
      if (hit?.instance.nodeId !== nodeId) return null;
      const stroke = startStroke({ nodeId, view, brush: currentBrush() }, point);
      stroke.done.catch(error => {
        if (error instanceof Refusal) notify(error.message, 'warning');
        else notify(`Could not paint: ${messageOf(error)}`, 'error');
      });
      return stroke;
    }
    return {
      tap: touch => strokeFrom(touch)?.end(),
      beginDrag(touch) {
        const stroke = strokeFrom(touch);
        if (!stroke) return null;
        return { move: ({ point }) => stroke.add(point), end: stroke.end, cancel: stroke.cancel };
      },
    };
  }, [nodeId, notify]);
}
