import type { Bytes } from '@/types/image';
import { notFinite } from './numberArrays';

const INDENT = '    ';

/** Reads back as the same double. */
export function numberText(value: number): string {
  if (!Number.isFinite(value)) throw notFinite();
  return Object.is(value, -0) ? '-0' : String(value);
}

export function tupleText(values: readonly number[]): string {
  return `(${values.map(numberText).join(', ')})`;
}

/** Gathers indented USD text as chunks of bytes, taking in printed arrays without copying them. */
export class Printer {
  private readonly chunks: Bytes[] = [];
  private readonly encoder = new TextEncoder();
  private pending: string[] = [];
  private indent = '';

  lines(...lines: string[]): void {
    for (const line of lines) this.pending.push(`${this.indent}${line}\n`);
  }

  /** The heading is as in `def Xform "Name"`. */
  open(heading: string, metadata: readonly string[] = []): void {
    this.pending.push('\n');
    if (metadata.length === 0) this.lines(heading);
    else this.lines(`${heading} (`, ...metadata.map(field => INDENT + field), ')');
    this.lines('{');
    this.indent += INDENT;
  }

  close(): void {
    this.indent = this.indent.slice(INDENT.length);
    this.lines('}');
    if (this.pending.length > 1000) this.flush();
  }

  prim(heading: string, lines: readonly string[], metadata?: readonly string[]): void {
    this.open(heading, metadata);
    this.lines(...lines);
    this.close();
  }

  array(declaration: string, contents: readonly Bytes[], interpolation?: string): void {
    this.pending.push(`${this.indent}${declaration} = [`);
    this.flush();
    for (const chunk of contents) this.chunks.push(chunk);
    this.pending.push(interpolation ? `] (interpolation = "${interpolation}")\n` : ']\n');
  }

  finish(): Bytes[] {
    this.flush();
    return this.chunks;
  }

  private flush(): void {
    this.chunks.push(this.encoder.encode(this.pending.join('')));
    this.pending = [];
  }
}
