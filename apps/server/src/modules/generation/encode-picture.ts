import { PICTURE_SIZE } from '@social-story/core/api/generation.ts';
import sharp from 'sharp';

/** Even pure noise stays under STORY_LIMITS.imageBytes at this quality. */
const JPEG_QUALITY = 85;
const MAX_INPUT_PIXELS = 4096 * 4096;
const INPUT_FORMATS = ['png', 'jpeg', 'webp'];

/** Returns a square JPEG without metadata. Rejects if `image` is not a complete PNG, JPEG or WebP file. */
export async function encodePicture(image: Uint8Array): Promise<Buffer> {
  const pipeline = sharp(image, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
  const { format } = await pipeline.metadata();
  if (!INPUT_FORMATS.includes(format)) {
    throw new Error(`image format ${format} is not one of ${INPUT_FORMATS.join(', ')}`);
  }
  return pipeline
    .resize(PICTURE_SIZE, PICTURE_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
