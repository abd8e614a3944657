import { readEvaluationCases } from '@social-story/test/evaluation/read-evaluation-cases.ts';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { sentenceTypeSchema } from '../story/page-schema.ts';
import { classifySentence } from './classify-sentence.ts';

const evaluationCases = readEvaluationCases(
  'sentence-types.jsonl',
  z.object({ text: z.string(), type: sentenceTypeSchema }),
);

test.each(evaluationCases)('tags $text as $type', ({ text, type }) => {
  expect(classifySentence(text)).toBe(type);
});

test.each(['I will try', 'I should', 'I must', 'I need to', 'I’LL TRY'])(
  'tags any sentence with %j as directive',
  (phrase) => {
    expect(classifySentence(`It is okay to feel that ${phrase} go.`)).toBe('directive');
  },
);

test.each([
  ['Fire drills are loud.', 'descriptive'],
  ['Line leaders go first.', 'descriptive'],
  ['Show and tell is on Friday.', 'descriptive'],
  ['The trip should take about an hour.', 'descriptive'],
  ['We will buy tickets at the window.', 'descriptive'],
  ['The machine looks like a donut.', 'descriptive'],
  ['There may be people I know.', 'descriptive'],
  ['Music can help.', 'descriptive'],
  ['The doctor will feel my tummy.', 'descriptive'],
  ['', 'descriptive'],
  ['Line up by the door.', 'directive'],
  ['Maya, put your shoes on.', 'directive'],
  ['dont touch the stove', 'directive'],
  ['if its too loud i can wear my headphones', 'directive'],
  ['when the bell rings go to class', 'directive'],
  ['[name] will ask for help.', 'directive'],
  ['Dry hands on a towel', 'directive'],
  ['I may feel my heart beating.', 'perspective'],
  ['Cats like quiet rooms.', 'perspective'],
  ['I know that I am safe.', 'perspective'],
  ['My best is good enough.', 'affirmative'],
  ['I can do hard things.', 'affirmative'],
  ['I cry when I am sad, and that is okay.', 'affirmative'],
])('tags %j as %s', (text, expected) => {
  expect(classifySentence(text)).toBe(expected);
});
