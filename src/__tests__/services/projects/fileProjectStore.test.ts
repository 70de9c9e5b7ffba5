import { MemoryFiles } from '@/__tests__/support/memoryFiles';
import { greyImage, wholeDocument } from '@/__tests__/support/wholeDocument';
import { PLAIN_MATERIAL, createMaterial } from '@/document/create';
import { putMaterial } from '@/document/edit';
import type { StudioDocument } from '@/document/model';
import { createProject } from '@/document/newProject';
import { imagesOf } from '@/document/references';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { DEFAULT_PREFS, type ProjectStore } from '@/services/projects/projectStore';
import type { EncodedImage, MapImage } from '@/types/image';
import { Cancelled } from '@/utils/errors';
import { splitIntoTiles } from '@/utils/tiles';

function setUp(files = new MemoryFiles(), images = nodeImages) {
  return { files, store: createFileProjectStore(files, images) };
}

const pathIn = (doc: StudioDocument, name: string) => `projects/${doc.project.id}/${name}`;
const namesIn = async (store: ProjectStore) => (await store.list()).map(e => e.project.name);

function version(doc: StudioDocument, name: string, color: MapImage): StudioDocument {
  const material = createMaterial({ id: 'paint', maps: { ...PLAIN_MATERIAL.maps, color } });
  return putMaterial({ ...doc, project: { ...doc.project, name } }, material);
}

test('a project loads back equal after a restart', async () => {
  const { files, store } = setUp();
  const doc = await wholeDocument();
  await store.save(doc);
  expect(await setUp(files).store.load(doc.project.id)).toEqual({ doc, notices: [] });
});

test.each([
  ['one failure', (step: number, failing: number) => step === failing],
  ['a kill', (step: number, failing: number) => step >= failing],
])('%s at any step of a save leaves a whole version', async (_, fails) => {
  const base = createProject('Base');
  const before = version(base, 'Before', await greyImage(1));
  const after = version(base, 'After', await greyImage(2));
  let refusals = 0;
  for (let failing = 0, steps = Infinity; failing < steps; failing++) {
    const { files, store } = setUp();
    await store.save(before);
    let step = 0;
    files.shouldFail = () => fails(step++, failing);
    const expected = await store.save(after).then(
      () => after,
      () => before,
    );
    if (step <= failing) steps = step;
    if (expected === before) refusals++;

    files.shouldFail = () => false;
    const restarted = setUp(new MemoryFiles(new Map(files.contents))).store;
    expect(await namesIn(restarted)).toEqual([expected.project.name]);
    expect(await restarted.load(base.project.id)).toEqual({ doc: expected, notices: [] });

    await store.save(after);
    expect((await store.load(base.project.id)).doc).toEqual(after);
    expect(files.contents.size).toBe(3);
  }
  expect(refusals).toBeGreaterThanOrEqual(7);
});

test('a first save that fails or is cancelled leaves nothing', async () => {
  const { files, store } = setUp();
  const doc = await wholeDocument();
  await expect(store.save(doc, { signal: { aborted: true } })).rejects.toThrow(Cancelled);
  files.shouldFail = path => path.endsWith('scene.usda');
  await expect(store.save(doc)).rejects.toThrow('No space');
  expect(files.contents.size).toBe(0);
});

test('a painted map is encoded once, named by its hash, and comes back after an undo', async () => {
  const encodePng = jest.fn(nodeImages.encodePng);
  const { files, store } = setUp(new MemoryFiles(), { ...nodeImages, encodePng });
  const pixels = { width: 130, height: 2, data: new Uint8Array(130 * 8).map((_, at) => at) };
  const doc = version(createProject('A'), 'A', splitIntoTiles(pixels));
  await store.save(doc);
  await store.save({ ...doc });
  expect(encodePng).toHaveBeenCalledTimes(1);
  const [name] = await files.list(pathIn(doc, 'textures'));
  expect(name).toBe(`${await files.sha256(pathIn(doc, `textures/${name}`))}.png`);

  await store.save(version(doc, 'A', await greyImage(5)));
  expect(await files.list(pathIn(doc, 'textures'))).not.toContain(name);
  await store.save(doc);
  const [map] = imagesOf((await store.load(doc.project.id)).doc);
  expect(await nodeImages.decode(map as EncodedImage)).toEqual(pixels);
});

test('a missing texture is dropped and listed', async () => {
  const { files, store } = setUp();
  const doc = version(createProject('A'), 'A', await greyImage(1));
  await store.save(doc);
  await files.remove(pathIn(doc, 'textures'));
  const loaded = await store.load(doc.project.id);
  expect(imagesOf(loaded.doc)).toEqual([]);
  expect(loaded.notices).toEqual([expect.stringContaining('is missing')]);
});

test('the index is rebuilt, newest first, and a damaged project hides no other', async () => {
  const { files, store } = setUp();
  const docs = ['Old', 'New', 'Damaged'].map(createProject).map((doc, at) => ({
    ...doc,
    project: { ...doc.project, modifiedAt: `202${at}-01-01T00:00:00.000Z` },
  }));
  for (const doc of docs) {
    await store.save(doc);
    await files.remove(pathIn(doc, 'index.json'));
  }
  await files.write(pathIn(docs[2], 'scene.usda'), [Uint8Array.of(1, 2, 3)]);
  await files.write('projects/.DS_Store', []);
  expect(await namesIn(store)).toEqual(['Unreadable project', 'New', 'Old']);
  await expect(store.load(docs[2].project.id)).rejects.toThrow('Could not read file');
  await store.delete(docs[2].project.id);
  expect(await namesIn(store)).toEqual(['New', 'Old']);
});

test('rename, status and duplicate are saved in the projects themselves', async () => {
  const { store } = setUp();
  const doc = await wholeDocument();
  const { id } = doc.project;
  await store.save(doc);
  await store.saveThumbnail(id, (await greyImage(1)).bytes);
  await expect(store.update(id, { name: ' ' })).rejects.toThrow('Enter a name');
  await store.update(id, { name: ' Chair ', status: 'finished' });
  const copyId = await store.duplicate(id);
  await store.duplicate(id);
  await store.delete(id);
  expect((await namesIn(store)).sort()).toEqual(['Chair (2)', 'Chair (3)']);
  expect((await store.list())[0].thumbnailUri).toMatch(/\.png$/);
  const copy = (await store.load(copyId)).doc;
  expect(copy.project).toMatchObject({ id: copyId, status: 'finished' });
  expect(copy.materials).toEqual(doc.materials);
});

test('a new thumbnail has a new address and replaces the old one', async () => {
  const { files, store } = setUp();
  const doc = createProject('A');
  await store.save(doc);
  const addresses = new Set();
  for (const level of [1, 2]) {
    await store.saveThumbnail(doc.project.id, (await greyImage(level)).bytes);
    addresses.add((await store.list())[0].thumbnailUri);
  }
  expect(addresses.size).toBe(2);
  expect(await files.list(pathIn(doc, 'thumbnail'))).toHaveLength(1);
});

test('calls on one project take effect in order', async () => {
  const { files, store } = setUp();
  const doc = await wholeDocument();
  const { id } = doc.project;
  const calls = [store.save(doc), store.update(id, { name: 'Next' }), store.load(id)] as const;
  await Promise.all([store.delete(id), store.saveThumbnail(id, Uint8Array.of(1))]);
  expect((await Promise.all(calls))[2].doc.project.name).toBe('Next');
  expect(files.contents.size).toBe(0);
  await expect(store.delete('..')).rejects.toThrow('not a project id');
});

test('preferences persist, and a bad one falls back alone', async () => {
  const { files, store } = setUp();
  expect(await store.loadPrefs()).toEqual(DEFAULT_PREFS);
  await store.savePrefs({ ...DEFAULT_PREFS, units: 'cm' });
  await store.savePrefs({ ...DEFAULT_PREFS, units: 'mm', snapSize: -1 });
  expect(await setUp(files).store.loadPrefs()).toEqual({ ...DEFAULT_PREFS, units: 'mm' });
});
