import { randomUUID } from 'node:crypto';
import type { DocumentPicker } from '@social-story/mobile/platform/document-picker.ts';
import { TEMPORARY_DIRECTORY, type FilePath, type FileSystem } from '@social-story/mobile/platform/file-system.ts';

export class FakeDocumentPicker implements DocumentPicker {
  /** The content of the file that the user picks. Null cancels. */
  bytes: Uint8Array | null = null;
  readonly #fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    this.#fileSystem = fileSystem;
  }

  async pickDocument(): Promise<FilePath | null> {
    if (!this.bytes) {
      return null;
    }
    const path: FilePath = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
    await this.#fileSystem.writeBytes(path, this.bytes);
    return path;
  }
}
