import type { EvaluatedScene } from '@/document/scene';
import type { Size } from '@/types/geometry';
import type { FloatPixels, Pixels } from '@/types/image';

export type RenderMode = 'path';
export type RenderState = 'idle' | 'running' | 'stopped' | 'complete' | 'failed';
export type Traversal = 'software' | 'hardware';

export interface RenderJob extends Size {
  /** Seen from its active camera, or framed whole if it has none. */
  readonly scene: EvaluatedScene;
  readonly mode: RenderMode;
  readonly samplesTarget: number;
  readonly transparent: boolean;
}

export type RenderEvent =
  | { readonly type: 'preparing'; readonly progress: number }
  | { readonly type: 'started'; readonly traversal: Traversal; readonly notices: readonly string[] }
  | { readonly type: 'sample'; readonly samplesDone: number }
  | { readonly type: 'complete' | 'stopped' }
  | { readonly type: 'failed'; readonly message: string };

export interface Renderer {
  /** Replaces any earlier job and its image. It ends with complete, stopped or failed. */
  start(job: RenderJob, listener: (event: RenderEvent) => void): void;
  stop(): void;
  /** Keeps the samples and sends the GPU nothing more until resume. */
  pause(): void;
  resume(): void;
  /** Draws the image so far, tone-mapped, over a checker where it is transparent. */
  drawPreview(target: GPUTexture): void;
  /** Tone-mapped sRGB with straight alpha. */
  readDisplayImage(): Promise<Pixels>;
  /** Linear radiance with premultiplied alpha. */
  readRadiance(): Promise<FloatPixels>;
  /** Stops, and frees the job's GPU memory. */
  release(): void;
}
