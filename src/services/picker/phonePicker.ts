import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { decodeBase64 } from '@/services/files/base64';
import { folderOf } from '@/services/files/paths';
import type { Bytes } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { runInSlices } from '@/utils/task';
import type { FilePicker } from './filePicker';
import { refuseOversizedFile } from './fileSize';

export function isBackingOut(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** Reads through a copy in the cache, since a provider's own address may not be a file. */
async function readPicked(uri: string): Promise<Bytes> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new UnreadableFile(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    // Some providers give no size beforehand.
    refuseOversizedFile((await RNFS.stat(path)).size);
    return await runInSlices(decodeBase64(await RNFS.readFile(path, 'base64')));
  } finally {
    // The picker makes a folder for each copy. The system clears the cache if this cannot.
    await RNFS.unlink(folderOf(path)).catch(() => undefined);
  }
}

export const phonePicker: FilePicker = {
  async pick() {
    try {
      // No type filter: Android knows no MIME type for .glb or .hdr files.
      const [file] = await pick({ mode: 'import' });
      refuseOversizedFile(file.size ?? 0);
      return { name: file.name ?? 'Imported file', bytes: await readPicked(file.uri) };
    } catch (error) {
      if (isBackingOut(error)) return null;
      throw error;
    }
  },
};
