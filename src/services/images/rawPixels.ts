import type { Bytes } from '@/types/image';

/** Reorders pixels laid out as named ("BGRA", "XRGB", "RGB"). RGBA is returned as it is. */
export function toRgba(source: Bytes, layout: string): Bytes {
  if (layout === 'RGBA') return source;
  const stride = layout.length;
  const [red, green, blue, alpha] = Array.from('RGBA', channel => layout.indexOf(channel));
  if (red < 0) throw new Error(`Pixels laid out as "${layout}" cannot be read.`);
  const data = new Uint8Array((source.length / stride) * 4);
  for (let from = 0, to = 0, end = data.length; to < end; from += stride, to += 4) {
    data[to] = source[from + red];
    data[to + 1] = source[from + green];
    data[to + 2] = source[from + blue];
    data[to + 3] = alpha < 0 ? 255 : source[from + alpha];
  }
  return data;
}

function scaleColours(data: Bytes, factorFor: (alpha: number) => number): void {
  const colours = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const factors = Float64Array.from({ length: 255 }, (_, alpha) => factorFor(alpha / 255));
  for (let at = 3, end = data.length; at < end; at += 4) {
    if (data[at] === 255) continue;
    const factor = factors[data[at]];
    colours[at - 3] *= factor;
    colours[at - 2] *= factor;
    colours[at - 1] *= factor;
  }
}

export function premultiplyInPlace(data: Bytes): void {
  scaleColours(data, alpha => alpha);
}

export function unpremultiplyInPlace(data: Bytes): void {
  scaleColours(data, alpha => (alpha === 0 ? 0 : 1 / alpha));
}
