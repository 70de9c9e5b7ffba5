import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { describeWithShared, sharedPath } from '@/__tests__/support/sharedFiles';

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'studio-cli-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const studio = (...args: string[]) =>
  spawnSync(resolve(__dirname, '../../../bin/studio'), args, { cwd: folder, encoding: 'utf8' });
const printed = (...args: string[]) => JSON.parse(studio(...args).stdout);
const sorted = (info: { nodes: { id: string }[] }) => ({
  ...info,
  nodes: [...info.nodes].sort((a, b) => a.id.localeCompare(b.id)),
});

test('new writes a cube, a camera and a light, which info reads', () => {
  const made = printed('new', 'box.usda', '--fps', '30');
  expect(made).toMatchObject({
    fps: 30,
    polygons: 6,
    triangles: 12,
    size: [1, 1, 1],
    closed: true,
  });
  expect(made.volume).toBeCloseTo(1);
  expect(made.nodes.map((node: { kind: string }) => node.kind)).toEqual([
    'mesh',
    'camera',
    'light',
  ]);
  expect(printed('info', 'box.usda')).toEqual(made);
  expect(readdirSync(folder)).toEqual(['box.usda']);
});

test('append copies a project into itself, under a new group and with fresh ids', () => {
  const before = printed('new', 'box.usda');
  const after = printed('append', 'box.usda', 'box.usda', 'box.usda');
  expect(after).toMatchObject({
    polygons: 12,
    size: [1, 1, 1],
    activeCameraId: before.activeCameraId,
  });
  const nodes: { id: string; parentId: string | null }[] = after.nodes;
  expect(new Set(nodes.map(node => node.id)).size).toBe(7);
  const roots = nodes.filter(node => node.parentId === null);
  expect(roots).toMatchObject([...before.nodes, { kind: 'group', name: 'box' }]);
  expect(nodes.filter(node => node.parentId === roots[3].id)).toHaveLength(3);
  expect(sorted(printed('info', 'box.usda'))).toEqual(sorted(after));
});

test.each([
  ['append bad.glb bad.glb out.usda', 'Could not read file'],
  ['append bad.glb out.usda', 'Usage: studio append'],
  ['convert bad.glb out.usda', 'Could not read file'],
  ['new out.usda --fps 25', 'frame rate'],
  ['new folder.usda', 'is a folder'],
  ['new out.obj', 'must be a .usda'],
])('%s fails and writes nothing', (line, message) => {
  writeFileSync(join(folder, 'bad.glb'), 'not a model');
  mkdirSync(join(folder, 'folder.usda'));
  const run = studio(...line.split(' '));
  expect(run).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
  expect(readdirSync(folder).sort()).toEqual(['bad.glb', 'folder.usda']);
});

describeWithShared('convert', () => {
  test('keeps a textured model whole', () => {
    const read = printed('convert', sharedPath('samples/glb/CesiumMilkTruck.glb'), 'truck.usda');
    expect(read).toMatchObject({ triangles: 3624, textures: 1 });
    expect(sorted(printed('info', 'truck.usda'))).toMatchObject({
      ...sorted(read),
      volume: expect.closeTo(read.volume),
    });
  });
});
