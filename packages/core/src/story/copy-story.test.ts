import {
  createTestPage,
  createTestStory,
  listPageTexts,
  testEditContext,
} from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { createEmptyAnswers } from './answers-schema.ts';
import { copyStory, copyStoryForReader } from './copy-story.ts';
import { StoryLimitError } from './limits.ts';
import { listMediaFileNames } from './media-files.ts';

const imageFile = { id: testEditContext.createUuid(), width: 10, height: 10 };
const story = createTestStory({
  ownerId: testEditContext.createUuid(),
  title: "Sam's haircut",
  answers: { ...createEmptyAnswers(), readerName: 'Sam', ageBand: '3-5', hard: 'Clippers' },
  sceneElements: [{ id: testEditContext.createUuid(), kind: 'character', name: 'Sam', description: 'Red hair' }],
  pages: [
    createTestPage(['Sam and Samantha wait.'], {
      image: { source: 'symbol', symbolIds: ['scissors'], tint: 'sky' },
      activity: { type: 'question', prompt: 'Where does Sam sit?' },
    }),
    createTestPage([], { image: { ...imageFile, source: 'photo' }, narration: { id: imageFile.id, durationMs: 900 } }),
    createTestPage([], { image: { ...imageFile, source: 'cutout', cutout: imageFile } }),
    createTestPage([], { image: { ...imageFile, source: 'generated', prompt: 'Red hair' } }),
  ],
});
const copy = copyStoryForReader(story, { previousName: 'Sam', readerName: 'Maya' }, testEditContext);

test('a copy has no owner', () => {
  expect(copyStory(story, testEditContext).ownerId).toBeNull();
});

test('a copy for another reader replaces the name in the title, sentences and activities', () => {
  expect([copy.title, listPageTexts(copy)?.[0], copy.pages[0]?.activity?.prompt]).toEqual([
    "Maya's haircut",
    ['Maya and Samantha wait.'],
    'Where does Maya sit?',
  ]);
});

test('a copy for another reader has no photo, cutout, generated picture or narration', () => {
  expect(listMediaFileNames(copy)).toEqual([]);
});

test('a copy for another reader keeps symbols', () => {
  expect(copy.pages[0]?.image).toEqual({ source: 'symbol', symbolIds: ['scissors'], tint: 'sky' });
});

test('a copy for another reader has no scene plan', () => {
  expect(copy.sceneElements).toEqual([]);
});

test('a copy for another reader has no private answers', () => {
  expect(copy.answers).toEqual({ ...createEmptyAnswers(), readerName: 'Maya', ageBand: '3-5' });
});

test('a name that takes a sentence past its limit is refused', () => {
  const longStory = createTestStory({ pages: [createTestPage([`Sam ${'a'.repeat(236)}`])] });

  expect(() => copyStoryForReader(longStory, { previousName: 'Sam', readerName: 'Maya' }, testEditContext)).toThrow(
    new StoryLimitError('sentenceLength'),
  );
});
