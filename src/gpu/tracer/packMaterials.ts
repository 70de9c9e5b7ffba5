import { MAP_CHANNELS, type Material } from '@/document/model';
import type { Rgb } from '@/types/geometry';
import type { MapImage } from '@/types/image';

const WORDS_PER_MATERIAL = 16;

export function emittedBy({ emission, emissionStrength }: Material): Rgb {
  return emission.map(value => value * emissionStrength) as Rgb;
}

/** As the shader's `brightness`. */
export function brightnessOf([red, green, blue]: Rgb): number {
  return red + green + blue;
}

export function mapsOf(materials: readonly Material[]): MapImage[] {
  const maps = materials.flatMap(material => MAP_CHANNELS.map(channel => material.maps[channel]));
  return Array.from(new Set(maps)).filter(map => map !== null);
}

/** `layers` lists the maps in the order of the array texture. */
export function packMaterials(
  materials: readonly Material[],
  layers: readonly MapImage[],
): Float32Array {
  const floats = new Float32Array(materials.length * WORDS_PER_MATERIAL);
  const integers = new Int32Array(floats.buffer);
  materials.forEach((material, index) => {
    const { baseColor, metallic, roughness, ior, transmission, maps } = material;
    const at = index * WORDS_PER_MATERIAL;
    floats.set([...baseColor, ...emittedBy(material), metallic, roughness, ior, transmission], at);
    MAP_CHANNELS.forEach((channel, place) => {
      const map = maps[channel];
      integers[at + 12 + place] = map ? layers.indexOf(map) : -1;
    });
  });
  return floats;
}
