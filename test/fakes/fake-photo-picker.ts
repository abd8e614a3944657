import { randomUUID } from 'node:crypto';
import { TEMPORARY_DIRECTORY, type FilePath, type FileSystem } from '@social-story/mobile/platform/file-system.ts';
import type { Photo, PhotoPicker, PhotoRequest, PhotoResult } from '@social-story/mobile/platform/photo-picker.ts';

const RED_JPEG_BASE64 =
  '/9j/2wBDAAMCAgMCAgMDAwMEAwMEBQgFBQQEBQoHBwYIDAoMDAsKCwsNDhIQDQ4RDgsLEBYQERMUFRUVDA8XGBYUGBIUFRT/2wBDAQMEBAUEBQ' +
  'kFBQkUDQsNFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBQUFBT/wAARCAB4AKADASIAAhEBAxEB/8QAFQAB' +
  'AQAAAAAAAAAAAAAAAAAAAAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAcJ/8QAFBEBAAAAAAAAAAAAAAAAAA' +
  'AAAP/aAAwDAQACEQMRAD8AnQBDGqYAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA' +
  'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAD//Z';

export class FakePhotoPicker implements PhotoPicker {
  /** What the user picks. By default a real JPEG of solid red. */
  image: { bytes: Uint8Array; width: number; height: number } = {
    bytes: Buffer.from(RED_JPEG_BASE64, 'base64'),
    width: 160,
    height: 120,
  };
  isCancelling = false;
  isCameraDenied = false;
  hasPendingPhoto = false;
  readonly requests: PhotoRequest[] = [];
  readonly #fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    this.#fileSystem = fileSystem;
  }

  async pickPhoto(request: PhotoRequest): Promise<PhotoResult> {
    this.requests.push(request);
    if (request.source === 'camera' && this.isCameraDenied) {
      return { status: 'denied' };
    }
    return this.isCancelling ? { status: 'cancelled' } : { status: 'picked', photo: await this.#writePhoto() };
  }

  async getPendingPhoto(): Promise<Photo | null> {
    if (!this.hasPendingPhoto) {
      return null;
    }
    this.hasPendingPhoto = false;
    return this.#writePhoto();
  }

  async #writePhoto(): Promise<Photo> {
    const { bytes, width, height } = this.image;
    const path: FilePath = `${TEMPORARY_DIRECTORY}/${randomUUID()}.jpg`;
    await this.#fileSystem.writeBytes(path, bytes);
    return { path, width, height };
  }
}
