import type { MediaSaver, OutgoingFile, Sharer } from './media';

// The browser reads the address after the click returns, and says nothing when it has.
const DOWNLOAD_GRACE_MS = 60_000;

async function download({ name, mimeType, bytes }: OutgoingFile): Promise<'saved'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'saved';
}

export const browserMediaSaver: MediaSaver = { savePhoto: download, saveDocument: download };

export const browserSharer: Sharer = {
  async share(files) {
    for (const file of files) await download(file);
  },
};
