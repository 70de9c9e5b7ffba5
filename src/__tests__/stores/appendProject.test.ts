import { withKeys } from '@/__tests__/support/documents';
import { MemoryFiles } from '@/__tests__/support/memoryFiles';
import { greyImage } from '@/__tests__/support/wholeDocument';
import { IN_PLACE } from '@/document/append/append';
import { createGroupNode, createMaterial, PLAIN_MATERIAL } from '@/document/create';
import { addNode, putMaterial } from '@/document/edit';
import { createProject } from '@/document/newProject';
import { imagesOf } from '@/document/references';
import { installServices } from '@/services/hostServices';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { appendToOpenProject, loadAppendSource } from '@/stores/appendProject';
import { flushSave, keepSaved } from '@/stores/autosave';
import { editor, useEditor } from '@/stores/editorStore';
import { Cancelled } from '@/utils/errors';

let files: MemoryFiles;
let projects;
let destination;
let source;
let stopSaving = () => {};

async function painted(name: string, ...levels: number[]) {
  const maps = await Promise.all(levels.map(greyImage));
  return maps.reduce(
    (doc, color) => putMaterial(doc, createMaterial({ maps: { ...PLAIN_MATERIAL.maps, color } })),
    createProject(name),
  );
}

async function close() {
  stopSaving();
  editor.close();
  await flushSave();
}

async function open() {
  await close();
  files = new MemoryFiles();
  projects = createFileProjectStore(files, nodeImages);
  installServices({ projects });
  await projects.save(destination);
  await projects.save(source);
  editor.open(destination);
  stopSaving = keepSaved(destination);
}

const folderOf = doc => `projects/${doc.project.id}`;
const scenePath = doc => `${folderOf(doc)}/scene.usda`;
const onDisk = async (store = projects) => (await store.load(destination.project.id)).doc;
const append = async (control?, from = source) =>
  appendToOpenProject((await loadAppendSource(from.project.id)).doc, IN_PLACE, control);

/** The destination's files, but for its Library record, which is rebuilt at need. */
const namesOn = (disk: MemoryFiles) =>
  [...disk.contents.keys()]
    .filter(path => path.startsWith(folderOf(destination)) && !path.endsWith('index.json'))
    .sort();

beforeEach(async () => {
  destination = await painted('Room', 1);
  const chair = await painted('Chair', 1, 2, 3);
  source = withKeys(chair, [...chair.materials.keys()][0], 'material.metallic', [0, 0], [300, 1]);
  await open();
});
afterEach(close);

test('it is one undo step, and redo brings back the same ids and textures', async () => {
  const groupId = await append();
  const appended = editor.committed();
  expect(useEditor.getState().selectedIds).toEqual([groupId]);
  expect((await onDisk()).project.frameEnd).toBe(300);

  editor.undo();
  await flushSave();
  expect(editor.committed()).toBe(destination);
  expect(useEditor.getState().canUndo).toBe(false);
  expect((await onDisk()).project.frameEnd).toBe(120);
  expect(await files.list(`${folderOf(destination)}/textures`)).toHaveLength(1);

  await projects.delete(source.project.id);
  editor.redo();
  await flushSave();
  expect({ ...(await onDisk()), project: appended.project }).toEqual(appended);
});

test('the same bytes are stored once, the source is untouched, and it can be deleted', async () => {
  const sourceFiles = () =>
    [...files.contents].filter(([path]) => path.startsWith(folderOf(source)));
  const before = sourceFiles();
  await append();
  await append();
  expect(sourceFiles()).toEqual(before);
  await projects.delete(source.project.id);
  expect(await files.list(`${folderOf(destination)}/textures`)).toHaveLength(3);
  const { doc, notices } = await projects.load(destination.project.id);
  expect([doc.materials.size, imagesOf(doc).length, notices]).toEqual([7, 3, []]);
});

test('a project appended into itself brings its unsaved edits', async () => {
  editor.commit(addNode(destination, createGroupNode('Unsaved')));
  await append({}, destination);
  expect([...(await onDisk()).nodes.values()].filter(n => n.name === 'Unsaved')).toHaveLength(2);
});

test.each([
  ['a failure', 'load', (step, failing) => step === failing],
  ['a kill', 'load', (step, failing) => step >= failing],
  ['a kill', 'list', (step, failing) => step >= failing],
])('%s at any write leaves all or nothing, and no strays after a %s', async (_, call, fails) => {
  const namesBefore = namesOn(files);
  await append();
  const namesAfter = namesOn(files);
  const outcomes = [];
  for (let failing = 0, steps = Infinity; failing < steps; failing++) {
    await open();
    let step = 0;
    files.shouldFail = () => fails(step++, failing);
    const error = await append().then(
      () => null,
      ({ message }) => message,
    );
    if (step <= failing) steps = step;
    outcomes.push(error);
    expect(useEditor.getState().canUndo).toBe(error === null);

    const disk = new MemoryFiles(new Map(files.contents));
    const restarted = createFileProjectStore(disk, nodeImages);
    await restarted[call](destination.project.id);
    expect(namesOn(disk)).toEqual(error ? namesBefore : namesAfter);
    const expected = error ? destination : editor.committed();
    expect({ ...(await onDisk(restarted)), project: expected.project }).toEqual(expected);
  }
  expect(new Set(outcomes)).toEqual(new Set(['No space left on device', null]));
  expect(outcomes.length).toBeGreaterThan(12);
});

test('a full disk gets back the space that the append took', async () => {
  const before = namesOn(files);
  let isFull = true;
  files.shouldFail = path => isFull && path.includes('scene.usda') && !(isFull = false);
  await expect(append()).rejects.toThrow('No space');
  expect(namesOn(files)).toEqual(before);
});

test('a cancel at any point leaves the destination as it was', async () => {
  const before = namesOn(files);
  let cancels = 0;
  for (; ; cancels++) {
    let checks = 0;
    const signal = {
      get aborted() {
        return checks++ >= cancels;
      },
    };
    const error = await append({ signal }).then(
      () => null,
      cause => cause,
    );
    if (!error) break;
    expect(error).toBeInstanceOf(Cancelled);
    expect(editor.committed()).toBe(destination);
    expect(namesOn(files)).toEqual(before);
    expect(await onDisk()).toEqual(destination);
  }
  expect(cancels).toBeGreaterThanOrEqual(5);
});

test('an edit made during the write wins, on disk too', async () => {
  const appending = appendToOpenProject(source, IN_PLACE);
  editor.commit(addNode(destination, createGroupNode('Meanwhile')));
  await expect(appending).rejects.toThrow('changed meanwhile');
  expect((await onDisk()).nodes).toEqual(editor.committed().nodes);
});

test.each([
  ['Could not read file', text => text.slice(0, text.length / 2)],
  ['newer version', text => text.replace(/studioFormatVersion = \d+/, 'studioFormatVersion = 99')],
])('a source is refused with “%s” and keeps its textures', async (cause, damage) => {
  const text = new TextDecoder().decode(await files.read(scenePath(source)));
  await files.write(scenePath(source), [new TextEncoder().encode(damage(text))]);
  const before = new Map(files.contents);
  await expect(append()).rejects.toThrow(cause);
  expect(editor.committed()).toBe(destination);
  expect(files.contents).toEqual(before);
});

test('a texture that the source lacks is listed, and not taken from the destination', async () => {
  const [shared] = await files.list(`${folderOf(destination)}/textures`);
  await files.remove(`${folderOf(source)}/textures/${shared}`);
  const { doc, notices } = await loadAppendSource(source.project.id);
  expect(notices).toEqual([expect.stringContaining('is missing')]);
  await appendToOpenProject(doc, IN_PLACE);
  expect([...(await onDisk()).materials.values()].filter(m => !m.maps.color)).toHaveLength(1);
});

test('a first save that was killed is cleared by the next list', async () => {
  await files.write('projects/unborn/scene.usda.incoming', [Uint8Array.of(1)]);
  expect(await projects.list()).toHaveLength(2);
  expect(await files.exists('projects/unborn')).toBe(false);
});
