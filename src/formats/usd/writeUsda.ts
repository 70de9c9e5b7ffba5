import { PLAIN_MATERIAL } from '@/document/create';
import { MAX_NESTING } from '@/document/limits';
import type { Project, SceneNode, StudioDocument } from '@/document/model';
import { childrenOf } from '@/document/tree';
import type { Transform } from '@/types/geometry';
import type { Bytes, MapImage } from '@/types/image';
import { Refusal } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { asPart, type Task } from '@/utils/task';
import { AssetPath } from './layer';
import { ArrayTexts } from './meshText';
import { Printer, numberText, tupleText } from './printer';
import { createPrimNamer } from './strings';
import { FORMAT_VERSION, VERSION_KEY, printStudioData } from './studioData';
import { writeMaterial, type AssetOf } from './writeMaterial';
import { MESH_PRIM, writeMesh, type MeshWriting } from './writeMesh';
import {
  CAMERA_PRIM,
  ENVIRONMENT_PRIM,
  LIGHT_PRIM,
  writeCamera,
  writeEnvironment,
  writeLight,
} from './writeOptics';

const ROOT = 'Project';
const MATERIALS = 'Materials';
const PLAIN = 'PlainMaterial';
const KEYFRAMES = 'Keyframes';

interface NodeWriting extends MeshWriting {
  readonly doc: StudioDocument;
  nodesWritten: number;
}

function writeHeader(printer: Printer, project: Project): void {
  printer.lines(
    '#usda 1.0',
    '(',
    '    customLayerData = {',
    `        int ${VERSION_KEY} = ${FORMAT_VERSION}`,
    '    }',
    `    defaultPrim = "${ROOT}"`,
    '    metersPerUnit = 1',
    '    upAxis = "Y"',
    `    startTimeCode = ${numberText(project.frameStart)}`,
    `    endTimeCode = ${numberText(project.frameEnd)}`,
    `    timeCodesPerSecond = ${project.fps}`,
    ')',
  );
}

function writeTransform(printer: Printer, { position, rotation, scale }: Transform): void {
  const [x, y, z, w] = rotation;
  printer.lines(
    `double3 xformOp:translate = ${tupleText(position)}`,
    `quatd xformOp:orient = ${tupleText([w, x, y, z])}`,
    `double3 xformOp:scale = ${tupleText(scale)}`,
    'uniform token[] xformOpOrder = ["xformOp:translate", "xformOp:orient", "xformOp:scale"]',
  );
}

function* writeNode(writing: NodeWriting, node: SceneNode, path: string): Task<void> {
  const { printer, doc } = writing;
  const from = writing.nodesWritten++ / doc.nodes.size;
  const to = writing.nodesWritten / doc.nodes.size;
  printStudioData(printer, { ...node, parentId: undefined, transform: undefined, mesh: undefined });
  writeTransform(printer, node.transform);
  if (node.hidden) printer.lines('token visibility = "invisible"');
  if (node.kind === 'light') writeLight(printer, node.light);
  if (node.kind === 'camera') writeCamera(printer, node.camera);
  if (node.kind === 'mesh') yield* asPart(writeMesh(writing, node, path), from, to);
  yield to;
}

function* writeChildren(writing: NodeWriting, id: Id | null, path: string, depth = 0): Task<void> {
  const children = childrenOf(writing.doc, id);
  if (children.length === 0) return;
  if (depth >= MAX_NESTING) throw new Refusal(`Objects are nested over ${MAX_NESTING} deep.`);
  const primName = createPrimNamer(
    id === null
      ? [MATERIALS, PLAIN, KEYFRAMES, ENVIRONMENT_PRIM]
      : [MESH_PRIM, LIGHT_PRIM, CAMERA_PRIM],
  );
  for (const node of children) {
    const name = primName(node.name);
    writing.printer.open(`def Xform "${name}"`);
    yield* writeNode(writing, node, `${path}/${name}`);
    yield* writeChildren(writing, node.id, `${path}/${name}`, depth + 1);
    writing.printer.close();
  }
}

function* writeMaterials(
  printer: Printer,
  doc: StudioDocument,
  assetOf: AssetOf,
): Task<Map<Id, string>> {
  const primName = createPrimNamer();
  const paths = new Map<Id, string>();
  printer.open(`def Scope "${MATERIALS}"`);
  for (const material of doc.materials.values()) {
    const path = `/${ROOT}/${MATERIALS}/${primName(material.name)}`;
    paths.set(material.id, path);
    writeMaterial(printer, material, path, assetOf);
    yield 0;
  }
  printer.close();
  return paths;
}

function* writeKeyframes(printer: Printer, doc: StudioDocument): Task<void> {
  printer.open(`def Scope "${KEYFRAMES}"`);
  for (const [index, keyframe] of Array.from(doc.keyframes.values()).entries()) {
    printer.open(`def Scope "Key_${index}"`);
    printStudioData(printer, keyframe);
    printer.close();
    yield 1;
  }
  printer.close();
}

/** The file's bytes, in chunks. `texturePath` says where an image lies, relative to the file. */
export function* writeUsda(
  doc: StudioDocument,
  texturePath: (image: MapImage) => string,
): Task<Bytes[]> {
  const printer = new Printer();
  const texts = new ArrayTexts();
  const assetOf: AssetOf = image => image && new AssetPath(`./${texturePath(image)}`);
  writeHeader(printer, doc.project);
  printer.open(`def Xform "${ROOT}"`);
  printStudioData(printer, doc.project);
  writeEnvironment(printer, doc.environment, assetOf(doc.environment.image));
  const materialPaths = yield* writeMaterials(printer, doc, assetOf);
  const plainMaterialPath = `/${ROOT}/${PLAIN}`;
  writeMaterial(printer, PLAIN_MATERIAL, plainMaterialPath, assetOf);
  const writing = {
    printer,
    texts,
    doc,
    materialPaths,
    plainMaterialPath,
    meshPaths: new Map(),
    nodesWritten: 0,
  };
  yield* writeChildren(writing, null, `/${ROOT}`);
  if (writing.nodesWritten !== doc.nodes.size) {
    throw new Refusal('An object has lost its parent. Undo the last change.');
  }
  yield* writeKeyframes(printer, doc);
  printer.close();
  texts.keepForNextSave();
  return printer.finish();
}
