import type { Film } from '@/gpu/tracer/film';
import type { ImageCodec } from '@/types/image';
import { Refusal } from '@/utils/errors';
import type { Renderer } from './renderer';
import { RenderRun } from './renderRun';

/** The WGSL path tracer, on the app's WebGPU device. */
export function createGpuRenderer(images: ImageCodec): Renderer {
  let current: RenderRun | null = null;
  // Outlasts a job, so that one started in the background waits too.
  let paused = false;

  function film(): Film {
    if (!current?.image) throw new Refusal('There is no rendered image. Start a render first.');
    return current.image;
  }

  function release(): void {
    current?.release();
    current = null;
  }

  return {
    start(job, listener) {
      release();
      current = new RenderRun(job, images, listener, () => paused);
      void current.run();
    },
    stop: () => current?.stop(),
    pause() {
      paused = true;
    },
    resume() {
      paused = false;
      current?.resume();
    },
    drawPreview: target => current?.image?.drawPreview(target),
    readDisplayImage: async () => film().readDisplayImage(),
    readRadiance: async () => film().readRadiance(),
    release,
  };
}
