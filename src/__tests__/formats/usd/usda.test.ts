import * as fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { wholeDocument } from '@/__tests__/support/wholeDocument';
import { createEmptyDocument, createGroupNode, createMeshNode } from '@/document/create';
import { addNode } from '@/document/edit';
import type { StudioDocument } from '@/document/model';
import { imagesOf } from '@/document/references';
import { readUsda } from '@/formats/usd/readUsda';
import { writeUsda } from '@/formats/usd/writeUsda';
import { meshFromPolygons } from '@/mesh/mesh';
import { createNodeFiles } from '@/services/files/nodeFiles.node';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createDocumentFiles } from '@/services/projects/documentFiles';
import type { EncodedImage } from '@/types/image';
import { UnreadableFile } from '@/utils/errors';
import { runToEnd } from '@/utils/task';

let whole: StudioDocument;
beforeAll(async () => {
  whole = await wholeDocument();
});

const chunksOf = (doc: StudioDocument) =>
  runToEnd(writeUsda(doc, image => `textures/${imagesOf(doc).indexOf(image)}`));
const textOf = (doc: StudioDocument) => Buffer.concat(chunksOf(doc)).toString();
const wholeTexture = async (path: string) =>
  (imagesOf(whole)[Number(path.split('/')[1])] as EncodedImage).bytes;
const read = (text: string, readTexture = wholeTexture) =>
  readUsda(new TextEncoder().encode(text), readTexture);
const withMesh = (positions: number[]) =>
  addNode(createEmptyDocument('A'), createMeshNode('B', meshFromPolygons(positions, [[0, 1, 2]])));

function nested(depth: number) {
  let doc = createEmptyDocument('Deep');
  for (let level = 0, parentId: string | null = null; level < depth; level++) {
    const node = createMeshNode('Level', meshFromPolygons([], []), { parentId });
    doc = addNode(doc, node);
    parentId = node.id;
  }
  return doc;
}

test('the whole data model loads back equal', async () => {
  expect(await read(textOf(whole))).toEqual({ doc: whole, notices: [] });
});

test('shared meshes and images are stored once and stay shared', async () => {
  const text = textOf(whole);
  const { doc } = await read(text);
  const meshes = [...doc.nodes.values()].flatMap(node => (node.kind === 'mesh' ? [node.mesh] : []));
  expect([meshes.length, new Set(meshes).size]).toEqual([5, 3]);
  expect(text.match(/point3f\[\] points/g)).toHaveLength(3);
  expect(imagesOf(doc)).toHaveLength(4);
});

test('any name survives', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'"\'\\\n\r\0@#]}\ufeff😀', '\ud83d', '\ude00', '\\x41', '__proto__'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const survives = async (name: string) => {
    const doc = addNode(createEmptyDocument(name), createGroupNode(name));
    expect((await read(textOf(doc))).doc).toEqual(doc);
  };
  await fc.assert(fc.asyncProperty(fc.string({ unit }), survives), { seed: 1, numRuns: 200 });
});

test('a repeated UV is written once, and UVs load back with or without indices', async () => {
  const uvs = [0, 0, 1, 0, 1, 1, -0, 0, 1, 1, 1, 0];
  const mesh = meshFromPolygons(
    new Float32Array(12),
    [
      [0, 1, 2],
      [0, 2, 3],
    ],
    uvs,
  );
  const doc = addNode(createEmptyDocument('A'), createMeshNode('B', mesh));
  const text = textOf(doc);
  expect(text).toContain('primvars:st = [(0, 0), (1, 0), (1, 1), (-0, 0)]');
  expect(text).toContain('primvars:st:indices = [0, 1, 2, 3, 2, 1]\n');
  expect(textOf(doc)).toBe(text);
  expect((await read(text)).doc).toEqual(doc);
  const plain = text.replace('(-0, 0)', '(-0, 0), (1, 1), (1, 0)').replace(/.*st:indices.*/, '');
  expect((await read(plain)).doc).toEqual(doc);
  await expect(read(text.replace('3, 2, 1]', '4, 2, 1]'))).rejects.toThrow('primvars:st:indices');
});

test('an unchanged mesh is not printed again', () => {
  const doc = withMesh([0, 0, 0, 7, 0, 0, 0, 7, 0]);
  const points = (of: StudioDocument) =>
    chunksOf(of).find(chunk => Buffer.from(chunk).includes('(7, 0, 0)'));
  expect(points(doc)).toBe(points(addNode(doc, createGroupNode('Added'))));
});

test('what could not be reopened is not written', async () => {
  expect(() => textOf(withMesh([0, 0, NaN, 1, 0, 0, 0, 1, 0]))).toThrow('not finite');
  expect(() => textOf(nested(201))).toThrow('nested');
  expect((await read(textOf(nested(200)))).doc.nodes.size).toBe(200);
});

test.each([
  ['studioFormatVersion = 1', 'studioFormatVersion = 2', 'newer version'],
  ['studioFormatVersion', 'other', 'not a project from this app'],
  ['#usda', 'glTF', 'not USD text'],
  ['faceVertexIndices = [0,', 'faceVertexIndices = [5,', 'faceVertexIndices'],
  ['faceVertexCounts = [4,', 'faceVertexCounts = [5,', 'faceVertexCounts'],
  ['points = [(0,', 'points = [(nan,', 'not a finite'],
  ['studio:fps = 60', 'studio:fps = 61', '"fps" of /Project'],
  ['studio:value = true', 'studio:value = 1 double studio:value = 1', '"value"'],
  ['references = </Project', 'references = </Other', 'is missing'],
])('changing %s to %s is refused', async (from, to, cause) => {
  await expect(read(textOf(whole).replace(from, to))).rejects.toThrow(
    new RegExp(`^Could not read file: .*${cause}`),
  );
});

test('a file cut short anywhere is refused, and a damaged one never crashes the reader', async () => {
  const text = textOf(whole).trimEnd();
  const cut = async (at: number, junk: string) => {
    await expect(read(text.slice(0, at))).rejects.toBeInstanceOf(UnreadableFile);
    const damaged = text.slice(0, at) + junk + text.slice(at + 1);
    const outcome = await read(damaged, async () => new Uint8Array()).catch(error => error);
    expect(outcome instanceof UnreadableFile || 'doc' in outcome).toBe(true);
  };
  const junk = fc.constantFrom(...'"([{}])@<#9-=:', '');
  await fc.assert(fc.asyncProperty(fc.nat(text.length - 1), junk, cut), { seed: 1, numRuns: 150 });
});

test.each(['../other/a.png', '/a.png', 'textures/../../a.png', 'C:\\a.png', 'file:///a.png'])(
  'the texture path %s is never read',
  async path => {
    const readTexture = jest.fn(wholeTexture);
    const text = textOf(whole).replaceAll('@./textures/0@', `@${path}@`);
    const { doc, notices } = await read(text, readTexture);
    expect(readTexture.mock.calls.flat().sort()).toEqual([1, 2, 3].map(at => `textures/${at}`));
    expect(doc.environment.image).toBeNull();
    expect(notices).toEqual([expect.stringContaining(path)]);
  },
);

const checker = process.env.USDCHECKER;
(checker ? test : test.skip)('a saved project passes usdchecker', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'studio-usd-'));
  try {
    await createDocumentFiles(createNodeFiles(folder), nodeImages).save('scene.usda', whole);
    const run = spawnSync(checker!, ['--strict', join(folder, 'scene.usda')], { encoding: 'utf8' });
    expect(run.stdout + run.stderr).toMatch('Success!');
    expect(run.status).toBe(0);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
