import { createTestPage } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import type { SymbolImage } from './page-schema.ts';
import { findCoverPage, getPageNumber, listReadablePages } from './story-content.ts';

const image: SymbolImage = { source: 'symbol', symbolIds: ['tooth'], tint: 'sky' };
const textPage = createTestPage(['A']);
const conflictCopy = createTestPage(['B'], { conflictOfPageId: textPage.id });
const [firstPicturePage, secondPicturePage] = [createTestPage([], { image }), createTestPage([], { image })];

test.each([
  ['leaves out a blank page', [textPage, createTestPage([' '])], [textPage]],
  ['keeps a page that has only a picture', [firstPicturePage], [firstPicturePage]],
  ['leaves out a conflict copy', [textPage, conflictCopy], [textPage]],
  ['keeps a conflict copy whose winner is gone', [conflictCopy], [conflictCopy]],
])('listReadablePages %s', (_name, pages, expected) => {
  expect(listReadablePages({ pages })).toEqual(expected);
});

test.each([
  ['the first picture by default', null, firstPicturePage],
  ['the chosen page', secondPicturePage.id, secondPicturePage],
  ['the first picture if the chosen page has none', textPage.id, firstPicturePage],
])('the cover is %s', (_name, coverPageId, expected) => {
  expect(findCoverPage({ pages: [textPage, firstPicturePage, secondPicturePage], coverPageId })).toBe(expected);
});

test('a page number does not count conflict copies', () => {
  expect(getPageNumber({ pages: [textPage, conflictCopy, firstPicturePage] }, firstPicturePage)).toBe(2);
});
