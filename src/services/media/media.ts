import type { Bytes } from '@/types/image';

export interface OutgoingFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Bytes;
}

export interface MediaSaver {
  /** To the photo library. */
  savePhoto(file: OutgoingFile): Promise<'saved' | 'denied'>;
  /** To a place that the user picks in Files, for what a photo library cannot hold. */
  saveDocument(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}

export interface Sharer {
  share(files: readonly OutgoingFile[]): Promise<void>;
}
