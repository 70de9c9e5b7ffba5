import { at, docOf, idsOf, near, withKeys, withProject } from '@/__tests__/support/documents';
import { wholeDocument } from '@/__tests__/support/wholeDocument';
import { appendDocument, IN_PLACE } from '@/document/append/append';
import { planAppend } from '@/document/append/plan';
import {
  createEmptyDocument,
  createGroupNode,
  createMaterial,
  createMeshNode,
  PLAIN_MATERIAL,
} from '@/document/create';
import { putMaterial } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import { createProject } from '@/document/newProject';
import { childrenOf } from '@/document/tree';
import { cubeMesh } from '@/modeling/primitives/cube';

const append = (destination, source, options = {}) =>
  appendDocument(destination, source, { ...IN_PLACE, ...options }).doc;
const rootNames = doc => childrenOf(doc, null).map(node => node.name);
const cubes = doc => evaluate(doc, 0).instances;

test('twice, into itself, there and back, and from a duplicate', () => {
  const [a, b] = ['A', 'B'].map(createProject);
  const twice = append(append(a, b), b);
  expect(rootNames(twice)).toEqual(['Cube', 'Camera', 'Sun', 'B', 'B (2)']);
  const results = [
    twice,
    append(a, a),
    append(a, append(b, a)),
    append(a, withProject(a, { id: 'copy' })),
  ];
  expect(results.map(doc => cubes(doc).length)).toEqual([3, 2, 3, 2]);
  expect(results.map(doc => new Set(idsOf(doc)).size)).toEqual([11, 7, 11, 7]);
});

test('an empty project gives an empty group, and an empty destination gains no camera or sky', async () => {
  const empty = createEmptyDocument('Empty');
  expect(rootNames(append(createProject('A'), empty, { placeBeside: true })).at(-1)).toBe('Empty');
  const filled = append(empty, await wholeDocument());
  expect(filled.project.activeCameraId).toBeNull();
  expect(filled.environment).toBe(empty.environment);
});

test('hierarchy, order, names, locked and hidden are kept', async () => {
  const source = await wholeDocument();
  const outline = (doc, id) =>
    childrenOf(doc, id).map(node => [node.name, node.locked, node.hidden, outline(doc, node.id)]);
  const { doc, groupId } = appendDocument(source, source, IN_PLACE);
  expect(outline(doc, groupId)).toEqual(outline(source, null));
  expect(childrenOf(doc, null).at(-1).id).toBe(groupId);
});

test('a shared material stays shared within each copy, and with nothing else', () => {
  const pair = [0, 1].map(() => createMeshNode('Cube', cubeMesh(), { materialIds: ['red'] }));
  const source = putMaterial(docOf(...pair), createMaterial({ id: 'red' }));
  const ids = cubes(append(append(source, source), source)).map(cube => cube.materials[0].id);
  expect(ids.map(id => ids.indexOf(id))).toEqual([0, 0, 2, 2, 4, 4]);
});

test('a dangling id never binds to the destination', () => {
  const destination = putMaterial(
    docOf(createMeshNode('Mine', cubeMesh(), { id: 'mine' })),
    createMaterial({ id: 'red' }),
  );
  const modifiers = [
    { id: 'wrap', type: 'shrinkwrap', enabled: true, params: { targetId: 'mine', offset: 0 } },
  ];
  const stray = createMeshNode('Stray', cubeMesh(), {
    parentId: 'mine',
    materialIds: ['red'],
    modifiers,
  });
  const source = withKeys(docOf(stray), 'mine', 'position', [0, [9, 9, 9]]);
  const { doc, groupId } = appendDocument(destination, source, IN_PLACE);
  expect(childrenOf(doc, groupId)).toMatchObject([
    { materialIds: [null], modifiers: [{ params: { targetId: null } }] },
  ]);
  expect(doc.keyframes.size).toBe(0);
});

test('the summary, the switches and their defaults', () => {
  const destination = createProject('A');
  const base = withProject(createProject('B'), { fps: 60 });
  const keys = [0, 9, 10, 600].map(frame => [frame, [1, 1, 1]]);
  const source = withKeys(base, cubes(base)[0].nodeId, 'scale', ...keys);
  const plan = planAppend(destination, source);
  expect(plan).toMatchObject({
    objects: 1,
    polygons: 6,
    lights: 1,
    cameras: 1,
    size: [1, 1, 1],
    animationSeconds: 10,
    retiming: { fromFps: 60, toFps: 24, mergedKeys: 1 },
    longerFrameEnd: 240,
    defaults: { placeBeside: true, hideSun: true, extendTimeline: true },
  });
  const doc = append(destination, source, plan.defaults);
  expect([...cubes(doc)[1].matrix.slice(12, 15)]).toEqual(near([1.1, 0, 0]));
  expect(evaluate(doc, 0).lights).toHaveLength(1);
  expect(doc.project.frameEnd).toBe(240);
  expect(append(destination, source, { extendTimeline: false }).project.frameEnd).toBe(120);

  const far = docOf(createMeshNode('Far', cubeMesh(), { transform: at([5, 0, 0]) }));
  expect(planAppend(destination, far).defaults).toMatchObject({
    placeBeside: false,
    hideSun: false,
  });
});

describe('budgets', () => {
  const heavy = (polygons: number) =>
    docOf(createMeshNode('Heavy', { ...cubeMesh(), polygonStarts: new Uint32Array(polygons + 1) }));
  const textured = (byte: number, side = 8192) => {
    const color = {
      kind: 'encoded',
      format: 'png',
      width: side,
      height: side,
      bytes: Uint8Array.of(byte),
    };
    return putMaterial(docOf(), createMaterial({ maps: { ...PLAIN_MATERIAL.maps, color } }));
  };

  test('polygons are allowed to 4 million', () => {
    const full = append(heavy(2e6), heavy(2e6));
    expect(() => append(full, heavy(1))).toThrow('4.1 million polygons');
    expect(() => planAppend(full, heavy(1))).toThrow('The limit is 4 million');
  });

  test('textures are allowed to 512 MB, and the same bytes count once', () => {
    const full = append(append(textured(1), textured(2)), textured(1));
    expect(() => append(full, textured(3, 512))).toThrow('513 MB');
  });

  test('the new group may not nest past what a file can hold', () => {
    const chain = Array.from({ length: 200 }, (_, n) =>
      createGroupNode('G', { id: `${n}`, parentId: n ? `${n - 1}` : null }),
    );
    expect(() => append(docOf(), docOf(...chain))).toThrow('nested more than 200');
    expect(append(docOf(), docOf(...chain.slice(0, 199))).nodes.size).toBe(200);
  });
});
