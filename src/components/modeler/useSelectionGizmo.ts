import { useMemo } from 'react';
import type { Gizmo } from '@/components/viewport/viewportProps';
import { meshNode } from '@/document/edit';
import type { Cage } from '@/gpu/viewport/frame';
import { moveTool } from '@/modeling/tools/move';
import { editor } from '@/stores/editorStore';
import type { Id } from '@/utils/ids';
import { asVec3, mat4, vec3 } from '@/utils/math';
import { runToEnd } from '@/utils/task';
import { previewEdit } from './previewEdit';
import { centreOfSelection } from './selectionEdits';

/** Move handles on the selected elements, or null where there is nothing to move. */
export function useSelectionGizmo(
  nodeId: Id,
  { mesh: shown, selection, matrix }: Cage,
): Gizmo | null {
  return useMemo(() => {
    const origin = centreOfSelection(shown, selection, matrix);
    if (!origin || mat4.determinant(matrix) === 0) return null;
    return {
      mode: 'move',
      origin,
      onDrag(worldDelta) {
        const mesh = meshNode(editor.committed(), nodeId)?.mesh;
        if (!mesh) return;
        const [x, y, z] = vec3.transformMat4Upper3x3(asVec3(worldDelta, 12), mat4.inverse(matrix));
        previewEdit(nodeId, runToEnd(moveTool.run({ mesh, selection, values: { x, y, z } })));
      },
      onEnd: editor.commitPreview,
      onCancel: editor.cancelPreview,
    };
  }, [nodeId, shown, selection, matrix]);
}
