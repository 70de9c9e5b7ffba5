import { addNode, duplicateNodes, putNodes, removeNodes } from '@/document/edit';
import type { SceneNode, StudioDocument } from '@/document/model';
import { eyeOf } from '@/gpu/viewport/orbit';
import { editor } from '@/stores/editorStore';
import { useView, viewFocus } from '@/stores/viewStore';
import type { Id } from '@/utils/ids';
import type { Focus } from './addNodes';

function withActiveCamera(doc: StudioDocument, activeCameraId: Id): StudioDocument {
  return { ...doc, project: { ...doc.project, activeCameraId } };
}

/** Adds a node where the user is looking, and selects it. A project's first camera is active. */
export function addAtFocus(create: (focus: Focus) => SceneNode): void {
  const node = create({ ...viewFocus(), eye: eyeOf(useView.getState().orbit) });
  const doc = addNode(editor.committed(), node);
  const takesTheShot = node.kind === 'camera' && doc.project.activeCameraId === null;
  editor.commit(takesTheShot ? withActiveCamera(doc, node.id) : doc, { selectedIds: [node.id] });
}

export function duplicateNode(id: Id): void {
  const { doc, ids } = duplicateNodes(editor.committed(), [id]);
  editor.commit(doc, { selectedIds: ids });
}

export function deleteNode(id: Id): void {
  editor.commit(removeNodes(editor.committed(), [id]));
}

export function makeActiveCamera(id: Id): void {
  editor.commit(withActiveCamera(editor.committed(), id));
}

export function commitNode(node: SceneNode): void {
  editor.commit(putNodes(editor.committed(), node));
}

/** A control's handlers: it previews as it is dragged, and the whole drag is one undo step. */
export function liveEdit<Value>(change: (value: Value) => SceneNode): {
  onChange(value: Value): void;
  onCommit(): void;
} {
  return {
    onChange: value => editor.preview(putNodes(editor.committed(), change(value))),
    onCommit: editor.commitPreview,
  };
}
