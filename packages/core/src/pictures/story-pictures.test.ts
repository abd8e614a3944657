import { createTestPage, createTestStory, testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import type { Page, PageImage } from '../story/page-schema.ts';
import { addGeneratedImage, listStoryPictures, type GeneratedImage } from './story-pictures.ts';

const { createUuid } = testEditContext;
const pageId = createUuid();
const photo = { source: 'photo', id: createUuid(), width: 4, height: 3 } as const;
const symbols: PageImage = { source: 'symbol', symbolIds: ['tooth'], tint: 'sky' };
const image: GeneratedImage = { source: 'generated', id: createUuid(), width: 1024, height: 1024, prompt: 'A park' };

function listImagesAfterAdding(pages: Page[], replacedImageId: string | null): (PageImage | null)[] {
  const story = addGeneratedImage(createTestStory({ pages }), { pageId, replacedImageId, image }, testEditContext);
  return story.pages.map((page) => page.image);
}

test.each([
  ['fills an empty page', null, null, [image]],
  ['replaces symbols', symbols, null, [image]],
  ['replaces the photo that the page had at the request', photo, photo.id, [image]],
  ['keeps a photo that was added after the request', photo, null, [photo, image]],
  ['adds nothing a second time', image, null, [image]],
])('addGeneratedImage %s', (_behavior, pageImage, replacedImageId, expected) => {
  const page = createTestPage([], { id: pageId, image: pageImage });

  expect(listImagesAfterAdding([page], replacedImageId)).toEqual(expected);
});

test('addGeneratedImage adds a page for a deleted one, even at the page limit', () => {
  const otherPages = Array.from({ length: 60 }, () => createTestPage([]));

  expect(listImagesAfterAdding(otherPages, null)[60]).toEqual(image);
});

test('listStoryPictures neither lists nor counts conflict copies', () => {
  const pages = [
    createTestPage([], { id: pageId, image: symbols }),
    createTestPage([], { conflictOfPageId: pageId, image: photo }),
    createTestPage([], { image }),
  ];

  expect(listStoryPictures(createTestStory({ pages })).map(({ pageNumber }) => pageNumber)).toEqual([1, 2]);
});
