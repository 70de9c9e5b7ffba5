import type { RenderEvent, Renderer, RenderJob } from './renderer';

/** Resolves once the job is complete or stopped, and rejects if it fails. */
export function renderToEnd(
  renderer: Renderer,
  job: RenderJob,
  listener?: (event: RenderEvent) => void,
): Promise<void> {
  return new Promise((resolve, reject) =>
    renderer.start(job, event => {
      listener?.(event);
      if (event.type === 'failed') reject(new Error(event.message));
      if (event.type === 'complete' || event.type === 'stopped') resolve();
    }),
  );
}
