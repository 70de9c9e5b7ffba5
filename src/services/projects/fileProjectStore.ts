import * as v from 'valibot';
import { MAX_NAME_LENGTH, nameSchema } from '@/document/limits';
import type { FileSystem } from '@/services/files/fileSystem';
import { bestEffort } from '@/services/files/safeWrites';
import type { ImageCodec } from '@/types/image';
import { Refusal } from '@/utils/errors';
import { newId, type Id } from '@/utils/ids';
import { unusedName } from '@/utils/names';
import { createDocumentFiles } from './documentFiles';
import { PREFS_FILE, readPrefs, writePrefs } from './prefsFile';
import { PROJECTS, ProjectFolder, isProjectId, unreadableEntry } from './projectFolder';
import type { LibraryEntry, ProjectStore } from './projectStore';

/** Work under one key runs in the order asked for, whether or not the work before it failed. */
function createQueues(): <Result>(key: string, work: () => Promise<Result>) => Promise<Result> {
  const tails = new Map<string, Promise<void>>();
  return (key, work) => {
    const result = (tails.get(key) ?? Promise.resolve()).then(work);
    tails.set(key, bestEffort(result));
    return result;
  };
}

function checkedName(name: string): string {
  const result = v.safeParse(nameSchema, name);
  if (!result.success) throw new Refusal(result.issues[0].message);
  return result.output;
}

export function createFileProjectStore(files: FileSystem, images: ImageCodec): ProjectStore {
  const documents = createDocumentFiles(files, images);
  const inTurn = createQueues();
  const inFolder = <Result>(id: Id, work: (folder: ProjectFolder) => Promise<Result>) =>
    inTurn(id, () => work(new ProjectFolder(files, documents, id)));

  async function list(): Promise<LibraryEntry[]> {
    const ids = (await files.list(PROJECTS)).filter(isProjectId);
    const entries = await Promise.all(
      ids.map(id => inFolder(id, folder => folder.entry()).catch(() => unreadableEntry(id))),
    );
    return entries
      .filter(entry => entry !== null)
      .sort((a, b) => Date.parse(b.project.modifiedAt) - Date.parse(a.project.modifiedAt));
  }

  async function duplicate(sourceId: Id): Promise<Id> {
    const { doc, thumbnail } = await inFolder(sourceId, async folder => ({
      doc: (await folder.load()).doc,
      thumbnail: await folder.readThumbnail(),
    }));
    const taken = [doc.project.name, ...(await list()).map(entry => entry.project.name)];
    const name = unusedName(doc.project.name, taken, MAX_NAME_LENGTH);
    const now = new Date().toISOString();
    const project = { ...doc.project, id: newId(), name, createdAt: now, modifiedAt: now };
    await inFolder(project.id, async folder => {
      await folder.save({ ...doc, project });
      if (thumbnail) await bestEffort(folder.saveThumbnail(thumbnail));
    });
    return project.id;
  }

  return {
    list,
    duplicate,
    load: (id, control) => inFolder(id, folder => folder.load(control)),
    save: (doc, control) => inFolder(doc.project.id, folder => folder.save(doc, control)),
    saveThumbnail: (id, png) => inFolder(id, folder => folder.saveThumbnail(png)),
    update: (id, changes) =>
      inFolder(id, async folder => {
        const { doc } = await folder.load();
        const project = {
          ...doc.project,
          name: changes.name === undefined ? doc.project.name : checkedName(changes.name),
          status: changes.status ?? doc.project.status,
          modifiedAt: new Date().toISOString(),
        };
        await folder.save({ ...doc, project });
      }),
    delete: id => inFolder(id, folder => folder.delete()),
    loadPrefs: () => inTurn(PREFS_FILE, () => readPrefs(files)),
    savePrefs: prefs => inTurn(PREFS_FILE, () => writePrefs(files, prefs)),
  };
}
