import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { movePage, updatePage } from './edit-pages.ts';
import { stampChanges } from './stamp-changes.ts';

const EDIT_TIME = '2027-02-01T10:00:00.000Z';
const [pageA, pageB] = [createTestPage(['A']), createTestPage(['B'])];
const story = createTestStory({ pages: [pageA, pageB] });

test('sets updatedAt on the story and on the edited page only', () => {
  expect(stampChanges(story, updatePage(story, pageA.id, { sentences: [] }), EDIT_TIME)).toMatchObject({
    updatedAt: EDIT_TIME,
    pages: [{ updatedAt: EDIT_TIME }, { updatedAt: pageB.updatedAt }],
  });
});

test('does not stamp pages that only moved', () => {
  expect(stampChanges(story, movePage(story, pageA.id, 1), EDIT_TIME).pages).toEqual([pageB, pageA]);
});
