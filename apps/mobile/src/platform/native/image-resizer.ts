import type { ImageResizer } from '../image-resizer.ts';
import { encodeJpeg } from './encode-jpeg.ts';
import { removeUri, resolveUri } from './file-uris.ts';

export function createNativeImageResizer(): ImageResizer {
  return {
    async resizeToBase64Jpeg(path, maxDimension) {
      const { uri, base64 } = await encodeJpeg(resolveUri(path), { maxDimension, quality: 0.8, base64: true });
      removeUri(uri);
      if (!base64) {
        throw new Error(`encoding ${path} returned no base64 data`);
      }
      return base64;
    },
  };
}
