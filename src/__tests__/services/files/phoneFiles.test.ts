import { wholeDocument } from '@/__tests__/support/wholeDocument';
import type { FileSystem } from '@/services/files/fileSystem';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';

// Stands in for react-native-fs with its refusals: a missing file or folder, and an existing target.
jest.mock('react-native-fs', () => {
  const fs = require('node:fs');
  const { createHash } = require('node:crypto');
  const base64Only = (encoding: string) => {
    if (encoding !== 'base64') throw new Error('Only base64 is fast enough.');
    return encoding;
  };
  return {
    DocumentDirectoryPath: fs.mkdtempSync(`${require('node:os').tmpdir()}/studio files-`),
    exists: async (path: string) => fs.existsSync(path),
    mkdir: (path: string) => fs.promises.mkdir(path, { recursive: true }),
    readdir: (path: string) => fs.promises.readdir(path),
    unlink: (path: string) => fs.promises.rm(path, { recursive: true }),
    readFile: (path: string, as: string) => fs.promises.readFile(path, base64Only(as)),
    writeFile: (path: string, text: string, as: string) =>
      fs.promises.writeFile(path, text, base64Only(as)),
    appendFile: (path: string, text: string, as: string) =>
      fs.promises.appendFile(path, text, base64Only(as)),
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    moveFile: async (from: string, to: string) => {
      if (fs.existsSync(to)) throw new Error('An item with the same name already exists.');
      fs.renameSync(from, to);
    },
  };
});

// Required here, as this project's transform does not lift jest.mock above the imports.
const phoneFiles: FileSystem = require('@/services/files/phoneFiles').phoneFiles;

afterAll(() => phoneFiles.remove(''));

test.each([0, 1, 2, 3, 1_300_001])('%i bytes in uneven chunks read back the same', async size => {
  const bytes = new Uint8Array(size).map((_, at) => at * 7 + (at >> 11));
  await phoneFiles.write('a/b/data', [bytes.slice(0, 1), new Uint8Array(), bytes.slice(1)]);
  expect(Buffer.from(await phoneFiles.read('a/b/data')).equals(bytes)).toBe(true);
});

test('the project store saves over a project, lists it and deletes it', async () => {
  const store = createFileProjectStore(phoneFiles, nodeImages);
  const doc = await wholeDocument();
  expect(await store.list()).toEqual([]);
  await store.save(doc);
  await store.save(doc);
  await store.saveThumbnail(doc.project.id, Uint8Array.of(1));
  expect((await store.load(doc.project.id)).doc).toEqual(doc);
  expect((await store.list())[0].thumbnailUri).toMatch(/^file:\/\/\/.*studio%20files.*\.png$/);
  await store.delete(doc.project.id);
  expect(await store.list()).toEqual([]);
});
