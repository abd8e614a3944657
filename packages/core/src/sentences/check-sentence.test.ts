import { readEvaluationCases } from '@social-story/test/evaluation/read-evaluation-cases.ts';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { checkSentence } from './check-sentence.ts';

const evaluationCases = readEvaluationCases(
  'sentence-warnings.jsonl',
  z.object({ text: z.string(), expected: z.array(z.string()) }),
);

test.each(evaluationCases)('reports $expected for $text', ({ text, expected }) => {
  expect(new Set(checkSentence(text).map(({ ruleId }) => ruleId))).toEqual(new Set(expected));
});

test.each([
  ['predicted-emotion', 'I’ll never be scared again.'],
  ['idiom', 'Grandpa is pulling my leg.'],
  ['idiom', 'Mom kept her fingers crossed.'],
  ['behavior-suppression', 'I will keep my hands from flapping.'],
  ['behavior-suppression', 'My hands will stop flapping.'],
  ['behavior-suppression', 'The rule is no flapping.'],
])('includes %s for %j', (expected, text) => {
  expect(checkSentence(text).map(({ ruleId }) => ruleId)).toContain(expected);
});

test('gives a reason that quotes the phrase', () => {
  expect(checkSentence('I must sit still.')[0]?.reason).toBe('“Must” can feel like pressure.');
});

test.each([
  'I do not have to make eye contact.',
  'Things don’t always go my way.',
  'I am good at drawing.',
  'I will not hurt my brother.',
  'The doctor will look in my eyes.',
  'The baby may not stop crying.',
  'The washing machine will stop spinning.',
  'My sister stops crying after her bottle.',
  'My hands are still wet.',
  'We see butterflies in the garden.',
])('has no tip for %j', (text) => {
  expect(checkSentence(text)).toEqual([]);
});

test.each([
  ['I must sit still.', 'I will try to sit still.'],
  ['I mustn’t shout.', 'I will try not to shout.'],
  ['I should never run.', 'I will try not to run.'],
  ['I must try to wait.', 'I will try to wait.'],
  ['Sam has to wait.', 'Sam will try to wait.'],
  ['The bus always comes at eight.', 'The bus usually comes at eight.'],
  ['I’ll love the party.', 'I may love the party.'],
  ['It won’t hurt.', 'It might not hurt.'],
  ['When you’re ready, Mom helps you.', 'When I am ready, Mom helps me.'],
  ['Dad says "your turn" and you go.', 'Dad says "your turn" and I go.'],
  ['Wash your hands.', 'I can wash my hands.'],
  ['Then I hit the hay.', 'Then I go to bed.'],
])('rewrites %j as %j', (text, expected) => {
  expect(checkSentence(text)[0]?.rewrite).toBe(expected);
});

test.each([
  'I must be tired.',
  'I should have asked.',
  'Should I wait?',
  'When I have to wait, I can read.',
  'I will help you.',
  'Then put on your coat.',
  'Mom always comes back.',
  'I always wear my seat belt.',
  'I never hit.',
  'I have to make eye contact.',
])('offers a tip without a rewrite for %j', (text) => {
  expect(checkSentence(text)[0]?.rewrite).toBeNull();
});
