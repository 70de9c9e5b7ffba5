import type { Quat, Vec3 } from '@/types/geometry';
import { asQuat, asVec3, clamp, quat, rotationLookingAlong, vec3 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import type { Easing, Keyframe, KeyProperty, KeyValue, SceneNode, StudioDocument } from './model';

const EASE: Record<Easing, (t: number) => number> = {
  linear: t => t,
  easeIn: t => t * t,
  easeOut: t => t * (2 - t),
  easeInOut: t => t * t * (3 - 2 * t),
  constant: () => 0,
};

/** The keys of each owner's property, by frame. */
export const tracksOf = memoByIdentity((keyframes: StudioDocument['keyframes']): Keyframe[][] => {
  const tracks = new Map<string, Keyframe[]>();
  keyframes.forEach(key => {
    const name = `${key.ownerId} ${key.property}`;
    const track = tracks.get(name) ?? [];
    track.push(key);
    tracks.set(name, track);
  });
  return Array.from(tracks.values(), track => track.sort((a, b) => a.frame - b.frame));
});

/** A missing handle points a third of the way along, which gives a straight, even path. */
function pointOnPath(from: Keyframe, to: Keyframe, t: number): Vec3 {
  const rest = 1 - t;
  return (from.value as Vec3).map((start, axis) => {
    const end = (to.value as Vec3)[axis];
    const leaving = start + (from.handleOut?.[axis] ?? (end - start) / 3);
    const arriving = end + (to.handleIn?.[axis] ?? (start - end) / 3);
    return rest ** 3 * start + 3 * rest * t * (rest * leaving + t * arriving) + t ** 3 * end;
  }) as Vec3;
}

function valueAt(track: readonly Keyframe[], frame: number): KeyValue {
  const next = track.findIndex(key => key.frame > frame);
  if (next <= 0) return track[next === 0 ? 0 : track.length - 1].value;
  const from = track[next - 1];
  const to = track[next];
  const t = EASE[from.easing]((frame - from.frame) / (to.frame - from.frame));
  const start = from.value;
  if (typeof start === 'boolean') return start;
  if (typeof start === 'number') return start + ((to.value as number) - start) * t;
  if (from.property === 'position') return pointOnPath(from, to, t);
  if (from.property === 'rotation') return asQuat(quat.slerp(start, to.value as Quat, t));
  return start.map(
    (value, index) => value + ((to.value as number[])[index] - value) * t,
  ) as KeyValue;
}

const TANGENT_STEP = 1e-5;
const STILL = 1e-12;

/** Where the object stands still it faces the way it came, or else the way it will go. */
function headingAt(track: readonly Keyframe[], frame: number): Vec3 | null {
  const legs = track.slice(1).map((to, index) => ({ from: track[index], to }));
  const begun = legs.filter(({ from }) => from.frame <= frame);
  for (const { from, to } of [...begun.reverse(), ...legs.slice(begun.length)]) {
    const t = EASE[from.easing](clamp((frame - from.frame) / (to.frame - from.frame), 0, 1));
    const ahead = pointOnPath(from, to, Math.min(1, t + TANGENT_STEP));
    const heading = vec3.subtract(ahead, pointOnPath(from, to, Math.max(0, t - TANGENT_STEP)));
    if (vec3.length(heading) > STILL) return asVec3(heading);
  }
  return null;
}

const CAMERA_FIELDS: Record<string, string> = { focal: 'focalLength', focus: 'focusDistance' };

function withValue(node: SceneNode, property: KeyProperty, value: KeyValue): SceneNode {
  const [part] = property.split('.');
  const field = property.slice(part.length + 1);
  if (property === 'visibility') return { ...node, hidden: node.hidden || !value };
  if (field === '') return { ...node, transform: { ...node.transform, [property]: value } };
  if (part === 'light' && node.kind === 'light')
    return { ...node, light: { ...node.light, [field]: value } };
  if (part === 'camera' && node.kind === 'camera') {
    return { ...node, camera: { ...node.camera, [CAMERA_FIELDS[field]]: value } };
  }
  if (part !== 'morph' || node.kind !== 'mesh') return node;
  const morphWeights = node.mesh.morphTargets.map(({ name }, target) =>
    name === field ? (value as number) : (node.morphWeights[target] ?? 0),
  );
  return { ...node, morphWeights };
}

const lastPoses = new WeakMap<StudioDocument, { frame: number; posed: StudioDocument }>();

/** The document with every keyed property set to its value at the frame. */
export function posedAt(doc: StudioDocument, frame: number): StudioDocument {
  if (doc.keyframes.size === 0) return doc;
  const last = lastPoses.get(doc);
  if (last?.frame === frame) return last.posed;
  const nodes = new Map(doc.nodes);
  const materials = new Map(doc.materials);
  for (const track of tracksOf(doc.keyframes)) {
    const { ownerId, property } = track[0];
    const value = valueAt(track, frame);
    const node = nodes.get(ownerId);
    const material = materials.get(ownerId);
    if (node) nodes.set(ownerId, withValue(node, property, value));
    if (material)
      materials.set(ownerId, { ...material, [property.slice('material.'.length)]: value });
  }
  for (const track of tracksOf(doc.keyframes)) {
    const node = nodes.get(track[0].ownerId);
    const heading =
      node?.faceAlongPath && track[0].property === 'position' && headingAt(track, frame);
    if (heading) nodes.set(node.id, withValue(node, 'rotation', rotationLookingAlong(heading)));
  }
  const posed = { ...doc, nodes, materials };
  lastPoses.set(doc, { frame, posed });
  return posed;
}
