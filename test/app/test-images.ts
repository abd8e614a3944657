import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { renderImage } from '@social-story/mobile/features/cutout/skia-images.ts';

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

export const RED = [255, 0, 0];
export const BLUE = [0, 0, 255];
export const SKY_TINT = [217, 233, 242];

export function createSolidImage(rgb: number[], width: number, height: number): SkImage {
  return renderImage({ width, height }, (canvas) => canvas.clear(Skia.Color(`rgb(${rgb.join(',')})`)));
}

/** Seeded random pixels, which no encoder can compress. */
export function createNoiseImage(size: number): SkImage {
  let seed = 1;
  const pixels = new Uint8Array(size * size * 4).map((_value, byteIndex) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return byteIndex % 4 === 3 ? 255 : seed % 256;
  });
  const image = Skia.Image.MakeImage(
    { width: size, height: size, ...RGBA_FORMAT },
    Skia.Data.fromBytes(pixels),
    size * 4,
  );
  if (!image) {
    throw new Error(`cannot create an image of size ${size}`);
  }
  return image;
}

/** The red, green and blue values at a position given in fractions of the image's width and height. */
export function readColor(image: SkImage, x: number, y: number): number[] {
  const pixelInfo = { width: 1, height: 1, ...RGBA_FORMAT };
  const pixel = image.readPixels(Math.floor(x * image.width()), Math.floor(y * image.height()), pixelInfo);
  return [...(pixel ?? [])].slice(0, 3);
}

/** Matches `rgb` within 5 per channel, the error of JPEG compression. */
export function matchColor(rgb: number[]): unknown[] {
  return rgb.map((channel) => expect.closeTo(channel, -1));
}
