import { MAX_FILE_BYTES } from '@/document/limits';
import { UnreadableFile } from '@/utils/errors';

export function refuseOversizedFile(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UnreadableFile(`it is larger than ${MAX_FILE_BYTES / 2 ** 20} MB.`);
  }
}
