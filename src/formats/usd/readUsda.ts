import type { Project, ReadResult } from '@/document/model';
import { checkReferences } from '@/document/references';
import { identifyImage } from '@/formats/image';
import type { Bytes, EncodedImage } from '@/types/image';
import { Refusal, UnreadableFile } from '@/utils/errors';
import { controlPart, runInSlices, runToEnd, type Task, type TaskControl } from '@/utils/task';
import { AssetPath, type Prim } from './layer';
import { parseMetadata, parsePrims } from './parser';
import { descendantsOf, readDocument } from './readDocument';
import { Scanner } from './scanner';
import { projectSchema, validated } from './schemas';
import { FORMAT_VERSION, NAMESPACE, VERSION_KEY, studioDataOf } from './studioData';

/** Takes a path that lies within the file's folder. Null if nothing is there. */
export type TextureReader = (path: string) => Promise<Bytes | null>;

const SIGNATURE = '#usda ';

/** The version is checked before anything else is parsed, as a newer file may look quite unlike. */
function* parseProjectPrim(bytes: Bytes, firstOnly: boolean): Task<Prim> {
  if (String.fromCharCode(...bytes.subarray(0, SIGNATURE.length)) !== SIGNATURE) {
    throw new UnreadableFile(bytes.length === 0 ? 'it is empty.' : 'it is not USD text.');
  }
  const scanner = new Scanner(bytes);
  const layerData = parseMetadata(scanner).get('customLayerData');
  const version = layerData instanceof Map ? layerData.get(VERSION_KEY) : null;
  if (typeof version !== 'number') throw new UnreadableFile('it is not a project from this app.');
  if (version > FORMAT_VERSION) {
    throw new UnreadableFile('it was saved by a newer version of this app. Update the app.');
  }
  const [root] = yield* parsePrims(scanner, firstOnly);
  if (!root) throw new UnreadableFile('it is cut short.');
  return root;
}

function texturePathsOf(root: Prim): Set<string> {
  const paths = new Set<string>();
  for (const { prim } of descendantsOf(root)) {
    prim.properties.forEach((value, name) => {
      if (value instanceof AssetPath && name.startsWith(`${NAMESPACE}:`)) paths.add(value.path);
    });
  }
  return paths;
}

/** The image, or why there is none. */
async function loadTexture(path: string, read: TextureReader): Promise<EncodedImage | string> {
  const relative = path.replace(/^\.\//, '');
  // No segment is empty or starts with a dot, and none holds a backslash, colon or escape.
  if (!relative.split('/').every(segment => /^[\w-][\w .-]*$/.test(segment))) {
    return 'does not name a file in the project’s folder';
  }
  const bytes = await read(relative);
  if (!bytes) return 'is missing';
  try {
    return identifyImage(bytes);
  } catch (error) {
    if (error instanceof Refusal) return 'could not be read';
    throw error;
  }
}

/** Reads only the file's head, for the Library. */
export function readProjectRecord(bytes: Bytes): Project {
  const root = runToEnd(parseProjectPrim(bytes, true));
  return validated(projectSchema, studioDataOf(root), root.path);
}

export async function readUsda(
  bytes: Bytes,
  readTexture: TextureReader,
  control: TaskControl = {},
): Promise<ReadResult> {
  const root = await runInSlices(parseProjectPrim(bytes, false), controlPart(control, 0, 0.9));
  const images = new Map<string, EncodedImage>();
  const notices: string[] = [];
  for (const path of texturePathsOf(root)) {
    const texture = await loadTexture(path, readTexture);
    if (typeof texture !== 'string') images.set(path, texture);
    else notices.push(`The texture ${path} ${texture}, so it was left out.`);
  }
  const reading = readDocument(root, asset => (asset && images.get(asset.path)) ?? null);
  const checked = checkReferences(await runInSlices(reading, controlPart(control, 0.9, 1)));
  return { doc: checked.doc, notices: [...notices, ...checked.notices] };
}
