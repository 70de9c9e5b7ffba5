import { createGroupNode } from '@/document/create';
import { addNode, put } from '@/document/edit';
import { evaluate, sceneBounds } from '@/document/evaluate';
import type { Keyframe, SceneNode, StudioDocument } from '@/document/model';
import { dropDanglingReferences, withFreshIds } from '@/document/references';
import { childrenOf } from '@/document/tree';
import type { Bounds, Vec3 } from '@/types/geometry';
import { sizeOfBounds } from '@/utils/bounds';
import { newId, type Id } from '@/utils/ids';
import { IDENTITY_TRANSFORM } from '@/utils/math';
import { refuseIfOverBudget, sharingImages } from './budget';
import { retime } from './retime';

export interface AppendOptions {
  readonly placeBeside: boolean;
  readonly hideSun: boolean;
  readonly extendTimeline: boolean;
}

export const IN_PLACE: AppendOptions = { placeBeside: false, hideSun: false, extendTimeline: true };

const GAP_SHARE = 0.1;

export function openingBounds(doc: StudioDocument): Bounds | null {
  return sceneBounds(evaluate(doc, doc.project.frameStart));
}

export function frameEndToFit({ project }: StudioDocument, keys: readonly Keyframe[]): number {
  return keys.reduce((end, key) => Math.max(end, key.frame), project.frameEnd);
}

/** Along +X alone, so that what stood on the floor still does. */
function offsetBeside(scene: Bounds | null, arriving: Bounds | null): Vec3 {
  if (!scene || !arriving) return [0, 0, 0];
  const gap = GAP_SHARE * Math.max(...sizeOfBounds(arriving));
  return [scene.max[0] + gap - arriving.min[0], 0, 0];
}

/** Hiding a sun would hide what is inside it too, so one that has children is left alone. */
export function isHideableSun(doc: StudioDocument, node: SceneNode): boolean {
  return (
    node.kind === 'light' &&
    node.light.type === 'directional' &&
    childrenOf(doc, node.id).length === 0
  );
}

/** The destination with a copy of the source in a new group. docs/append.md has the rules. */
export function appendDocument(
  destination: StudioDocument,
  source: StudioDocument,
  options: AppendOptions,
): { doc: StudioDocument; groupId: Id } {
  // A dangling id would keep its value, and might then name something in the destination.
  const whole = sharingImages(dropDanglingReferences(source).doc, destination);
  refuseIfOverBudget(destination, whole);
  const copy = withFreshIds(whole, newId).doc;

  const transform = options.placeBeside
    ? {
        ...IDENTITY_TRANSFORM,
        position: offsetBeside(openingBounds(destination), openingBounds(source)),
      }
    : IDENTITY_TRANSFORM;
  const group = createGroupNode(source.project.name, { transform });
  const nodes = Array.from(copy.nodes.values(), node => ({
    ...node,
    parentId: node.parentId ?? group.id,
    hidden: node.hidden || (options.hideSun && isHideableSun(copy, node)),
  }));
  const keys = retime(copy.keyframes, source.project, destination.project);
  const frameEnd = frameEndToFit(destination, options.extendTimeline ? keys : []);

  const doc: StudioDocument = {
    project: { ...destination.project, frameEnd },
    environment: destination.environment,
    nodes: put(addNode(destination, group).nodes, nodes),
    materials: put(destination.materials, copy.materials.values()),
    keyframes: put(destination.keyframes, keys),
  };
  return { doc, groupId: group.id };
}
