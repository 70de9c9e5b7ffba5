import { appendDocument, type AppendOptions } from '@/document/append/append';
import type { ReadResult, StudioDocument } from '@/document/model';
import { warmUp } from '@/document/warmUp';
import { readGlb } from '@/formats/gltf/readGlb';
import { readUsda } from '@/formats/usd/readUsda';
import { services } from '@/services/hostServices';
import type { PickedFile } from '@/services/picker/filePicker';
import type { Id } from '@/utils/ids';
import { projectNameOf } from '@/utils/names';
import { controlPart, runInSlices, type TaskControl } from '@/utils/task';
import { commitOnceSaved, flushSave } from './autosave';
import { editor } from './editorStore';

/** The open project may be the source, so its pending save comes first. */
export async function loadAppendSource(id: Id, control?: TaskControl): Promise<ReadResult> {
  await flushSave();
  return services().projects.load(id, control);
}

/** A picked .usda comes without its folder, so its textures are listed as missing. */
export function readAppendSource(
  { name, bytes }: PickedFile,
  control?: TaskControl,
): Promise<ReadResult> {
  return /\.usda$/i.test(name)
    ? readUsda(bytes, async () => null, control)
    : readGlb(bytes, projectNameOf(name), control);
}

/** One undo step, made only once the result is on disk. Selects the new group and gives its id. */
export async function appendToOpenProject(
  source: StudioDocument,
  options: AppendOptions,
  control: TaskControl = {},
): Promise<Id> {
  const before = editor.committed();
  const { doc, groupId } = appendDocument(before, source, options);
  await runInSlices(warmUp(doc), controlPart(control, 0, 0.2));
  await commitOnceSaved(before, doc, [groupId], controlPart(control, 0.2, 1));
  return groupId;
}
