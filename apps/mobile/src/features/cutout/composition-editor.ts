import type { Point } from '@social-story/core/pictures/trace-outline.ts';
import { clamp } from 'es-toolkit';
import { makeAutoObservable } from 'mobx';
import type { Background, Composition } from './draw-composition.ts';

export const MIN_SCALE = 0.2;
export const MAX_SCALE = 1.5;

export class CompositionEditor implements Composition {
  background: Background = { kind: 'tint', tint: 'sky' };
  center: Point = { x: 0.5, y: 0.5 };
  scale = 0.8;

  constructor() {
    makeAutoObservable(this, {}, { deep: false });
  }

  setBackground(background: Background): void {
    this.background = background;
  }

  /** The center stays inside the picture, so the cutout cannot be moved out of sight. */
  moveCenter(offset: Point): void {
    this.center = { x: clamp(this.center.x + offset.x, 0, 1), y: clamp(this.center.y + offset.y, 0, 1) };
  }

  setScale(scale: number): void {
    this.scale = clamp(scale, MIN_SCALE, MAX_SCALE);
  }
}
