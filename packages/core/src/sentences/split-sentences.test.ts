import { readEvaluationCases } from '@social-story/test/evaluation/read-evaluation-cases.ts';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { splitSentences } from './split-sentences.ts';

const evaluationCases = readEvaluationCases(
  'sentence-splitting.jsonl',
  z.object({ text: z.string(), expected: z.array(z.string()) }),
);

test.each(evaluationCases)('splits $text', ({ text, expected }) => {
  expect(splitSentences(text)).toEqual(expected);
});

test.each([
  ['So do I.', 'Mom smiles.'],
  ['We go to room B.', 'Ms. Lee is there.'],
  ['I live on Elm St.', 'It is quiet.'],
  ['We bring glue, etc. to class.', 'Then we draw.'],
  ['Bus No. 5 is mine.', 'It is yellow.'],
  ['At 8 a.m. Dad wakes me.', 'I get up.'],
  ['I am 6.', '2 friends come.'],
  ['we leave at 8 a.m.', 'i get my bag'],
  ['"Stop!" says Dad.', 'I stop.'],
  ['Mom says, "Sit down. Open wide."', 'I sit.'],
  ['Mom says, "Sit down.', 'I sit.'],
  ['I am sad :( today.', 'Mom hugs me.'],
  ['Am 3. Mai gehe ich zum Arzt.', 'Das ist gut.'],
  ['Il dit : « Bonjour ! »', 'Je souris.'],
  ['मैं स्कूल जाता हूँ।', 'माँ साथ है।'],
  ['Τι ώρα είναι;', 'Είναι οκτώ.'],
])('separates %j from %j', (first, second) => {
  expect(splitSentences(`${first} ${second}`)).toEqual([first, second]);
});

test('splits where the space after a period is missing', () => {
  expect(splitSentences('I go home.It is near.')).toEqual(['I go home.', 'It is near.']);
});

test('splits a numbered list on one line', () => {
  expect(splitSentences('1. Sit down. 2. Open wide.')).toEqual(['Sit down.', 'Open wide.']);
});

test('returns a sentence over the length limit whole', () => {
  expect(splitSentences('a'.repeat(500))).toEqual(['a'.repeat(500)]);
});
