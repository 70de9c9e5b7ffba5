import { Platform } from 'react-native';
import { Images, type Image, type PixelFormat } from 'react-native-nitro-image';
import { damagedImage } from '@/formats/image';
import type { ImageCodec } from '@/types/image';
import { premultiplyInPlace, toRgba, unpremultiplyInPlace } from './rawPixels';

/**
 * Android's bitmaps are always premultiplied. iOS hands over a decoded PNG's own straight RGBA,
 * and redraws anything else as premultiplied BGRA.
 */
function isPremultiplied(layout: PixelFormat): boolean {
  return Platform.OS === 'android' || layout === 'BGRA';
}

/** Frees the native bitmap at once, since the collector does not feel its size. */
async function withImage<Result>(
  loading: Promise<Image>,
  read: (image: Image) => Promise<Result>,
): Promise<Result> {
  const image = await loading;
  try {
    return await read(image);
  } finally {
    image.dispose();
  }
}

export const phoneImages: ImageCodec = {
  async decode({ bytes, format, width, height }) {
    const loading = Images.loadFromEncodedImageDataAsync({
      buffer: bytes.slice().buffer,
      width,
      height,
      imageFormat: format === 'png' ? 'png' : 'jpg',
    }).catch(() => Promise.reject(damagedImage()));
    const raw = await withImage(loading, image => image.toRawPixelDataAsync(false));
    const data = toRgba(new Uint8Array(raw.buffer), raw.pixelFormat);
    if (format === 'png' && isPremultiplied(raw.pixelFormat)) unpremultiplyInPlace(data);
    return { width: raw.width, height: raw.height, data };
  },

  async encodePng({ width, height, data }) {
    // Both platforms take raw pixels as premultiplied, and write straight alpha to the PNG.
    const copy = data.slice();
    premultiplyInPlace(copy);
    // Not the asynchronous form: a JavaScript buffer may only be read on this thread.
    const image = Images.loadFromRawPixelData(
      { buffer: copy.buffer, width, height, pixelFormat: 'RGBA' },
      false,
    );
    const png = await withImage(Promise.resolve(image), raw => raw.toEncodedImageDataAsync('png'));
    return new Uint8Array(png.buffer);
  },
};
