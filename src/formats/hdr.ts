import type { Bytes, EncodedImage, FloatPixels } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { damagedImage, radianceHeader } from './image';

// three has a loader for this, but it would bring the whole of three into the phone's bundle.
// The format: Greg Ward, "Real Pixels", Graphics Gems II.

const LONGEST_LITERAL = 128;
const SCALES = Float64Array.from({ length: 256 }, (_, exponent) =>
  exponent === 0 ? 0 : 2 ** (exponent - 136),
);

function isCompressedRow(bytes: Bytes, at: number, width: number): boolean {
  return bytes[at] === 2 && bytes[at + 1] === 2 && ((bytes[at + 2] << 8) | bytes[at + 3]) === width;
}

/** Each channel in turn, as runs and literals. Gives where the next row starts. */
function readCompressedRow(bytes: Bytes, start: number, row: Bytes): number {
  let at = start + 4;
  for (let channel = 0; channel < 4; channel++) {
    for (let to = channel; to < row.length;) {
      const code = bytes[at++];
      const repeats = code > LONGEST_LITERAL;
      const end = to + (repeats ? code - LONGEST_LITERAL : code) * 4;
      if (!(end > to && end <= row.length + channel)) throw damagedImage();
      if (repeats) for (const value = bytes[at++]; to < end; to += 4) row[to] = value;
      else for (; to < end; to += 4) row[to] = bytes[at++];
    }
  }
  return at;
}

function readPlainRow(bytes: Bytes, start: number, row: Bytes): number {
  row.set(bytes.subarray(start, start + row.length));
  return start + row.length;
}

/** The linear radiance of a Radiance .hdr image. */
export function decodeEnvironment({ format, bytes }: EncodedImage): FloatPixels {
  const header = format === 'hdr' && radianceHeader(bytes);
  if (!header) throw new UnreadableFile('an environment must be a Radiance .hdr image.');
  const { width, height } = header;
  const data = new Float32Array(width * height * 4);
  const row = new Uint8Array(width * 4);
  for (let at = header.pixelsStart, to = 0; to < data.length;) {
    const readRow = isCompressedRow(bytes, at, width) ? readCompressedRow : readPlainRow;
    at = readRow(bytes, at, row);
    if (at > bytes.length) throw damagedImage();
    for (let from = 0, end = row.length; from < end; from += 4, to += 4) {
      const scale = SCALES[row[from + 3]];
      data[to] = row[from] * scale;
      data[to + 1] = row[from + 1] * scale;
      data[to + 2] = row[from + 2] * scale;
      data[to + 3] = 1;
    }
  }
  return { width, height, data };
}
