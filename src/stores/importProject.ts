import { MAX_NAME_LENGTH } from '@/document/limits';
import { stageModel } from '@/document/newProject';
import { readGlb } from '@/formats/gltf/readGlb';
import type { PickedFile } from '@/services/picker/filePicker';
import { projectNameOf, unusedName } from '@/utils/names';
import { controlPart, type TaskControl } from '@/utils/task';
import { startProject } from './session';

/** Saves and opens a model file as a new project. Gives a sentence for each thing left out. */
export async function importProject(
  file: PickedFile,
  takenNames: Iterable<string>,
  control: TaskControl,
): Promise<readonly string[]> {
  const name = unusedName(projectNameOf(file.name), takenNames, MAX_NAME_LENGTH);
  const { doc, notices } = await readGlb(file.bytes, name, controlPart(control, 0, 0.5));
  await startProject(stageModel(doc), controlPart(control, 0.5, 1));
  return notices;
}
