import type { SceneNode, StudioDocument } from '@/document/model';
import { childrenOf } from '@/document/tree';
import type { Id } from '@/utils/ids';
import { clamp } from '@/utils/math';

export interface LayerEntry {
  readonly node: SceneNode;
  readonly depth: number;
  readonly children: 'none' | 'folded' | 'open';
}

/** Each parent just before its children, which show only once it is unfolded. */
export function layerRows(
  doc: StudioDocument,
  unfolded: ReadonlySet<Id>,
  parentId: Id | null = null,
  depth = 0,
): LayerEntry[] {
  return childrenOf(doc, parentId).flatMap((node): LayerEntry[] => {
    if (childrenOf(doc, node.id).length === 0) return [{ node, depth, children: 'none' }];
    if (!unfolded.has(node.id)) return [{ node, depth, children: 'folded' }];
    return [{ node, depth, children: 'open' }, ...layerRows(doc, unfolded, node.id, depth + 1)];
  });
}

export interface Drop {
  readonly row: number;
  readonly side: 'above' | 'into' | 'below';
  readonly parentId: Id | null;
  readonly beforeId: Id | null;
}

const EDGE_SHARE = 0.3;

/** Where a dragged row would land, given its place in rows from the top. Null on itself. */
export function dropAt(
  doc: StudioDocument,
  rows: readonly LayerEntry[],
  draggedId: Id,
  place: number,
): Drop | null {
  const row = clamp(Math.floor(place), 0, rows.length - 1);
  if (place >= rows.length) return { row, side: 'below', parentId: null, beforeId: null };
  const { node, children } = rows[row];
  const within = place - row;
  if (node.id === draggedId) return null;
  if (within < EDGE_SHARE)
    return { row, side: 'above', parentId: node.parentId, beforeId: node.id };
  if (within <= 1 - EDGE_SHARE || children === 'open')
    return { row, side: 'into', parentId: node.id, beforeId: null };
  const siblings = childrenOf(doc, node.parentId).filter(({ id }) => id !== draggedId);
  const next = siblings[siblings.indexOf(node) + 1];
  return { row, side: 'below', parentId: node.parentId, beforeId: next?.id ?? null };
}
