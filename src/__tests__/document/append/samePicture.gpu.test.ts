import { MemoryFiles } from '@/__tests__/support/memoryFiles';
import { jobOf, radianceOf } from '@/__tests__/support/tracerScenes';
import { appendDocument, IN_PLACE } from '@/document/append/append';
import { createEmptyDocument } from '@/document/create';
import { ownMaterial, putMaterial } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import { createProject } from '@/document/newProject';
import { releaseDevice } from '@/gpu/device';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { splitIntoTiles } from '@/utils/tiles';

afterAll(releaseDevice);

async function pictureOf(doc) {
  const scene = evaluate(doc, 0);
  const job = jobOf(
    { ...scene, activeCamera: scene.cameras[0] },
    { width: 24, height: 24, samplesTarget: 4 },
  );
  return (await radianceOf(job)).data;
}

const largestDifference = (a, b) => Math.max(...a.map((value, at) => Math.abs(value - b[at])));

test('a painted, lit project renders the same once appended, reloaded and its source deleted', async () => {
  const project = createProject('Painted');
  const { doc: plain, material } = ownMaterial(
    project,
    evaluate(project, 0).instances[0].nodeId,
    0,
  );
  const data = new Uint8Array(128 * 128 * 4).map(
    (_, at) => [at >> 8, (at >> 1) & 255, 30, 255][at % 4],
  );
  const color = splitIntoTiles({ width: 128, height: 128, data });
  const source = putMaterial(plain, { ...material, maps: { ...material.maps, color } });
  const empty = { ...createEmptyDocument('Empty'), environment: source.environment };

  const store = createFileProjectStore(new MemoryFiles(), nodeImages);
  await store.save(source);
  await store.save(appendDocument(empty, (await store.load(source.project.id)).doc, IN_PLACE).doc);
  await store.delete(source.project.id);
  const appended = (await store.load(empty.project.id)).doc;

  const original = await pictureOf(source);
  expect(largestDifference(await pictureOf(appended), original)).toBeLessThan(1e-4);
  expect(largestDifference(await pictureOf(plain), original)).toBeGreaterThan(0.1);
}, 120_000);
