import { newId, type Id } from '@/utils/ids';
import { unusedName } from '@/utils/names';
import { createMaterial } from './create';
import { MAX_NAME_LENGTH } from './limits';
import type { Keyframe, Material, MeshNode, SceneNode, StudioDocument } from './model';
import { dropDanglingReferences, withFreshIds } from './references';
import { childrenOf, withDescendants } from './tree';

export function put<Item extends { id: Id }>(
  table: ReadonlyMap<Id, Item>,
  items: Iterable<Item>,
): Map<Id, Item> {
  const next = new Map(table);
  for (const item of items) next.set(item.id, item);
  return next;
}

function only<Item>(table: ReadonlyMap<Id, Item>, keep: (item: Item) => boolean): Map<Id, Item> {
  return new Map(Array.from(table).filter(([, item]) => keep(item)));
}

export function meshNode(doc: StudioDocument, id: Id): MeshNode | null {
  const node = doc.nodes.get(id);
  return node?.kind === 'mesh' ? node : null;
}

export function putNodes(doc: StudioDocument, ...nodes: SceneNode[]): StudioDocument {
  return { ...doc, nodes: put(doc.nodes, nodes) };
}

export function putMaterial(doc: StudioDocument, material: Material): StudioDocument {
  return { ...doc, materials: put(doc.materials, [material]) };
}

/** Last among its siblings, under a name that none of them has. */
export function addNode(doc: StudioDocument, node: SceneNode): StudioDocument {
  const siblings = childrenOf(doc, node.parentId);
  const name = unusedName(
    node.name,
    siblings.map(sibling => sibling.name),
    MAX_NAME_LENGTH,
  );
  return putNodes(doc, { ...node, name, order: (siblings.at(-1)?.order ?? -1) + 1 });
}

function materialsUsedBy(nodes: StudioDocument['nodes']): Set<Id | null> {
  return new Set(
    Array.from(nodes.values()).flatMap(node => (node.kind === 'mesh' ? node.materialIds : [])),
  );
}

/** With their children, their keys and the materials that only they used. */
export function removeNodes(doc: StudioDocument, ids: readonly Id[]): StudioDocument {
  const removed = withDescendants(doc, ids);
  const nodes = only(doc.nodes, node => !removed.has(node.id));
  const usedBefore = materialsUsedBy(doc.nodes);
  const usedAfter = materialsUsedBy(nodes);
  const materials = only(doc.materials, ({ id }) => usedAfter.has(id) || !usedBefore.has(id));
  return dropDanglingReferences({ ...doc, nodes, materials }).doc;
}

/** The copies share their originals' meshes and materials until one is edited. */
export function duplicateNodes(
  doc: StudioDocument,
  ids: readonly Id[],
): { doc: StudioDocument; ids: Id[] } {
  const copied = withDescendants(doc, ids);
  const { doc: copy, freshIds } = withFreshIds(
    {
      ...doc,
      nodes: only(doc.nodes, node => copied.has(node.id)),
      materials: new Map(),
      keyframes: only(doc.keyframes, key => copied.has(key.ownerId)),
    },
    newId,
  );
  const copies = Array.from(copy.nodes.values());
  const isTop = (node: SceneNode): boolean =>
    node.parentId === null || !copy.nodes.has(node.parentId);
  const withChildren: StudioDocument = {
    ...doc,
    nodes: put(
      doc.nodes,
      copies.filter(node => !isTop(node)),
    ),
    keyframes: put(doc.keyframes, copy.keyframes.values()),
  };
  return {
    doc: copies.filter(isTop).reduce(addNode, withChildren),
    ids: ids.flatMap(id => freshIds.get(id) ?? []),
  };
}

/** A material in that slot which no other node uses, so that changing it changes this node alone. */
export function ownMaterial(
  doc: StudioDocument,
  nodeId: Id,
  slot: number,
): { doc: StudioDocument; material: Material } {
  const node = meshNode(doc, nodeId);
  if (!node) throw new Error('Only a mesh has materials.');
  const current = doc.materials.get(node.materialIds[slot] ?? '');
  const usedByOthers = materialsUsedBy(only(doc.nodes, other => other.id !== nodeId));
  if (current && !usedByOthers.has(current.id)) return { doc, material: current };

  const names = Array.from(doc.materials.values(), ({ name }) => name);
  const name = unusedName(current?.name ?? node.name, names, MAX_NAME_LENGTH);
  const material = createMaterial({ ...current, id: newId(), name });
  const keys = Array.from(doc.keyframes.values())
    .filter(key => key.ownerId === current?.id)
    .map((key): Keyframe => ({ ...key, id: newId(), ownerId: material.id }));
  const materialIds = Array.from(
    { length: Math.max(slot + 1, node.materialIds.length) },
    (_, index) => (index === slot ? material.id : (node.materialIds[index] ?? null)),
  );
  const edited = putNodes(putMaterial(doc, material), { ...node, materialIds });
  return { doc: { ...edited, keyframes: put(doc.keyframes, keys) }, material };
}
