import { TextureInfo, type Material as GltfMaterial, type Texture } from '@gltf-transform/core';
import type { EmissiveStrength, IOR, Transform, Transmission } from '@gltf-transform/extensions';
import { createMaterial, PLAIN_MATERIAL } from '@/document/create';
import { RANGES } from '@/document/limits';
import type { Material } from '@/document/model';
import { hasAlphaChannel, identifyImage } from '@/formats/image';
import type { Rgb, Vec2 } from '@/types/geometry';
import type { EncodedImage } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { clamp } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import type { LeftOut } from './leftOut';
import { usableName } from './names';

/** Which UV set a texture reads, and how it is placed on it. */
export interface UvMapping {
  readonly set: number;
  readonly offset: Vec2;
  readonly rotation: number;
  readonly scale: Vec2;
}

function mappingOf(info: TextureInfo | null | undefined): UvMapping {
  const transform = info?.getExtension<Transform>('KHR_texture_transform');
  return {
    set: transform?.getTexCoord() ?? info?.getTexCoord() ?? 0,
    offset: transform?.getOffset() ?? [0, 0],
    rotation: transform?.getRotation() ?? 0,
    scale: transform?.getScale() ?? [1, 1],
  };
}

/** A mesh has one set of UVs, so the colour map's mapping, or else the next map's, serves all. */
export function uvMappingOf(material: GltfMaterial | null): UvMapping {
  return mappingOf(
    material?.getBaseColorTextureInfo() ??
      material?.getEmissiveTextureInfo() ??
      material?.getMetallicRoughnessTextureInfo(),
  );
}

function readImage(texture: Texture, leftOut: LeftOut): EncodedImage | null {
  const name = texture.getName() || texture.getURI();
  const label = name ? `the texture “${name}”` : 'a texture';
  const bytes = texture.getImage();
  if (!bytes) {
    leftOut.add(`${label}, which is not inside the file`);
    return null;
  }
  try {
    // A copy, so that the project does not keep the whole file alive.
    const image = identifyImage(new Uint8Array(bytes));
    if (image.format !== 'hdr') return image;
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
  }
  leftOut.add(`${label}, which is too large or not a readable PNG or JPEG`);
  return null;
}

function listUnsupported(source: GltfMaterial, leftOut: LeftOut): void {
  if (source.getNormalTexture()) leftOut.add('normal maps');
  if (source.getOcclusionTexture()) leftOut.add('occlusion maps');
  if (source.getAlphaMode() === 'MASK') leftOut.add('alpha cut-offs (alpha is used as opacity)');
  if (transmissionOf(source)?.getTransmissionTexture()) leftOut.add('transmission maps');
}

const transmissionOf = (source: GltfMaterial): Transmission | null =>
  source.getExtension<Transmission>('KHR_materials_transmission');

const unit = (value: number): number => clamp(value, 0, 1);

function valuesOf(source: GltfMaterial): Partial<Material> {
  const [red, green, blue, alpha] = source.getBaseColorFactor().map(unit);
  const strength = source.getExtension<EmissiveStrength>('KHR_materials_emissive_strength');
  const ior = source.getExtension<IOR>('KHR_materials_ior')?.getIOR() ?? PLAIN_MATERIAL.ior;
  return {
    name: usableName(source.getName(), PLAIN_MATERIAL.name),
    baseColor: [red, green, blue, source.getAlphaMode() === 'OPAQUE' ? 1 : alpha],
    metallic: unit(source.getMetallicFactor()),
    roughness: unit(source.getRoughnessFactor()),
    emission: source.getEmissiveFactor().map(unit) as Rgb,
    emissionStrength: Math.max(0, strength?.getEmissiveStrength() ?? 1),
    ior: clamp(ior, RANGES.ior.min, RANGES.ior.max),
    transmission: unit(transmissionOf(source)?.getTransmissionFactor() ?? 0),
  };
}

/** Converts each of a file's materials and images once, however often it is used. */
export function materialReader(leftOut: LeftOut): (source: GltfMaterial) => Material {
  const imageOf = memoByIdentity((texture: Texture) => readImage(texture, leftOut));

  return memoByIdentity(source => {
    const sharedMapping = JSON.stringify(uvMappingOf(source));
    const mapOf = (texture: Texture | null, info: TextureInfo | null): EncodedImage | null => {
      if (!texture || !info) return null;
      if (JSON.stringify(mappingOf(info)) !== sharedMapping) {
        leftOut.add('the separate UV layout of some maps (they follow the colour map’s)');
      }
      if ([info.getWrapS(), info.getWrapT()].some(wrap => wrap !== TextureInfo.WrapMode.REPEAT)) {
        leftOut.add('clamped or mirrored texture edges (textures repeat)');
      }
      return imageOf(texture);
    };
    listUnsupported(source, leftOut);
    const packed = mapOf(
      source.getMetallicRoughnessTexture(),
      source.getMetallicRoughnessTextureInfo(),
    );
    const color = mapOf(source.getBaseColorTexture(), source.getBaseColorTextureInfo());
    if (color && hasAlphaChannel(color) && source.getAlphaMode() === 'OPAQUE') {
      leftOut.add('forced opacity (any clear parts of a colour texture show through)');
    }
    return createMaterial({
      ...valuesOf(source),
      maps: {
        color,
        metallic: packed,
        roughness: packed,
        emission: mapOf(source.getEmissiveTexture(), source.getEmissiveTextureInfo()),
      },
    });
  });
}
