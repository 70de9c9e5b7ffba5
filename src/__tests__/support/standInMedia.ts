import type { MediaSaver, OutgoingFile, Sharer } from '@/services/media/media';

/** Records what it was given. */
export class StandInMediaSaver implements MediaSaver {
  photos: OutgoingFile[] = [];
  documents: OutgoingFile[] = [];
  photoAccess = true;
  userPicksPlace = true;

  async savePhoto(file: OutgoingFile) {
    if (!this.photoAccess) return 'denied';
    this.photos.push(file);
    return 'saved';
  }

  async saveDocument(file: OutgoingFile) {
    if (!this.userPicksPlace) return 'cancelled';
    this.documents.push(file);
    return 'saved';
  }
}

export class StandInSharer implements Sharer {
  shared: OutgoingFile[] = [];

  async share(files: readonly OutgoingFile[]) {
    this.shared.push(...files);
  }
}
