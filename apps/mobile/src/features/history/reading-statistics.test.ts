import { randomUUID } from 'node:crypto';
import { createTestReading } from '@social-story/test/app/create-reading-device.ts';
import { countReadingsPerWeek } from './reading-statistics.ts';

const WEDNESDAY_NOON = new Date(2027, 0, 6, 12);

test.each([
  ['at the start of Monday', new Date(2027, 0, 4, 0, 0), [0, 0, 0, 0, 1]],
  ['at the end of Sunday', new Date(2027, 0, 3, 23, 59), [0, 0, 0, 1, 0]],
  ['four weeks ago, in the previous year', new Date(2026, 11, 7), [1, 0, 0, 0, 0]],
  ['before the first week', new Date(2026, 11, 6), [0, 0, 0, 0, 0]],
])('counts a reading %s', (_time, finishedAt, expected) => {
  const weeks = countReadingsPerWeek([createTestReading(randomUUID(), finishedAt)], WEDNESDAY_NOON);

  expect(weeks.map(({ readingCount }) => readingCount)).toEqual(expected);
});
