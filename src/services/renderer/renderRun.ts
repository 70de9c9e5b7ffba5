import { MAX_IMAGE_SIDE } from '@/document/limits';
import { acquireDevice, perDevice } from '@/gpu/device';
import { mapTextures } from '@/gpu/textures/mapTextures';
import { Film } from '@/gpu/tracer/film';
import { drawLayer } from '@/gpu/tracer/mapLayers';
import { Pacer } from '@/gpu/tracer/pacer';
import { packScene } from '@/gpu/tracer/packScene';
import { SceneOnGpu } from '@/gpu/tracer/sceneOnGpu';
import { tracerPipeline } from '@/gpu/tracer/shader';
import type { ImageCodec } from '@/types/image';
import { messageOf, Refusal } from '@/utils/errors';
import { runInSlices, throwIfCancelled } from '@/utils/task';
import type { RenderEvent, RenderJob } from './renderer';

const DEVICE_LOST = 'The graphics processor was reset. Start the render again.';
const OUT_OF_MEMORY = 'There is not enough graphics memory. Try a smaller image or scene.';

const healthOf = perDevice(device => {
  const health = { lost: false };
  void device.lost.then(() => (health.lost = true));
  return health;
});

/** One job, from packing its scene to its last event. Its film outlives it, until `release`. */
export class RenderRun {
  private readonly ended = { aborted: false };
  private device: GPUDevice | null = null;
  private scene: SceneOnGpu | null = null;
  private film: Film | null = null;
  private wake: (() => void) | null = null;

  constructor(
    private readonly job: RenderJob,
    private readonly images: ImageCodec,
    private readonly listener: (event: RenderEvent) => void,
    private readonly isPaused: () => boolean,
  ) {}

  /** Null before the first sample is under way, and once its device is lost. */
  get image(): Film | null {
    return this.deviceLost ? null : this.film;
  }

  async run(): Promise<void> {
    try {
      await this.render();
      this.end({ type: 'complete' });
    } catch (error) {
      this.end({ type: 'failed', message: this.deviceLost ? DEVICE_LOST : messageOf(error) });
    }
  }

  resume(): void {
    this.wake?.();
  }

  stop(): void {
    this.end({ type: 'stopped' });
  }

  release(): void {
    this.stop();
    this.film?.destroy();
    this.film = null;
  }

  private get deviceLost(): boolean {
    return this.device !== null && healthOf(this.device).lost;
  }

  private emit(event: RenderEvent): void {
    if (!this.ended.aborted) this.listener(event);
  }

  private end(event: RenderEvent): void {
    if (this.ended.aborted) return;
    this.ended.aborted = true;
    this.wake?.();
    this.scene?.destroy();
    this.listener(event);
  }

  /** All GPU work goes through here: it waits out a pause, and throws what the GPU reports. */
  private async onGpu<Result>(work: (device: GPUDevice) => Result): Promise<Awaited<Result>> {
    while (this.isPaused() && !this.ended.aborted) {
      await new Promise<void>(resolve => (this.wake = resolve));
    }
    const device = (this.device ??= await acquireDevice());
    throwIfCancelled({ signal: this.ended });
    if (this.deviceLost) throw new Error(DEVICE_LOST);

    device.pushErrorScope('out-of-memory');
    device.pushErrorScope('validation');
    // The scopes close before anything is awaited, so they catch no one else's errors.
    const [result, invalid, exhausted] = await Promise.all([
      new Promise<Result>(resolve => resolve(work(device))),
      device.popErrorScope(),
      device.popErrorScope(),
    ]);
    if (exhausted) throw new Refusal(OUT_OF_MEMORY);
    if (invalid) throw new Error(invalid.message);
    if (this.deviceLost) throw new Error(DEVICE_LOST);
    return result;
  }

  private async render(): Promise<void> {
    const { job } = this;
    if (![job.width, job.height].every(side => side >= 1 && side <= MAX_IMAGE_SIDE)) {
      throw new Refusal(`An image can be 1 to ${MAX_IMAGE_SIDE} pixels a side.`);
    }
    const packed = await runInSlices(packScene(job), {
      signal: this.ended,
      onProgress: progress => this.emit({ type: 'preparing', progress }),
    });
    const pipeline = await this.onGpu(device => tracerPipeline(device, packed.features));
    const scene = await this.onGpu(
      device => (this.scene = new SceneOnGpu(device, pipeline, packed)),
    );
    for (const [layer, map] of packed.layers.maps.entries()) {
      const texture = await this.onGpu(device => mapTextures(device, this.images).load(map));
      await this.onGpu(device => drawLayer(device, scene.layers, layer, texture));
    }
    const film = await this.onGpu(device => (this.film = new Film(device, job)));
    this.emit({ type: 'started', traversal: 'software', notices: packed.notices });
    await this.accumulate(scene, film);
  }

  private async accumulate(scene: SceneOnGpu, film: Film): Promise<void> {
    const pacer = new Pacer(this.job);
    for (let firstSample = 0; firstSample < this.job.samplesTarget;) {
      const sampleCount = pacer.beginPass(firstSample, this.job.samplesTarget);
      for (const band of film.bands) {
        for (let top = band.top; top < band.bottom;) {
          const bottom = Math.min(band.bottom, top + pacer.rowsPerTile(sampleCount));
          const tile = { band, top, bottom, firstSample, sampleCount };
          const milliseconds = await this.onGpu(async device => {
            const began = Date.now();
            scene.traceTile(film, tile);
            await device.queue.onSubmittedWorkDone();
            return Date.now() - began;
          });
          pacer.record(bottom - top, sampleCount, milliseconds);
          top = bottom;
        }
      }
      firstSample += sampleCount;
      this.emit({ type: 'sample', samplesDone: firstSample });
    }
  }
}
