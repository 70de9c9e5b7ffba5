import type { Bytes } from '@/types/image';
import { newId } from '@/utils/ids';
import type { FileSystem } from './fileSystem';

const incomingPath = (path: string): string => `${path}.incoming`;
const asidePath = (path: string): string => `${path}.aside`;

/** For tidying up, whose failure loses nothing and must not hide the outcome of the real work. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}

/** Undoes a replacement that was cut short. Call it before reading a file that gets replaced. */
export async function recoverFile(files: FileSystem, path: string): Promise<void> {
  if (!(await files.exists(path)) && (await files.exists(asidePath(path)))) {
    await files.move(asidePath(path), path);
  }
}

/** Clears what a replacement that was cut short left beside the file. */
export async function removeLeftovers(files: FileSystem, path: string): Promise<void> {
  await recoverFile(files, path);
  for (const leftover of [incomingPath(path), asidePath(path)]) {
    if (await files.exists(leftover)) await files.remove(leftover);
  }
}

/** All or nothing. iOS refuses a move onto a file, so the old one steps aside first. */
export async function replaceFile(
  files: FileSystem,
  path: string,
  chunks: Iterable<Bytes>,
): Promise<void> {
  await recoverFile(files, path);
  try {
    await files.write(incomingPath(path), chunks);
    await files.remove(asidePath(path));
    if (await files.exists(path)) await files.move(path, asidePath(path));
    await files.move(incomingPath(path), path);
  } catch (error) {
    await bestEffort(recoverFile(files, path));
    await bestEffort(files.remove(incomingPath(path)));
    throw error;
  }
  await bestEffort(files.remove(asidePath(path)));
}

/** Gives the file's name in the folder: its hash, which the host computes from the written file. */
export async function writeByContent(
  files: FileSystem,
  folder: string,
  bytes: Bytes,
  extension: string,
): Promise<string> {
  const incoming = incomingPath(`${folder}/${newId()}`);
  try {
    await files.write(incoming, [bytes]);
    const hash = await files.sha256(incoming);
    const name = `${hash}.${extension}`;
    const path = `${folder}/${name}`;
    if (!(await files.exists(path)) || (await files.sha256(path)) !== hash) {
      await files.remove(path);
      await files.move(incoming, path);
    }
    return name;
  } finally {
    await bestEffort(files.remove(incoming));
  }
}

export async function removeAllBut(
  files: FileSystem,
  folder: string,
  kept: readonly string[],
): Promise<void> {
  for (const name of await files.list(folder)) {
    if (!kept.includes(name)) await files.remove(`${folder}/${name}`);
  }
}
