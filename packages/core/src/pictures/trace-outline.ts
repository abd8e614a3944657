import { sumBy, windowed } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** The points from one touch down to its release, in the photo's pixels. */
export type Stroke = Point[];

/** A polygon around one part of the cutout. */
export type Contour = Point[];

/** Fractions of the photo's longer side. */
const MIN_STROKE_EXTENT = 0.02;
const MIN_CONTOUR_THICKNESS = 0.015;
/** A contour is closed when the gap between its ends is below this fraction of its extent. */
const MAX_CLOSED_GAP = 0.15;

export function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function getBounds(points: Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function getExtent(points: Point[]): number {
  return getLongerSide(getBounds(points));
}

function getDistance(first: Point | undefined, second: Point | undefined): number {
  return first && second ? Math.hypot(first.x - second.x, first.y - second.y) : Infinity;
}

export function isTap(stroke: Stroke, photoSize: Size): boolean {
  return getExtent(stroke) < MIN_STROKE_EXTENT * getLongerSide(photoSize);
}

function isClosed(contour: Contour): boolean {
  return getDistance(contour[0], contour.at(-1)) < MAX_CLOSED_GAP * getExtent(contour);
}

/** Sums unsigned triangles, because the signed areas of the two loops of a figure eight cancel out. */
function estimateArea([origin, ...points]: Contour): number {
  return sumBy(windowed(points, 2), ([first, second]) => {
    if (!origin || !first || !second) {
      return 0;
    }
    return Math.abs((first.x - origin.x) * (second.y - origin.y) - (second.x - origin.x) * (first.y - origin.y)) / 2;
  });
}

/** Joins the nearer end of `stroke` to `contour`, so that two sides of an object can both be traced downward. */
function extendContour(contour: Contour, stroke: Stroke): Contour {
  const contourEnd = contour.at(-1);
  const isReversed = getDistance(contourEnd, stroke.at(-1)) < getDistance(contourEnd, stroke[0]);
  return [...contour, ...(isReversed ? stroke.toReversed() : stroke)];
}

/** The areas that `strokes` enclose. A stroke continues an open contour; a loop is a contour of its own. */
export function buildContours(strokes: Stroke[], photoSize: Size): Contour[] {
  const contours: Contour[] = [];
  for (const stroke of strokes) {
    const lastContour = contours.at(-1);
    if (!lastContour || isClosed(lastContour) || isClosed(stroke)) {
      contours.push(stroke);
    } else {
      contours[contours.length - 1] = extendContour(lastContour, stroke);
    }
  }
  const minThickness = MIN_CONTOUR_THICKNESS * getLongerSide(photoSize);
  return contours.filter((contour) => estimateArea(contour) / getExtent(contour) >= minThickness);
}
