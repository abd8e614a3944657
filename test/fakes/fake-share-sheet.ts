import { posix } from 'node:path';
import type { FilePath, FileSystem } from '@social-story/mobile/platform/file-system.ts';
import type { ShareSheet } from '@social-story/mobile/platform/share-sheet.ts';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  readonly sharedTexts: string[] = [];
  readonly #fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    this.#fileSystem = fileSystem;
  }

  async shareFile(path: FilePath, mimeType: string): Promise<void> {
    this.sharedFiles.push({ fileName: posix.basename(path), mimeType, bytes: await this.#fileSystem.readBytes(path) });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
