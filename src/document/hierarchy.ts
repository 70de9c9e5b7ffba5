import type { Mat4, Quat, Vec3 } from '@/types/geometry';
import { Refusal } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import {
  asQuat,
  asVec3,
  composeMatrix,
  decomposeMatrix,
  IDENTITY_MATRIX,
  mat4,
  quat,
  vec3,
} from '@/utils/math';
import { unusedName } from '@/utils/names';
import { createGroupNode } from './create';
import { put, putNodes, removeNodes } from './edit';
import { MAX_NESTING } from './limits';
import type { Keyframe, SceneNode, StudioDocument } from './model';
import { branchesOf, matrixBetween } from './spaces';
import { childrenOf, depthOf, lineageOf } from './tree';

const TOLERANCE = 1e-6;
const PLACING = ['position', 'rotation', 'scale'];

function placingKeys(doc: StudioDocument, id: Id): Keyframe[] {
  return Array.from(doc.keyframes.values()).filter(
    key => key.ownerId === id && PLACING.includes(key.property),
  );
}

function sameAxes(a: Mat4, b: Mat4): boolean {
  const allowed = TOLERANCE * Math.max(...mat4.getScaling(a));
  return a.subarray(0, 12).every((value, at) => Math.abs(value - b[at]) <= allowed);
}

function isCloned(doc: StudioDocument, id: Id): boolean {
  return Array.from(doc.nodes.values()).some(
    node => node.kind === 'clone' && node.clone.sourceId === id,
  );
}

/** The node and its keys, expressed in another parent's space. */
function carried(doc: StudioDocument, node: SceneNode, parentId: Id | null): StudioDocument {
  const refuse = (reason: string): Refusal =>
    new Refusal(`“${node.name}” cannot keep its place: ${reason}.`);
  const moving = branchesOf(doc, node.parentId, parentId)
    .flat()
    .find(({ id }) => placingKeys(doc, id).length > 0);
  if (moving) throw refuse(`“${moving.name}” is animated`);
  const change = matrixBetween(doc, node.parentId, parentId);
  if (!change) throw refuse('its new parent is scaled to nothing');
  if (mat4.equals(change, IDENTITY_MATRIX)) return putNodes(doc, { ...node, parentId });
  if (isCloned(doc, node.id) && !sameAxes(change, IDENTITY_MATRIX))
    throw refuse('its clones would turn or change size');

  const keys = placingKeys(doc, node.id);
  const { rotation: turn, scale } = decomposeMatrix(change);
  const growth = scale[0];
  const keepsShape = sameAxes(change, mat4.uniformScale(mat4.fromQuat(turn), growth));
  const matrix = mat4.multiply(change, composeMatrix(node.transform));
  const point = (value: Vec3): Vec3 => asVec3(vec3.transformMat4(value, change));
  const turned = (value: Quat): Quat => asQuat(quat.multiply(turn, value));
  const grown = (value: Vec3): Vec3 => asVec3(vec3.scale(value, growth));
  const { position, rotation, scale: ownScale } = node.transform;
  const transform = keepsShape
    ? { position: point(position), rotation: turned(rotation), scale: grown(ownScale) }
    : decomposeMatrix(matrix);

  const facesPath = node.faceAlongPath && keys.length > 0;
  const turnsOverTime = facesPath || keys.some(key => key.property !== 'position');
  if (!sameAxes(matrix, composeMatrix(transform)) || (turnsOverTime && !keepsShape)) {
    throw refuse('the uneven scale of a parent would skew it');
  }
  if (facesPath && Math.hypot(turn[0], turn[2]) > TOLERANCE)
    throw refuse('it faces along a path, which would tilt');

  const handle = (value: Vec3 | null): Vec3 | null =>
    value && asVec3(vec3.transformMat4Upper3x3(value, change));
  const carriedKeys = keys.map((key): Keyframe => {
    if (key.property === 'rotation') return { ...key, value: turned(key.value as Quat) };
    if (key.property === 'scale') return { ...key, value: grown(key.value as Vec3) };
    return {
      ...key,
      value: point(key.value as Vec3),
      handleIn: handle(key.handleIn),
      handleOut: handle(key.handleOut),
    };
  });
  return {
    ...putNodes(doc, { ...node, parentId, transform }),
    keyframes: put(doc.keyframes, carriedKeys),
  };
}

/**
 * Puts nodes under a parent, before one of its children or else last. They keep their places in
 * the world at every frame, or a Refusal says why they cannot.
 */
export function moveNodes(
  doc: StudioDocument,
  ids: readonly Id[],
  parentId: Id | null,
  beforeId: Id | null = null,
): StudioDocument {
  const ancestors = lineageOf(doc, parentId);
  const moved = ids.reduce((next, id) => {
    const node = next.nodes.get(id);
    if (!node || node.parentId === parentId) return next;
    if (ancestors.some(ancestor => ancestor.id === id))
      throw new Refusal(`“${node.name}” cannot go inside itself.`);
    if (ancestors.length + 1 + depthOf(next, id) > MAX_NESTING) {
      throw new Refusal(`Objects cannot be nested more than ${MAX_NESTING} deep.`);
    }
    return carried(next, node, parentId);
  }, doc);

  const siblings = childrenOf(moved, parentId).filter(node => !ids.includes(node.id));
  const before = siblings.findIndex(node => node.id === beforeId);
  siblings.splice(
    before < 0 ? siblings.length : before,
    0,
    ...ids.flatMap(id => moved.nodes.get(id) ?? []),
  );
  return putNodes(moved, ...siblings.map((node, order) => ({ ...node, order })));
}

/** The new group takes the place of the first node. One that is inside another of them stays there. */
export function groupNodes(
  doc: StudioDocument,
  ids: readonly Id[],
): { doc: StudioDocument; groupId: Id } {
  const tops = ids.filter(
    id =>
      !lineageOf(doc, id)
        .slice(1)
        .some(ancestor => ids.includes(ancestor.id)),
  );
  const first = doc.nodes.get(tops[0]);
  if (!first) throw new Refusal('Select something to group.');
  const { parentId, order } = first;
  const name = unusedName(
    'Group',
    childrenOf(doc, parentId).map(node => node.name),
  );
  const group = createGroupNode(name, { parentId, order });
  return { doc: moveNodes(putNodes(doc, group), tops, group.id), groupId: group.id };
}

/** Its children take its place, and stay hidden or locked if it was. */
export function ungroup(doc: StudioDocument, groupId: Id): { doc: StudioDocument; ids: Id[] } {
  const group = doc.nodes.get(groupId);
  if (group?.kind !== 'group') throw new Refusal('Select a group to ungroup.');
  if (isCloned(doc, groupId))
    throw new Refusal(`“${group.name}” cannot be ungrouped: a clone copies it.`);
  if (Array.from(doc.keyframes.values()).some(key => key.ownerId === groupId)) {
    throw new Refusal(`“${group.name}” cannot be ungrouped: it is animated.`);
  }
  const children = childrenOf(doc, groupId).map(child => ({
    ...child,
    hidden: child.hidden || group.hidden,
    locked: child.locked || group.locked,
  }));
  const ids = children.map(child => child.id);
  return {
    doc: removeNodes(moveNodes(putNodes(doc, ...children), ids, group.parentId, groupId), [
      groupId,
    ]),
    ids,
  };
}
