import { MAX_PHOTO_DIMENSION, type PhotoPicker } from '@social-story/mobile/platform/photo-picker.ts';
import { chooseFile } from './choose-file.ts';
import { encodeJpeg } from './encode-jpeg.ts';
import type { BrowserFileSystem } from './file-system.ts';

/** The file chooser stands in for both the library and the camera. There is no crop step. */
export function createBrowserPhotoPicker(fileSystem: BrowserFileSystem): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await chooseFile('image/*');
      if (!file) {
        return { status: 'cancelled' };
      }
      const { blob, width, height } = await encodeJpeg(file, MAX_PHOTO_DIMENSION);
      const path = await fileSystem.writeTemporaryFile('photo.jpg', blob);
      return { status: 'picked', photo: { path, width, height } };
    },
    getPendingPhoto: async () => null,
  };
}
