import { encodeExrTask } from '@/formats/exr';
import { services } from '@/services/hostServices';
import type { OutgoingFile } from '@/services/media/media';
import type { FloatPixels, Pixels } from '@/types/image';
import { runInSlices } from '@/utils/task';

/** A finished render in main memory, so that saving it needs no GPU. */
export interface RenderedImage {
  readonly display: Pixels;
  readonly radiance: FloatPixels;
}

/** "shared" means that the photo library refused, and the share sheet was shown instead. */
export type SaveOutcome = 'photo' | 'photoAndHdr' | 'hdrCancelled' | 'shared';

function fileStem(projectName: string): string {
  return projectName.replace(/[\s\\/:*?"<>|%#.]+/g, ' ').trim() || 'Render';
}

export async function saveRenderFiles(
  image: RenderedImage,
  projectName: string,
  withHdr: boolean,
): Promise<SaveOutcome> {
  const { images, mediaSaver, sharer } = services();
  const stem = fileStem(projectName);
  const png: OutgoingFile = {
    name: `${stem}.png`,
    mimeType: 'image/png',
    bytes: await images.encodePng(image.display),
  };
  const exr: OutgoingFile | null = withHdr
    ? {
        name: `${stem}.exr`,
        mimeType: 'image/x-exr',
        bytes: await runInSlices(encodeExrTask(image.radiance)),
      }
    : null;

  if ((await mediaSaver.savePhoto(png)) === 'denied') {
    await sharer.share(exr ? [png, exr] : [png]);
    return 'shared';
  }
  if (!exr) return 'photo';
  return (await mediaSaver.saveDocument(exr)) === 'saved' ? 'photoAndHdr' : 'hdrCancelled';
}
