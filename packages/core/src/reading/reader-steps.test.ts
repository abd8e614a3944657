import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import type { Activity, Page, PageImage } from '../story/page-schema.ts';
import { listReaderSteps } from './reader-steps.ts';

const question: Activity = { type: 'question', prompt: 'Who comes with me?' };

function listStepLines(pages: Page[]): string[][] {
  return listReaderSteps(createTestStory({ pages })).map(({ lines }) => lines);
}

test("puts the first page's activity after the last page", () => {
  const pages = [createTestPage(['One.'], { activity: question }), createTestPage(['Two.'])];

  expect(listStepLines(pages)).toEqual([['One.'], ['Two.'], ['Who comes with me?']]);
});

test('omits blank pages and conflict copies', () => {
  const page = createTestPage(['One.']);
  const pages = [page, createTestPage(['Older.'], { conflictOfPageId: page.id }), createTestPage([' '])];

  expect(listStepLines(pages)).toEqual([['One.']]);
});

test('is empty for a story without a readable page', () => {
  expect(listStepLines([createTestPage([''], { activity: question })])).toEqual([]);
});

test('gives a blank prompt its default', () => {
  const pages = [createTestPage(['One.'], { activity: { type: 'question', prompt: ' ' } })];

  expect(listStepLines(pages).at(-1)).toEqual(['What can help me?']);
});

test("shows a find activity with its page's picture", () => {
  const image: PageImage = { source: 'symbol', symbolIds: ['teddy-bear'], tint: 'mint' };
  const page = createTestPage(['One.'], { image, activity: { type: 'find', prompt: 'Find the teddy.' } });

  expect(listReaderSteps(createTestStory({ pages: [page] })).at(-1)?.image).toEqual(image);
});
