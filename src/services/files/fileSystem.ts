import type { Bytes } from '@/types/image';

/** Paths are relative to the app's documents folder, with forward slashes. */
export interface FileSystem {
  read(path: string): Promise<Bytes>;
  /** Makes the folders that it needs. */
  write(path: string, chunks: Iterable<Bytes>): Promise<void>;
  /** May refuse a target that exists, as iOS does. */
  move(from: string, to: string): Promise<void>;
  /** A file or a whole folder. One that is not there is no error. */
  remove(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** The names in a folder; none if it is not there. */
  list(folder: string): Promise<string[]>;
  /** Lower-case hexadecimal, computed natively. */
  sha256(path: string): Promise<string>;
  /** An address that an Image component can show. */
  imageUri(path: string): Promise<string>;
}
