import { createHash } from 'node:crypto';
import type { FileSystem } from '@/services/files/fileSystem';
import { isAtOrBelow, namesInFolder } from '@/services/files/paths';
import type { Bytes } from '@/types/image';

/** A file system in memory that refuses a move onto an existing file, as iOS does. */
export class MemoryFiles implements FileSystem {
  /** Asked before each write, move or removal. True makes it fail; a write is left half done. */
  shouldFail: (path: string) => boolean = () => false;

  constructor(readonly contents = new Map<string, Bytes>()) {}

  async read(path: string) {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes.slice();
  }

  async write(path: string, chunks: Iterable<Bytes>) {
    const bytes = new Uint8Array(Buffer.concat([...chunks]));
    this.contents.set(path, bytes.slice(0, bytes.length >> 1));
    this.mayFail(path);
    this.contents.set(path, bytes);
  }

  async move(from: string, to: string) {
    this.mayFail(to);
    if (this.contents.has(to)) throw new Error(`EEXIST: ${to}`);
    this.contents.set(to, await this.read(from));
    this.contents.delete(from);
  }

  async remove(top: string) {
    this.mayFail(top);
    this.pathsUnder(top).forEach(path => this.contents.delete(path));
  }

  async exists(top: string) {
    return this.pathsUnder(top).length > 0;
  }

  async list(folder: string) {
    return namesInFolder(this.contents.keys(), folder);
  }

  async sha256(path: string) {
    return createHash('sha256')
      .update(await this.read(path))
      .digest('hex');
  }

  async imageUri(path: string) {
    return `memory:${path}`;
  }

  private pathsUnder(top: string) {
    return [...this.contents.keys()].filter(path => isAtOrBelow(path, top));
  }

  private mayFail(path: string) {
    if (this.shouldFail(path)) throw new Error('No space left on device');
  }
}
