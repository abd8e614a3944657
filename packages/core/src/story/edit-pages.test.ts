import { createTestPage, createTestStory, listPageTexts } from '@social-story/test/fakes/create-test-story.ts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { deletePage, insertPages, movePage, updatePage } from './edit-pages.ts';
import { StoryLimitError } from './limits.ts';

const [pageA, pageB, pageC] = [createTestPage(['A']), createTestPage(['B']), createTestPage(['C'])];
const story = createTestStory({ pages: [pageA, pageB, pageC] });

test('updatePage keeps the identity of the other pages', () => {
  expect(updatePage(story, pageA.id, { sentences: [] }).pages[1]).toBe(pageB);
});

test('insertPages inserts at pageIndex', () => {
  expect(listPageTexts(insertPages(story, 1, [createTestPage(['X'])]))).toEqual([['A'], ['X'], ['B'], ['C']]);
});

test('insertPages refuses a 61st page', () => {
  const fullStory = createTestStory({ pages: range(60).map(() => createTestPage([])) });

  expect(() => insertPages(fullStory, 0, [pageA])).toThrow(new StoryLimitError('pageCount'));
});

test('deletePage clears coverPageId when it deletes the cover', () => {
  expect(deletePage({ ...story, coverPageId: pageB.id }, pageB.id).coverPageId).toBeNull();
});

test('movePage moves a page to targetIndex', () => {
  expect(listPageTexts(movePage(story, pageA.id, 2))).toEqual([['B'], ['C'], ['A']]);
});

test.each([-1, 0, 3])('movePage of the first page to targetIndex %i changes nothing', (targetIndex) => {
  expect(movePage(story, pageA.id, targetIndex)).toBe(story);
});
