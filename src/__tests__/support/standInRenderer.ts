import type { RenderEvent, Renderer, RenderJob } from '@/services/renderer/renderer';

export const FLAT_COLOUR = [255, 128, 0];

/** Fills the image with a flat colour and adds one sample for each tick that a test gives it. */
export class StandInRenderer implements Renderer {
  job: RenderJob | null = null;
  /** While false, reading the image fails, as it does in the background or after a lost device. */
  gpuAvailable = true;
  private listener: ((event: RenderEvent) => void) | null = null;
  private samplesDone = 0;
  private paused = false;

  start(job: RenderJob, listener: (event: RenderEvent) => void) {
    Object.assign(this, { job, listener, samplesDone: 0 });
    listener({ type: 'started', traversal: 'software', notices: [] });
  }

  tick(count = 1) {
    for (let left = count; left > 0 && this.listener && !this.paused; left--) {
      this.listener({ type: 'sample', samplesDone: ++this.samplesDone });
      if (this.samplesDone === this.job.samplesTarget) this.end({ type: 'complete' });
    }
  }

  end(event: RenderEvent) {
    const { listener } = this;
    this.listener = null;
    listener?.(event);
  }

  stop() {
    this.end({ type: 'stopped' });
  }

  pause() {
    this.paused = true;
  }

  resume() {
    this.paused = false;
  }

  release() {
    this.stop();
    this.job = null;
  }

  drawPreview() {}

  async readDisplayImage() {
    const { width, height, data } = await this.readRadiance();
    return { width, height, data: Uint8Array.from(data, value => Math.round(value * 255)) };
  }

  async readRadiance() {
    if (!this.gpuAvailable) throw new Error('The GPU is not available.');
    const { width, height, transparent } = this.job;
    const pixel = [...FLAT_COLOUR.map(value => value / 255), transparent ? 0.6 : 1];
    const data = Float32Array.from({ length: width * height * 4 }, (_, at) => pixel[at % 4]);
    return { width, height, data };
  }
}
