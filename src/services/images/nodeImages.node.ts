import sharp from 'sharp';
import { damagedImage } from '@/formats/image';
import type { ImageCodec } from '@/types/image';

export const nodeImages: ImageCodec = {
  async decode({ bytes }) {
    try {
      const { data, info } = await sharp(bytes, { ignoreIcc: true })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, data: new Uint8Array(data) };
    } catch {
      throw damagedImage();
    }
  },

  async encodePng({ width, height, data }) {
    const image = sharp(data, { raw: { width, height, channels: 4 } });
    return new Uint8Array(await image.png().toBuffer());
  },
};
