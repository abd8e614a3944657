import type { FilePath } from './file-system.ts';

export const MAX_PHOTO_DIMENSION = 1600;

/** An upright JPEG without metadata, within MAX_PHOTO_DIMENSION and STORY_LIMITS.imageBytes. */
export interface Photo {
  /** A temporary file: move it to keep it. */
  path: FilePath;
  width: number;
  height: number;
}

export interface PhotoRequest {
  source: 'library' | 'camera';
  /** Adds the system's crop step, which on iOS is always square. */
  allowsCropping: boolean;
}

/** Only the camera can be `denied`; the library needs no permission. */
export type PhotoResult = { status: 'picked'; photo: Photo } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Rejects if the image cannot be decoded or stored. On iOS, do not call it while a Modal is closing. */
  pickPhoto(request: PhotoRequest): Promise<PhotoResult>;
  /** The photo of a pick during which Android destroyed the app, returned once. Otherwise null. */
  getPendingPhoto(): Promise<Photo | null>;
}
