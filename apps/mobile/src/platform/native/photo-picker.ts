import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { MAX_PHOTO_DIMENSION, type Photo, type PhotoPicker } from '../photo-picker.ts';
import { encodeJpeg } from './encode-jpeg.ts';
import { createTemporaryPath, moveUri, removeUri } from './file-uris.ts';
import { flattenTransparency } from './flatten-transparency.ts';

const JPEG_QUALITIES = [0.8, 0.6, 0.4];
const TYPES_WITH_TRANSPARENCY = ['image/png', 'image/webp', 'image/gif'];

async function encodeWithinLimit(sourceUri: string): Promise<Photo> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, width, height } = await encodeJpeg(sourceUri, { maxDimension: MAX_PHOTO_DIMENSION, quality });
    if (new File(uri).size <= STORY_LIMITS.imageBytes) {
      const path = createTemporaryPath('jpg');
      await moveUri(uri, path);
      return { path, width, height };
    }
    removeUri(uri);
  }
  throw new Error(`the photo exceeds ${STORY_LIMITS.imageBytes} bytes at every JPEG quality`);
}

/** `asset` is the picker's copy in the app's cache. It still has its GPS tags, so it is removed. */
async function convertAsset(asset: ImagePickerAsset): Promise<Photo> {
  try {
    // Android's JPEG encoder turns transparent pixels black, which would erase black line art.
    if (TYPES_WITH_TRANSPARENCY.includes(asset.mimeType ?? '')) {
      const file = new File(asset.uri);
      await file.write(flattenTransparency(await file.bytes()));
    }
    return await encodeWithinLimit(asset.uri);
  } finally {
    removeUri(asset.uri);
  }
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto({ source, allowsCropping }) {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const result = await launchPicker({ mediaTypes: ['images'], allowsEditing: allowsCropping, quality: 1 });
      const asset = result.assets?.[0];
      return asset ? { status: 'picked', photo: await convertAsset(asset) } : { status: 'cancelled' };
    },

    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset ? convertAsset(asset) : null;
    },
  };
}
