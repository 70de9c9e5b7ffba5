import type { Task } from '@/utils/task';

// The corners round a point mostly have one UV. USD's indexed primvars spell it once, which makes
// a file a third smaller and spares most of its slowest numbers.

const CORNERS_PER_STEP = 8192;

export interface IndexedUvs {
  /** Two numbers for each distinct UV. */
  readonly values: Float32Array;
  /** One for each corner. */
  readonly indices: Uint32Array;
}

interface Indexing {
  /** UVs are compared by their bits, so that they load back exactly. */
  readonly corners: Int32Array;
  readonly distinct: Int32Array;
  readonly indices: Uint32Array;
  /** Open addressing: a distinct UV's index plus one, or zero. Its length is a power of two. */
  readonly table: Uint32Array;
  count: number;
}

function indexRun(indexing: Indexing, from: number, to: number): void {
  const { corners, distinct, indices, table } = indexing;
  const imul = Math.imul;
  const shift = Math.clz32(table.length) + 1;
  const mask = table.length - 1;
  let { count } = indexing;
  for (let corner = from; corner < to; corner++) {
    const u = corners[2 * corner];
    const v = corners[2 * corner + 1];
    let slot = imul(imul(u ^ (u >> 15), 0x2c1b3c6d) ^ v ^ (v >> 15), 0x297a2d39) >>> shift;
    let entry = table[slot];
    while (entry > 0 && (distinct[2 * entry - 2] !== u || distinct[2 * entry - 1] !== v)) {
      slot = (slot + 1) & mask;
      entry = table[slot];
    }
    if (entry === 0) {
      distinct[2 * count] = u;
      distinct[2 * count + 1] = v;
      entry = table[slot] = ++count;
    }
    indices[corner] = entry - 1;
  }
  indexing.count = count;
}

export function* indexUvs(cornerUvs: Float32Array): Task<IndexedUvs> {
  const total = cornerUvs.length / 2;
  const indexing: Indexing = {
    corners: new Int32Array(cornerUvs.buffer, cornerUvs.byteOffset, cornerUvs.length),
    distinct: new Int32Array(cornerUvs.length),
    indices: new Uint32Array(total),
    table: new Uint32Array(2 ** Math.ceil(Math.log2(1.5 * total + 2))),
    count: 0,
  };
  for (let from = 0; from < total; from += CORNERS_PER_STEP) {
    indexRun(indexing, from, Math.min(total, from + CORNERS_PER_STEP));
    yield from / total;
  }
  const values = new Float32Array(indexing.distinct.buffer, 0, 2 * indexing.count);
  return { values, indices: indexing.indices };
}

/** Two numbers for each corner again. */
export function spreadUvs({ values, indices }: IndexedUvs): Float32Array {
  const cornerUvs = new Float32Array(2 * indices.length);
  for (let corner = 0, at = 0, end = indices.length; corner < end; corner++) {
    const first = 2 * indices[corner];
    cornerUvs[at++] = values[first];
    cornerUvs[at++] = values[first + 1];
  }
  return cornerUvs;
}
