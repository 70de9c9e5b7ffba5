import { createStore, delMany, get, keys, promisifyRequest, set } from 'idb-keyval';
import type { Bytes } from '@/types/image';
import type { FileSystem } from './fileSystem';
import { isAtOrBelow, namesInFolder } from './paths';

const store = createStore('studio3d', 'files');
const objectUrls = new Map<string, string>();

const allPaths = (): Promise<string[]> => keys<string>(store);
const missing = (path: string): Error => new Error(`There is no file ${path}.`);

function forgetUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

async function read(path: string): Promise<Bytes> {
  const contents = await get<ArrayBuffer>(path, store);
  if (!contents) throw missing(path);
  return new Uint8Array(contents);
}

/** Each file is one IndexedDB record under its whole path. */
export const browserFiles: FileSystem = {
  read,

  async write(path, chunks) {
    await set(path, await new Blob(Array.from(chunks)).arrayBuffer(), store);
    forgetUrl(path);
  },

  async move(from, to) {
    const contents = await read(from);
    await store('readwrite', files => {
      files.put(contents.buffer, to);
      files.delete(from);
      return promisifyRequest(files.transaction);
    });
    [from, to].forEach(forgetUrl);
  },

  async remove(top) {
    const paths = (await allPaths()).filter(path => isAtOrBelow(path, top));
    if (paths.length > 0) await delMany(paths, store);
    paths.forEach(forgetUrl);
  },

  exists: async top => (await allPaths()).some(path => isAtOrBelow(path, top)),
  list: async folder => namesInFolder(await allPaths(), folder),

  async sha256(path) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await read(path)));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
  },

  async imageUri(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([await read(path)]));
    objectUrls.set(path, url);
    return url;
  },
};
