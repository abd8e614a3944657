import { BlendMode, BlurStyle, ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { PICTURE_SIZE } from '@social-story/core/api/generation.ts';
import { getBounds, getLongerSide, type Contour, type Rectangle } from '@social-story/core/pictures/trace-outline.ts';
import { drawImage, getImageRectangle, renderImage, scaleSize } from './skia-images.ts';

/** The blur's sigma at full feather, as a fraction of the outline's shorter side. */
const MAX_SIGMA_FRACTION = 0.05;
/** A Gaussian blur is invisible beyond this many sigmas. */
const BLUR_EXTENT_SIGMAS = 3;

export interface Trace {
  photo: SkImage;
  /** At least one. */
  contours: Contour[];
  /** From 0 (sharp) to 1. */
  feather: number;
}

function getBlurSigma({ contours, feather }: Trace): number {
  const { width, height } = getBounds(contours.flat());
  return feather * MAX_SIGMA_FRACTION * Math.min(width, height);
}

/** The part of the photo that holds the outline and its feathered edge. */
function getCutoutBounds(trace: Trace): Rectangle {
  const { x, y, width, height } = getBounds(trace.contours.flat());
  const margin = BLUR_EXTENT_SIGMAS * getBlurSigma(trace);
  return getBounds([
    { x: Math.max(0, x - margin), y: Math.max(0, y - margin) },
    { x: Math.min(trace.photo.width(), x + width + margin), y: Math.min(trace.photo.height(), y + height + margin) },
  ]);
}

/** Draws what is inside the outline, in the photo's pixels. The preview and the saved file both use it. */
export function drawMaskedPhoto(canvas: SkCanvas, trace: Trace): void {
  const maskPaint = Skia.Paint();
  const sigma = getBlurSigma(trace);
  if (sigma > 0) {
    maskPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true));
  }
  const photoPaint = Skia.Paint();
  photoPaint.setBlendMode(BlendMode.SrcIn);
  photoPaint.setAntiAlias(false);

  canvas.saveLayer();
  // SrcIn replaces the mask only where the photo is, so the blur must not spread past the photo.
  canvas.clipRect(getImageRectangle(trace.photo), ClipOp.Intersect, false);
  // One path per contour: in a single path, loops traced in opposite directions would cancel out.
  for (const contour of trace.contours) {
    canvas.drawPath(Skia.Path.Polygon(contour, true), maskPaint);
  }
  drawImage(canvas, trace.photo, getImageRectangle(trace.photo), photoPaint);
  canvas.restore();
}

/** The traced object on transparency, cropped to its outline. */
export function renderCutout(trace: Trace): SkImage {
  const bounds = getCutoutBounds(trace);
  const scale = Math.min(1, PICTURE_SIZE / getLongerSide(bounds));
  return renderImage(scaleSize(bounds, scale), (canvas) => {
    canvas.scale(scale, scale);
    canvas.translate(-bounds.x, -bounds.y);
    drawMaskedPhoto(canvas, trace);
  });
}
