import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { STORY_LIMITS } from '../story/limits.ts';
import { wrapSentence } from './wrap-sentence.ts';

const longText = fc.string({ unit: fc.constantFrom('a', 'word', ' ', ', ', '字', '😀'), maxLength: 600, size: 'max' });

test('returns a short text as one piece', () => {
  expect(wrapSentence('I sit down.')).toEqual(['I sit down.']);
});

test('prefers a clause boundary to a later word boundary', () => {
  const clause = `${'word '.repeat(30)}end,`;

  expect(wrapSentence(`${clause} ${clause}`)).toEqual([clause, clause]);
});

test.each(['😀', '👍🏽', '👨‍👩‍👧', '🇬🇧', 'e\u0301', '[name]'])('does not break inside %s', (grapheme) => {
  const prefix = 'a'.repeat(STORY_LIMITS.sentenceLength - 1);

  expect(wrapSentence(prefix + grapheme)).toEqual([prefix, grapheme]);
});

test('keeps every piece within sentenceLength', async () => {
  await fc.assert(
    fc.property(longText, (text) => {
      expect(wrapSentence(text).filter((piece) => piece.length > STORY_LIMITS.sentenceLength)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('loses no character other than whitespace', async () => {
  await fc.assert(
    fc.property(longText, (text) => {
      expect(wrapSentence(text).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
    { seed: 1 },
  );
});
