import { expect, test } from 'vitest';
import { isThirdPersonAboutReader } from './third-person.ts';

test.each([
  'She hates the noise.',
  'Sam sits down.',
  'First, he sits in the chair.',
  'Someone can give him a warning.',
  'My son gets upset.',
  'The dentist counts her teeth.',
  'She hates it when I leave.',
])('reports %j', (text) => {
  expect(isThirdPersonAboutReader(text, 'Sam')).toBe(true);
});

test.each([
  'She counts my teeth.',
  'She wears a mask.',
  'My name is Sam.',
  'Samantha sits down.',
  'The nurse calls, “Sam!”',
  'Priya and her parents will be there.',
])('does not report %j', (text) => {
  expect(isThirdPersonAboutReader(text, 'Sam')).toBe(false);
});
