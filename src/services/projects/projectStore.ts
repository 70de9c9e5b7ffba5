import type { Project, ReadResult, StudioDocument } from '@/document/model';
import type { Bytes } from '@/types/image';
import type { Id } from '@/utils/ids';
import type { TaskControl } from '@/utils/task';

export interface LibraryEntry {
  readonly project: Project;
  readonly thumbnailUri: string | null;
}

export interface Prefs {
  /** Tool ids, 12 at most. */
  readonly quickMenu: readonly string[];
  /** Metres. */
  readonly snapSize: number;
  readonly units: 'm' | 'cm' | 'mm';
  readonly theme: 'dark' | 'light' | 'system';
}

export const DEFAULT_PREFS: Prefs = { quickMenu: [], snapSize: 0.1, units: 'm', theme: 'dark' };

/** Calls on one project take effect in the order in which they were made. */
export interface ProjectStore {
  /** Most recently modified first. */
  list(): Promise<LibraryEntry[]>;
  load(id: Id, control?: TaskControl): Promise<ReadResult>;
  /** All or nothing: after a failure, a cancel or a kill, the previous version is whole. */
  save(doc: StudioDocument, control?: TaskControl): Promise<void>;
  saveThumbnail(id: Id, png: Bytes): Promise<void>;
  /** For a project that is not open. */
  update(id: Id, changes: Partial<Pick<Project, 'name' | 'status'>>): Promise<void>;
  /** Gives the copy's id. Its name gains " (2)". */
  duplicate(id: Id): Promise<Id>;
  delete(id: Id): Promise<void>;
  loadPrefs(): Promise<Prefs>;
  savePrefs(prefs: Prefs): Promise<void>;
}
