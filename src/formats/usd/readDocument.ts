import type { Keyframe, Material, SceneNode, StudioDocument } from '@/document/model';
import type { Mesh } from '@/mesh/mesh';
import type { Transform } from '@/types/geometry';
import type { EncodedImage } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { memoByIdentity } from '@/utils/memo';
import type { Task } from '@/utils/task';
import { PrimPath, type AssetPath, type Prim } from './layer';
import { readMesh } from './readMesh';
import {
  environmentSchema,
  keyframeSchema,
  materialSchema,
  nodeSchema,
  projectSchema,
  validated,
  xformSchema,
} from './schemas';
import { studioDataOf } from './studioData';

export type ImageOf = (asset: AssetPath | null) => EncodedImage | null;

/** Every prim below one, parents first. */
export function descendantsOf(root: Prim): { prim: Prim; parent: Prim }[] {
  const found = root.children.map(prim => ({ prim, parent: root }));
  for (let next = 0; next < found.length; next++) {
    const parent = found[next].prim;
    for (const prim of parent.children) found.push({ prim, parent });
  }
  return found;
}

function readTransform({ properties, path }: Prim): Transform {
  const operations = {
    translate: properties.get('xformOp:translate'),
    orient: properties.get('xformOp:orient'),
    scale: properties.get('xformOp:scale'),
  };
  const { translate, orient, scale } = validated(xformSchema, operations, path);
  const [w, x, y, z] = orient;
  return { position: translate, rotation: [x, y, z, w], scale };
}

function readMaterial(prim: Prim, imageOf: ImageOf): Material {
  const { maps, ...fields } = validated(materialSchema, studioDataOf(prim), prim.path);
  return {
    ...fields,
    maps: {
      color: imageOf(maps.color),
      metallic: imageOf(maps.metallic),
      roughness: imageOf(maps.roughness),
      emission: imageOf(maps.emission),
    },
  };
}

function readNode(prim: Prim, parentId: Id | null, meshOf: (node: Prim) => Mesh): SceneNode {
  const fields = validated(nodeSchema, studioDataOf(prim), prim.path);
  const placed = { parentId, transform: readTransform(prim) };
  return fields.kind === 'mesh'
    ? { ...fields, ...placed, mesh: meshOf(prim) }
    : { ...fields, ...placed };
}

/** Nodes whose Mesh prims refer to the same one get the same Mesh object. */
function createMeshReader(prims: readonly Prim[]): (node: Prim) => Mesh {
  const byPath = new Map(prims.map(prim => [prim.path, prim]));
  const readOnce = memoByIdentity(readMesh);
  return node => {
    const own = node.children.find(child => child.type === 'Mesh');
    const reference = own?.metadata.get('references');
    const source = reference instanceof PrimPath ? byPath.get(reference.path) : own;
    if (!source) throw new UnreadableFile(`the mesh of ${node.path} is missing.`);
    return readOnce(source);
  };
}

function add<Entry extends { id: Id }>(entries: Map<Id, Entry>, entry: Entry, prim: Prim): void {
  if (entries.has(entry.id)) throw new UnreadableFile(`the id of ${prim.path} is used twice.`);
  entries.set(entry.id, entry);
}

/** Meshes, transforms and the tree come from USD's schemas, and the rest from our namespace. */
export function* readDocument(root: Prim, imageOf: ImageOf): Task<StudioDocument> {
  const project = validated(projectSchema, studioDataOf(root), root.path);
  const dome = root.children.find(child => child.type === 'DomeLight');
  if (!dome) throw new UnreadableFile('its environment is missing.');
  const sky = validated(environmentSchema, studioDataOf(dome), dome.path);

  const below = descendantsOf(root);
  const meshOf = createMeshReader(below.map(({ prim }) => prim));
  const nodeIds = new Map<Prim, Id>();
  const nodes = new Map<Id, SceneNode>();
  const materials = new Map<Id, Material>();
  const keyframes = new Map<Id, Keyframe>();
  for (const [index, { prim, parent }] of below.entries()) {
    if (prim.type === 'Xform') {
      const node = readNode(prim, nodeIds.get(parent) ?? null, meshOf);
      nodeIds.set(prim, node.id);
      add(nodes, node, prim);
    } else if (prim.type === 'Material' && parent.type === 'Scope') {
      // The plain material, which is in no document, stands outside the scope.
      add(materials, readMaterial(prim, imageOf), prim);
    } else if (prim.type === 'Scope' && parent.type === 'Scope') {
      add(keyframes, validated(keyframeSchema, studioDataOf(prim), prim.path), prim);
    }
    yield index / below.length;
  }
  return {
    project,
    environment: { ...sky, image: imageOf(sky.image) },
    nodes,
    materials,
    keyframes,
  };
}
