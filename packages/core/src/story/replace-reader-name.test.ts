import { createTestPage, createTestStory, listPageTexts } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { createEmptyAnswers } from './answers-schema.ts';
import { applyReaderNameChange } from './replace-reader-name.ts';

test.each([
  ['Sam', 'Maya', 'My name is Maya.'],
  ['Sam', 'Sam Lee', 'My name is Sam.'],
  ['Sam', '', 'My name is Sam.'],
  ['', 'Maya', 'My name is Sam.'],
])('changing readerName from "%s" to "%s" gives "%s"', (previousName, readerName, expected) => {
  const story = createTestStory({
    answers: { ...createEmptyAnswers(), readerName },
    pages: [createTestPage(['My name is Sam.'])],
  });

  expect(listPageTexts(applyReaderNameChange(story, previousName))).toEqual([[expected]]);
});
