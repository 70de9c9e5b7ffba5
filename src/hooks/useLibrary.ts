import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Project } from '@/document/model';
import { createProject } from '@/document/newProject';
import { services } from '@/services/hostServices';
import type { LibraryEntry } from '@/services/projects/projectStore';
import { useEditor } from '@/stores/editorStore';
import { importProject } from '@/stores/importProject';
import { closeProject, openProject, startProject } from '@/stores/session';
import { messageOf } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { unusedName } from '@/utils/names';
import { type BusyState, useBusyTask } from './useBusyTask';

export type LibraryReport =
  | { readonly kind: 'failure'; readonly title: string; readonly message: string }
  | { readonly kind: 'notices'; readonly notices: readonly string[] };

export interface Library {
  /** Null until the first listing. */
  readonly entries: readonly LibraryEntry[] | null;
  readonly listError: string | null;
  readonly busy: BusyState | null;
  readonly report: LibraryReport | null;
  dismissReport(): void;
  refresh(): Promise<void>;
  create(): void;
  importFile(): void;
  open(id: Id): void;
  duplicate(id: Id): void;
  update(id: Id, changes: Partial<Pick<Project, 'name' | 'status'>>): void;
  remove(id: Id): void;
}

/** In the Library a project is open only if its last save failed. */
const isOpen = (id: Id): boolean => useEditor.getState().committed?.project.id === id;

async function takenNames(): Promise<string[]> {
  return (await services().projects.list()).map(entry => entry.project.name);
}

export function useLibrary(showScene: () => void): Library {
  const { projects, picker } = services();
  const { busy, run } = useBusyTask();
  const [entries, setEntries] = useState<readonly LibraryEntry[] | null>(null);
  const [listError, setListError] = useState<string | null>(null);
  const [report, setReport] = useState<LibraryReport | null>(null);

  const refresh = useCallback(async () => {
    try {
      setEntries(await projects.list());
      setListError(null);
    } catch (error) {
      setListError(messageOf(error));
    }
  }, [projects]);

  // However the Scene was left, arriving here closes its project.
  useFocusEffect(
    useCallback(() => {
      // A failed save has a banner of its own, so it needs no toast.
      void run('Saving', () => closeProject().then(refresh, refresh), { cancellable: false });
    }, [run, refresh]),
  );

  const enter = useCallback(
    (notices: readonly string[]) =>
      notices.length > 0 ? setReport({ kind: 'notices', notices }) : showScene(),
    [showScene],
  );

  // Stable, as the header is rebuilt whenever it changes.
  const importFile = useCallback(
    () =>
      run(
        'Importing',
        async control => {
          const file = await picker.pick();
          if (file) enter(await importProject(file, await takenNames(), control));
        },
        {
          onError: message =>
            setReport({ kind: 'failure', title: 'Nothing was imported', message }),
        },
      ),
    [run, picker, enter],
  );

  const change = (title: string, id: Id, work: () => Promise<unknown>): Promise<void> =>
    run(
      title,
      async () => {
        if (isOpen(id)) await closeProject();
        await work().finally(refresh);
      },
      { cancellable: false },
    );

  return {
    entries,
    listError,
    busy,
    report,
    refresh,
    dismissReport: () => {
      setReport(null);
      if (report?.kind === 'notices') showScene();
    },
    create: () =>
      run(
        'Creating a project',
        async () => {
          await startProject(createProject(unusedName('Untitled', await takenNames())));
          showScene();
        },
        { cancellable: false },
      ),
    importFile,
    open: id =>
      run('Opening', async control => enter(isOpen(id) ? [] : await openProject(id, control)), {
        onError: message =>
          setReport({ kind: 'failure', title: 'The project did not open', message }),
      }),
    duplicate: id => change('Duplicating', id, () => projects.duplicate(id)),
    update: (id, changes) => change('Saving', id, () => projects.update(id, changes)),
    remove: id => change('Deleting', id, () => projects.delete(id)),
  };
}
