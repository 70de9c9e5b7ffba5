import type { Mesh as GltfMesh, Node as GltfNode, Root } from '@gltf-transform/core';
import {
  createCameraNode,
  createEmptyDocument,
  createGroupNode,
  createLightNode,
  createMeshNode,
} from '@/document/create';
import { MAX_NESTING } from '@/document/limits';
import type { Material, ReadResult, SceneNode } from '@/document/model';
import type { Transform } from '@/types/geometry';
import type { Bytes } from '@/types/image';
import { Cancelled, messageOf, Refusal, UnreadableFile } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { asQuat, asVec3, IDENTITY_TRANSFORM, quat } from '@/utils/math';
import { asPart, runInSlices, type Task, type TaskControl } from '@/utils/task';
import { cameraOn, lightOn } from './camerasAndLights';
import { openGlb } from './container';
import { noticesFor, type LeftOut } from './leftOut';
import { materialReader } from './materials';
import { readMesh, type ImportedMesh } from './meshes';
import { usableName } from './names';

function rootNodes(root: Root, leftOut: LeftOut): GltfNode[] {
  const scenes = root.listScenes();
  if (scenes.length > 1) leftOut.add('the file’s other scenes');
  const scene = root.getDefaultScene() ?? scenes[0];
  return scene?.listChildren() ?? root.listNodes().filter(node => !node.getParentNode());
}

/** Parents come before their children. */
function withDescendants(roots: readonly GltfNode[], depth = 1): GltfNode[] {
  if (roots.length > 0 && depth > MAX_NESTING) {
    throw new UnreadableFile(`its objects are nested more than ${MAX_NESTING} deep.`);
  }
  return roots.flatMap(node => [node, ...withDescendants(node.listChildren(), depth + 1)]);
}

function transformOf(node: GltfNode): Transform {
  const position = asVec3(node.getTranslation());
  const scale = asVec3(node.getScale());
  if (![...position, ...scale].every(Number.isFinite)) {
    throw new UnreadableFile('an object’s position or scale is not a number.');
  }
  // A matrix that flattens its object has no rotation to find.
  const rotation =
    quat.length(node.getRotation()) > 0
      ? asQuat(quat.normalize(node.getRotation()))
      : IDENTITY_TRANSFORM.rotation;
  return { position, rotation, scale };
}

function* readMeshes(
  sources: readonly GltfNode[],
  leftOut: LeftOut,
): Task<Map<GltfMesh | null, ImportedMesh | null>> {
  const used = [...new Set(sources.flatMap(node => node.getMesh() ?? []))];
  const meshes = new Map<GltfMesh | null, ImportedMesh | null>();
  for (const [index, source] of used.entries()) {
    const task = readMesh(source, leftOut);
    meshes.set(source, yield* asPart(task, index / used.length, (index + 1) / used.length));
  }
  return meshes;
}

function* readScene(root: Root, name: string, leftOut: LeftOut): Task<ReadResult> {
  const sources = withDescendants(rootNodes(root, leftOut));
  if (sources.length === 0) throw new UnreadableFile('its scene is empty.');
  if (root.listAnimations().length > 0) leftOut.add('animation');
  if (root.listSkins().length > 0) leftOut.add('skins (the model is in its rest pose)');

  const meshes = yield* readMeshes(sources, leftOut);
  const readMaterial = materialReader(leftOut);
  const materials = new Map<Id, Material>();
  const nodes = new Map<Id, SceneNode>();
  const ids = new Map<GltfNode | null, Id>();
  const childCounts = new Map<Id | null, number>();

  function meshOn(source: GltfNode): SceneNode | null {
    const imported = meshes.get(source.getMesh());
    if (!imported) return null;
    const materialIds = imported.materials.map(slot => {
      if (!slot) return null;
      const material = readMaterial(slot);
      materials.set(material.id, material);
      return material.id;
    });
    const meshName = usableName(source.getMesh()?.getName(), 'Mesh');
    return createMeshNode(meshName, imported.mesh, { materialIds });
  }

  function place(node: SceneNode, parentId: Id | null): void {
    const order = childCounts.get(parentId) ?? 0;
    childCounts.set(parentId, order + 1);
    nodes.set(node.id, { ...node, parentId, order });
  }

  for (const source of sources) {
    const camera = cameraOn(source, leftOut);
    const light = lightOn(source, leftOut);
    // A glTF node may be all three at once; the second and third become children.
    const [main = createGroupNode('Group'), ...others] = [
      meshOn(source),
      camera && createCameraNode('Camera', camera),
      light && createLightNode('Light', light),
    ].filter(node => node !== null);
    ids.set(source, main.id);
    place(
      { ...main, name: usableName(source.getName(), main.name), transform: transformOf(source) },
      ids.get(source.getParentNode()) ?? null,
    );
    others.forEach(node => place(node, main.id));
    yield 1;
  }

  const empty = createEmptyDocument(usableName(name, 'Imported model'));
  const activeCameraId = [...nodes.values()].find(node => node.kind === 'camera')?.id ?? null;
  return {
    doc: { ...empty, project: { ...empty.project, activeCameraId }, nodes, materials },
    notices: noticesFor(leftOut),
  };
}

/** A GLB's scene as it stands, in a black world, as a project of the given name. */
export async function readGlb(
  bytes: Bytes,
  name: string,
  control?: TaskControl,
): Promise<ReadResult> {
  const leftOut: LeftOut = new Set();
  try {
    return await runInSlices(readScene(await openGlb(bytes, leftOut), name, leftOut), control);
  } catch (error) {
    if (error instanceof Refusal || error instanceof Cancelled) throw error;
    throw new UnreadableFile(`it is damaged (${messageOf(error)}).`);
  }
}
