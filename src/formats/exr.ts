import type { Size } from '@/types/geometry';
import type { Bytes, FloatPixels } from '@/types/image';
import { runToEnd, type Task } from '@/utils/task';

// https://openexr.com/en/latest/OpenEXRFileLayout.html
const MAGIC = 20000630;
const VERSION = 2;
const FLOAT_CHANNEL = 2;
const NO_COMPRESSION = 0;
const INCREASING_Y = 0;
/** In the file's alphabetical order, each with its place in an RGBA pixel. */
const CHANNELS = [
  { name: 'A', offset: 3 },
  { name: 'B', offset: 2 },
  { name: 'G', offset: 1 },
  { name: 'R', offset: 0 },
];

// The format is little-endian, as every host is.
const ints = (...values: number[]): number[] => [...new Uint8Array(Int32Array.from(values).buffer)];
const floats = (...values: number[]): number[] => [
  ...new Uint8Array(Float32Array.from(values).buffer),
];
const text = (value: string): number[] => [...Array.from(value, char => char.charCodeAt(0)), 0];

function attribute(name: string, type: string, value: number[]): number[] {
  return [...text(name), ...text(type), ...ints(value.length), ...value];
}

function headerFor({ width, height }: Size): number[] {
  const channels = CHANNELS.flatMap(({ name }) => [...text(name), ...ints(FLOAT_CHANNEL, 0, 1, 1)]);
  const wholeImage = ints(0, 0, width - 1, height - 1);
  return [
    ...ints(MAGIC, VERSION),
    ...attribute('channels', 'chlist', [...channels, 0]),
    ...attribute('compression', 'compression', [NO_COMPRESSION]),
    ...attribute('dataWindow', 'box2i', wholeImage),
    ...attribute('displayWindow', 'box2i', wholeImage),
    ...attribute('lineOrder', 'lineOrder', [INCREASING_Y]),
    ...attribute('pixelAspectRatio', 'float', floats(1)),
    ...attribute('screenWindowCenter', 'v2f', floats(0, 0)),
    ...attribute('screenWindowWidth', 'float', floats(1)),
    0,
  ];
}

/** OpenEXR: 32-bit float RGBA in uncompressed scanlines. */
export function* encodeExrTask(pixels: FloatPixels): Task<Bytes> {
  const { width, height, data } = pixels;
  const header = headerFor(pixels);
  const row = new Float32Array(width * CHANNELS.length);
  const rowBytes = new Uint8Array(row.buffer);
  const firstBlock = header.length + height * 8;
  const blockBytes = 8 + row.byteLength;
  const file = new Uint8Array(firstBlock + height * blockBytes);
  const view = new DataView(file.buffer);
  file.set(header);
  for (let y = 0; y < height; y++) {
    let to = 0;
    for (const { offset } of CHANNELS) {
      const end = (y + 1) * width * 4;
      for (let from = y * width * 4 + offset; from < end; from += 4) row[to++] = data[from];
    }
    const block = firstBlock + y * blockBytes;
    view.setUint32(header.length + y * 8, block, true);
    view.setInt32(block, y, true);
    view.setInt32(block + 4, row.byteLength, true);
    file.set(rowBytes, block + 8);
    yield y / height;
  }
  return file;
}

export function encodeExr(pixels: FloatPixels): Bytes {
  return runToEnd(encodeExrTask(pixels));
}
