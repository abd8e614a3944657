import type { FileSystem } from '@social-story/mobile/platform/file-system.ts';
import type { ImageResizer } from '@social-story/mobile/platform/image-resizer.ts';
import { encodeBase64 } from './encode-base64.ts';
import { encodeJpeg } from './encode-jpeg.ts';

export function createBrowserImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async resizeToBase64Jpeg(path, maxDimension) {
      const response = await fetch(fileSystem.getUri(path));
      const { blob } = await encodeJpeg(await response.blob(), maxDimension);
      return encodeBase64(blob);
    },
  };
}
