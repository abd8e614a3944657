import { expect, test } from 'vitest';
import type { Draft } from './draft-schema.ts';
import { validateDraft } from './validate-draft.ts';

function createPages(pageCount: number, texts = ['I sit down.']): Draft['pages'] {
  return Array.from({ length: pageCount }, () => ({ sentences: texts.map((text) => ({ text, type: 'descriptive' })) }));
}

test.each([
  ['only pages', { pages: createPages(6) }],
  ['12 full pages', { title: 'Dentist', language: 'en', pages: createPages(12, ['I go.', 'I sit.', 'I wait.']) }],
  ['a word that contains "must"', { pages: createPages(6, ['I like mustard.']) }],
  ['"never" in a fact', { pages: createPages(6, ['I have never flown.']) }],
  ['"must" in Estonian', { language: 'et', pages: createPages(6, ['Tool on must.']) }],
])('accepts a draft with %s', (_, draft) => {
  expect(validateDraft(draft)).toEqual({ isValid: true, draft });
});

test.each([
  [null, 'output: Invalid input'],
  [{ pages: createPages(5) }, 'pages has 5 items; expected 6 to 12'],
  [{ pages: createPages(13) }, 'pages has 13 items; expected 6 to 12'],
  [{ pages: createPages(6, []) }, 'pages.0.sentences has 0 items'],
  [{ pages: createPages(6, ['I go.', 'I sit.', 'I wait.', 'I leave.']) }, 'pages.0.sentences has 4 items'],
  [{ pages: createPages(6, [' ']) }, 'blank text'],
  [{ pages: createPages(6, ['a'.repeat(241)]) }, 'longer than 240'],
  [{ pages: createPages(6, ['I mustn’t run.']) }, 'forbidden word "mustn’t"'],
  [{ pages: createPages(6, ['Never run.']) }, 'forbidden word "never"'],
  [{ pages: createPages(6, ['You sit down.']) }, 'not in the first person'],
])('reports violation %#', (output, expected) => {
  expect(validateDraft(output)).toEqual({
    isValid: false,
    violations: expect.arrayContaining([expect.stringContaining(expected)]),
  });
});

test('removes the region from language', () => {
  expect(validateDraft({ language: 'pt-BR', pages: createPages(6) })).toMatchObject({ draft: { language: 'pt' } });
});

test('omits a blank title', () => {
  const pages = createPages(6);

  expect(validateDraft({ title: ' ', pages })).toEqual({ isValid: true, draft: { pages } });
});
