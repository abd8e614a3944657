import { expect, test } from 'vitest';
import { joinSpokenLines, splitLinesAtWord } from './spoken-text.ts';

const lines = ['I sit down.', 'My teddy stays.'];

test('maps a range of the spoken text to the line that holds it', () => {
  const start = joinSpokenLines(lines).indexOf('teddy');

  expect(splitLinesAtWord(lines, { start, end: start + 5 })).toEqual([
    { before: 'I sit down.', word: '', after: '' },
    { before: 'My ', word: 'teddy', after: ' stays.' },
  ]);
});

test.each([null, { start: 0, end: 999 }, { start: 9, end: 2 }, { start: -4, end: 1 }, { start: 6, end: 14 }])(
  'keeps every character for the range %j',
  (wordRange) => {
    const segments = splitLinesAtWord(lines, wordRange);

    expect(segments.map(({ before, word, after }) => before + word + after)).toEqual(lines);
  },
);
