import type { MapImage } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { MAX_NESTING } from './limits';
import { MAP_CHANNELS, type ReadResult, type StudioDocument } from './model';
import { childrenOf } from './tree';

type Table = 'nodes' | 'materials' | 'keyframes';
type Holder = Table | 'project' | 'environment';

/** What a field holds: its record's own id, an image, or the id of a record in these tables. */
type Content = 'ownId' | 'image' | readonly Table[];

/**
 * Every field of the data model that holds an id or an image. In a path, * is each item of a list.
 * A keyframe goes with its owner; any other reference to something that is gone becomes null.
 */
export const REFERENCES: Record<Holder, Readonly<Record<string, Content>>> = {
  project: { id: 'ownId', activeCameraId: ['nodes'] },
  environment: { image: 'image' },
  nodes: {
    id: 'ownId',
    parentId: ['nodes'],
    'materialIds.*': ['materials'],
    'modifiers.*.id': 'ownId',
    'modifiers.*.params.targetId': ['nodes'],
    'clone.sourceId': ['nodes'],
    'clone.params.targetId': ['nodes'],
  },
  materials: {
    id: 'ownId',
    ...Object.fromEntries(MAP_CHANNELS.map(channel => [`maps.${channel}`, 'image' as const])),
  },
  keyframes: { id: 'ownId', ownerId: ['nodes', 'materials'] },
};

type Rewrite = (value: unknown, content: Content) => unknown;

/** Copies only what lies on the way to a changed field. */
function rewriteAt(
  value: unknown,
  path: string[],
  depth: number,
  change: (v: unknown) => unknown,
): unknown {
  if (value === null || value === undefined) return value;
  if (depth === path.length) return change(value);
  if (Array.isArray(value)) {
    const items = value.map(item => rewriteAt(item, path, depth + 1, change));
    return items.some((item, index) => item !== value[index]) ? items : value;
  }
  const record = value as Record<string, unknown>;
  const field = rewriteAt(record[path[depth]], path, depth + 1, change);
  return field === record[path[depth]] ? value : { ...record, [path[depth]]: field };
}

function rewriterFor<Item>(holder: Holder, rewrite: Rewrite): (item: Item) => Item {
  const fields = Object.entries(REFERENCES[holder]).map(([path, content]) => ({
    path: path.split('.'),
    change: (value: unknown) => rewrite(value, content),
  }));
  return item =>
    fields.reduce((next, { path, change }) => rewriteAt(next, path, 0, change) as Item, item);
}

function rewriteDocument(doc: StudioDocument, rewrite: Rewrite): StudioDocument {
  const table = <Item extends { id: Id }>(
    name: Table,
    items: ReadonlyMap<Id, Item>,
  ): Map<Id, Item> => {
    const rewritten = Array.from(items.values(), rewriterFor<Item>(name, rewrite));
    return new Map(rewritten.map(item => [item.id, item]));
  };
  return {
    project: rewriterFor<StudioDocument['project']>('project', rewrite)(doc.project),
    environment: rewriterFor<StudioDocument['environment']>(
      'environment',
      rewrite,
    )(doc.environment),
    nodes: table('nodes', doc.nodes),
    materials: table('materials', doc.materials),
    keyframes: table('keyframes', doc.keyframes),
  };
}

/** Each image once. */
export function imagesOf(doc: StudioDocument): MapImage[] {
  const images = new Set<MapImage>();
  rewriteDocument(doc, (value, content) => {
    if (content === 'image') images.add(value as MapImage);
    return value;
  });
  return Array.from(images);
}

export function withImages(
  doc: StudioDocument,
  replace: (image: MapImage) => MapImage,
): StudioDocument {
  return rewriteDocument(doc, (value, content) =>
    content === 'image' ? replace(value as MapImage) : value,
  );
}

/** Gives every record a new id. References between the records follow; others stay. */
export function withFreshIds(
  doc: StudioDocument,
  makeId: () => Id,
): { doc: StudioDocument; freshIds: ReadonlyMap<Id, Id> } {
  const freshIds = new Map<Id, Id>();
  rewriteDocument(doc, (id, content) => {
    if (content === 'ownId') freshIds.set(id as Id, makeId());
    return id;
  });
  return { doc: rewriteDocument(doc, value => freshIds.get(value as Id) ?? value), freshIds };
}

export function dropDanglingReferences(doc: StudioDocument): {
  doc: StudioDocument;
  dropped: number;
} {
  let dropped = 0;
  const cleared = rewriteDocument(doc, (value, content) => {
    if (typeof content === 'string' || content.some(table => doc[table].has(value as Id)))
      return value;
    dropped++;
    return null;
  });
  const keyframes = new Map(
    Array.from(cleared.keyframes).filter(([, key]) => key.ownerId !== null),
  );
  return { doc: dropped > 0 ? { ...cleared, keyframes } : doc, dropped };
}

/** For a document that came from a file. */
export function checkReferences(read: StudioDocument): ReadResult {
  const { doc, dropped } = dropDanglingReferences(read);
  let reached = 0;
  let level = childrenOf(doc, null);
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > MAX_NESTING)
      throw new UnreadableFile(`its objects are nested more than ${MAX_NESTING} deep.`);
    reached += level.length;
    level = level.flatMap(node => childrenOf(doc, node.id));
  }
  if (reached < doc.nodes.size) throw new UnreadableFile('an object is inside itself.');
  const links = dropped === 1 ? '1 link' : `${dropped} links`;
  return {
    doc,
    notices: dropped > 0 ? [`Left out ${links} to objects or materials that the file lacks.`] : [],
  };
}
