import { BREATH_SECONDS, getBreathState, type BreathState } from '@social-story/core/reading/breath-state.ts';
import { action, makeObservable, observable } from 'mobx';

export const BREATH_TICK_MS = 1000;

/** The timing of a breath activity. It never starts by itself. */
export class BreathGuide {
  status: 'ready' | 'running' | 'paused' | 'completed' = 'ready';
  secondIndex = 0;
  /** Stays true when the guide is run again. */
  hasCompleted = false;
  readonly breathCount: number;

  #timer: ReturnType<typeof setInterval> | undefined;

  constructor(breathCount: number) {
    this.breathCount = breathCount;
    makeObservable(this, { status: observable, secondIndex: observable, start: action, pause: action });
  }

  /** Null before the start and after the last breath. */
  get state(): BreathState | null {
    return this.status === 'running' || this.status === 'paused' ? getBreathState(this.secondIndex) : null;
  }

  /** Continues after a pause; otherwise starts at the first breath. */
  start(): void {
    if (this.status !== 'running') {
      this.status = 'running';
      this.#timer = setInterval(
        action(() => this.#advanceSecond()),
        BREATH_TICK_MS,
      );
    }
  }

  pause(): void {
    if (this.status === 'running') {
      clearInterval(this.#timer);
      this.status = 'paused';
    }
  }

  #advanceSecond(): void {
    this.secondIndex += 1;
    if (this.secondIndex === this.breathCount * BREATH_SECONDS) {
      clearInterval(this.#timer);
      this.status = 'completed';
      this.secondIndex = 0;
      this.hasCompleted = true;
    }
  }
}
