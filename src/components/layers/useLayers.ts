import { useMemo, useState } from 'react';
import { useNotify } from '@/contexts';
import { groupNodes, moveNodes, ungroup } from '@/document/hierarchy';
import type { SceneNode } from '@/document/model';
import { lineageOf } from '@/document/tree';
import { editor, useEditor } from '@/stores/editorStore';
import { messageOf } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { type LayerEntry, layerRows } from './layerRows';

export interface Layers {
  readonly rows: readonly LayerEntry[];
  readonly selected: readonly SceneNode[];
  select(id: Id, several: boolean): void;
  toggleFold(id: Id): void;
  move(id: Id, parentId: Id | null, beforeId: Id | null): void;
  group(): void;
  ungroup(): void;
}

const toggled = (ids: readonly Id[], id: Id): Id[] =>
  ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];

export function useLayers(): Layers {
  const notify = useNotify();
  // Not the previewed document, or every frame of a gizmo's drag would rebuild the list.
  const doc = useEditor(state => state.committed) ?? editor.committed();
  const selectedIds = useEditor(state => state.selectedIds);
  const [unfolded, setUnfolded] = useState<readonly Id[]>([]);
  const [revealedId, setRevealedId] = useState<Id | undefined>(undefined);
  const unfold = (ids: Id[]): void => setUnfolded([...new Set([...unfolded, ...ids])]);
  // What was selected in the viewport comes into view here.
  if (selectedIds[0] !== revealedId) {
    setRevealedId(selectedIds[0]);
    unfold(
      lineageOf(doc, selectedIds[0] ?? null)
        .slice(1)
        .map(({ id }) => id),
    );
  }

  const attempt = (edit: () => void): void => {
    try {
      edit();
    } catch (error) {
      notify(messageOf(error), 'warning');
    }
  };

  return {
    rows: useMemo(() => layerRows(doc, new Set(unfolded)), [doc, unfolded]),
    selected: selectedIds.flatMap(id => doc.nodes.get(id) ?? []),
    select: (id, several) => editor.select(several ? toggled(selectedIds, id) : [id]),
    toggleFold: id => setUnfolded(toggled(unfolded, id)),
    move: (id, parentId, beforeId) =>
      attempt(() => {
        editor.commit(moveNodes(editor.committed(), [id], parentId, beforeId));
        if (parentId !== null) unfold([parentId]);
      }),
    group: () =>
      attempt(() => {
        const grouped = groupNodes(editor.committed(), selectedIds);
        editor.commit(grouped.doc, { selectedIds: [grouped.groupId] });
        unfold([grouped.groupId]);
      }),
    ungroup: () =>
      attempt(() => {
        const freed = ungroup(editor.committed(), selectedIds[0]);
        editor.commit(freed.doc, { selectedIds: freed.ids });
      }),
  };
}
