// SLOT
import type { RecordStorage } from './record-storage.ts';

export class PendingPictureStore {
  constructor(_storage: RecordStorage) {}

  async load(): Promise<void> {}
}
