import type { MapChannel, Material } from '@/document/model';
import type { Rgb } from '@/types/geometry';
import { linearToSrgb } from '@/utils/colour';
import { clamp } from '@/utils/math';

interface ChannelRule {
  /** The component that a grey map is read from. Null for an sRGB colour map. */
  readonly component: 1 | 2 | null;
  /** What the material multiplies the map by. */
  value(material: Material): Rgb;
  /** The fields that make that value 1. */
  neutral(material: Material): Partial<Material>;
}

export const CHANNEL_RULES: Readonly<Record<MapChannel, ChannelRule>> = {
  color: {
    component: null,
    value: ({ baseColor: [red, green, blue] }) => [red, green, blue],
    neutral: ({ baseColor }) => ({ baseColor: [1, 1, 1, baseColor[3]] }),
  },
  metallic: {
    component: 2,
    value: ({ metallic }) => [metallic, metallic, metallic],
    neutral: () => ({ metallic: 1 }),
  },
  roughness: {
    component: 1,
    value: ({ roughness }) => [roughness, roughness, roughness],
    neutral: () => ({ roughness: 1 }),
  },
  // A map cannot hold more than 1, so a greater strength stays on the material.
  emission: {
    component: null,
    value: ({ emission, emissionStrength }) =>
      emission.map(part => part * Math.min(emissionStrength, 1)) as Rgb,
    neutral: ({ emissionStrength }) => ({
      emission: [1, 1, 1],
      emissionStrength: Math.max(emissionStrength, 1),
    }),
  },
};

/** A linear value as the channel's map stores it, from 0 to 1. */
export function storedValue(channel: MapChannel, value: Rgb): Rgb {
  const isColour = CHANNEL_RULES[channel].component === null;
  return value.map(part => clamp(isColour ? linearToSrgb(part) : part, 0, 1)) as Rgb;
}
