import { readFile, writeFile } from 'node:fs/promises';
import { BLACK_SKY } from '@/document/create';
import { evaluate } from '@/document/evaluate';
import type { Environment } from '@/document/model';
import { stageModel } from '@/document/newProject';
import type { EvaluatedScene } from '@/document/scene';
import { encodeExr } from '@/formats/exr';
import { identifyImage } from '@/formats/image';
import { releaseDevice } from '@/gpu/device';
import { brightnessOf, emittedBy } from '@/gpu/tracer/packMaterials';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createGpuRenderer } from '@/services/renderer/gpuRenderer';
import type { Renderer, RenderJob, Traversal } from '@/services/renderer/renderer';
import { renderToEnd } from '@/services/renderer/renderToEnd';
import { messageOf, UnreadableFile } from '@/utils/errors';
import { installDawn } from './dawn';
import { readDocument } from './documents';
import { parseRenderOptions, type RenderOptions } from './renderOptions';

export interface RenderReport {
  readonly samples: number;
  readonly traversal: Traversal;
  readonly firstSampleSeconds: number;
  readonly secondsPerSample: number;
}

async function readEnvironment(path: string): Promise<Environment> {
  const bytes = await readFile(path).catch(error => {
    throw new UnreadableFile(messageOf(error));
  });
  return { ...BLACK_SKY, image: identifyImage(new Uint8Array(bytes)) };
}

function isLit({ lights, instances, environment }: EvaluatedScene): boolean {
  return (
    lights.length > 0 ||
    environment.image !== null ||
    brightnessOf(environment.color) > 0 ||
    instances.some(({ materials }) => materials.some(one => brightnessOf(emittedBy(one)) > 0))
  );
}

/** The file as it is, but for a sun and a sky if nothing at all would light it. */
async function readScene(options: RenderOptions): Promise<EvaluatedScene> {
  const read = await readDocument(options.input);
  read.notices.forEach(notice => console.error(notice));
  const doc = options.environment
    ? { ...read.doc, environment: await readEnvironment(options.environment) }
    : read.doc;
  const frame = options.frame ?? doc.project.frameStart;
  const scene = evaluate(doc, frame);
  if (isLit(scene)) return scene;
  // Without a camera of its own, the renderer frames the model for the image's shape.
  return { ...evaluate(stageModel(doc), frame), activeCamera: scene.activeCamera };
}

async function timeRender(
  renderer: Renderer,
  job: RenderJob,
  began: number,
): Promise<RenderReport> {
  let traversal: Traversal = 'software';
  let started = began;
  let firstSample = began;
  await renderToEnd(renderer, job, event => {
    if (event.type === 'started') {
      traversal = event.traversal;
      started = performance.now();
      event.notices.forEach(notice => console.error(notice));
    } else if (event.type === 'sample') {
      if (event.samplesDone === 1) firstSample = performance.now();
      process.stderr.write(`\rSample ${event.samplesDone} of ${job.samplesTarget}`);
    }
  });
  process.stderr.write('\n');
  const later = job.samplesTarget - 1;
  const perSample = later > 0 ? (performance.now() - firstSample) / later : firstSample - started;
  return {
    samples: job.samplesTarget,
    traversal,
    firstSampleSeconds: (firstSample - began) / 1000,
    secondsPerSample: perSample / 1000,
  };
}

export async function renderCommand(args: string[]): Promise<RenderReport> {
  const options = parseRenderOptions(args);
  const { width, height, transparent, samples } = options;
  await installDawn();
  const began = performance.now();
  const scene = await readScene(options);
  const renderer = createGpuRenderer(nodeImages);
  try {
    const job: RenderJob = {
      scene,
      mode: 'path',
      width,
      height,
      transparent,
      samplesTarget: samples,
    };
    const report = await timeRender(renderer, job, began);
    const bytes =
      options.format === 'exr'
        ? encodeExr(await renderer.readRadiance())
        : await nodeImages.encodePng(await renderer.readDisplayImage());
    await writeFile(options.output, bytes);
    return report;
  } finally {
    renderer.release();
    await releaseDevice();
  }
}
