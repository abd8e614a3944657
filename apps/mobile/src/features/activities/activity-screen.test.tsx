import type { Activity } from '@social-story/core/story/page-schema.ts';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { fillField, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestPage } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

const question: Activity = { type: 'question', prompt: 'Who comes with me?' };

async function openActivityScreen(
  activity: Activity | null,
): Promise<{ getActivity: () => Activity | null | undefined }> {
  const { getStory } = await renderStudio({ pages: [createTestPage(['I sit down.'], { activity })] });
  await pressButton('Activity for page 1');
  return { getActivity: () => getStory()?.pages[0]?.activity };
}

test.each([
  ['question', /^Question/],
  ['breath', /^Breath/],
  ['find', /^Find/],
])('adds a %s activity with the typed prompt', async (type, optionName) => {
  const { getActivity } = await openActivityScreen(null);

  await pressControl('radio', optionName);
  await fillField('Words to show', 'My own words.');

  expect(getActivity()).toMatchObject({ type, prompt: 'My own words.' });
});

test('raises breathCount up to its limit of 10', async () => {
  const { getActivity } = await openActivityScreen({ type: 'breath', prompt: 'Breathe.', breathCount: 9 });

  await pressButton('More breaths');

  expect(getActivity()).toMatchObject({ breathCount: 10 });
  expect(screen.getByRole('button', { name: 'More breaths' })).toBeDisabled();
});

test.each([
  ['over-long', 'a'.repeat(141), 'Not saved. Use up to 140 characters. This has 141.'],
  ['empty', ' ', 'Not saved. An activity needs some words.'],
])('explains an %s prompt and keeps the saved one', async (_kind, prompt, message) => {
  const { getActivity } = await openActivityScreen(question);

  await fillField('Words to show', prompt);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getActivity()).toEqual(question);
});

test('removes an activity, and restores it on Undo', async () => {
  const { getActivity } = await openActivityScreen(question);

  await pressButton('Remove activity');
  expect(getActivity()).toBeNull();
  await pressButton('Undo');
  expect(getActivity()).toEqual(question);
});
