import { FloatType } from 'three';
import { HDRLoader } from 'three/examples/jsm/loaders/HDRLoader.js';
import type { EncodedImage, FloatPixels } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { damagedImage } from './image';

// three divides a mantissa by 255; Radiance, Blender and OpenImageIO divide it by 256.
const MANTISSA_CORRECTION = 255 / 256;
// three stops quietly where a file is cut, but rejects zeros. These outlast the longest run.
const END_PADDING = 132;

function parseRadiance({ bytes }: EncodedImage): FloatPixels['data'] {
  const padded = new Uint8Array(bytes.length + END_PADDING);
  padded.set(bytes);
  try {
    const { data } = new HDRLoader().setDataType(FloatType).parse(padded.buffer);
    return data as FloatPixels['data'];
  } catch {
    throw damagedImage();
  }
}

/** The linear radiance of a Radiance .hdr image. */
export function decodeEnvironment(image: EncodedImage): FloatPixels {
  if (image.format !== 'hdr') {
    throw new UnreadableFile('an environment must be a Radiance .hdr image.');
  }
  const { width, height } = image;
  const data = parseRadiance(image);
  // In a file with no compression, the padding is read as more pixels.
  const surplus = data.length - width * height * 4;
  if (surplus !== 0 && surplus < END_PADDING) throw damagedImage();
  for (let at = 0, end = data.length; at < end; at += 4) {
    data[at] *= MANTISSA_CORRECTION;
    data[at + 1] *= MANTISSA_CORRECTION;
    data[at + 2] *= MANTISSA_CORRECTION;
  }
  return { width, height, data: data.subarray(0, width * height * 4) };
}
