import { createEmptyDocument } from '@/document/create';
import { put, putNodes } from '@/document/edit';
import type { Keyframe, SceneNode, StudioDocument } from '@/document/model';
import { newId } from '@/utils/ids';
import { IDENTITY_TRANSFORM } from '@/utils/math';

export const QUARTER_TURN_Y = [0, Math.SQRT1_2, 0, Math.SQRT1_2];

export const near = (values: ArrayLike<number>) =>
  Array.from(values, value => expect.closeTo(value, 4));

export const at = (position: number[], rest = {}) => ({ ...IDENTITY_TRANSFORM, position, ...rest });

export const docOf = (...nodes: SceneNode[]) => putNodes(createEmptyDocument('Test'), ...nodes);

export const withProject = (doc: StudioDocument, fields: object): StudioDocument => ({
  ...doc,
  project: { ...doc.project, ...fields },
});

/** Adds a track. Each key is a frame, a value and any other fields. */
export function withKeys(doc: StudioDocument, ownerId: string, property: string, ...keys) {
  const plain = { ownerId, property, easing: 'linear', handleIn: null, handleOut: null };
  const track = keys.map(([frame, value, rest]): Keyframe => ({
    id: newId(),
    ...plain,
    frame,
    value,
    ...rest,
  }));
  return { ...doc, keyframes: put(doc.keyframes, track) };
}

export function idsOf({ nodes, materials, keyframes }: StudioDocument): string[] {
  const modifiers = [...nodes.values()].flatMap(node => node.modifiers ?? []);
  return [...nodes.keys(), ...materials.keys(), ...keyframes.keys(), ...modifiers.map(m => m.id)];
}
