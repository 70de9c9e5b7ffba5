import { pickMarker } from '@/components/viewport/pickMarker';
import type { ViewportTouch } from '@/components/viewport/viewportTool';
import { evaluate } from '@/document/evaluate';
import type { MeshNode, SceneNode, StudioDocument } from '@/document/model';
import { pickScene } from '@/document/pick';
import { isLocked, withDescendants } from '@/document/tree';
import { Refusal } from '@/utils/errors';
import type { Id } from '@/utils/ids';

/** A tap passes through locked nodes. */
export function nodeUnder(doc: StudioDocument, frame: number, touch: ViewportTouch): Id | null {
  const whole = evaluate(doc, frame);
  const isFree = ({ nodeId }: { nodeId: Id }) => !isLocked(doc, nodeId);
  const scene = {
    ...whole,
    instances: whole.instances.filter(isFree),
    lights: whole.lights.filter(isFree),
    cameras: whole.cameras.filter(isFree),
  };
  return pickMarker(scene, touch) ?? pickScene(scene, touch.ray)?.instance.nodeId ?? null;
}

/** The selected mesh, else the only one under the selection, else the only one there is. */
export function meshToWorkOn(doc: StudioDocument, selected: SceneNode | null): MeshNode {
  const meshes = Array.from(doc.nodes.values()).filter(node => node.kind === 'mesh');
  const family = withDescendants(doc, selected ? [selected.id] : []);
  const inside = meshes.filter(node => family.has(node.id));
  const candidates = selected?.kind === 'mesh' ? [selected] : inside.length > 0 ? inside : meshes;
  if (candidates.length === 0) throw new Refusal('Add a shape first.');
  if (candidates.length > 1) throw new Refusal('Tap the object that you want to work on first.');
  const [mesh] = candidates;
  if (isLocked(doc, mesh.id)) throw new Refusal(`${mesh.name} is locked.`);
  return mesh;
}
