import { AppState } from 'react-native';
import { evaluate } from '@/document/evaluate';
import type { StudioDocument } from '@/document/model';
import { warmUp } from '@/document/warmUp';
import { acquireDevice } from '@/gpu/device';
import { renderThumbnail } from '@/gpu/viewport/thumbnail';
import { services } from '@/services/hostServices';
import type { Id } from '@/utils/ids';
import { controlPart, runInSlices, type TaskControl } from '@/utils/task';
import { flushSave, keepSaved, saveNow } from './autosave';
import { editor, useEditor } from './editorStore';

export { flushSave, useSaveState } from './autosave';

let stopSaving: (() => void) | null = null;

async function saveThumbnail(doc: StudioDocument): Promise<void> {
  const { images, projects } = services();
  try {
    const pixels = await renderThumbnail(
      await acquireDevice(),
      evaluate(doc, doc.project.frameStart),
      images,
    );
    await projects.saveThumbnail(doc.project.id, await images.encodePng(pixels));
  } catch (error) {
    // The card keeps its older picture; the project itself is safe.
    console.warn('No thumbnail was saved.', error);
  }
}

function begin(doc: StudioDocument): void {
  editor.open(doc);
  const stopWatchingEdits = keepSaved(doc);
  const appState = AppState.addEventListener('change', state => {
    if (state !== 'active') saveNow();
  });
  stopSaving = () => {
    stopWatchingEdits();
    appState.remove();
  };
}

/** Rejects, with the project still open, if its last edits cannot be saved. */
export async function closeProject(): Promise<void> {
  const doc = useEditor.getState().committed;
  if (!doc) return;
  await flushSave();
  await saveThumbnail(doc);
  await flushSave();
  if (editor.committed().project.id !== doc.project.id) return;
  stopSaving?.();
  editor.close();
}

/** Gives a sentence for each thing that could not be loaded. */
export async function openProject(id: Id, control: TaskControl = {}): Promise<readonly string[]> {
  await closeProject();
  const { doc, notices } = await services().projects.load(id, controlPart(control, 0, 0.5));
  await runInSlices(warmUp(doc), controlPart(control, 0.5, 1));
  begin(doc);
  return notices;
}

/** Puts a new document into the Library and opens it. */
export async function startProject(doc: StudioDocument, control: TaskControl = {}): Promise<void> {
  await closeProject();
  await runInSlices(warmUp(doc), controlPart(control, 0, 0.5));
  await services().projects.save(doc, controlPart(control, 0.5, 1));
  await saveThumbnail(doc);
  begin(doc);
}
