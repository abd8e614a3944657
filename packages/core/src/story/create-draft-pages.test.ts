import { testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { createDraftPages } from './create-draft-pages.ts';
import type { Sentence } from './page-schema.ts';

function createSentences(text: string): Sentence[] {
  const pages = [{ sentences: [{ text, type: 'descriptive' as const }] }];
  return createDraftPages({ pages, readerName: 'Maximilian', language: 'en' }, testEditContext).flatMap(
    (page) => page.sentences,
  );
}

test("restores the reader's name", () => {
  expect(createSentences('My name is [name].')).toMatchObject([{ text: 'My name is Maximilian.' }]);
});

test('corrects a directive that the writer labelled descriptive', () => {
  expect(createSentences('I will try to wait.')).toMatchObject([{ type: 'directive' }]);
});

test('wraps a sentence that the name takes past the limit', () => {
  expect(createSentences(`${'a'.repeat(233)} [name]`).map(({ text }) => text)).toEqual(['a'.repeat(233), 'Maximilian']);
});
