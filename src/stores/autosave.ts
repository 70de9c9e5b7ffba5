import { create } from 'zustand';
import type { StudioDocument } from '@/document/model';
import { services } from '@/services/hostServices';
import { messageOf, Refusal } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import type { TaskControl } from '@/utils/task';
import { editor, useEditor } from './editorStore';

// Counted from the first unsaved edit, so that steady work cannot put a save off for ever.
const SAVE_DELAY_MS = 800;

export const useSaveState = create<{ readonly error: string | null }>(() => ({ error: null }));

let saved: StudioDocument | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let lastWrite: Promise<void> = Promise.resolve();

async function write(doc: StudioDocument, control?: TaskControl): Promise<void> {
  const project = { ...doc.project, modifiedAt: new Date().toISOString() };
  await services().projects.save({ ...doc, project }, control);
  saved = doc;
}

async function writeLatest(): Promise<void> {
  const doc = useEditor.getState().committed;
  try {
    if (doc && doc !== saved) await write(doc);
    useSaveState.setState({ error: null });
  } catch (error) {
    useSaveState.setState({ error: messageOf(error) });
    throw error;
  }
}

function inTurn(work: () => Promise<void>): Promise<void> {
  lastWrite = lastWrite.then(work, work);
  return lastWrite;
}

/** Resolves once every edit so far is on disk. */
export function flushSave(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  return inTurn(writeLatest);
}

/** For an edit that is all or nothing: it enters the history only once it is on disk. */
export function commitOnceSaved(
  before: StudioDocument,
  doc: StudioDocument,
  selectedIds: readonly Id[],
  control?: TaskControl,
): Promise<void> {
  return inTurn(async () => {
    await write(doc, control);
    if (editor.committed() !== before) {
      await writeLatest();
      throw new Refusal('The project changed meanwhile, so nothing was added. Try again.');
    }
    editor.commit(doc, { selectedIds, elements: null });
  });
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
