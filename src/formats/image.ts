import { MAX_IMAGE_SIDE } from '@/document/limits';
import type { Size } from '@/types/geometry';
import type { Bytes, EncodedImage, ImageFormat } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';

const RADIANCE_HEADER_BYTES = 8192;
const PNG_COLOUR_TYPE = 25;
const PNG_ALPHA_BIT = 4;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_EXIF = 0xe1;
const JPEG_COMMENT = 0xfe;
// These three lie among the frame markers without being frames.
const JPEG_TABLES = [0xc4, 0xc8, 0xcc];

const viewOf = (bytes: Bytes): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Where each segment before the compressed data has its marker byte. */
function jpegMarkers(bytes: Bytes): number[] {
  const markers: number[] = [];
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== JPEG_START_OF_SCAN) {
    if (bytes[at + 1] === 0xff) {
      at++;
    } else {
      markers.push(at + 1);
      at += 2 + ((bytes[at + 2] << 8) | bytes[at + 3]);
    }
  }
  return markers;
}

function jpegSize(bytes: Bytes): Size | null {
  const frame = jpegMarkers(bytes).find(
    at => bytes[at] >> 4 === 0xc && !JPEG_TABLES.includes(bytes[at]),
  );
  if (frame === undefined || frame + 8 > bytes.length) return null;
  const view = viewOf(bytes);
  return { width: view.getUint16(frame + 6), height: view.getUint16(frame + 4) };
}

function pngSize(bytes: Bytes): Size | null {
  if (bytes.length < 24) return null;
  const view = viewOf(bytes);
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

export function radianceHeader(bytes: Bytes): (Size & { readonly pixelsStart: number }) | null {
  const text = String.fromCharCode(...bytes.subarray(0, RADIANCE_HEADER_BYTES));
  const match = /\n-Y +(\d+) +\+X +(\d+)[ \r]*\n/.exec(text);
  if (!match) return null;
  if (text.slice(0, match.index).includes('FORMAT=32-bit_rle_xyze')) {
    throw new UnreadableFile('the image’s colours are XYZ, not RGB.');
  }
  const pixelsStart = match.index + match[0].length;
  return { width: Number(match[2]), height: Number(match[1]), pixelsStart };
}

const READERS: readonly {
  format: ImageFormat;
  signature: readonly number[];
  sizeOf(bytes: Bytes): Size | null;
}[] = [
  { format: 'png', signature: [0x89, 0x50, 0x4e, 0x47], sizeOf: pngSize },
  { format: 'jpeg', signature: [0xff, 0xd8, 0xff], sizeOf: jpegSize },
  { format: 'hdr', signature: [0x23, 0x3f], sizeOf: radianceHeader },
];

/** Reads only the header. Pixels count as stored: like glTF, the app ignores EXIF orientation. */
export function identifyImage(bytes: Bytes): EncodedImage {
  const reader = READERS.find(({ signature }) => signature.every((byte, at) => bytes[at] === byte));
  if (!reader) throw new UnreadableFile('it is not a PNG, JPEG or Radiance .hdr image.');
  const size = reader.sizeOf(bytes);
  if (!size?.width || !size.height) throw new UnreadableFile('the image’s header is damaged.');
  if (Math.max(size.width, size.height) > MAX_IMAGE_SIDE) {
    throw new UnreadableFile(`the image is more than ${MAX_IMAGE_SIDE} pixels on a side.`);
  }
  return { kind: 'encoded', format: reader.format, bytes, width: size.width, height: size.height };
}

export function hasAlphaChannel({ format, bytes }: EncodedImage): boolean {
  return format === 'png' && (bytes[PNG_COLOUR_TYPE] & PNG_ALPHA_BIT) !== 0;
}

/** For a decoder that cannot be told to ignore orientation: EXIF data becomes a comment. */
export function bytesWithoutExif({ format, bytes }: EncodedImage): Bytes {
  if (format !== 'jpeg') return bytes;
  const copy = bytes.slice();
  for (const at of jpegMarkers(copy)) if (copy[at] === JPEG_EXIF) copy[at] = JPEG_COMMENT;
  return copy;
}

export function damagedImage(): UnreadableFile {
  return new UnreadableFile('the image is damaged or cut short.');
}
