import type { Page } from '@social-story/core/story/page-schema.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import {
  createTestPage,
  createTestStory,
  getSentenceLocation,
  listPageTexts,
} from '@social-story/test/fakes/create-test-story.ts';
import { range } from 'es-toolkit';
import { loadStores } from '../../storage/load-stores.ts';
import { createStudio, type Studio } from './create-studio.ts';

jest.useFakeTimers();

/** Opens a story with the first sentence of `firstPage` focused. */
async function openStudio(
  firstPage = createTestPage(['One.', 'Two.']),
  otherPages: Page[] = [],
): Promise<Studio & { messages: string[] }> {
  const services = createFakeServices();
  const stores = await loadStores(services);
  const story = createTestStory({ pages: [firstPage, ...otherPages] });
  stores.stories.addStory(story);
  const messages: string[] = [];
  const studio = createStudio({ services, stores, showMessage: (message) => messages.push(message) }, story.id);
  studio.sentenceEditor.setFocus(getSentenceLocation(firstPage, 0));
  return { ...studio, messages };
}

test.each([
  ['at the end starts a blank sentence', 'One.\n', ['One.', '', 'Two.']],
  ['in the middle splits the sentence', 'We wait\nand we sit', ['We wait', 'and we sit', 'Two.']],
  ['at the start changes nothing', '\nOne.', ['One.', 'Two.']],
  ['in an empty sentence adds no other', '\n', ['', 'Two.']],
  ['in pasted text separates sentences', 'We wait. We sit.\r\nWe go.', ['We wait.', 'We sit.', 'We go.', 'Two.']],
])('a line break %s', async (_name, text, expected) => {
  const { storyEditor, sentenceEditor } = await openStudio();

  sentenceEditor.changeText(text);

  expect(listPageTexts(storyEditor.story)).toEqual([expected]);
});

test('text is not rewritten while it is typed', async () => {
  const { sentenceEditor } = await openStudio();

  sentenceEditor.changeText('We wait. We  ');

  expect(sentenceEditor.focusedSentence?.text).toBe('We wait. We  ');
});

test.each([
  ['trims it', ' We wait. ', ['We wait.', 'Two.']],
  ['splits dictated sentences', 'We wait. We sit.', ['We wait.', 'We sit.', 'Two.']],
  ['removes it if blank', ' ', ['Two.']],
])('leaving a sentence %s', async (_name, text, expected) => {
  const { storyEditor, sentenceEditor } = await openStudio();
  sentenceEditor.changeText(text);

  sentenceEditor.setFocus(null);

  expect(listPageTexts(storyEditor.story)).toEqual([expected]);
});

test('text past 240 characters continues in the next sentence, with a message', async () => {
  const { storyEditor, sentenceEditor, messages } = await openStudio(createTestPage(['One.']));
  const text = 'word '.repeat(60).trim();

  sentenceEditor.changeText(text);

  expect(listPageTexts(storyEditor.story)?.flat().join(' ')).toBe(text);
  expect(messages).toEqual([expect.stringContaining('up to 240 characters')]);
});

test('text that would need a 61st page changes nothing and names the limit', async () => {
  const { storyEditor, sentenceEditor, messages } = await openStudio(
    createTestPage(range(10).map(() => 'One.')),
    range(59).map(() => createTestPage([])),
  );
  const storyBefore = storyEditor.story;

  sentenceEditor.changeText('One.\n');

  expect(storyEditor.story).toBe(storyBefore);
  expect(messages).toEqual(['A story can have up to 60 pages.']);
});

test('one undo reverts the typing in one sentence only', async () => {
  const page = createTestPage(['One.', 'Two.']);
  const { storyEditor, sentenceEditor } = await openStudio(page);
  sentenceEditor.changeText('First.');
  sentenceEditor.setFocus(getSentenceLocation(page, 1));
  sentenceEditor.changeText('S');
  sentenceEditor.changeText('Second.');

  storyEditor.undoEdit();

  expect(listPageTexts(storyEditor.story)).toEqual([['First.', 'Two.']]);
});

test('an edit after an undo discards the redo', async () => {
  const { storyEditor, sentenceEditor } = await openStudio();
  sentenceEditor.changeText('First.');
  storyEditor.undoEdit();

  sentenceEditor.changeText('Other.');

  expect(storyEditor.undoHistory.canRedo).toBe(false);
});

test('focusing and leaving a sentence is not an edit', async () => {
  const { storyEditor, sentenceEditor } = await openStudio(createTestPage(['We wait. We sit.']));

  sentenceEditor.setFocus(null);

  expect(storyEditor.undoHistory.canUndo).toBe(false);
});
