import * as v from 'valibot';
import type { FileSystem } from '@/services/files/fileSystem';
import type { Bytes } from '@/types/image';

export function jsonChunks(value: object): Bytes[] {
  return [new TextEncoder().encode(`${JSON.stringify(value, null, 2)}\n`)];
}

/** Null for a file that is missing or damaged. */
export async function readJson<Schema extends v.GenericSchema>(
  files: FileSystem,
  path: string,
  schema: Schema,
): Promise<v.InferOutput<Schema> | null> {
  try {
    return v.parse(schema, JSON.parse(new TextDecoder().decode(await files.read(path))));
  } catch {
    return null;
  }
}
