import { useState } from 'react';
import type { Gizmo, ViewportProps } from '@/components/viewport/viewportProps';
import type { ViewportTouch } from '@/components/viewport/viewportTool';
import { useNotify } from '@/contexts';
import { meshNode } from '@/document/edit';
import { worldMatrix } from '@/document/evaluate';
import type { SceneNode } from '@/document/model';
import { transformNode, type TransformMode } from '@/document/transformNodes';
import { isLocked } from '@/document/tree';
import { editor, useDoc, useEditor } from '@/stores/editorStore';
import { messageOf } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { asVec3 } from '@/utils/math';
import { meshToWorkOn, nodeUnder } from './sceneQueries';

export type MeshRoute = 'Modeler' | 'Material' | 'Paint';

export interface SceneEditor {
  readonly viewport: Pick<ViewportProps, 'tool' | 'gizmo' | 'outlinedIds'>;
  readonly selected: SceneNode | null;
  readonly locked: boolean;
  readonly mode: TransformMode;
  setMode(mode: TransformMode): void;
  /** Opens a screen on the mesh that the user means, or says why there is none. */
  workOnMesh(route: MeshRoute): void;
}

export function useSceneEditor(open: (route: MeshRoute, nodeId: Id) => void): SceneEditor {
  const notify = useNotify();
  const doc = useDoc();
  const frame = useEditor(state => state.frame);
  const selectedIds = useEditor(state => state.selectedIds);
  const [mode, setMode] = useState<TransformMode>('move');
  const selected = doc.nodes.get(selectedIds[0]) ?? null;
  const locked = selected !== null && isLocked(doc, selected.id);

  const gizmoOn = ({ id }: SceneNode): Gizmo => ({
    mode,
    origin: asVec3(worldMatrix(doc, id, frame), 12),
    onDrag: delta => editor.preview(transformNode(editor.committed(), id, frame, mode, delta)),
    onEnd: editor.commitPreview,
    onCancel: editor.cancelPreview,
  });

  const tap = (touch: ViewportTouch) => {
    const id = nodeUnder(doc, frame, touch);
    editor.select(id === null ? [] : [id]);
  };

  const doubleTap = (touch: ViewportTouch) => {
    const id = nodeUnder(doc, frame, touch);
    if (id !== null && meshNode(doc, id)) open('Modeler', id);
  };

  return {
    viewport: {
      tool: { tap, doubleTap },
      gizmo: selected && !locked ? gizmoOn(selected) : null,
      outlinedIds: selectedIds,
    },
    selected,
    locked,
    mode,
    setMode,
    workOnMesh(route) {
      try {
        const { id } = meshToWorkOn(doc, selected);
        editor.select([id]);
        open(route, id);
      } catch (error) {
        notify(messageOf(error), 'info');
      }
    },
  };
}
