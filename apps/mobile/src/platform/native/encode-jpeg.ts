import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

interface JpegOptions {
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
  base64?: boolean;
}

/** Writes a new JPEG to the cache. Decoding applies the orientation and drops all metadata. */
export async function encodeJpeg(
  uri: string,
  { maxDimension, quality, base64 = false }: JpegOptions,
): Promise<ImageResult> {
  // Bounds scale down while decoding. `resize` would decode a 48-megapixel photo whole, and would also scale up.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxDimension, maxHeight: maxDimension });
  try {
    const image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 }).finally(() => image.release());
  } finally {
    context.release();
  }
}
