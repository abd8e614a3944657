import type { FilePath, FileSystem } from '@social-story/mobile/platform/file-system.ts';
import type { ImageResizer } from '@social-story/mobile/platform/image-resizer.ts';

/** Encodes the file as it is, without resizing. */
export class FakeImageResizer implements ImageResizer {
  readonly #fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    this.#fileSystem = fileSystem;
  }

  async resizeToBase64Jpeg(path: FilePath, _maxDimension: number): Promise<string> {
    return Buffer.from(await this.#fileSystem.readBytes(path)).toString('base64');
  }
}
