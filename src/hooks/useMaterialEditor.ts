import { useState } from 'react';
import { PLAIN_MATERIAL } from '@/document/create';
import { meshNode, ownMaterial, putMaterial } from '@/document/edit';
import type { Material } from '@/document/model';
import { editor, useDoc } from '@/stores/editorStore';
import type { Id } from '@/utils/ids';

export interface MaterialEditor {
  /** Null if an undo has taken the object away. */
  readonly objectName: string | null;
  /** By slot. */
  readonly materials: readonly Material[];
  readonly slot: number;
  chooseSlot(slot: number): void;
  /** Shows a change until the editor's preview is committed. */
  preview(changes: Partial<Material>): void;
}

export function useMaterialEditor(nodeId: Id): MaterialEditor {
  const doc = useDoc();
  const [slot, chooseSlot] = useState(0);
  const node = meshNode(doc, nodeId);
  const ids = node?.materialIds.length ? node.materialIds : [null];
  return {
    objectName: node?.name ?? null,
    materials: ids.map(id => doc.materials.get(id ?? '') ?? PLAIN_MATERIAL),
    slot,
    chooseSlot,
    preview(changes) {
      const own = ownMaterial(editor.doc(), nodeId, slot);
      editor.preview(putMaterial(own.doc, { ...own.material, ...changes }));
    },
  };
}
