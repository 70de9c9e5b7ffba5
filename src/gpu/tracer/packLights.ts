import { LIGHT_TYPES, type Light, type Material } from '@/document/model';
import type { PlacedLight } from '@/document/scene';
import type { Vec3 } from '@/types/geometry';
import { asVec3, toRadians, vec3 } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { PackedInstance } from './packGeometry';
import { brightnessOf, emittedBy } from './packMaterials';
import { FLOATS_PER_VERTEX, WORDS_PER_TRIANGLE } from './packMesh';
import { STEP } from './packTree';
import { MAX_LAMPS } from './wgsl/bindings.wgsl';

const WORDS_PER_LAMP = 20;
const WORDS_PER_EMITTER = 3;

/** The slope and offset that take the cosine from 0 at the cone's edge to 1 inside its blend. */
function spotFade({ spotAngle, spotBlend }: Light): Vec3 {
  const outer = Math.cos(toRadians(spotAngle / 2));
  const inner = Math.cos(toRadians(spotAngle / 2) * (1 - spotBlend));
  const slope = 1 / Math.max(inner - outer, 1e-5);
  return [slope, -outer * slope, 0];
}

export function packLamps(lamps: readonly PlacedLight[]): Float32Array {
  const floats = new Float32Array(MAX_LAMPS * WORDS_PER_LAMP);
  const words = new Uint32Array(floats.buffer);
  lamps.forEach(({ light, matrix }, index) => {
    const at = index * WORDS_PER_LAMP;
    const u = vec3.scale(asVec3(matrix), light.size[0]);
    const v = vec3.scale(asVec3(matrix, 4), light.size[1]);
    floats.set(asVec3(matrix, 12), at);
    words[at + 3] = LIGHT_TYPES.indexOf(light.type);
    floats.set(vec3.scale(light.color, light.intensity), at + 4);
    floats.set(vec3.normalize(vec3.negate(asVec3(matrix, 8))), at + 8);
    floats.set(light.type === 'spot' ? spotFade(light) : u, at + 12);
    floats.set(v, at + 16);
  });
  return floats;
}

export interface EmitterTable {
  readonly table: Uint32Array;
  readonly count: number;
  /** The sum of area times brightness. */
  readonly power: number;
}

const sides = new Float64Array(6);

function worldArea({ mesh: { triangles, vertices }, matrix }: PackedInstance, at: number): number {
  const a = triangles[at] * FLOATS_PER_VERTEX;
  for (let side = 0; side < 2; side++) {
    const b = triangles[at + 1 + side] * FLOATS_PER_VERTEX;
    for (let axis = 0; axis < 3; axis++) {
      sides[side * 3 + axis] =
        (vertices[b] - vertices[a]) * matrix[axis] +
        (vertices[b + 1] - vertices[a + 1]) * matrix[4 + axis] +
        (vertices[b + 2] - vertices[a + 2]) * matrix[8 + axis];
    }
  }
  const x = sides[1] * sides[5] - sides[2] * sides[4];
  const y = sides[2] * sides[3] - sides[0] * sides[5];
  const z = sides[0] * sides[4] - sides[1] * sides[3];
  return Math.sqrt(x * x + y * y + z * z) / 2;
}

/** Every emissive triangle, with the running share of the power up to and including it. */
export function* packEmitters(
  instances: readonly PackedInstance[],
  materials: readonly Material[],
): Task<EmitterTable> {
  const brightness = materials.map(material => brightnessOf(emittedBy(material)));
  const found: number[] = [];
  let power = 0;
  for (let index = 0; index < instances.length; index++) {
    const instance = instances[index];
    const { triangles, firstTriangle, slots } = instance.mesh;
    if (!slots.some(slot => brightness[instance.firstMaterial + slot] > 0)) continue;
    for (let triangle = 0, at = 0; at < triangles.length; triangle++, at += WORDS_PER_TRIANGLE) {
      if (triangle % STEP === 0) yield index / instances.length;
      const perArea = brightness[instance.firstMaterial + triangles[at + 3]];
      const share = perArea > 0 ? perArea * worldArea(instance, at) : 0;
      if (share > 0) found.push((power += share), index, firstTriangle + triangle);
    }
  }
  const table = Uint32Array.from(found);
  const floats = new Float32Array(table.buffer);
  for (let at = 0; at < found.length; at += WORDS_PER_EMITTER) floats[at] = found[at] / power;
  return { table, count: found.length / WORDS_PER_EMITTER, power };
}
