import type { Clock } from '@social-story/mobile/platform/clock.ts';

/** Real time plus an offset, so consecutive edits still get increasing timestamps. */
export class FakeClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  advance(durationMs: number): void {
    this.#offsetMs += durationMs;
  }

  setNow(date: Date): void {
    this.#offsetMs = date.getTime() - Date.now();
  }
}
