import type { Rgb } from '@/types/geometry';

export function srgbToLinear(encoded: number): number {
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

export function linearToSrgb(linear: number): number {
  return linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** Of the sRGB colour, each from 0 to 1. */
export type Hsv = [hue: number, saturation: number, brightness: number];

export function rgbFromHex(hex: string): Rgb {
  return [1, 3, 5].map(at => srgbToLinear(parseInt(hex.slice(at, at + 2), 16) / 255)) as Rgb;
}

export function hexFromRgb(colour: Rgb): string {
  const bytes = colour.map(linear => Math.round(linearToSrgb(Math.min(linear, 1)) * 255));
  return `#${bytes.map(byte => byte.toString(16).padStart(2, '0')).join('')}`;
}

export function hsvFromRgb(colour: Rgb): Hsv {
  const encoded = colour.map(linearToSrgb);
  const high = Math.max(...encoded);
  const spread = high - Math.min(...encoded);
  if (spread === 0) return [0, 0, high];
  const lead = encoded.indexOf(high);
  const sixths = 2 * lead + (encoded[(lead + 1) % 3] - encoded[(lead + 2) % 3]) / spread;
  return [((sixths + 6) % 6) / 6, spread / high, high];
}

export function rgbFromHsv([hue, saturation, brightness]: Hsv): Rgb {
  return [5, 3, 1].map(shift => {
    const sixths = (shift + hue * 6) % 6;
    const dip = Math.max(0, Math.min(sixths, 4 - sixths, 1));
    return srgbToLinear(brightness * (1 - saturation * dip));
  }) as Rgb;
}
