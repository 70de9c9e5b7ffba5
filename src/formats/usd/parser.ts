import { MAX_NESTING } from '@/document/limits';
import type { Task } from '@/utils/task';
import { AssetPath, PrimPath, type Prim, type UsdFields, type UsdValue } from './layer';
import { parseNumbers } from './numberArrays';
import type { Scanner } from './scanner';

const SPECIFIERS = new Set(['def', 'over', 'class']);
const QUALIFIERS = new Set(['custom', 'uniform', 'prepend', 'append', 'add', 'delete']);
const FLOAT_TYPES = new Set(['float', 'float3', 'point3f', 'normal3f', 'vector3f', 'texCoord2f']);
const OPENERS = new Set(['(', '[', '{', '@', '<']);
const LITERALS = new Map([
  ['None', null],
  ['true', true],
  ['false', false],
]);
const MAX_VALUE_DEPTH = 16;
/** Beyond the nodes: the project above them, and a mesh and its subsets below. */
const MAX_PRIM_DEPTH = MAX_NESTING + 4;

function afterQualifiers(scanner: Scanner, first: string): string {
  let word = first;
  while (QUALIFIERS.has(word)) word = scanner.word();
  return word;
}

function acceptArrayMark(scanner: Scanner): boolean {
  if (!scanner.accept('[')) return false;
  scanner.expect(']');
  return true;
}

function parseList(scanner: Scanner, close: string, depth: number): UsdValue[] {
  const values: UsdValue[] = [];
  while (!scanner.accept(close)) {
    values.push(parseValue(scanner, depth + 1));
    scanner.accept(',');
  }
  return values;
}

function parseDictionary(scanner: Scanner, depth: number): UsdFields {
  const fields: UsdFields = new Map();
  while (!scanner.accept('}')) {
    scanner.word();
    acceptArrayMark(scanner);
    const key = scanner.atString() ? scanner.string() : scanner.word();
    scanner.expect('=');
    fields.set(key, parseValue(scanner, depth + 1));
  }
  return fields;
}

function parseValue(scanner: Scanner, depth = 0): UsdValue {
  if (depth > MAX_VALUE_DEPTH) scanner.fail('a value is nested too deeply');
  const first = scanner.peek();
  if (first === '"' || first === "'") return scanner.string();
  if (OPENERS.has(first)) {
    scanner.at++;
    if (first === '@') return new AssetPath(scanner.textUpTo('@'));
    if (first === '<') return new PrimPath(scanner.textUpTo('>'));
    if (first === '{') return parseDictionary(scanner, depth);
    return parseList(scanner, first === '(' ? ')' : ']', depth);
  }
  const word = scanner.word();
  const literal = LITERALS.get(word);
  if (literal !== undefined) return literal;
  const value = Number(word);
  return Number.isFinite(value) ? value : scanner.fail('a value is not a finite number');
}

/** The fields in round brackets after a layer's first line, a prim's name or a property. */
export function parseMetadata(scanner: Scanner): UsdFields {
  const fields: UsdFields = new Map();
  if (!scanner.accept('(')) return fields;
  while (!scanner.accept(')')) {
    if (scanner.atString()) {
      fields.set('comment', scanner.string());
    } else {
      const key = afterQualifiers(scanner, scanner.word());
      scanner.expect('=');
      fields.set(key, parseValue(scanner));
    }
  }
  return fields;
}

/** A property whose value, an array of numbers, is still to be read. */
interface OpenArray {
  readonly name: string;
  readonly type: string;
}

function* finishArray(scanner: Scanner, { name, type }: OpenArray, prim: Prim): Task<void> {
  const values = yield* parseNumbers(scanner, type === 'int' ? Int32Array : Float32Array);
  if (!values) scanner.fail(`an array holds something that is not a finite ${type}`);
  prim.properties.set(name, values);
  parseMetadata(scanner);
}

/** Stops at an array of numbers, as only those take long enough to be worth a task. */
function parseProperty(scanner: Scanner, firstWord: string, prim: Prim): OpenArray | null {
  const type = afterQualifiers(scanner, firstWord);
  const isTyped = acceptArrayMark(scanner) && (type === 'int' || FLOAT_TYPES.has(type));
  const name = scanner.word();
  if (scanner.accept('=')) {
    if (isTyped && scanner.accept('[')) return { name, type };
    const value = parseValue(scanner);
    // OpenUSD's own tools write booleans as 0 and 1.
    prim.properties.set(name, type === 'bool' && typeof value === 'number' ? value !== 0 : value);
  }
  if (scanner.peek() === '(') parseMetadata(scanner);
  return null;
}

function openPrim(scanner: Scanner, parent: Prim): Prim {
  const type = scanner.atString() ? '' : scanner.word();
  const path = `${parent.path}/${scanner.string()}`;
  const metadata = parseMetadata(scanner);
  scanner.expect('{');
  const prim: Prim = { path, type, metadata, properties: new Map(), children: [] };
  parent.children.push(prim);
  return prim;
}

/** The root prims. With `firstOnly` it stops at the first one's first child. */
export function* parsePrims(scanner: Scanner, firstOnly = false): Task<Prim[]> {
  const top: Prim = {
    path: '',
    type: '',
    metadata: new Map(),
    properties: new Map(),
    children: [],
  };
  const open = [top];
  while (open.length > 1 || scanner.peek() !== '') {
    const prim = open[open.length - 1];
    if (prim !== top && scanner.accept('}')) {
      open.pop();
      yield scanner.at / scanner.bytes.length;
      continue;
    }
    const word = scanner.word();
    if (SPECIFIERS.has(word)) {
      if (firstOnly && prim !== top) break;
      if (open.length > MAX_PRIM_DEPTH) scanner.fail(`objects are nested over ${MAX_NESTING} deep`);
      open.push(openPrim(scanner, prim));
    } else {
      const array = parseProperty(scanner, word, prim);
      if (array) yield* finishArray(scanner, array, prim);
    }
  }
  return top.children;
}
