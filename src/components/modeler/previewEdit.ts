import { meshNode, putNodes } from '@/document/edit';
import type { MeshEdit } from '@/modeling/tools/tool';
import { editor } from '@/stores/editorStore';
import type { Id } from '@/utils/ids';

/** Shows a tool's result on top of the last committed document. */
export function previewEdit(nodeId: Id, { mesh, selection }: MeshEdit): void {
  const doc = editor.committed();
  const node = meshNode(doc, nodeId);
  if (node) editor.preview(putNodes(doc, { ...node, mesh }), { elements: selection });
}
