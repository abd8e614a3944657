import { expect, test } from 'vitest';
import { createTitle } from './create-title.ts';

test.each([
  ['dentist', 'Dentist'],
  ['  going to\nthe dentist. ', 'Going to the dentist'],
  ['iPad time', 'iPad time'],
  ['bed at 8 p.m.', 'Bed at 8 p.m.'],
  ['...', 'My story'],
])('turns %j into %j', (situation, expected) => {
  expect(createTitle(situation)).toBe(expected);
});

test('shortens a long situation at a word', () => {
  expect(createTitle('Dentist '.repeat(15))).toBe(`${'Dentist '.repeat(8)}Dentist…`);
});
