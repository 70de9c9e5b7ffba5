import type { Bytes } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { unescapeString } from './strings';

const NEWLINE = 10;
const SPACE = 32;
const HASH = 35;
const BACKSLASH = 92;
const LONGEST_KEPT = 64;
const KEPT_TEXTS = 4096;
const IN_WORD = Uint8Array.from({ length: 256 }, (_, code) =>
  Number(/[\w:.+-]/.test(String.fromCharCode(code))),
);

/** Steps through USD text as bytes: a large file never becomes one string. */
export class Scanner {
  at = 0;
  private readonly decoder = new TextDecoder();
  private readonly keptTexts = new Array<string>(KEPT_TEXTS).fill('');

  constructor(readonly bytes: Bytes) {}

  fail(problem: string): never {
    if (this.at >= this.bytes.length) throw new UnreadableFile('it is cut short.');
    let line = 1;
    let newline = this.bytes.indexOf(NEWLINE);
    for (; newline >= 0 && newline < this.at; line++) {
      newline = this.bytes.indexOf(NEWLINE, newline + 1);
    }
    throw new UnreadableFile(`${problem} on line ${line}.`);
  }

  /** The next character after spaces and comments; empty at the end. */
  peek(): string {
    const { bytes } = this;
    let { at } = this;
    for (;;) {
      while (bytes[at] <= SPACE) at++;
      if (bytes[at] !== HASH) break;
      while (at < bytes.length && bytes[at] !== NEWLINE) at++;
    }
    this.at = at;
    return at < bytes.length ? String.fromCharCode(bytes[at]) : '';
  }

  accept(character: string): boolean {
    if (this.peek() !== character) return false;
    this.at++;
    return true;
  }

  expect(character: string): void {
    if (!this.accept(character)) this.fail(`"${character}" is missing`);
  }

  /** A keyword, a name or a number. */
  word(): string {
    this.peek();
    const { bytes, at: start } = this;
    let at = start;
    while (IN_WORD[bytes[at]]) at++;
    if (at === start) this.fail('there is an unexpected character');
    this.at = at;
    return this.text(start, at);
  }

  /** A file repeats a few dozen words, so short ASCII is remembered rather than decoded again. */
  private text(start: number, end: number): string {
    const { bytes } = this;
    const length = end - start;
    if (length > LONGEST_KEPT) return this.decode(start, end);
    const mixed =
      length * 131 + bytes[start] * 61 + bytes[start + (length >> 1)] * 17 + bytes[end - 1];
    const slot = mixed & (KEPT_TEXTS - 1);
    const kept = this.keptTexts[slot];
    if (kept.length === length) {
      let same = 0;
      while (same < length && kept.charCodeAt(same) === bytes[start + same]) same++;
      if (same === length) return kept;
    }
    const codes: number[] = [];
    for (let at = start; at < end; at++) {
      if (bytes[at] > 127) return this.decode(start, end);
      codes.push(bytes[at]);
    }
    return (this.keptTexts[slot] = String.fromCharCode.apply(null, codes));
  }

  /** With the mark before it, or the decoder would drop a leading U+FEFF. */
  private decode(start: number, end: number): string {
    return this.decoder.decode(this.bytes.subarray(start - 1, end)).slice(1);
  }

  /** Moves past the next such character, and gives what lay before it. */
  textUpTo(character: string): string {
    const start = this.at;
    const end = this.bytes.indexOf(character.charCodeAt(0), start);
    this.at = end < 0 ? this.bytes.length : end + 1;
    if (end < 0) this.fail(`"${character}" is missing`);
    return this.text(start, end);
  }

  atString(): boolean {
    const next = this.peek();
    return next === '"' || next === "'";
  }

  string(): string {
    if (!this.atString()) this.fail('a name in quotes is missing');
    const { bytes, at: start } = this;
    const mark = bytes[start];
    const isTripled = (at: number) => bytes[at + 1] === mark && bytes[at + 2] === mark;
    const marks = isTripled(start) ? 3 : 1;
    let at = start + marks;
    while (at < bytes.length && !(bytes[at] === mark && (marks === 1 || isTripled(at)))) {
      at += bytes[at] === BACKSLASH ? 2 : 1;
    }
    this.at = at + marks;
    if (at >= bytes.length) this.fail('a string has no end');
    return unescapeString(this.text(start + marks, at));
  }
}
