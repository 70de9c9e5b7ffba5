import type { Environment, StudioDocument } from '@/document/model';
import { decodeEnvironment } from '@/formats/hdr';
import { identifyImage } from '@/formats/image';
import { services } from '@/services/hostServices';
import { editor, useDoc } from '@/stores/editorStore';
import { type BusyState, useBusyTask } from './useBusyTask';

export interface EnvironmentEditor {
  readonly environment: Environment;
  readonly busy: BusyState | null;
  preview(changes: Partial<Environment>): void;
  pickImage(): void;
  removeImage(): void;
}

function changed(changes: Partial<Environment>): StudioDocument {
  const doc = editor.doc();
  return { ...doc, environment: { ...doc.environment, ...changes } };
}

async function takePickedImage(): Promise<void> {
  const file = await services().picker.pick();
  if (!file) return;
  const image = identifyImage(file.bytes);
  // A damaged file is refused here, before it can be saved and spoil every render.
  decodeEnvironment(image);
  editor.commit(changed({ image }));
}

export function useEnvironmentEditor(): EnvironmentEditor {
  const { busy, run } = useBusyTask();
  return {
    environment: useDoc().environment,
    busy,
    preview: changes => editor.preview(changed(changes)),
    pickImage: () => run('Reading the image', takePickedImage, { cancellable: false }),
    removeImage: () => editor.commit(changed({ image: null })),
  };
}
