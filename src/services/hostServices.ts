import type { ImageCodec } from '@/types/image';
import type { MediaSaver, Sharer } from './media/media';
import type { FilePicker } from './picker/filePicker';
import type { ProjectStore } from './projects/projectStore';
import type { Renderer } from './renderer/renderer';

/** Everything that differs between the phone, the browser and the tests' stand-ins. */
export interface HostServices {
  readonly projects: ProjectStore;
  readonly renderer: Renderer;
  readonly images: ImageCodec;
  readonly picker: FilePicker;
  readonly mediaSaver: MediaSaver;
  readonly sharer: Sharer;
}

let installed: HostServices | null = null;

/** Called once by each host's entry point, before the first screen. */
export function installServices(host: HostServices): void {
  installed = host;
}

export function services(): HostServices {
  if (!installed) throw new Error('No host has installed its services.');
  return installed;
}
