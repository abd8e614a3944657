import { expect, test } from 'vitest';
import { listNextOccurrences } from './reminder-times.ts';

const WEDNESDAY_NOON = new Date(2027, 0, 6, 12, 0);

test.each([
  ['later today', 3, '18:30', new Date(2027, 0, 6, 18, 30)],
  ['earlier today', 3, '08:00', new Date(2027, 0, 13, 8, 0)],
  ['later this week', 6, '08:00', new Date(2027, 0, 9, 8, 0)],
  ['on Sunday', 0, '08:00', new Date(2027, 0, 10, 8, 0)],
])('finds the next occurrence of a weekly time %s', (_kind, weekday, time, expected) => {
  expect(listNextOccurrences({ recurrence: { kind: 'weekly', weekdays: [weekday] }, time }, WEDNESDAY_NOON)).toEqual([
    expected,
  ]);
});

test('counts a repeated weekday once', () => {
  expect(
    listNextOccurrences({ recurrence: { kind: 'weekly', weekdays: [1, 1] }, time: '08:00' }, WEDNESDAY_NOON),
  ).toHaveLength(1);
});

test.each([
  ['12:01', [new Date(2027, 0, 6, 12, 1)]],
  ['11:59', []],
])('at noon, a single reminder for %s today occurs at %j', (time, expected) => {
  expect(listNextOccurrences({ recurrence: { kind: 'once', date: '2027-01-06' }, time }, WEDNESDAY_NOON)).toEqual(
    expected,
  );
});
