import { MAX_NAME_LENGTH } from '@/document/limits';
import { truncate } from '@/utils/names';

/** glTF's names are optional and of any length. */
export function usableName(name: string | undefined, fallback: string): string {
  return truncate(name?.trim() || fallback, MAX_NAME_LENGTH).trim();
}
