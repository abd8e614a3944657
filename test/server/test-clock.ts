import type { Clock } from '@social-story/server/context.ts';

export class TestClock implements Clock {
  #timeMs: number;

  constructor(startTime = new Date('2027-01-04T09:00:00.000Z')) {
    this.#timeMs = startTime.getTime();
  }

  now(): Date {
    return new Date(this.#timeMs);
  }

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    this.#timeMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}
