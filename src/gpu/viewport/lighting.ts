import { type Environment, LIGHT_TYPES } from '@/document/model';
import type { EvaluatedScene, PlacedLight } from '@/document/scene';
import { decodeEnvironment } from '@/formats/hdr';
import type { Rgb } from '@/types/geometry';
import type { EncodedImage } from '@/types/image';
import { asVec3, toRadians, vec3 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';

// Stands in for the occlusion that the tracer finds, so that a plain sky still shows form.
const PLAIN_SKY_SHAPE = [0.95, 0.95, 1.25, 0.55, 0.8, 0.8];
const SKY_COLUMNS = 256;

/** The cosine-weighted mean radiance around +X, −X, +Y, −Y, +Z and −Z. */
const ambientCube = memoByIdentity((image: EncodedImage): Rgb[] => {
  const { width, height, data } = decodeEnvironment(image);
  const step = Math.ceil(width / SKY_COLUMNS);
  const sums = new Float64Array(6 * 4);
  const gather = (axis: number, weight: number, pixel: number): void => {
    const at = 4 * (2 * axis + (weight < 0 ? 1 : 0));
    const size = Math.abs(weight);
    for (let channel = 0; channel < 3; channel++)
      sums[at + channel] += size * data[pixel + channel];
    sums[at + 3] += size;
  };
  for (let row = step >> 1; row < height; row += step) {
    const polar = (Math.PI * (row + 0.5)) / height;
    const ring = Math.sin(polar);
    for (let column = step >> 1; column < width; column += step) {
      const bearing = 2 * Math.PI * ((column + 0.5) / width - 0.5);
      const pixel = 4 * (row * width + column);
      gather(0, ring * ring * Math.sin(bearing), pixel);
      gather(1, ring * Math.cos(polar), pixel);
      gather(2, -ring * ring * Math.cos(bearing), pixel);
    }
  }
  return PLAIN_SKY_SHAPE.map((_, side) =>
    asVec3(vec3.divScalar(asVec3(sums, 4 * side), sums[4 * side + 3] || 1)),
  );
});

function packSky({ image, color, intensity, rotation }: Environment): number[] {
  const sides = image
    ? ambientCube(image)
    : PLAIN_SKY_SHAPE.map(share => vec3.mulScalar(color, share));
  const turn = image ? toRadians(rotation) : 0;
  const radiances = sides.flatMap(side => [...vec3.mulScalar(side, intensity), 0]);
  return [...radiances, Math.cos(turn), Math.sin(turn)];
}

function packLight({ light, matrix }: PlacedLight): number[] {
  const outer = toRadians(light.spotAngle) / 2;
  return [
    [...asVec3(matrix, 12), LIGHT_TYPES.indexOf(light.type)],
    [...vec3.normalize(vec3.negate(asVec3(matrix, 8))), Math.cos(outer)],
    [
      ...vec3.mulScalar(asVec3(matrix, 0), light.size[0] / 2),
      Math.cos(outer * (1 - light.spotBlend)),
    ],
    [...vec3.mulScalar(asVec3(matrix, 4), light.size[1] / 2), 0],
    [...vec3.mulScalar(light.color, light.intensity), 0],
  ].flat();
}

/** The shader's `Lighting`. */
export const packLighting: (scene: EvaluatedScene) => Float32Array = memoByIdentity(
  ({ environment, lights }: EvaluatedScene) =>
    Float32Array.from([...packSky(environment), lights.length, 0, ...lights.flatMap(packLight)]),
);
