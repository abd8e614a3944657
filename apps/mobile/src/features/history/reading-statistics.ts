import type { Reading } from '@social-story/core/story/reading-schema.ts';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { countBy, rangeRight } from 'es-toolkit';

const WEEK_COUNT = 5;
const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export interface WeeklyCount {
  /** Monday, in local time. */
  weekStart: Date;
  readingCount: number;
}

/** The last WEEK_COUNT weeks, ending with the current one. */
export function countReadingsPerWeek(readings: Reading[], now: Date): WeeklyCount[] {
  const countsByWeeksAgo = countBy(readings, ({ finishedAt }) =>
    differenceInCalendarWeeks(now, finishedAt, WEEK_OPTIONS),
  );
  return rangeRight(WEEK_COUNT).map((weeksAgo) => ({
    weekStart: subWeeks(startOfWeek(now, WEEK_OPTIONS), weeksAgo),
    readingCount: countsByWeeksAgo[weeksAgo] ?? 0,
  }));
}
