import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { getLongerSide, type Point } from '@social-story/core/pictures/trace-outline.ts';
import type { Tint } from '@social-story/core/story/page-schema.ts';
import { LIGHT_COLORS, TINT_COLOR_TOKENS } from '../../components/theme.ts';
import { drawImage, getImageRectangle } from './skia-images.ts';

export type Background = { kind: 'tint'; tint: Tint } | { kind: 'image'; imageId: string; image: SkImage };

/** Lengths are fractions of the square picture's side. */
export interface Composition {
  background: Background;
  center: Point;
  /** The length of the cutout's longer side. */
  scale: number;
}

/** A saved picture cannot follow the color scheme, so it always has the light tint. */
export function getBackgroundColor(tint: Tint): string {
  return LIGHT_COLORS[TINT_COLOR_TOKENS[tint]];
}

function drawCenteredImage(canvas: SkCanvas, image: SkImage, center: Point, scale: number): void {
  const width = image.width() * scale;
  const height = image.height() * scale;
  drawImage(canvas, image, { x: center.x - width / 2, y: center.y - height / 2, width, height });
}

/** Draws `cutout` over its background in a square of `size`. The preview and the saved file both use it. */
export function drawComposition(canvas: SkCanvas, size: number, cutout: SkImage, composition: Composition): void {
  const { background, center, scale } = composition;
  if (background.kind === 'tint') {
    canvas.drawColor(Skia.Color(getBackgroundColor(background.tint)));
  } else {
    const { image } = background;
    drawCenteredImage(canvas, image, { x: size / 2, y: size / 2 }, size / Math.min(image.width(), image.height()));
  }
  const cutoutScale = (size * scale) / getLongerSide(getImageRectangle(cutout));
  drawCenteredImage(canvas, cutout, { x: center.x * size, y: center.y * size }, cutoutScale);
}
