import { createEmptyDocument, createMeshNode } from '@/document/create';
import { putNodes } from '@/document/edit';
import { meshFromPolygons } from '@/mesh/mesh';
import { installServices } from '@/services/hostServices';
import { flushSave, keepSaved, useSaveState } from '@/stores/autosave';
import { editor, useEditor } from '@/stores/editorStore';
import { pushStep } from '@/stores/history';

const first = createEmptyDocument('first');
const named = name => ({ ...first, project: { ...first.project, name } });
const shownName = () => useEditor.getState().doc.project.name;

beforeEach(() => editor.open(first));

describe('history', () => {
  test('a whole gesture is one step, and a new edit ends redo', () => {
    editor.preview(named('a'));
    editor.preview(named('b'));
    editor.commitPreview();
    editor.undo();
    expect([shownName(), useEditor.getState().canUndo]).toEqual(['first', false]);
    editor.redo();
    expect(shownName()).toBe('b');
    editor.undo();
    editor.commit(named('c'));
    expect(useEditor.getState().canRedo).toBe(false);
  });

  test('an edit of another project is not taken', () => {
    editor.commit(createEmptyDocument('other'));
    expect(shownName()).toBe('first');
  });

  test('the oldest steps go once they hold more than the cap', () => {
    const withMegabyte = () =>
      putNodes(first, createMeshNode('M', meshFromPolygons(new Float32Array(250_000), [])));
    const docs = Array.from({ length: 7 }, withMegabyte);
    const past = docs
      .slice(1)
      .reduce((steps, next, n) => pushStep(steps, { doc: docs[n] }, next, 3_500_000), []);
    expect(past.map(step => docs.indexOf(step.snapshot.doc))).toEqual([3, 4, 5]);
  });
});

describe('autosave', () => {
  const save = jest.fn();
  const savedNames = () => save.mock.calls.map(([doc]) => doc.project.name);
  let stop;
  beforeEach(() => {
    jest.useFakeTimers();
    save.mockReset();
    installServices({ projects: { save } });
    stop = keepSaved(first);
  });
  afterEach(async () => {
    stop();
    await flushSave();
    jest.useRealTimers();
  });

  test('an edit is saved within two seconds and a preview never', async () => {
    editor.commit(named('kept'));
    editor.preview(named('tried'));
    await jest.advanceTimersByTimeAsync(1000);
    expect(savedNames()).toEqual(['kept']);
  });

  test('steady editing does not put the save off', async () => {
    for (let edit = 0; edit < 10; edit++) {
      editor.commit(named(`${edit}`));
      await jest.advanceTimersByTimeAsync(300);
    }
    expect(save.mock.calls.length).toBeGreaterThanOrEqual(3);
  });

  test('a failed write shows its cause until a later one works', async () => {
    save.mockRejectedValueOnce(new Error('The disk is full.'));
    editor.commit(named('kept'));
    await jest.advanceTimersByTimeAsync(1000);
    expect(useSaveState.getState().error).toBe('The disk is full.');
    await flushSave();
    expect([useSaveState.getState().error, savedNames()]).toEqual([null, ['kept', 'kept']]);
  });
});
