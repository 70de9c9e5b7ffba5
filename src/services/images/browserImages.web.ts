import { bytesWithoutExif, damagedImage } from '@/formats/image';
import type { Size } from '@/types/geometry';
import type { ImageCodec } from '@/types/image';

function canvasOf({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  // This hint keeps the canvas in main memory, so it outlives a lost GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no memory for an image of this size.');
  return context;
}

export const browserImages: ImageCodec = {
  async decode(image) {
    const bitmap = await createImageBitmap(new Blob([bytesWithoutExif(image)]), {
      colorSpaceConversion: 'none',
    }).catch(() => Promise.reject(damagedImage()));
    const context = canvasOf(bitmap);
    context.drawImage(bitmap, 0, 0);
    const { width, height, data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    bitmap.close();
    return { width, height, data: new Uint8Array(data.buffer) };
  },

  async encodePng(pixels) {
    const context = canvasOf(pixels);
    const image = context.createImageData(pixels.width, pixels.height);
    image.data.set(pixels.data);
    context.putImageData(image, 0, 0);
    const png = await context.canvas.convertToBlob({ type: 'image/png' });
    return new Uint8Array(await png.arrayBuffer());
  },
};
