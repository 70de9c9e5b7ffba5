import type { Bytes } from '@/types/image';
import { Refusal } from '@/utils/errors';
import type { Task } from '@/utils/task';

// Nearly all of a file is these arrays, so they go between numbers and bytes with no strings made.
// The loops are plain functions with literal character codes: Hermes runs a generator's locals and
// a module's constants through memory. Codes: 10 newline, 32 space, 40 (, 41 ), 43 +, 44 comma,
// 45 -, 46 point, 48-57 digits, 93 ].

/** Every power of ten that a double holds exactly, so that one division rounds as strtod does. */
const POWERS_OF_TEN = Array.from({ length: 23 }, (_, power) => Number(`1e${power}`));
const NUMBERS_PER_STEP = 6144;
const LONGEST_NUMBER = 32;

export type NumberArray = Float32Array | Uint32Array;

export function notFinite(): Refusal {
  return new Refusal('The project holds a number that is not finite. Undo the last change.');
}

function printExtreme(value: number, text: Bytes, start: number): number {
  if (!Number.isFinite(value)) throw notFinite();
  const digits = value.toExponential(8);
  for (let at = 0; at < digits.length; at++) text[start + at] = digits.charCodeAt(at);
  return start + digits.length;
}

/** Prints the fewest digits, from six, that read back as the same 32-bit float. */
function printRun(values: NumberArray, from: number, to: number, width: number, text: Bytes) {
  const powers = POWERS_OF_TEN;
  const fround = Math.fround;
  const grouped = width > 1;
  let at = 0;
  let column = 0;
  for (let index = from; index < to; index++) {
    if (index > 0) {
      text[at++] = 44;
      text[at++] = 32;
    }
    if (grouped && column === 0) text[at++] = 40;
    let value = values[index];
    if (value < 0 || (value === 0 && 1 / value < 0)) {
      text[at++] = 45;
      value = -value;
    }
    let digits = value | 0;
    let decimals = 0;
    if (digits !== value && !(value >= 1e-12 && value < 1e9)) {
      at = printExtreme(value, text, at);
    } else {
      if (digits !== value) {
        decimals = value >= 100 ? 0 : 4;
        while (value * powers[decimals] < 1e5) decimals++;
        for (; ; decimals++) {
          digits = (value * powers[decimals] + 0.5) | 0;
          if (digits >= 1e8 || fround(digits / powers[decimals]) === value) break;
        }
        for (; digits % 10 === 0; decimals--) digits /= 10;
      }
      let length = decimals + 1;
      while (digits >= powers[length]) length++;
      const point = decimals > 0 ? at + length - decimals : -1;
      const end = decimals > 0 ? at + length + 1 : at + length;
      for (let place = end - 1; place >= at; place--) {
        if (place === point) text[place--] = 46;
        const rest = (digits / 10) | 0;
        text[place] = 48 + digits - rest * 10;
        digits = rest;
      }
      at = end;
    }
    if (grouped && ++column === width) {
      text[at++] = 41;
      column = 0;
    }
  }
  return at;
}

/** The text between an array's brackets, in tuples of one, two or three numbers. */
export function* printNumbers(values: NumberArray, width: 1 | 2 | 3): Task<Bytes[]> {
  const scratch = new Uint8Array(Math.min(values.length, NUMBERS_PER_STEP) * LONGEST_NUMBER);
  const chunks: Bytes[] = [];
  for (let from = 0; from < values.length; from += NUMBERS_PER_STEP) {
    const to = Math.min(values.length, from + NUMBERS_PER_STEP);
    chunks.push(scratch.slice(0, printRun(values, from, to, width, scratch)));
    yield to / values.length;
  }
  return chunks;
}

const endsNumber = (code: number): boolean =>
  code <= 32 || code === 44 || code === 40 || code === 41 || code === 93;

interface Cursor {
  readonly bytes: Bytes;
  at: number;
}

/** Any spelling that the loops below leave alone. NaN if it is not a finite 32-bit float. */
function parseUnusual(cursor: Cursor, start: number): number {
  const { bytes } = cursor;
  const limit = Math.min(bytes.length, start + 2 * LONGEST_NUMBER);
  let end = start;
  while (end < limit && !endsNumber(bytes[end])) end++;
  cursor.at = end;
  if (end === limit) return NaN;
  const value = Number(String.fromCharCode(...bytes.subarray(start, end)));
  return Number.isFinite(Math.fround(value)) ? value : NaN;
}

// Both loops stop at the closing bracket or when `values` is full, and give how many numbers they
// read, or −1 at anything else. They are apart because one loop for both kinds is much slower.

function parseFloats(cursor: Cursor, values: Float32Array): number {
  const powers = POWERS_OF_TEN;
  const text = cursor.bytes;
  const room = values.length;
  let at = cursor.at;
  let count = 0;
  for (; count < room; count++) {
    let code = text[at];
    while (code === 44 || code <= 32 || code === 40 || code === 41) code = text[++at];
    if (code === 93) break;
    const start = at;
    const sign = code === 45 ? -1 : 1;
    if (sign < 0) code = text[++at];
    const firstDigit = at;
    let digits = 0;
    for (; code >= 48 && code <= 57; code = text[++at]) digits = digits * 10 + (code - 48);
    const point = at;
    let decimals = 0;
    if (code === 46) {
      for (code = text[++at]; code >= 48 && code <= 57; code = text[++at]) {
        digits = digits * 10 + (code - 48);
      }
      decimals = at - point - 1;
    }
    const ended = code === 44 || code === 41 || code === 93;
    if (ended && point > firstDigit && digits < 1e15 && decimals <= 22) {
      values[count] = (digits / powers[decimals]) * sign;
    } else {
      const value = parseUnusual(cursor, start);
      if (Number.isNaN(value)) return -1;
      values[count] = value;
      at = cursor.at;
    }
  }
  cursor.at = at;
  return count;
}

function parseIntegers(cursor: Cursor, values: Int32Array): number {
  const text = cursor.bytes;
  const room = values.length;
  let at = cursor.at;
  let count = 0;
  for (; count < room; count++) {
    let code = text[at];
    while (code === 44 || code <= 32) code = text[++at];
    if (code === 93) break;
    const start = at;
    let value = 0;
    for (; code >= 48 && code <= 57; code = text[++at]) value = value * 10 + (code - 48);
    if ((code !== 44 && code !== 93) || value > 2147483647) {
      value = parseUnusual(cursor, start);
      if ((value | 0) !== value) return -1;
      at = cursor.at;
    }
    values[count] = value;
  }
  cursor.at = at;
  return count;
}

// Each run is copied out before its task yields, so all tasks can share these.
const floatScratch = new Float32Array(NUMBERS_PER_STEP);
const integerScratch = new Int32Array(NUMBERS_PER_STEP);

/** Reads from after an array's opening bracket to after its closing one. Null at a bad number. */
export function* parseNumbers(
  cursor: Cursor,
  Kind: Float32ArrayConstructor | Int32ArrayConstructor,
): Task<Float32Array | Int32Array | null> {
  const whole = Kind === Int32Array;
  const runs: (Float32Array | Int32Array)[] = [];
  let total = 0;
  for (;;) {
    const count = whole ? parseIntegers(cursor, integerScratch) : parseFloats(cursor, floatScratch);
    if (count < 0) return null;
    runs.push((whole ? integerScratch : floatScratch).slice(0, count));
    total += count;
    if (count < NUMBERS_PER_STEP) break;
    yield cursor.at / cursor.bytes.length;
  }
  cursor.at++;
  if (runs.length === 1) return runs[0];
  const values = new Kind(total);
  runs.forEach((run, index) => values.set(run, index * NUMBERS_PER_STEP));
  return values;
}
