import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { PICTURE_SIZE } from '@social-story/core/api/generation.ts';
import type { ImageFile } from '@social-story/core/story/page-schema.ts';
import type { PageTarget } from '../../storage/pending-picture-store.ts';
import type { Dependencies } from '../../use-cases/dependencies.ts';
import { setPageImage, storeEncodedImage, type EncodedImage } from '../../use-cases/page-images.ts';
import { drawComposition, type Composition } from './draw-composition.ts';
import { encodeImage, renderImage } from './skia-images.ts';

export interface Cutout {
  image: SkImage;
  /** Null until the cutout is first saved. */
  fileId: string | null;
}

function encodeComposition(cutout: Cutout, composition: Composition): EncodedImage {
  const picture = renderImage({ width: PICTURE_SIZE, height: PICTURE_SIZE }, (canvas) =>
    drawComposition(canvas, PICTURE_SIZE, cutout.image, composition),
  );
  try {
    return encodeImage(picture, ImageFormat.JPEG);
  } finally {
    picture.dispose();
  }
}

async function storeCutout(dependencies: Dependencies, storyId: string, { image, fileId }: Cutout): Promise<ImageFile> {
  if (fileId !== null) {
    return { id: fileId, width: image.width(), height: image.height() };
  }
  return storeEncodedImage(dependencies, storyId, 'cutout', encodeImage(image, ImageFormat.PNG));
}

/** Makes the composition the page's picture. The page is unchanged if a file cannot be written. */
export async function saveCutout(
  dependencies: Dependencies,
  target: PageTarget,
  cutout: Cutout,
  composition: Composition,
): Promise<void> {
  const { storyId } = target;
  const pictureFile = await storeEncodedImage(dependencies, storyId, 'image', encodeComposition(cutout, composition));
  const cutoutFile = await storeCutout(dependencies, storyId, cutout);
  setPageImage(dependencies, target, { source: 'cutout', ...pictureFile, cutout: cutoutFile });
}
