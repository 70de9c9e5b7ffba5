import { useEffect, useState } from 'react';
import { useNotify } from '@/contexts';
import type { AppendOptions } from '@/document/append/append';
import { planAppend, type AppendPlan } from '@/document/append/plan';
import { evaluate, sceneBounds } from '@/document/evaluate';
import type { ReadResult } from '@/document/model';
import { warmUp } from '@/document/warmUp';
import { type BusyState, useBusyTask } from '@/hooks/useBusyTask';
import { services } from '@/services/hostServices';
import type { LibraryEntry } from '@/services/projects/projectStore';
import { appendToOpenProject, loadAppendSource, readAppendSource } from '@/stores/appendProject';
import { editor, useEditor } from '@/stores/editorStore';
import { frameBounds } from '@/stores/viewStore';
import { messageOf } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { controlPart, runInSlices, type TaskControl } from '@/utils/task';

export interface AppendChoice extends ReadResult {
  readonly plan: AppendPlan;
}

export interface AppendFlow {
  readonly entries: readonly LibraryEntry[];
  readonly choice: AppendChoice | null;
  readonly busy: BusyState | null;
  readonly error: string | null;
  chooseProject(id: Id): void;
  chooseFile(): void;
  back(): void;
  append(options: AppendOptions): void;
}

export function useAppendFlow(onDone: () => void): AppendFlow {
  const notify = useNotify();
  const { busy, run } = useBusyTask();
  const [entries, setEntries] = useState<readonly LibraryEntry[]>([]);
  const [choice, setChoice] = useState<AppendChoice | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    services()
      .projects.list()
      .then(setEntries, cause => setError(messageOf(cause)));
  }, []);

  const choose = (read: (control: TaskControl) => Promise<ReadResult | null>): Promise<void> => {
    setError(null);
    const work = async (control: TaskControl): Promise<void> => {
      const source = await read(controlPart(control, 0, 0.5));
      if (!source) return;
      await runInSlices(warmUp(source.doc), controlPart(control, 0.5, 1));
      setChoice({ ...source, plan: planAppend(editor.committed(), source.doc) });
    };
    return run('Reading', work, { onError: setError });
  };

  const append = async (options: AppendOptions, control: TaskControl): Promise<void> => {
    if (!choice) return;
    const groupId = await appendToOpenProject(choice.doc, options, control);
    const appended = editor.committed();
    frameBounds(sceneBounds(evaluate(appended, useEditor.getState().frame)));
    onDone();
    notify(`Appended “${appended.nodes.get(groupId)?.name}”`, 'success', {
      label: 'Undo',
      // After another edit, Undo would take back the wrong thing.
      isAvailable: () => useEditor.getState().doc === appended,
      run: editor.undo,
    });
  };

  return {
    entries,
    choice,
    busy,
    error,
    chooseProject: id => choose(control => loadAppendSource(id, control)),
    chooseFile: () =>
      choose(async control => {
        const file = await services().picker.pick();
        return file && readAppendSource(file, control);
      }),
    back() {
      setChoice(null);
      setError(null);
    },
    append: options =>
      run('Appending', control => append(options, control), {
        onError: cause => setError(`Nothing was appended. ${cause}`),
      }),
  };
}
