import type { Id } from '@/utils/ids';
import { memoByIdentity } from '@/utils/memo';
import type { SceneNode, StudioDocument } from './model';

const childrenByParent = memoByIdentity((nodes: StudioDocument['nodes']) => {
  const children = new Map<Id | null, SceneNode[]>();
  nodes.forEach(node => {
    const siblings = children.get(node.parentId);
    if (siblings) siblings.push(node);
    else children.set(node.parentId, [node]);
  });
  children.forEach(siblings => siblings.sort((a, b) => a.order - b.order));
  return children;
});

/** In their order. */
export function childrenOf(doc: StudioDocument, parentId: Id | null): readonly SceneNode[] {
  return childrenByParent(doc.nodes).get(parentId) ?? [];
}

/** The nodes and everything under them, each once. */
export function withDescendants(doc: StudioDocument, ids: Iterable<Id>): Set<Id> {
  const found = new Set(ids);
  found.forEach(id => childrenOf(doc, id).forEach(child => found.add(child.id)));
  return found;
}

/** The node, then its parent and so on up to a root. */
export function lineageOf(doc: StudioDocument, id: Id | null): SceneNode[] {
  const node = id === null ? undefined : doc.nodes.get(id);
  return node ? [node, ...lineageOf(doc, node.parentId)] : [];
}

export function isLocked(doc: StudioDocument, id: Id): boolean {
  return lineageOf(doc, id).some(node => node.locked);
}

/** How many levels of nodes lie under a node, or under the root. */
export function depthOf(doc: StudioDocument, id: Id | null): number {
  return childrenOf(doc, id).reduce((most, child) => Math.max(most, 1 + depthOf(doc, child.id)), 0);
}
