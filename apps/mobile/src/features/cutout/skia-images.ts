import {
  FilterMode,
  type ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Rectangle, Size } from '@social-story/core/pictures/trace-outline.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { getMediaFileName, type MediaKind } from '@social-story/core/story/media-files.ts';
import type { Dependencies } from '../../use-cases/dependencies.ts';
import type { EncodedImage } from '../../use-cases/page-images.ts';

const JPEG_QUALITY = 88;
const SHRINK_FACTOR = 0.75;

export function getImageRectangle(image: SkImage): Rectangle {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The image is left to the garbage collector, because a canvas may still be drawing it when its screen closes. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) {
    throw new Error(`cannot decode an image of ${bytes.length} bytes`);
  }
  return image;
}

export async function loadStoryImage(
  { services, stores }: Dependencies,
  storyId: string,
  kind: MediaKind,
  fileId: string,
): Promise<SkImage> {
  // Skia.Data.fromURI never settles for an unreadable file on Android.
  return decodeImage(
    await services.fileSystem.readBytes(stores.media.getPath(storyId, getMediaFileName(kind, fileId))),
  );
}

export function drawImage(canvas: SkCanvas, image: SkImage, destination: Rectangle, paint?: SkPaint): void {
  canvas.drawImageRectOptions(
    image,
    getImageRectangle(image),
    destination,
    FilterMode.Linear,
    MipmapMode.Linear,
    paint ?? Skia.Paint(),
  );
}

/** Runs `draw` on a transparent surface in memory. */
export function renderImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`cannot create a surface of ${width}×${height} pixels`);
  }
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Scales `image` down until its file is within STORY_LIMITS.imageBytes. */
export function encodeImage(image: SkImage, format: ImageFormat): EncodedImage {
  const { width, height } = getImageRectangle(image);
  const bytes = image.encodeToBytes(format, JPEG_QUALITY);
  if (bytes.length <= STORY_LIMITS.imageBytes) {
    return { bytes, width, height };
  }
  const size = scaleSize({ width, height }, SHRINK_FACTOR);
  const smallerImage = renderImage(size, (canvas) => drawImage(canvas, image, { x: 0, y: 0, ...size }));
  try {
    return encodeImage(smallerImage, format);
  } finally {
    smallerImage.dispose();
  }
}
