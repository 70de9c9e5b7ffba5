import * as fc from 'fast-check';
import { idsOf } from '@/__tests__/support/documents';
import { MemoryFiles } from '@/__tests__/support/memoryFiles';
import { randomDocument, randomTransform } from '@/__tests__/support/randomDocument';
import { wholeDocument } from '@/__tests__/support/wholeDocument';
import { appendDocument, IN_PLACE } from '@/document/append/append';
import { putNodes } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import type { StudioDocument } from '@/document/model';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { composeMatrix, IDENTITY_MATRIX, mat4 } from '@/utils/math';

const SECONDS = [0, 0.21, 0.59, 0.93, 2];

/** What is seen, without its ids: words that must match, and numbers that must be close. */
function seenAt(doc: StudioDocument, seconds: number, carrier = IDENTITY_MATRIX) {
  const { fps, frameStart } = doc.project;
  const { instances, lights, cameras } = evaluate(doc, frameStart + seconds * fps);
  const seen = (item, matrix, rest) => {
    const numbers = [...matrix, ...(item.mesh?.positions ?? [])];
    const words = JSON.stringify({ name: doc.nodes.get(item.nodeId).name, rest }, (key, value) => {
      if (key === 'id') return undefined;
      if (key === 'bytes') return value.join();
      return typeof value === 'number' ? numbers.push(value) && 0 : value;
    });
    return { words, numbers };
  };
  const carried = item => mat4.multiply(carrier, item.matrix);
  const sorted = materials =>
    materials.map(material =>
      Object.entries(material)
        .sort()
        .filter(([key]) => key !== 'id'),
    );
  return [
    instances.map(item => seen(item, carried(item), [sorted(item.materials), item.reference])),
    lights.map(item => seen(item, carried(item), Object.entries(item.light).sort())),
    cameras.map(item => seen(item, carried(item).slice(12), Object.entries(item.camera).sort())),
  ];
}

function expectSame(actual, expected) {
  expect(actual.map(item => item.words)).toEqual(expected.map(item => item.words));
  const [got, wanted] = [actual, expected].map(items => items.flatMap(item => item.numbers));
  expect(got).toHaveLength(wanted.length);
  const isClose = (value, at) => Math.abs(value - wanted[at]) <= 1e-4 * (1 + Math.abs(value));
  expect(got.filter((value, at) => !isClose(value, at))).toEqual([]);
}

test('the result is the destination plus the source, carried by its group, also once reloaded', async () => {
  const template = await wholeDocument();
  let instances = 0;
  const property = fc.asyncProperty(fc.gen(), async draw => {
    const [destination, source] = [0, 1].map(() => randomDocument(draw, template));
    const { doc: appended, groupId } = appendDocument(destination, source, IN_PLACE);

    const old = new Set([...idsOf(destination), ...idsOf(source)]);
    const fresh = new Set(idsOf(appended).filter(id => !old.has(id)));
    expect(fresh.size).toBe(idsOf(source).length + 1);
    const copied = [];
    for (const table of ['nodes', 'materials', 'keyframes']) {
      destination[table].forEach((item, id) => expect(appended[table].get(id)).toBe(item));
      copied.push(...[...appended[table].values()].filter(({ id }) => fresh.has(id)));
    }
    const text = JSON.stringify(copied, (_, value) => (ArrayBuffer.isView(value) ? 0 : value));
    expect([...old].filter(id => text.includes(id))).toEqual([]);
    expect({ ...appended.project, frameEnd: 0 }).toEqual({ ...destination.project, frameEnd: 0 });

    const transform = randomTransform(draw);
    const moved = putNodes(appended, { ...appended.nodes.get(groupId), transform });
    const files = new MemoryFiles();
    await createFileProjectStore(files, nodeImages).save(moved);
    const reloaded = await createFileProjectStore(files, nodeImages).load(moved.project.id);
    expect(reloaded.notices).toEqual([]);
    expect(idsOf(reloaded.doc).sort()).toEqual(idsOf(moved).sort());

    const carrier = composeMatrix(transform);
    for (const [doc, matrix] of [
      [appended, IDENTITY_MATRIX],
      [moved, carrier],
      [reloaded.doc, carrier],
    ]) {
      for (const seconds of SECONDS) {
        const before = seenAt(destination, seconds);
        const arrived = seenAt(source, seconds, matrix);
        seenAt(doc, seconds).forEach((items, kind) =>
          expectSame(items, [...before[kind], ...arrived[kind]]),
        );
        instances += arrived[0].length;
      }
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
  expect(instances).toBeGreaterThan(1000);
}, 60_000);
