import type { SkImage } from '@shopify/react-native-skia';
import {
  buildContours,
  isTap,
  type Contour,
  type Point,
  type Stroke,
} from '@social-story/core/pictures/trace-outline.ts';
import { clamp } from 'es-toolkit';
import { makeAutoObservable } from 'mobx';
import type { Trace } from './draw-cutout.ts';
import { getImageRectangle } from './skia-images.ts';

/** The outline that the user is tracing on `photo`. Points are in the photo's pixels. */
export class TraceEditor implements Trace {
  readonly photo: SkImage;
  strokes: Stroke[] = [];
  /** The stroke under the finger. */
  activeStroke: Stroke = [];
  feather = 0.2;

  constructor(photo: SkImage) {
    this.photo = photo;
    makeAutoObservable(this, { photo: false }, { deep: false });
  }

  get contours(): Contour[] {
    return buildContours(this.strokes, getImageRectangle(this.photo));
  }

  /** A point outside the photo moves to its edge. */
  extendStroke({ x, y }: Point): void {
    const point = { x: clamp(x, 0, this.photo.width()), y: clamp(y, 0, this.photo.height()) };
    this.activeStroke = [...this.activeStroke, point];
  }

  finishStroke(): void {
    if (!isTap(this.activeStroke, getImageRectangle(this.photo))) {
      this.strokes = [...this.strokes, this.activeStroke];
    }
    this.activeStroke = [];
  }

  undoStroke(): void {
    this.strokes = this.strokes.slice(0, -1);
  }

  /** The alternative for a user who cannot trace. */
  selectWholePhoto(): void {
    const { width, height } = getImageRectangle(this.photo);
    const origin = { x: 0, y: 0 };
    this.strokes = [
      ...this.strokes,
      [origin, { x: width, y: 0 }, { x: width, y: height }, { x: 0, y: height }, origin],
    ];
  }

  setFeather(feather: number): void {
    this.feather = feather;
  }
}
