import type { FilePicker } from './filePicker';
import { refuseOversizedFile } from './fileSize';

function chooseFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari sends no events from an input that is not in the page.
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export const browserPicker: FilePicker = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    refuseOversizedFile(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
