import { ImageFormat, Skia } from '@shopify/react-native-skia';

const JPEG_QUALITY = 100;

/** Draws the encoded image `bytes` on white, and returns the result as a JPEG. */
export function flattenTransparency(bytes: Uint8Array): Uint8Array {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  try {
    if (!image || !surface) {
      throw new Error(`cannot decode an image of ${bytes.length} bytes`);
    }
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return jpeg;
  } finally {
    surface?.dispose();
    image?.dispose();
    data.dispose();
  }
}
