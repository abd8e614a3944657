import { expect, test } from 'vitest';
import type { SentenceType } from '../story/page-schema.ts';
import { getSentenceRatio } from './sentence-ratio.ts';

test.each<[SentenceType[], number, boolean]>([
  [[], Infinity, true],
  [['descriptive'], Infinity, true],
  [['descriptive', 'perspective', 'affirmative', 'directive'], 3, true],
  [['descriptive', 'perspective', 'directive'], 2, true],
  [['descriptive', 'directive'], 1, false],
  [['directive'], 0, false],
])('types %j have ratio %d and isBalanced %s', (types, ratio, isBalanced) => {
  expect(getSentenceRatio(types.map((type) => ({ text: 'Text.', type })))).toMatchObject({ ratio, isBalanced });
});

test('does not count an empty sentence', () => {
  expect(getSentenceRatio([{ text: '', type: 'descriptive' }]).describingCount).toBe(0);
});
