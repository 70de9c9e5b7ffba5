import { AssetPath, type Prim } from './layer';
import { numberText, tupleText, type Printer } from './printer';
import { quote } from './strings';

// What USD's schemas cannot hold exactly goes in one attribute namespace, a field to a line:
// { clone: { count: 3 } } is `custom double studio:clone:count = 3`. A list that has no USD array
// type counts its entries, as in `studio:modifiers:item0:type`.

/** Raise it when an older app would misread a file or lose part of it. */
export const FORMAT_VERSION = 1;
export const VERSION_KEY = 'studioFormatVersion';
export const NAMESPACE = 'studio';

const PREFIX = `${NAMESPACE}:`;
const ITEM = /^item(\d+)$/;
const MAX_FIELD_DEPTH = 8;

const isNumbers = (value: unknown): value is number[] =>
  Array.isArray(value) && value.every(entry => typeof entry === 'number');
const isTuple = (value: unknown): value is number[] =>
  isNumbers(value) && value.length >= 2 && value.length <= 4;

/** Null for a value that takes more than one attribute. */
function typeAndText(value: unknown): [type: string, text: string] | null {
  if (value === null) return ['string', 'None'];
  if (typeof value === 'string') return ['string', quote(value)];
  if (typeof value === 'number') return ['double', numberText(value)];
  if (typeof value === 'boolean') return ['bool', String(value)];
  if (value instanceof AssetPath) return ['asset', `@${value.path}@`];
  if (!Array.isArray(value)) return null;
  const list: unknown[] = value;
  if (isTuple(value)) return [`double${list.length}`, tupleText(value)];
  if (isNumbers(value)) return ['double[]', `[${list.map(n => numberText(Number(n))).join(', ')}]`];
  if (list.every(isTuple) && list.every(tuple => tuple.length === list[0].length)) {
    return [`double${list[0].length}[]`, `[${list.map(tupleText).join(', ')}]`];
  }
  return null;
}

export function printStudioData(printer: Printer, data: object, prefix = NAMESPACE): void {
  for (const [key, value] of Object.entries(data)) {
    if (value === undefined) continue;
    const name = `${prefix}:${Array.isArray(data) ? 'item' : ''}${key}`;
    const single = typeAndText(value);
    if (single) printer.lines(`custom ${single[0]} ${name} = ${single[1]}`);
    else printStudioData(printer, value, name);
  }
}

/** Without a prototype, so that no name in a file can reach one. */
type Branch = Record<string, unknown>;

const isBranch = (value: unknown): value is Branch =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === null;

function withLists(branch: Branch): object {
  const keys = Object.keys(branch);
  for (const key of keys) {
    const child = branch[key];
    if (isBranch(child)) branch[key] = withLists(child);
  }
  if (keys.length === 0 || !keys.every(key => ITEM.test(key))) return branch;
  const place = (key: string) => Number(ITEM.exec(key)?.[1]);
  return keys.sort((a, b) => place(a) - place(b)).map(key => branch[key]);
}

/** A prim's data as nested objects, not yet validated. */
export function studioDataOf(prim: Prim): object {
  const root: Branch = Object.create(null);
  prim.properties.forEach((value, name) => {
    if (!name.startsWith(PREFIX)) return;
    const keys = name.split(':');
    if (keys.length > MAX_FIELD_DEPTH) return;
    let branch = root;
    for (let level = 1; level < keys.length - 1; level++) {
      if (!isBranch(branch[keys[level]])) branch[keys[level]] = Object.create(null);
      branch = branch[keys[level]] as Branch;
    }
    branch[keys[keys.length - 1]] = value;
  });
  return withLists(root);
}
