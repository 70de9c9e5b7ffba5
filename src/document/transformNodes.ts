import type { Mat4, Quat, Transform, Vec3 } from '@/types/geometry';
import type { Id } from '@/utils/ids';
import { asQuat, asVec3, composeMatrix, decomposeMatrix, mat4, quat, vec3 } from '@/utils/math';
import { putNodes } from './edit';
import { worldMatrix } from './evaluate';
import type { StudioDocument } from './model';

export type TransformMode = 'move' | 'rotate' | 'scale';

function turned(rotation: Quat, parent: Mat4, worldDelta: Mat4): Quat {
  // The parent's axes without their lengths: a stretched parent must not shear the turn.
  const placed = decomposeMatrix(parent);
  const mirror = asVec3(placed.scale.map(Math.sign));
  const axes = composeMatrix({ position: [0, 0, 0], rotation: placed.rotation, scale: mirror });
  const turn = mat4.multiply(mat4.transpose(axes), mat4.multiply(worldDelta, axes));
  return asQuat(quat.normalize(quat.multiply(quat.fromMat(turn), rotation)));
}

/** A transform holds no shear, so each of the node's own axes grows as its direction does. */
function stretched({ rotation, scale }: Transform, parent: Mat4, worldDelta: Mat4): Vec3 {
  const before = mat4.multiply(parent, mat4.fromQuat(rotation));
  const lengthsBefore = mat4.getScaling(before);
  const lengthsAfter = mat4.getScaling(mat4.multiply(worldDelta, before));
  return asVec3(scale.map((factor, axis) => (factor * lengthsAfter[axis]) / lengthsBefore[axis]));
}

/** Applies a gizmo's drag, given in world space, to a node under any parents. */
export function transformNode(
  doc: StudioDocument,
  id: Id,
  frame: number,
  mode: TransformMode,
  worldDelta: Mat4,
): StudioDocument {
  const node = doc.nodes.get(id);
  if (!node) return doc;
  const parent = worldMatrix(doc, node.parentId, frame);
  // Under a parent that is scaled to nothing, no transform reaches any other place.
  if (mat4.determinant(parent) === 0) return doc;
  const transform = { ...node.transform };
  if (mode === 'move') {
    const localDelta = mat4.multiply(mat4.inverse(parent), mat4.multiply(worldDelta, parent));
    transform.position = asVec3(vec3.transformMat4(transform.position, localDelta));
  } else if (mode === 'rotate') {
    transform.rotation = turned(transform.rotation, parent, worldDelta);
  } else {
    transform.scale = stretched(transform, parent, worldDelta);
  }
  return putNodes(doc, { ...node, transform });
}
