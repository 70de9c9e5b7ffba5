import { decodeEnvironment } from '@/formats/hdr';
import type { Size } from '@/types/geometry';
import type { EncodedImage, FloatPixels } from '@/types/image';
import { asPart, type Task } from '@/utils/task';

export const MAX_SKY_SIDE = 2048;
// Where less of the light than this stands above the threshold, scattered rays find it well enough.
const LEAST_SAMPLED_SHARE = 0.02;

/**
 * Four floats a texel: its radiance, and the running share of its row's weight. After the last
 * row come the running shares of the rows. A texel weighs what it has above the mean brightness,
 * since scattered rays already find the even part of a sky (Karlík et al. 2019, "MIS Compensation").
 */
export interface SkyTable extends Size {
  readonly texels: Float32Array;
  readonly threshold: number;
  /** Turns a texel's weight into a density over the image; 0 if the sky is not worth sampling. */
  readonly weightScale: number;
}

const known = new WeakMap<EncodedImage, SkyTable>();

function* shrinkInto(texels: Float32Array, size: Size, source: FloatPixels): Task<void> {
  const { data } = source;
  for (let y = 0; y < source.height; y++) {
    const row = Math.floor((y * size.height) / source.height) * size.width;
    for (let x = 0, from = y * source.width * 4; x < source.width; x++, from += 4) {
      const to = (row + (((x * size.width) / source.width) | 0)) * 4;
      const count = ++texels[to + 3];
      for (let channel = 0; channel < 3; channel++) {
        const value = data[from + channel];
        // The largest exponents of a file overflow a float.
        const valid = value > 0 && value < Infinity ? value : 0;
        texels[to + channel] += (valid - texels[to + channel]) / count;
      }
    }
    yield y / source.height;
  }
}

const rowSine = (row: number, height: number): number => Math.sin(((row + 0.5) * Math.PI) / height);

function* meanBrightness(texels: Float32Array, { width, height }: Size): Task<number> {
  let sum = 0;
  let area = 0;
  for (let row = 0; row < height; row++) {
    const sine = rowSine(row, height);
    for (let at = row * width * 4, end = at + width * 4; at < end; at += 4) {
      sum += (texels[at] + texels[at + 1] + texels[at + 2]) * sine;
    }
    area += width * sine;
    yield row / height;
  }
  return sum / area;
}

/** Writes the running shares of some weights into the texels from `first`, and gives their sum. */
function writeShares(texels: Float32Array, first: number, weights: Float64Array): number {
  let total = 0;
  for (let at = 0; at < weights.length; at++) total += weights[at];
  for (let at = 0, sum = 0; at < weights.length; at++) {
    sum += weights[at];
    texels[(first + at) * 4 + 3] = total > 0 ? sum / total : 1;
  }
  return total;
}

export function* skyTableOf(image: EncodedImage): Task<SkyTable> {
  const cached = known.get(image);
  if (cached) return cached;
  const source = decodeEnvironment(image);
  const width = Math.min(source.width, MAX_SKY_SIDE);
  const height = Math.min(source.height, MAX_SKY_SIDE / 2);
  const texels = new Float32Array((width + 1) * height * 4);
  yield* asPart(shrinkInto(texels, { width, height }, source), 0, 0.6);
  const threshold = yield* asPart(meanBrightness(texels, { width, height }), 0.6, 0.7);

  const rowWeights = new Float64Array(height);
  const weights = new Float64Array(width);
  for (let row = 0; row < height; row++) {
    for (let column = 0, at = row * width * 4; column < width; column++, at += 4) {
      const excess = texels[at] + texels[at + 1] + texels[at + 2] - threshold;
      weights[column] = excess > 0 ? excess : 0;
    }
    rowWeights[row] = writeShares(texels, row * width, weights) * rowSine(row, height);
    yield 0.7 + (0.3 * row) / height;
  }
  const meanWeight = writeShares(texels, width * height, rowWeights) / (width * height);
  const weightScale = meanWeight > LEAST_SAMPLED_SHARE * threshold ? 1 / meanWeight : 0;
  const table = { width, height, texels, threshold, weightScale };
  known.set(image, table);
  return table;
}
