import { UnreadableFile } from '@/utils/errors';

/** Numbers points by their exact position, in an open-addressed hash table. */
export class PointTable {
  private readonly positions: Float32Array;
  private readonly bits: Int32Array;
  /** A point's number plus one, so that zero is free. */
  private readonly buckets: Uint32Array;
  private count = 0;

  constructor(capacity: number) {
    this.positions = new Float32Array(capacity * 3);
    this.bits = new Int32Array(this.positions.buffer);
    this.buckets = new Uint32Array(2 ** Math.ceil(Math.log2(capacity * 2 + 2)));
  }

  /** A new point, even where there is one already. */
  add(source: Float32Array, vertex: number): number {
    const { positions } = this;
    const at = this.count * 3;
    // Adding zero turns −0 into 0, so that both hash alike.
    positions[at] = source[vertex * 3] + 0;
    positions[at + 1] = source[vertex * 3 + 1] + 0;
    positions[at + 2] = source[vertex * 3 + 2] + 0;
    if (!Number.isFinite(positions[at] + positions[at + 1] + positions[at + 2])) {
      throw new UnreadableFile('a mesh has a point that is not a number.');
    }
    return this.count++;
  }

  findOrAdd(source: Float32Array, vertex: number): number {
    const { bits, buckets } = this;
    const point = this.add(source, vertex);
    const x = bits[point * 3];
    const y = bits[point * 3 + 1];
    const z = bits[point * 3 + 2];
    let hash = Math.imul(x ^ (x >>> 15), 0x9e3779b1);
    hash = Math.imul(hash ^ y ^ (y >>> 15), 0x85ebca6b);
    hash = Math.imul(hash ^ z ^ (z >>> 15), 0xc2b2ae35);
    const mask = buckets.length - 1;
    let bucket = (hash ^ (hash >>> 16)) & mask;
    for (; buckets[bucket] !== 0; bucket = (bucket + 1) & mask) {
      const other = buckets[bucket] - 1;
      if (bits[other * 3] === x && bits[other * 3 + 1] === y && bits[other * 3 + 2] === z) {
        this.count--;
        return other;
      }
    }
    buckets[bucket] = point + 1;
    return point;
  }

  toPositions(): Float32Array {
    return this.positions.slice(0, this.count * 3);
  }
}
