import {
  createTestPage,
  createTestStory,
  getSentenceLocation,
  listPageTexts,
  testEditContext,
} from '@social-story/test/fakes/create-test-story.ts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  appendBlankSentence,
  findSentence,
  moveSentence,
  replaceSentence,
  resetSentenceType,
  setSentenceText,
  setSentenceType,
  setStoryLanguage,
} from './edit-sentences.ts';
import { StoryLimitError } from './limits.ts';

const firstPage = createTestPage(['A', 'B']);
const secondPage = createTestPage(['C']);
const story = createTestStory({ pages: [firstPage, secondPage] });
const location = getSentenceLocation(firstPage, 0);

test('setSentenceText reclassifies an automatic tag', () => {
  expect(findSentence(setSentenceText(story, location, 'I must wait.'), location)?.type).toBe('directive');
});

test("setSentenceText keeps the user's tag", () => {
  const retagged = setSentenceType(story, location, 'affirmative');

  expect(findSentence(setSentenceText(retagged, location, 'I must wait.'), location)?.type).toBe('affirmative');
});

test('setSentenceText does not classify in another language', () => {
  const edited = setSentenceText({ ...story, language: 'es' }, location, 'I must wait.');

  expect(findSentence(edited, location)?.type).toBe('descriptive');
});

test('setSentenceText removes NUL and lone surrogates, and keeps emoji', () => {
  expect(findSentence(setSentenceText(story, location, 'a\0b\ud83d 🦷'), location)?.text).toBe('ab 🦷');
});

test('setSentenceText refuses 241 characters', () => {
  expect(() => setSentenceText(story, location, 'a'.repeat(241))).toThrow(new StoryLimitError('sentenceLength'));
});

test('resetSentenceType returns to the automatic tag', () => {
  const retagged = setSentenceType(setSentenceText(story, location, 'I must wait.'), location, 'affirmative');

  expect(findSentence(resetSentenceType(retagged, location), location)).toMatchObject({
    type: 'directive',
    typeSource: 'auto',
  });
});

test('setStoryLanguage to English classifies what was typed in another language', () => {
  const edited = setSentenceText({ ...story, language: 'es' }, location, 'I must wait.');

  expect(findSentence(setStoryLanguage(edited, 'en'), location)?.type).toBe('directive');
});

test('appendBlankSentence refuses an 11th sentence', () => {
  const fullPage = createTestPage(range(10).map(String));

  expect(() => appendBlankSentence(createTestStory({ pages: [fullPage] }), fullPage.id, testEditContext)).toThrow(
    new StoryLimitError('sentencesPerPage'),
  );
});

test.each([
  ['within its page', getSentenceLocation(firstPage, 0), 1, [['B', 'A'], ['C']]],
  ['to the next page', getSentenceLocation(firstPage, 1), 1, [['A'], ['B', 'C']]],
  ['to the previous page', getSentenceLocation(secondPage, 0), -1, [['A', 'B', 'C'], []]],
  ['nowhere from the start of the story', getSentenceLocation(firstPage, 0), -1, [['A', 'B'], ['C']]],
] as const)('moveSentence moves a sentence %s', (_name, movedLocation, offset, expected) => {
  expect(listPageTexts(moveSentence(story, movedLocation, offset).story)).toEqual(expected);
});

test('replaceSentence continues on a new page past 10 sentences', () => {
  const edit = replaceSentence(story, location, range(11).map(String), testEditContext);

  expect(listPageTexts(edit.story)).toEqual([range(10).map(String), ['10', 'B'], ['C']]);
});

test('replaceSentence returns the location of the last new sentence', () => {
  const edit = replaceSentence(story, location, range(11).map(String), testEditContext);

  expect(findSentence(edit.story, edit.location)?.text).toBe('10');
});
