import { create } from 'zustand';
import type { EvaluatedScene } from '@/document/scene';
import { services } from '@/services/hostServices';
import type { RenderEvent, RenderState, Traversal } from '@/services/renderer/renderer';
import type { Size } from '@/types/geometry';
import { messageOf, Refusal } from '@/utils/errors';
import { saveRenderFiles, type RenderedImage, type SaveOutcome } from './renderFiles';

export const RENDER_SIZES: readonly Size[] = [
  { width: 256, height: 256 },
  { width: 512, height: 512 },
  { width: 1024, height: 1024 },
  { width: 2048, height: 2048 },
  { width: 1280, height: 720 },
  { width: 1920, height: 1080 },
  { width: 1080, height: 1920 },
];

export interface RenderSettings {
  readonly size: Size;
  readonly samplesTarget: number;
  readonly transparent: boolean;
  /** Save writes an EXR beside the PNG. */
  readonly hdr: boolean;
}

interface JobStatus {
  readonly state: RenderState;
  /** What the job was started with. Null when idle. */
  readonly job: RenderSettings | null;
  /** How far the scene is built, 0 to 1. */
  readonly prepared: number;
  readonly samplesDone: number;
  readonly traversal: Traversal | null;
  readonly notices: readonly string[];
  readonly paused: boolean;
  readonly failure: string | null;
  readonly image: RenderedImage | null;
  readonly saved: boolean;
}

const IDLE: JobStatus = {
  state: 'idle',
  job: null,
  prepared: 0,
  samplesDone: 0,
  traversal: null,
  notices: [],
  paused: false,
  failure: null,
  image: null,
  saved: false,
};

export const useRender = create<JobStatus & { readonly settings: RenderSettings }>(() => ({
  ...IDLE,
  settings: { size: RENDER_SIZES[1], samplesTarget: 64, transparent: false, hdr: false },
}));

/** The job under way. Whatever an earlier one still reports is ignored. */
interface Run {
  /** Set if it ended in the background, where its pixels cannot be read yet. */
  ending: 'complete' | 'stopped' | null;
}

let current: Run | null = null;

function endRun(status: Partial<JobStatus>): void {
  current = null;
  // The renderer's pause outlasts a job, and would hold up the next one.
  if (useRender.getState().paused) services().renderer.resume();
  useRender.setState({ ...status, paused: false });
}

async function finish(run: Run, state: 'complete' | 'stopped'): Promise<void> {
  const { paused, samplesDone } = useRender.getState();
  run.ending = paused ? state : null;
  if (paused) return;
  const { renderer } = services();
  try {
    const image =
      samplesDone === 0
        ? null
        : { display: await renderer.readDisplayImage(), radiance: await renderer.readRadiance() };
    if (current === run) endRun({ state, image });
  } catch (error) {
    if (current === run) endRun({ state: 'failed', failure: messageOf(error) });
  }
}

function follow(run: Run, event: RenderEvent): void {
  if (current !== run) return;
  switch (event.type) {
    case 'preparing':
      return useRender.setState({ prepared: event.progress });
    case 'started':
      return useRender.setState({
        prepared: 1,
        traversal: event.traversal,
        notices: event.notices,
      });
    case 'sample':
      return useRender.setState({ samplesDone: event.samplesDone });
    case 'failed':
      return endRun({ state: 'failed', failure: event.message });
    default:
      void finish(run, event.type);
  }
}

export const rendering = {
  configure(changes: Partial<RenderSettings>): void {
    useRender.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  },

  start(scene: EvaluatedScene): void {
    const { settings } = useRender.getState();
    const { size, samplesTarget, transparent } = settings;
    endRun({ ...IDLE, state: 'running', job: settings });
    const run: Run = { ending: null };
    current = run;
    services().renderer.start({ ...size, scene, mode: 'path', samplesTarget, transparent }, event =>
      follow(run, event),
    );
  },

  stop(): void {
    if (current) services().renderer.stop();
  },

  /** For while the app is away. The samples so far are kept. */
  setPaused(paused: boolean): void {
    const run = current;
    if (!run || paused === useRender.getState().paused) return;
    useRender.setState({ paused });
    if (paused) return services().renderer.pause();
    services().renderer.resume();
    if (run.ending) void finish(run, run.ending);
  },

  /** Frees the job and its image. The settings stay for the next render. */
  discard(): void {
    endRun(IDLE);
    services().renderer.release();
  },

  async save(projectName: string): Promise<SaveOutcome> {
    const { image, settings } = useRender.getState();
    if (!image) throw new Refusal('There is no finished render to save.');
    const outcome = await saveRenderFiles(image, projectName, settings.hdr);
    if (useRender.getState().image === image) useRender.setState({ saved: true });
    return outcome;
  },
};
