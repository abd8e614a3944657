import { expect, test } from 'vitest';
import { getPaperSize } from './paper-size.ts';

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  ['AU', 'A4'],
  [null, 'A4'],
])('region %s uses %s paper', (region, expected) => {
  expect(getPaperSize(region).name).toBe(expected);
});
