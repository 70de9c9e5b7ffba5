import type { Bytes } from '@/types/image';
import { Refusal } from '@/utils/errors';
import type { Task } from '@/utils/task';

// Nearly all of a file is these arrays, so they go between numbers and bytes with no strings made.
// The loops are plain functions with literal character codes: Hermes runs a generator's locals and
// a module's constants through memory. Codes: 10 newline, 32 space, 40 (, 41 ), 43 +, 44 comma,
// 45 -, 46 point, 48-57 digits, 69 and 101 E and e.

/** Every power of ten that a double holds exactly, so that one division rounds as strtod does. */
const POWERS_OF_TEN = Array.from({ length: 23 }, (_, power) => Number(`1e${power}`));
const NUMBERS_PER_STEP = 6144;
const BYTES_PER_STEP = 65536;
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

const isSeparator = (code: number): boolean =>
  code <= 32 || code === 44 || code === 40 || code === 41;

function parseExtreme(text: Bytes, from: number, to: number): number {
  if (to - from > 2 * LONGEST_NUMBER) return NaN;
  const value = Number(String.fromCharCode(...text.subarray(from, to)));
  return Number.isFinite(Math.fround(value)) ? value : NaN;
}

/** Gives how many numbers it read, or −1 at anything else. No number crosses `to`. */
function parseRun(text: Bytes, from: number, to: number, values: Float32Array | Int32Array) {
  const powers = POWERS_OF_TEN;
  const whole = values instanceof Int32Array;
  let count = 0;
  for (let at = from; at < to; at++) {
    let code = text[at];
    if (code <= 32 || code === 44 || code === 40 || code === 41) continue;
    const start = at;
    const negative = code === 45;
    if (negative) code = text[++at];
    const firstDigit = at;
    let value = 0;
    for (; code >= 48 && code <= 57; code = text[++at]) value = value * 10 + (code - 48);
    const hasDigits = at > firstDigit;
    let decimals = 0;
    if (code === 46) {
      const point = ++at;
      for (code = text[at]; code >= 48 && code <= 57; code = text[++at]) {
        value = value * 10 + (code - 48);
      }
      decimals = at - point;
    }
    const ended = code === 44 || code === 41 || code <= 32 || at === to;
    if (ended && hasDigits && value < 1e15 && decimals <= 22) {
      value = (negative ? -value : value) / powers[decimals];
    } else {
      while (at < to && !isSeparator(text[at])) at++;
      value = parseExtreme(text, start, at);
      if (Number.isNaN(value)) return -1;
    }
    if (whole && (value | 0) !== value) return -1;
    values[count++] = value;
  }
  return count;
}

/** Reads the text between an array's brackets. Null if it is not all finite numbers of the kind. */
export function* parseNumbers(
  text: Bytes,
  start: number,
  end: number,
  Kind: Float32ArrayConstructor | Int32ArrayConstructor,
): Task<Float32Array | Int32Array | null> {
  const scratch = new Kind(Math.min(end - start, BYTES_PER_STEP));
  const runs: (Float32Array | Int32Array)[] = [];
  let total = 0;
  for (let from = start, to; from < end; from = to) {
    to = Math.min(end, from + BYTES_PER_STEP);
    while (to < end && !isSeparator(text[to])) to++;
    const count = parseRun(text, from, to, scratch);
    if (count < 0) return null;
    runs.push(scratch.slice(0, count));
    total += count;
    yield to / text.length;
  }
  const values = new Kind(total);
  let at = 0;
  for (const run of runs) {
    values.set(run, at);
    at += run.length;
  }
  return values;
}
