import * as v from 'valibot';
import { RANGES } from '@/document/limits';
import {
  AXES,
  EASINGS,
  FRAME_RATES,
  LIGHT_TYPES,
  PROJECTIONS,
  PROJECT_STATUSES,
  type KeyProperty,
  type KeyValues,
} from '@/document/model';
import { UnreadableFile } from '@/utils/errors';
import { clamp } from '@/utils/math';
import { AssetPath } from './layer';

// A number out of range is brought into it, not refused, so that one slip never locks a project.
const number = v.number();
const within = ({ min, max }: { min: number; max: number }) =>
  v.pipe(
    number,
    v.transform(value => clamp(value, min, max)),
  );
const whole = (schema: v.GenericSchema<number>) => v.pipe(schema, v.transform(Math.round));
const id = v.pipe(v.string(), v.nonEmpty());
const optionalId = v.nullable(id);
const date = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
const vec2 = v.strictTuple([number, number]);
const vec3 = v.strictTuple([number, number, number]);
const vec4 = v.strictTuple([number, number, number, number]);
const axis = v.picklist(AXES);
const texture = v.nullable(v.instance(AssetPath));

export const projectSchema = v.object({
  id,
  name: v.string(),
  status: v.picklist(PROJECT_STATUSES),
  createdAt: date,
  modifiedAt: date,
  fps: v.picklist(FRAME_RATES),
  frameStart: whole(number),
  frameEnd: whole(number),
  activeCameraId: optionalId,
});

export const environmentSchema = v.object({
  image: texture,
  color: vec3,
  rotation: number,
  intensity: number,
});

export const materialSchema = v.object({
  id,
  name: v.string(),
  baseColor: vec4,
  metallic: number,
  roughness: number,
  emission: vec3,
  emissionStrength: number,
  ior: within(RANGES.ior),
  transmission: number,
  shadowCatcher: v.boolean(),
  maps: v.object({ color: texture, metallic: texture, roughness: texture, emission: texture }),
  projection: v.picklist(PROJECTIONS),
});

const modifierOf = <Type extends string, Params extends v.ObjectEntries>(
  type: Type,
  params: Params,
) => v.object({ id, type: v.literal(type), enabled: v.boolean(), params: v.object(params) });

const modifier = v.variant('type', [
  modifierOf('mirror', { axis, weldDistance: number }),
  modifierOf('bevel', { width: number, segments: whole(number), angle: number }),
  modifierOf('thicken', { thickness: number }),
  modifierOf('lattice', { resolution: vec3, offsets: v.array(vec3) }),
  modifierOf('shrinkwrap', { targetId: optionalId, offset: number }),
]);

const cloneOf = <Type extends string, Params extends v.ObjectEntries>(type: Type, params: Params) =>
  v.object({
    type: v.literal(type),
    count: whole(within(RANGES.cloneCount)),
    sourceId: optionalId,
    params: v.object(params),
  });

const clone = v.variant('type', [
  cloneOf('array', { step: vec3 }),
  cloneOf('radial', { axis, radius: number, sweep: number }),
  cloneOf('random', { seed: number, size: vec3, turn: number, scaleSpread: number }),
  cloneOf('point', { targetId: optionalId }),
]);

const light = v.object({
  type: v.picklist(LIGHT_TYPES),
  color: vec3,
  intensity: number,
  spotAngle: within(RANGES.spotAngle),
  spotBlend: number,
  size: vec2,
});

const camera = v.object({
  focalLength: within(RANGES.focalLength),
  focusDistance: number,
  aperture: number,
  dofEnabled: v.boolean(),
});

const nodeOf = <Kind extends string, Fields extends v.ObjectEntries>(kind: Kind, fields: Fields) =>
  v.object({
    kind: v.literal(kind),
    id,
    name: v.string(),
    order: number,
    locked: v.boolean(),
    hidden: v.boolean(),
    faceAlongPath: v.boolean(),
    ...fields,
  });

/** A node without its parent, transform and mesh, which USD's own structure holds. */
export const nodeSchema = v.variant('kind', [
  nodeOf('group', {}),
  nodeOf('light', { light }),
  nodeOf('camera', { camera }),
  nodeOf('clone', { clone }),
  nodeOf('mesh', {
    materialIds: v.array(optionalId),
    modifiers: v.array(modifier),
    morphWeights: v.array(number),
    subdivisionLevel: whole(within(RANGES.subdivisionLevel)),
    smoothAngle: number,
    curves: v.array(v.object({ points: v.array(vec2), closed: v.boolean() })),
    reference: v.boolean(),
  }),
]);

export const xformSchema = v.object({ translate: vec3, orient: vec4, scale: vec3 });

export const morphSchema = v.object({ name: v.string() });

const KEY_VALUES: { [Property in KeyProperty]: v.GenericSchema<KeyValues[Property]> } = {
  position: vec3,
  rotation: vec4,
  scale: vec3,
  visibility: v.boolean(),
  'camera.focal': number,
  'camera.focus': number,
  'light.color': vec3,
  'light.intensity': number,
  'material.baseColor': vec4,
  'material.metallic': number,
  'material.roughness': number,
  'material.emission': vec3,
  'material.emissionStrength': number,
  'material.ior': number,
  'material.transmission': number,
};

const isMorph = (property: string): boolean => property.startsWith('morph.');

export const keyframeSchema = v.pipe(
  v.object({
    id,
    ownerId: id,
    property: v.custom<KeyProperty>(
      name => typeof name === 'string' && (isMorph(name) || Object.keys(KEY_VALUES).includes(name)),
    ),
    frame: whole(number),
    value: v.union([number, v.boolean(), vec3, vec4]),
    easing: v.picklist(EASINGS),
    handleIn: v.nullable(vec3),
    handleOut: v.nullable(vec3),
  }),
  v.forward(
    v.check(
      ({ property, value }) =>
        v.safeParse(isMorph(property) ? number : KEY_VALUES[property], value).success,
    ),
    ['value'],
  ),
);

export function validated<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
  primPath: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]) ?? 'data';
  throw new UnreadableFile(`"${field}" of ${primPath} is missing or not valid.`);
}
