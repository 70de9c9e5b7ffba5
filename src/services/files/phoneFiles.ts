import RNFS from 'react-native-fs';
import { runInSlices } from '@/utils/task';
import { decodeBase64, encodeBase64Pieces } from './base64';
import type { FileSystem } from './fileSystem';
import { folderOf } from './paths';

// Made afresh each time, never stored: iOS moves the documents folder when the app is updated.
const absolute = (path: string): string => `${RNFS.DocumentDirectoryPath}/${path}`;
const exists = (path: string): Promise<boolean> => RNFS.exists(absolute(path));

export const phoneFiles: FileSystem = {
  // Not the ranged `read`: its iOS method declares its numbers as `NSInteger *`, which React
  // Native's module interop cannot be relied on to pass.
  read: async path => runInSlices(decodeBase64(await RNFS.readFile(absolute(path), 'base64'))),

  async write(path, chunks) {
    await RNFS.mkdir(absolute(folderOf(path)));
    // On Android 10 and later, writing over a file may leave its old tail.
    await phoneFiles.remove(path);
    await RNFS.writeFile(absolute(path), '', 'base64');
    for (const piece of encodeBase64Pieces(chunks)) {
      await RNFS.appendFile(absolute(path), piece, 'base64');
    }
  },

  move: (from, to) => RNFS.moveFile(absolute(from), absolute(to)),

  async remove(path) {
    if (await exists(path)) await RNFS.unlink(absolute(path));
  },

  exists,
  list: async folder => ((await exists(folder)) ? RNFS.readdir(absolute(folder)) : []),
  sha256: path => RNFS.hash(absolute(path), 'sha256'),
  imageUri: async path => `file://${encodeURI(absolute(path))}`,
};
