import { randomUUID } from 'node:crypto';
import type { Page } from '@social-story/core/story/page-schema.ts';
import { launchApp } from '@social-story/test/app/render-app.tsx';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { fillField, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestPage, listPageTexts } from '@social-story/test/fakes/create-test-story.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const pages = [createTestPage(['The door is blue.', 'The chair is big.'])];

function pressBackspace(preventDefault = jest.fn()): Promise<unknown> {
  return fireEvent(screen.getByLabelText('Sentence'), 'keyPress', {
    nativeEvent: { key: 'Backspace' },
    preventDefault,
  });
}

test('the caret starts at the end of the sentence', async () => {
  await renderStudio({ pages });

  await pressButton(/^The door is blue/);

  expect(screen.getByLabelText('Sentence')).toHaveProp('selection', { start: 17, end: 17 });
});

test('Return starts the next sentence', async () => {
  const { user, getStory } = await renderStudio({ pages });
  await pressButton(/^The door is blue/);

  await user.type(screen.getByLabelText('Sentence'), '\n', { skipBlur: true });
  await user.type(screen.getByLabelText('Sentence'), 'Hi.');

  expect(listPageTexts(getStory())).toEqual([['The door is blue.', 'Hi.', 'The chair is big.']]);
});

test('Backspace in an empty sentence removes it and focuses the previous one', async () => {
  const { services, getStory } = await renderStudio({ pages });
  await pressButton(/^The chair is big/);
  await fillField('Sentence', '');
  services.clock.advance(1000);

  await pressBackspace();

  expect(listPageTexts(getStory())).toEqual([['The door is blue.']]);
  expect(screen.getByLabelText('Sentence')).toHaveDisplayValue('The door is blue.');
});

test('the Backspace that removes a sentence does not reach the previous one', async () => {
  await renderStudio({ pages: [createTestPage(['The door is blue.', ''])] });
  await pressButton('Write a sentence');
  const preventDefault = jest.fn();

  await pressBackspace(preventDefault);

  expect(preventDefault).toHaveBeenCalled();
});

test('the Backspace that empties a sentence does not remove it, even if it is reported after the change', async () => {
  const { services, getStory } = await renderStudio({ pages });
  jest.spyOn(services.clock, 'now').mockReturnValue(new Date());
  await pressButton(/^The chair is big/);

  await fillField('Sentence', '');
  await pressBackspace();

  expect(listPageTexts(getStory())).toEqual([['The door is blue.', '']]);
});

test('a tag set by hand survives further typing', async () => {
  await renderStudio({ pages });
  await pressButton(/^The door is blue/);
  await pressButton('Tag: Descriptive');
  await pressControl('radio', /^Affirmative/);

  await fillField('Sentence', 'I must wait.');

  expect(screen.getByRole('button', { name: 'Tag: Affirmative' })).toBeOnTheScreen();
});

test.each([
  ['Move sentence down', ['The chair is big.', 'The door is blue.']],
  ['Delete sentence', ['The chair is big.']],
])('the sentence menu offers "%s"', async (menuItem, expected) => {
  const { getStory } = await renderStudio({ pages });
  await pressButton(/^The door is blue/);

  await pressButton('Sentence options');
  await pressButton(menuItem);

  expect(listPageTexts(getStory())).toEqual([expected]);
});

test("one tap applies a tip's rewrite", async () => {
  await renderStudio({ pages: [createTestPage(['I must sit down.'])] });
  await pressButton(/^I must sit down.*has a tip$/);

  await pressButton('Use this');

  expect(screen.getByLabelText('Sentence')).toHaveDisplayValue('I will try to sit down.');
});

test('"Keep mine" hides the tip', async () => {
  await renderStudio({ pages: [createTestPage(['I must sit down.'])] });
  await pressButton(/has a tip$/);

  await pressButton('Keep mine');

  expect(screen.queryByRole('button', { name: 'Use this' })).toBeNull();
});

test('a third-person sentence in an outline is pointed out', async () => {
  await renderStudio({ writer: 'outline', pages: [createTestPage(['She hates the noise.'])] });

  await pressButton(/has a tip$/);

  expect(screen.getByText(/try saying it with “I”/)).toBeOnTheScreen();
});

test('a keystroke re-renders no other page', async () => {
  function createPhotoPage(text: string, imageId: string): Page {
    return createTestPage([text], { image: { source: 'photo', id: imageId, width: 4, height: 3 } });
  }
  const [editedImageId, otherImageId] = [randomUUID(), randomUUID()];
  const { services } = await renderStudio({
    pages: [createPhotoPage('The door', editedImageId), createPhotoPage('The chair', otherImageId)],
  });
  await pressButton(/^The door/);
  // Each render of a page card resolves the URI of its photo once.
  const getUri = jest.spyOn(services.fileSystem, 'getUri');
  function countRenders(imageId: string): number {
    return getUri.mock.calls.filter(([path]) => path.includes(imageId)).length;
  }

  await fillField('Sentence', 'The doors');

  expect({ edited: countRenders(editedImageId), other: countRenders(otherImageId) }).toEqual({ edited: 1, other: 0 });
});

test('a restart after an edit loses nothing', async () => {
  const { services, storyId } = await renderStudio({ pages });
  await pressButton(/^The door is blue/);
  await fillField('Sentence', 'The door is green.');
  await waitFor(() => expect(services.keyValueStorage.items.get(`story/${storyId}`)).toContain('green'));

  await launchApp(services, `/story/${storyId}`);

  expect(await screen.findByText('The door is green.')).toBeOnTheScreen();
});

test('a failed save is shown until Retry succeeds', async () => {
  const { services } = await renderStudio({ pages });
  services.keyValueStorage.isFailingWrites = true;
  await pressButton(/^The door is blue/);
  await fillField('Sentence', 'The door is green.');
  await screen.findByText(/aren't saved yet/);

  services.keyValueStorage.isFailingWrites = false;
  await pressButton('Retry');

  expect(screen.queryByText(/aren't saved yet/)).toBeNull();
});
