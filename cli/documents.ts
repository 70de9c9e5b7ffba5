import { stat } from 'node:fs/promises';
import { basename, dirname, extname, parse } from 'node:path';
import { MAX_FILE_BYTES, MAX_NAME_LENGTH } from '@/document/limits';
import type { ReadResult, StudioDocument } from '@/document/model';
import { readGlb } from '@/formats/gltf/readGlb';
import { createNodeFiles } from '@/services/files/nodeFiles.node';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createDocumentFiles, type DocumentFiles } from '@/services/projects/documentFiles';
import { Refusal, UnreadableFile } from '@/utils/errors';
import { truncate } from '@/utils/names';

const extensionOf = (path: string): string => extname(path).toLowerCase();
const statOrNull = (path: string) => stat(path).catch(() => null);
const documentsBeside = (path: string): DocumentFiles =>
  createDocumentFiles(createNodeFiles(dirname(path)), nodeImages);

export function projectNameFor(path: string): string {
  return truncate(parse(path).name, MAX_NAME_LENGTH);
}

/** The format goes by the extension. */
export async function readDocument(path: string): Promise<ReadResult> {
  const file = await statOrNull(path);
  if (!file?.isFile()) throw new UnreadableFile(`there is no file ${path}.`);
  switch (extensionOf(path)) {
    case '.usda':
      return documentsBeside(path).load(basename(path));
    case '.glb':
      if (file.size > MAX_FILE_BYTES) {
        throw new UnreadableFile(`it is larger than ${MAX_FILE_BYTES / 2 ** 20} MB.`);
      }
      return readGlb(await createNodeFiles('.').read(path), projectNameFor(path));
    default:
      throw new UnreadableFile('it is not a .glb or .usda file.');
  }
}

/** Textures go in a folder beside the file. Other files may share it, so none is removed. */
export async function writeDocument(path: string, doc: StudioDocument): Promise<void> {
  if (extensionOf(path) !== '.usda') throw new Refusal('The output must be a .usda file.');
  if ((await statOrNull(path))?.isDirectory()) throw new Refusal(`${path} is a folder.`);
  await documentsBeside(path).save(basename(path), doc);
}
