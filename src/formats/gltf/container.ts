import {
  Accessor,
  Logger,
  PlatformIO,
  type GLTF,
  type JSONDocument,
  type Root,
} from '@gltf-transform/core';
import {
  KHRLightsPunctual,
  KHRMaterialsEmissiveStrength,
  KHRMaterialsIOR,
  KHRMaterialsTransmission,
  KHRMeshQuantization,
  KHRTextureTransform,
} from '@gltf-transform/extensions';
import { MAX_FILE_BYTES } from '@/document/limits';
import type { Bytes } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import type { LeftOut } from './leftOut';

const GLB_MAGIC = 0x46546c67;
const GLB_HEADER_BYTES = 20;
const THE_FILE = 'glb';

const EXTENSIONS = [
  KHRLightsPunctual,
  KHRMaterialsEmissiveStrength,
  KHRMaterialsIOR,
  KHRMaterialsTransmission,
  KHRMeshQuantization,
  KHRTextureTransform,
];
const EXTENSION_NAMES: Readonly<Record<string, string>> = {
  KHR_draco_mesh_compression: 'Draco compression',
  EXT_meshopt_compression: 'meshopt compression',
  KHR_meshopt_compression: 'meshopt compression',
  KHR_texture_basisu: 'KTX2 textures',
  EXT_texture_webp: 'WebP textures',
  KHR_materials_unlit: 'unlit shading',
  KHR_materials_volume: 'the thickness and tint inside glass',
};
const MATERIAL_EXTENSION = 'KHR_materials_';

/** Serves one file from memory. No address that the file names is ever opened. */
class MemoryIO extends PlatformIO {
  constructor(private readonly bytes: Bytes) {
    super();
    this.setLogger(new Logger(Logger.Verbosity.SILENT));
    this.setStrictResources(false);
    this.registerExtensions(EXTENSIONS);
  }

  protected readURI(uri: string, type: 'view'): Promise<Bytes>;
  protected readURI(uri: string, type: 'text'): Promise<string>;
  protected async readURI(uri: string): Promise<Bytes | string> {
    if (uri === THE_FILE) return this.bytes;
    throw new UnreadableFile(`its geometry is in another file, ${uri}.`);
  }

  protected resolve(_folder: string, path: string): string {
    return `“${path}”`;
  }

  protected dirname(): string {
    return '';
  }
}

function checkHeader(bytes: Bytes): void {
  if (bytes.length === 0) throw new UnreadableFile('it is empty.');
  if (bytes.length > MAX_FILE_BYTES) throw new UnreadableFile('it is too large.');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < GLB_HEADER_BYTES || view.getUint32(0, true) !== GLB_MAGIC) {
    throw new UnreadableFile('it is not a GLB model.');
  }
  if (view.getUint32(4, true) !== 2) throw new UnreadableFile('it is not glTF version 2.');
  if (view.getUint32(8, true) > bytes.length) throw new UnreadableFile('it is cut short.');
}

function describeExtension(name: string): string {
  if (name in EXTENSION_NAMES) return EXTENSION_NAMES[name];
  return name.startsWith(MATERIAL_EXTENSION)
    ? `the materials’ ${name.slice(MATERIAL_EXTENSION.length)} settings`
    : `the extension ${name}`;
}

/** A model is still of use without a material extension, even one that it calls required. */
function settleExtensions(json: GLTF.IGLTF, leftOut: LeftOut): void {
  const isUnknown = (name: string): boolean => !EXTENSIONS.some(it => it.EXTENSION_NAME === name);
  const required = json.extensionsRequired?.filter(name => !name.startsWith(MATERIAL_EXTENSION));
  const missing = required?.find(isUnknown);
  if (missing) {
    throw new UnreadableFile(`it needs ${describeExtension(missing)}. Export it again without.`);
  }
  json.extensionsRequired = required;
  json.extensionsUsed?.filter(isUnknown).forEach(name => leftOut.add(describeExtension(name)));
}

/** The library reads past the end of a buffer without a word. */
function checkAccessors({ json }: JSONDocument, fileLength: number): void {
  for (const { bufferView, byteOffset = 0, count, type, componentType } of json.accessors ?? []) {
    const elementBytes = Accessor.getElementSize(type) * Accessor.getComponentSize(componentType);
    const view = bufferView === undefined ? null : json.bufferViews?.[bufferView];
    const end = byteOffset + (count - 1) * (view?.byteStride ?? elementBytes) + elementBytes;
    const fits = view
      ? end <= view.byteLength && (view.byteOffset ?? 0) + view.byteLength <= fileLength
      : view === null && end <= MAX_FILE_BYTES;
    if (!fits) throw new UnreadableFile('its geometry runs past the end of its data.');
  }
}

/** Some exporters list a root's descendants as roots too, which would cut them from it. */
function keepOnlyRoots({ nodes = [], scenes = [] }: GLTF.IGLTF): void {
  for (const scene of scenes) {
    const listed = scene.nodes ?? [];
    const descendants = new Set(listed.flatMap(node => nodes[node].children ?? []));
    // A set's iteration also visits what is added on the way.
    descendants.forEach(node => nodes[node].children?.forEach(child => descendants.add(child)));
    scene.nodes = listed.filter(node => !descendants.has(node));
  }
}

export async function openGlb(bytes: Bytes, leftOut: LeftOut): Promise<Root> {
  checkHeader(bytes);
  // The library lays 32-bit views over the bytes.
  const io = new MemoryIO(bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes));
  const file = await io.readAsJSON(THE_FILE);
  settleExtensions(file.json, leftOut);
  checkAccessors(file, bytes.length);
  keepOnlyRoots(file.json);
  return (await io.readJSON(file)).getRoot();
}
