import { create } from 'zustand';
import type { StudioDocument } from '@/document/model';
import { acquireDevice } from '@/gpu/device';
import { beginStroke, type Stroke, type StrokeRequest } from '@/gpu/paint/stroke';
import { mapTextures } from '@/gpu/textures/mapTextures';
import { services } from '@/services/hostServices';
import type { Vec2 } from '@/types/geometry';
import { Cancelled } from '@/utils/errors';
import type { TaskControl } from '@/utils/task';
import { editor, useEditor } from './editorStore';
import { requestRedraw } from './viewStore';

// A finger is quicker than unwrapping or reading back, so each stroke gathers its points here
// until those before it are in the document.

interface QueuedStroke {
  readonly request: StrokeRequest;
  readonly projectId: string;
  /** Not yet drawn. */
  readonly points: Vec2[];
  state: 'down' | 'lifted' | 'cancelled';
  wake(): void;
}

export interface StrokeHandle {
  add(point: Vec2): void;
  end(): void;
  cancel(): void;
  /** Settles when the stroke is in the document or dropped; rejects if it could not be painted. */
  readonly done: Promise<void>;
}

/** How far a slow unwrap has got, 0 to 1. Null when no stroke is waiting for one. */
export const useUnwrapping = create<{ readonly progress: number | null }>(() => ({
  progress: null,
}));
const showProgress = (progress: number | null): void => useUnwrapping.setState({ progress });

let queued: QueuedStroke[] = [];
let tail: Promise<void> = Promise.resolve();

/** Runs in turn, after the strokes made so far. */
function afterStrokes(action: () => Promise<void>): Promise<void> {
  const done = tail.then(action);
  // The caller hears of a failure through `done`; it must not stop later strokes.
  tail = done.catch(() => undefined);
  return done;
}

function setState(entry: QueuedStroke, state: QueuedStroke['state']): void {
  if (entry.state !== 'cancelled') entry.state = state;
  entry.wake();
}

const isCancelled = (entry: QueuedStroke): boolean => entry.state === 'cancelled';

/** One undo step, with whatever the node needed before it could take paint. */
export function startStroke(request: StrokeRequest, first: Vec2): StrokeHandle {
  const projectId = editor.committed().project.id;
  const entry: QueuedStroke = { request, projectId, points: [first], state: 'down', wake() {} };
  queued.push(entry);
  return {
    add(point) {
      entry.points.push(point);
      entry.wake();
    },
    end: () => setState(entry, 'lifted'),
    cancel: () => setState(entry, 'cancelled'),
    done: afterStrokes(() => paint(entry)).finally(() => {
      queued = queued.filter(other => other !== entry);
    }),
  };
}

/** Holds the editor's preview for a stroke, and cancels strokes when the editor takes it away. */
function holdPreview(entry: QueuedStroke, start: StudioDocument) {
  let shown = { ...start };
  const show = (doc: StudioDocument): void => {
    shown = doc;
    if (!isCancelled(entry)) editor.preview(doc);
  };
  show(shown);
  const unsubscribe = useEditor.subscribe(({ doc, committed }) => {
    if (doc === shown || isCancelled(entry)) return;
    // Undo withdraws a preview. The user means their latest stroke, which may still be waiting.
    const latest =
      doc === start && committed === start && queued.filter(s => !isCancelled(s)).pop();
    setState(latest || entry, 'cancelled');
    show(shown);
  });
  return {
    show,
    release(result: StudioDocument | null): void {
      unsubscribe();
      if (result && !isCancelled(entry)) editor.commit(result);
      else if (editor.doc() === shown) editor.cancelPreview();
    },
  };
}

function controlOf(entry: QueuedStroke): TaskControl {
  const signal = {
    get aborted() {
      return isCancelled(entry);
    },
  };
  return { signal, onProgress: showProgress };
}

async function paint(entry: QueuedStroke): Promise<void> {
  const { committed: start, frame } = useEditor.getState();
  if (isCancelled(entry) || start?.project.id !== entry.projectId) return;
  const preview = holdPreview(entry, start);
  let stroke: Stroke | null = null;
  let result: StudioDocument | null = null;
  try {
    const device = await acquireDevice();
    const textures = mapTextures(device, services().images);
    const beginning = beginStroke(
      { device, textures },
      start,
      frame,
      entry.request,
      controlOf(entry),
    );
    stroke = await beginning.finally(() => showProgress(null));
    preview.show(stroke.preview);
    await followFinger(entry, stroke, device);
    if (!isCancelled(entry)) result = await stroke.finish();
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
  } finally {
    preview.release(result);
    stroke?.dispose();
  }
}

async function followFinger(entry: QueuedStroke, stroke: Stroke, device: GPUDevice) {
  while (!isCancelled(entry)) {
    if (entry.points.length > 0) {
      stroke.extend(entry.points.splice(0));
      requestRedraw();
      // Points that come meanwhile go into one batch, so a slow GPU never falls behind.
      await device.queue.onSubmittedWorkDone();
    } else if (entry.state === 'down') {
      await new Promise<void>(resolve => (entry.wake = resolve));
    } else {
      return;
    }
  }
}
