import { createEmptyDocument } from '@/document/create';
import type { Project, ReadResult, StudioDocument } from '@/document/model';
import { readProjectRecord } from '@/formats/usd/readUsda';
import { projectSchema } from '@/formats/usd/schemas';
import type { FileSystem } from '@/services/files/fileSystem';
import {
  bestEffort,
  recoverFile,
  removeAllBut,
  removeLeftovers,
  writeByContent,
} from '@/services/files/safeWrites';
import type { Bytes } from '@/types/image';
import { Refusal, UnreadableFile } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import type { TaskControl } from '@/utils/task';
import { TEXTURES, type DocumentFiles } from './documentFiles';
import { jsonChunks, readJson } from './jsonFiles';
import type { LibraryEntry } from './projectStore';

export const PROJECTS = 'projects';

export const isProjectId = (name: string): boolean => /^[\w-]+$/.test(name);

/** Keeps a project that cannot be read in the Library, where opening it says why. */
export function unreadableEntry(id: Id): LibraryEntry {
  const { project } = createEmptyDocument('Unreadable project');
  return { project: { ...project, id }, thumbnailUri: null };
}

/**
 * One project on disk. The folder's name is its id.
 *
 *     scene.usda     the project
 *     textures/      named by content
 *     thumbnail/     one PNG, named by content so that no image cache shows an old one
 *     index.json     its Library record, rebuilt from scene.usda whenever it is missing
 */
export class ProjectFolder {
  private readonly path: string;
  private readonly scene: string;
  private readonly index: string;
  private readonly textures: string;
  private readonly thumbnails: string;

  constructor(
    private readonly files: FileSystem,
    private readonly documents: DocumentFiles,
    private readonly id: Id,
  ) {
    if (!isProjectId(id)) throw new Refusal(`"${id}" is not a project id.`);
    this.path = `${PROJECTS}/${id}`;
    this.scene = `${this.path}/scene.usda`;
    this.index = `${this.path}/index.json`;
    this.textures = `${this.path}/${TEXTURES}`;
    this.thumbnails = `${this.path}/thumbnail`;
  }

  /** Null for a folder whose first save never finished, which is cleared away. */
  async entry(): Promise<LibraryEntry | null> {
    if (!(await this.hasScene())) {
      await bestEffort(this.delete());
      return null;
    }
    const record =
      (await readJson(this.files, this.index, projectSchema)) ?? (await this.reindex());
    const thumbnail = await this.thumbnailPath();
    const thumbnailUri = thumbnail && (await this.files.imageUri(thumbnail));
    return { project: { ...record, id: this.id }, thumbnailUri };
  }

  async load(control?: TaskControl): Promise<ReadResult> {
    if (!(await this.hasScene())) throw new UnreadableFile('the project is no longer there.');
    const named: string[] = [];
    const { doc, notices } = await this.documents.load(this.scene, control, path => {
      const [folder, name] = path.split('/');
      if (folder === TEXTURES) named.push(name);
    });
    await bestEffort(this.removeStrays(named));
    return { doc: { ...doc, project: { ...doc.project, id: this.id } }, notices };
  }

  async save(doc: StudioDocument, control?: TaskControl): Promise<void> {
    const isNew = !(await this.files.exists(this.path));
    const texturesBefore = await this.files.list(this.textures);
    try {
      // The record goes first, so that a kill at any step leaves it missing and never stale.
      await this.files.remove(this.index);
      const textures = await this.documents.save(this.scene, doc, control);
      // The undo history holds its images in memory, so only the saved file needs any on disk.
      await bestEffort(removeAllBut(this.files, this.textures, textures));
    } catch (error) {
      await bestEffort(isNew ? this.delete() : this.removeStrays(texturesBefore));
      throw error;
    }
    await this.writeIndex(doc.project);
  }

  async readThumbnail(): Promise<Bytes | null> {
    const path = await this.thumbnailPath();
    return path ? this.files.read(path) : null;
  }

  async saveThumbnail(png: Bytes): Promise<void> {
    if (!(await this.hasScene())) return;
    const name = await writeByContent(this.files, this.thumbnails, png, 'png');
    await removeAllBut(this.files, this.thumbnails, [name]);
  }

  delete(): Promise<void> {
    return this.files.remove(this.path);
  }

  private async hasScene(): Promise<boolean> {
    await recoverFile(this.files, this.scene);
    return this.files.exists(this.scene);
  }

  private async thumbnailPath(): Promise<string | null> {
    const name = (await this.files.list(this.thumbnails)).find(file => file.endsWith('.png'));
    return name ? `${this.thumbnails}/${name}` : null;
  }

  private async removeStrays(keptTextures: readonly string[]): Promise<void> {
    await removeAllBut(this.files, this.textures, keptTextures);
    await removeLeftovers(this.files, this.scene);
  }

  private async reindex(): Promise<Project> {
    // No record means that a save was cut short, and only a whole load can tell what it left.
    await bestEffort(this.load());
    const project = readProjectRecord(await this.files.read(this.scene));
    await this.writeIndex(project);
    return project;
  }

  private writeIndex(project: Project): Promise<void> {
    return bestEffort(this.files.write(this.index, jsonChunks(project)));
  }
}
