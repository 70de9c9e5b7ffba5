import type { Bytes } from '@/types/image';

export interface PickedFile {
  readonly name: string;
  readonly bytes: Bytes;
}

export interface FilePicker {
  /** Null if the user backs out. A file past the size limit is refused before it is read. */
  pick(): Promise<PickedFile | null>;
}
