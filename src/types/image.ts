import type { Size } from './geometry';

export type Bytes = Uint8Array<ArrayBuffer>;

/** 8-bit RGBA with straight alpha, top row first. */
export interface Pixels extends Size {
  readonly data: Bytes;
}

/** Linear float RGBA, top row first. */
export interface FloatPixels extends Size {
  readonly data: Float32Array<ArrayBuffer>;
}

export type ImageFormat = 'png' | 'jpeg' | 'hdr' | 'exr';

/** An image file's bytes. A document holds them, so it depends on no other project's folder. */
export interface EncodedImage extends Size {
  readonly kind: 'encoded';
  readonly format: ImageFormat;
  readonly bytes: Bytes;
}

export const TILE_SIZE = 128;

/**
 * A map being painted: rows of tiles, top row first, each TILE_SIZE² RGBA pixels (padded at the
 * right and bottom edges). A stroke shares every tile that it did not touch.
 */
export interface TiledImage extends Size {
  readonly kind: 'tiled';
  readonly tiles: readonly Bytes[];
}

export type MapImage = EncodedImage | TiledImage;

/** Each host's native PNG and JPEG code. */
export interface ImageCodec {
  decode(image: EncodedImage): Promise<Pixels>;
  encodePng(pixels: Pixels): Promise<Bytes>;
}
