import { readTexture } from '@/gpu/buffers';
import { acquireDevice, releaseDevice } from '@/gpu/device';
import { planMapLayers } from '@/gpu/tracer/mapLayers';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createGpuRenderer } from '@/services/renderer/gpuRenderer';
import type { RenderEvent } from '@/services/renderer/renderer';
import { renderToEnd } from '@/services/renderer/renderToEnd';
import { TILE_SIZE, type TiledImage } from '@/types/image';
import { srgbToLinear } from '@/utils/colour';
import {
  cameraAt,
  jobOf,
  lamp,
  meanOf,
  pixelAt,
  place,
  radianceOf,
  SQUARE,
  WHITE_SKY,
} from '../../support/tracerScenes';

const renderer = createGpuRenderer(nodeImages);
afterEach(() => renderer.release());
afterAll(releaseDevice);

const GREY = { baseColor: [0.5, 0.5, 0.5, 1] };
// The square fills the middle half of the image.
const CARD = {
  instances: [place(SQUARE, GREY)],
  environment: WHITE_SKY,
  activeCamera: cameraAt([0, 0, 2], [0, 0, -1], 24),
};
const closeTo = (values: number[]) => values.map(value => expect.closeTo(value, 2));

/** A painted map of 1024², with one colour above and another below. */
function painted(upper: number[], lower = upper): TiledImage {
  const [top, bottom] = [upper, lower].map(colour =>
    new Uint8Array(TILE_SIZE ** 2 * 4).map((_, at) => colour[at % 4] ?? 255),
  );
  const tiles = Array.from({ length: 64 }, (_, tile) => (tile < 32 ? top : bottom));
  return { kind: 'tiled', width: 1024, height: 1024, tiles };
}

test('a job starts, counts up from one sample to its target, and completes', async () => {
  const events: RenderEvent[] = [];
  await renderToEnd(renderer, jobOf(CARD, { samplesTarget: 37 }), event => {
    if (event.type !== 'preparing') events.push(event);
  });
  expect(events.slice(0, 2)).toEqual([
    { type: 'started', traversal: 'software', notices: [] },
    { type: 'sample', samplesDone: 1 },
  ]);
  expect(events.slice(-2)).toEqual([{ type: 'sample', samplesDone: 37 }, { type: 'complete' }]);
});

test('a transparent sky still lights the scene, and edges get straight alpha in the display image', async () => {
  await renderToEnd(renderer, jobOf(CARD, { transparent: true, width: 10, height: 10 }));
  const radiance = await renderer.readRadiance();
  expect(pixelAt(radiance, 0, 0)).toEqual([0, 0, 0, 0]);
  expect(pixelAt(radiance, 5, 5)).toEqual(closeTo([0.5, 0.5, 0.5, 1]));
  expect(pixelAt(radiance, 2, 5)).toEqual(closeTo([0.25, 0.25, 0.25, 0.5]));
  // PBR Neutral takes 0.5 to 0.46, which is 181 in sRGB.
  const display = await renderer.readDisplayImage();
  expect(pixelAt(display, 5, 5)).toEqual([181, 181, 181, 255]);
  expect(pixelAt(display, 2, 5).slice(0, 3)).toEqual([181, 181, 181]);
});

test('the preview fits the image into its target', async () => {
  await renderToEnd(renderer, jobOf(CARD));
  const device = await acquireDevice();
  const usage = GPUTextureUsage.RENDER_ATTACHMENT | GPUTextureUsage.COPY_SRC;
  const target = device.createTexture({ size: [64, 32], format: 'bgra8unorm', usage });
  renderer.drawPreview(target);
  const preview = await readTexture(device, target);
  expect(pixelAt(preview, 32, 16)).toEqual([181, 181, 181, 255]);
  expect(pixelAt(preview, 4, 16)[3]).toBe(0);
});

test('an image of several bands has no seam or gap', async () => {
  const job = jobOf({ environment: WHITE_SKY }, { width: 4099, height: 300, samplesTarget: 1 });
  await renderToEnd(renderer, job);
  expect(meanOf(await renderer.readRadiance())).toBe(1);
  expect(new Set((await renderer.readDisplayImage()).data).size).toBe(2);
});

test('reference objects and objects scaled to nothing are left out', async () => {
  const instances = [
    { ...place(SQUARE, GREY), reference: true },
    place(SQUARE, GREY, { scale: [0, 1, 1] }),
  ];
  expect(meanOf(await radianceOf(jobOf({ ...CARD, instances })))).toBeCloseTo(1, 5);
});

test('a sample that is not finite never spoils a pixel', async () => {
  const lights = [lamp('point', { intensity: Infinity }, [0, 0, 1])];
  const instances = [
    place(SQUARE, { emission: [NaN, Infinity, 1] }, { position: [0.5, 0, 0.1] }),
    place(SQUARE),
  ];
  const { data } = await radianceOf(jobOf({ ...CARD, instances, lights }));
  expect(data.every(Number.isFinite)).toBe(true);
});

test('ten objects each show their own four painted maps, the right way up', async () => {
  const instances = Array.from({ length: 10 }, (_, index) => {
    const maps = {
      color: painted([25 * index, 0, 0]),
      emission: painted([0, 250 - 20 * index, 0], [0, 0, 0]),
      // Every other one is a mirror, which shows the sky in its own colour without the sun.
      metallic: painted([0, 0, index % 2 ? 255 : 0]),
      roughness: painted([255, 0, 255]),
    };
    const material = { maps, metallic: 1, roughness: 1, emission: [1, 1, 1] };
    return place(SQUARE, material, { position: [index - 4.5, 0, 0] });
  });
  const lights = [
    lamp('directional', { intensity: 2 * Math.PI }, [0, 0, 0], [0, -Math.sqrt(3), -1]),
  ];
  const scene = {
    instances,
    lights,
    environment: WHITE_SKY,
    activeCamera: cameraAt([0, 0, 20], [0, 0, -1], 480),
  };
  const image = await radianceOf(jobOf(scene, { width: 40, height: 4, samplesTarget: 16 }));
  instances.forEach((_, index) => {
    const red = srgbToLinear((25 * index) / 255) * (index % 2 ? 1 : 2);
    const green = srgbToLinear((250 - 20 * index) / 255);
    expect(pixelAt(image, 4 * index + 1, 1).slice(0, 2)).toEqual(
      [red, green].map(value => expect.closeTo(value, 1)),
    );
    expect(pixelAt(image, 4 * index + 1, 2)[1]).toBeLessThan(0.01);
  });
});

test('maps are scaled down only past the memory budget', () => {
  const maps = (count: number) => new Array(count).fill(painted([0, 0, 0]));
  expect(planMapLayers(maps(64))).toMatchObject({ width: 1024, scaledDown: false });
  expect(planMapLayers(maps(65))).toMatchObject({ width: 512, scaledDown: true });
});

test('Stop keeps the image so far', async () => {
  const types: string[] = [];
  await renderToEnd(renderer, jobOf(CARD, { samplesTarget: 4096 }), event => {
    types.push(event.type);
    if (event.type === 'sample') renderer.stop();
  });
  expect(pixelAt(await renderer.readRadiance(), 4, 4)).toEqual(closeTo([0.5, 0.5, 0.5, 1]));
  expect(types.slice(-3)).toEqual(['started', 'sample', 'stopped']);
});

test('a pause sends the GPU nothing, and the render resumes to the same image', async () => {
  const job = jobOf(CARD, { width: 9, height: 9, samplesTarget: 32 });
  const unbroken = await radianceOf(job);
  const submit = jest.spyOn((await acquireDevice()).queue, 'submit');
  let finished: Promise<void>;
  await new Promise<void>(paused => {
    finished = renderToEnd(renderer, job, event => {
      if (event.type !== 'sample' || event.samplesDone !== 2) return;
      renderer.pause();
      paused();
    });
  });
  submit.mockClear();
  await new Promise(resolve => setTimeout(resolve, 150));
  expect(submit).not.toHaveBeenCalled();
  renderer.resume();
  await finished;
  expect(submit).toHaveBeenCalled();
  submit.mockRestore();
  expect(Array.from((await renderer.readRadiance()).data)).toEqual(
    closeTo(Array.from(unbroken.data)),
  );
});

test('a lost device fails the job, and the next render works', async () => {
  const device = await acquireDevice();
  const doomed = renderToEnd(renderer, jobOf(CARD, { samplesTarget: 4096 }), event => {
    if (event.type === 'sample') device.destroy();
  });
  await expect(doomed).rejects.toThrow('The graphics processor was reset');
  await expect(renderer.readRadiance()).rejects.toThrow('no rendered image');

  await renderToEnd(renderer, jobOf(CARD));
  expect(pixelAt(await renderer.readRadiance(), 4, 4)).toEqual(closeTo([0.5, 0.5, 0.5, 1]));
});
