import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from './fileSystem';

export function createNodeFiles(root: string): FileSystem {
  const absolute = (path: string): string => resolve(root, path);
  return {
    async read(path) {
      // In one call and with no copy, which takes a fraction of the time on a large file.
      const { buffer, byteOffset, length } = readFileSync(absolute(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    async write(path, chunks) {
      await mkdir(dirname(absolute(path)), { recursive: true });
      await writeFile(absolute(path), chunks);
    },
    move: (from, to) => rename(absolute(from), absolute(to)),
    remove: path => rm(absolute(path), { recursive: true, force: true }),
    exists: async path => existsSync(absolute(path)),
    list: async folder => (existsSync(absolute(folder)) ? readdir(absolute(folder)) : []),
    async sha256(path) {
      const contents = await readFile(absolute(path));
      return createHash('sha256').update(contents).digest('hex');
    },
    imageUri: async path => pathToFileURL(absolute(path)).href,
  };
}
