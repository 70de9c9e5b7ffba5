import { FloatType } from 'three';
import { HDRLoader } from 'three/examples/jsm/loaders/HDRLoader.js';
import type { EncodedImage, FloatPixels } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { damagedImage } from './image';

// three divides a mantissa by 255; Radiance, Blender and OpenImageIO divide it by 256.
const MANTISSA_CORRECTION = 255 / 256;

function parseRadiance({ bytes }: EncodedImage): FloatPixels['data'] {
  try {
    const { data } = new HDRLoader().setDataType(FloatType).parse(bytes.slice().buffer);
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
  if (data.length < width * height * 4) throw damagedImage();
  for (let at = 0, end = data.length; at < end; at += 4) {
    data[at] *= MANTISSA_CORRECTION;
    data[at + 1] *= MANTISSA_CORRECTION;
    data[at + 2] *= MANTISSA_CORRECTION;
  }
  return { width, height, data: data.subarray(0, width * height * 4) };
}
