import { formatLastRead } from './format-last-read.ts';

test.each([
  [undefined, 'Not read yet'],
  ['2027-01-15T00:05', 'Read today'],
  ['2027-01-14T23:55', 'Read yesterday'],
  ['2027-01-11T12:00', 'Read on Monday'],
  ['2027-01-08T12:00', 'Read on Jan 8'],
  ['2026-12-30T12:00', 'Read on Dec 30, 2026'],
])('on 15 January 2027, lastReadAt %s is "%s"', (lastReadAt, expected) => {
  expect(formatLastRead(lastReadAt, new Date('2027-01-15T09:00'))).toBe(expected);
});
