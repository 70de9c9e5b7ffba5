import type { ReadResult, StudioDocument } from '@/document/model';
import { imagesOf } from '@/document/references';
import { readUsda } from '@/formats/usd/readUsda';
import { writeUsda } from '@/formats/usd/writeUsda';
import type { FileSystem } from '@/services/files/fileSystem';
import { folderOf } from '@/services/files/paths';
import { replaceFile, writeByContent } from '@/services/files/safeWrites';
import type { Bytes, ImageCodec, MapImage } from '@/types/image';
import { controlPart, runInSlices, throwIfCancelled, type TaskControl } from '@/utils/task';
import { joinTiles } from '@/utils/tiles';

export const TEXTURES = 'textures';

const CONTENT_NAME = new RegExp(`^${TEXTURES}/([0-9a-f]{64}\\.\\w+)$`);

export interface DocumentFiles {
  /** `onTexture` hears the path of each texture that the file names, readable or not. */
  load(
    path: string,
    control?: TaskControl,
    onTexture?: (path: string) => void,
  ): Promise<ReadResult>;
  /** Gives the names of the files in the textures folder that the saved document uses. */
  save(path: string, doc: StudioDocument, control?: TaskControl): Promise<string[]>;
}

/** A .usda file with its textures beside it. */
export function createDocumentFiles(files: FileSystem, codec: ImageCodec): DocumentFiles {
  // By a painted image, or an encoded one's bytes, so that neither is encoded or hashed twice.
  const textureNames = new WeakMap<object, string>();

  async function saveTexture(folder: string, image: MapImage): Promise<string> {
    const key = image.kind === 'tiled' ? image : image.bytes;
    const known = textureNames.get(key);
    if (known && (await files.exists(`${folder}/${known}`))) return known;
    const name =
      image.kind === 'tiled'
        ? await writeByContent(files, folder, await codec.encodePng(joinTiles(image)), 'png')
        : await writeByContent(files, folder, image.bytes, image.format);
    textureNames.set(key, name);
    return name;
  }

  async function readTexture(folder: string, path: string): Promise<Bytes | null> {
    if (!(await files.exists(folder + path))) return null;
    const bytes = await files.read(folder + path);
    const name = CONTENT_NAME.exec(path)?.[1];
    if (name) textureNames.set(bytes, name);
    return bytes;
  }

  return {
    async load(path, control, onTexture) {
      const read = (texture: string): Promise<Bytes | null> => {
        onTexture?.(texture);
        return readTexture(folderOf(path), texture);
      };
      return readUsda(await files.read(path), read, control);
    },

    async save(path, doc, control = {}) {
      const names = new Map<MapImage, string>();
      for (const image of imagesOf(doc)) {
        throwIfCancelled(control);
        names.set(image, await saveTexture(folderOf(path) + TEXTURES, image));
      }
      const writing = writeUsda(doc, image => `${TEXTURES}/${names.get(image)}`);
      const chunks = await runInSlices(writing, controlPart(control, 0, 0.9));
      throwIfCancelled(control);
      await replaceFile(files, path, chunks);
      return Array.from(names.values());
    },
  };
}
