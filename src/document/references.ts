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
    if (value.length === 0) return value;
    const items = value.map(item => rewriteAt(item, path, depth + 1, change));
    return items.some((item, index) => item !== value[index]) ? items : value;
  }
  const record = value as Record<string, unknown>;
  const field = rewriteAt(record[path[depth]], path, depth + 1, change);
  return field === record[path[depth]] ? value : { ...record, [path[depth]]: field };
}

function fieldsOf(holder: Holder): { path: string[]; content: Content }[] {
  return Object.entries(REFERENCES[holder]).map(([path, content]) => ({
    path: path.split('.'),
    content,
  }));
}

function rewriterFor<Item>(holder: Holder, rewrite: Rewrite): (item: Item) => Item {
  const fields = fieldsOf(holder).map(({ path, content }) => ({
    path,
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
    const rewriteItem = rewriterFor<Item>(name, rewrite);
    const rewritten = new Map<Id, Item>();
    items.forEach(item => {
      const next = rewriteItem(item);
      rewritten.set(next.id, next);
    });
    return rewritten;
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

/** Walks only the fields of the wanted content, and copies nothing. */
function visitFields(
  doc: StudioDocument,
  isWanted: (content: Content) => boolean,
  visit: (value: unknown, content: Content) => void,
): void {
  for (const holder of Object.keys(REFERENCES) as Holder[]) {
    for (const { path, content } of fieldsOf(holder).filter(field => isWanted(field.content))) {
      const look = (value: unknown): unknown => {
        visit(value, content);
        return value;
      };
      const visitRecord = (record: unknown) => rewriteAt(record, path, 0, look);
      if (holder === 'project' || holder === 'environment') visitRecord(doc[holder]);
      else doc[holder].forEach(visitRecord);
    }
  }
}

/** Each image once. */
export function imagesOf(doc: StudioDocument): MapImage[] {
  const images = new Set<MapImage>();
  visitFields(
    doc,
    content => content === 'image',
    image => images.add(image as MapImage),
  );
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
  visitFields(
    doc,
    content => content === 'ownId',
    id => freshIds.set(id as Id, makeId()),
  );
  return { doc: rewriteDocument(doc, value => freshIds.get(value as Id) ?? value), freshIds };
}

export function dropDanglingReferences(doc: StudioDocument): {
  doc: StudioDocument;
  dropped: number;
} {
  const dangles = (value: unknown, content: Content): boolean =>
    typeof content !== 'string' && !content.some(table => doc[table].has(value as Id));
  let dropped = 0;
  visitFields(
    doc,
    content => typeof content !== 'string',
    (value, content) => {
      if (dangles(value, content)) dropped++;
    },
  );
  if (dropped === 0) return { doc, dropped };
  const cleared = rewriteDocument(doc, (value, content) =>
    dangles(value, content) ? null : value,
  );
  const keyframes = new Map(
    Array.from(cleared.keyframes).filter(([, key]) => key.ownerId !== null),
  );
  return { doc: { ...cleared, keyframes }, dropped };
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
