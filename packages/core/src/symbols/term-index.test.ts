import { expect, test } from 'vitest';
import { TermIndex } from './term-index.ts';

function createIndex(terms: string[]): TermIndex<string> {
  const index = new TermIndex<string>();
  for (const term of terms) {
    index.addTerm(term, term);
  }
  return index;
}

function findTerms(terms: string[], text: string): string[] {
  return createIndex(terms)
    .findMatches(text)
    .map(({ value }) => value);
}

test('matches a phrase instead of its words', () => {
  expect(findTerms(['fire', 'drill', 'fire drill'], 'We have fire drills.')).toEqual(['fire drill']);
});

test('skips a determiner inside a phrase', () => {
  expect(findTerms(['brush teeth'], 'brushing her teeth')).toEqual(['brush teeth']);
});

test('does not match a phrase across a sentence boundary', () => {
  expect(findTerms(['school bus'], 'I go to school. The bus is yellow.')).toEqual([]);
});

test.each([
  ['I wear my watch', ['a watch']],
  ['I watch', []],
])('matches a term with a determiner only after a determiner: %s', (text, expectedTerms) => {
  expect(findTerms(['a watch'], text)).toEqual(expectedTerms);
});

test('prefers the uninflected match', () => {
  expect(findTerms(['glass', 'glasses'], 'new glasses')).toEqual(['glasses']);
});

test('marks only the term that follows a negation', () => {
  expect(createIndex(['run', 'walk']).findMatches('We don’t run, we walk')).toMatchObject([
    { value: 'run', isNegated: true },
    { value: 'walk', isNegated: false },
  ]);
});
