import { create } from 'zustand';
import type { StudioDocument } from '@/document/model';
import { services } from '@/services/hostServices';
import { messageOf } from '@/utils/errors';
import { useEditor } from './editorStore';

// Counted from the first unsaved edit, so that steady work cannot put a save off for ever.
const SAVE_DELAY_MS = 800;

export const useSaveState = create<{ readonly error: string | null }>(() => ({ error: null }));

let saved: StudioDocument | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let lastWrite: Promise<void> = Promise.resolve();

async function writeLatest(): Promise<void> {
  const doc = useEditor.getState().committed;
  try {
    if (doc && doc !== saved) {
      await services().projects.save({
        ...doc,
        project: { ...doc.project, modifiedAt: new Date().toISOString() },
      });
      saved = doc;
    }
    useSaveState.setState({ error: null });
  } catch (error) {
    useSaveState.setState({ error: messageOf(error) });
    throw error;
  }
}

/** Resolves once every edit so far is on disk. */
export function flushSave(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  lastWrite = lastWrite.then(writeLatest, writeLatest);
  return lastWrite;
}

/** A failure shows through useSaveState, and the next edit tries again. */
export function saveNow(): void {
  flushSave().catch(() => {});
}

/** Saves each later edit of a document that is already on disk. Gives the way to stop. */
export function keepSaved(onDisk: StudioDocument): () => void {
  saved = onDisk;
  return useEditor.subscribe((state, before) => {
    if (state.committed !== before.committed) timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
  });
}
