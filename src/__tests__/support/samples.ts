import { existsSync, readFileSync } from 'node:fs';
import { sharedPath } from './sharedFiles';

/** The entries of expected.json, measured by other tools, whose file matches. */
export function samplesMatching(pattern: RegExp) {
  const path = sharedPath('samples/expected.json');
  if (!existsSync(path)) return [{ file: 'no samples' }];
  return JSON.parse(readFileSync(path, 'utf8')).filter(({ file }) => pattern.test(file));
}

/** The mean of each RGBA channel over the top left of an image. */
export function channelMeans({ width, height, data }, share = 1) {
  const sums = [0, 0, 0, 0];
  for (let y = 0; y < height * share; y++) {
    for (let at = 0; at < width * share * 4; at++) sums[at % 4] += data[y * width * 4 + at];
  }
  return sums.map(sum => sum / (width * height * share * share));
}
