import { createEmptyAnswers, type StoryAnswers } from '@social-story/core/story/answers-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { acceptRulesAndPublish } from '@social-story/test/app/template-actions.ts';
import { fillField, navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../components/theme.ts';

async function openPublishScreen(
  sentence: string,
  answers: Partial<StoryAnswers> = { readerName: 'Sam' },
): Promise<RenderedApp & { story: Story }> {
  const story = createTestStory({
    answers: { ...createEmptyAnswers(), ...answers },
    pages: [createTestPage([sentence])],
  });
  const app = await renderApp({ url: `/story/${story.id}/share`, stories: [story], account: {} });
  await pressButton(/^Publish as a template/);
  return { ...app, story };
}

async function editSentence(text: string, closeButtonName = 'Save'): Promise<void> {
  await pressButton(/^Edit sentence/);
  await fillField('Sentence', text);
  await pressButton(closeButtonName);
}

test('asks for the name if the story has none, and masks it', async () => {
  await openPublishScreen('Leo waits.', {});

  await fillField("Child's name", 'Leo');
  await pressButton('Remove this name');

  expect(await screen.findByLabelText('Edit sentence: [name] waits.')).toBeOnTheScreen();
});

test('continues without a name if the text has none', async () => {
  await openPublishScreen('I wait.', {});

  await pressButton("It doesn't name the child");

  expect(await screen.findByLabelText('Edit sentence: I wait.')).toBeOnTheScreen();
});

test('highlights the people and the place from the answers', async () => {
  await openPublishScreen('Dr. Lee is at Oak Clinic.', { readerName: 'Sam', people: ['Dr Lee'], place: 'Oak Clinic' });

  expect(await screen.findByText('Dr. Lee')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
  expect(screen.getByText('Oak Clinic')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
});

test('masks a name that is typed again in the preview', async () => {
  const { services } = await openPublishScreen('I wait.');

  await editSentence("This is sam's chair.");
  await acceptRulesAndPublish();
  await screen.findByText('Published');

  expect(services.requests.find(({ path }) => path === '/templates')?.body).toMatchObject({
    pages: [{ sentences: [{ text: "This is [name]'s chair." }] }],
  });
});

test('a published edit does not change the story', async () => {
  const { stores, story } = await openPublishScreen('I wait.');

  await editSentence('I sit.');
  await acceptRulesAndPublish();
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Share PDF' });

  expect(stores.stories.findStory(story.id)).toEqual(story);
});

test('dismissing the edit sheet keeps the typed text', async () => {
  await openPublishScreen('I wait.');

  await editSentence('I sit.', 'Close');

  expect(await screen.findByLabelText('Edit sentence: I sit.')).toBeOnTheScreen();
});

test('the only sentence cannot be cleared', async () => {
  await openPublishScreen('I wait.');

  await editSentence(' ');

  expect(await screen.findByText('A template needs at least one sentence.')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'Edit sentence: I sit.'],
  ['Discard', 'Share PDF'],
])('going back with edits asks first, and %s shows "%s"', async (buttonName, expectedName) => {
  await openPublishScreen('I wait.');
  await editSentence('I sit.');

  await navigateBack();
  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('declining the content rules sends nothing', async () => {
  const { services } = await openPublishScreen('I wait.');

  await pressButton('Publish');
  await pressButton('Not now');

  expect(services.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
});

test('a rejected sentence is marked, and can be resubmitted without the rules again', async () => {
  await openPublishScreen('I visit www.example.com today.');
  await acceptRulesAndPublish();
  await pressButton('Edit the template');
  await screen.findByHintText('Remove the link or website.');

  await editSentence('I visit the dentist today.');
  await pressButton('Publish');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

test('a failed publication keeps the edits', async () => {
  const { services } = await openPublishScreen('I wait.');
  await editSentence('I sit.');
  await act(() => services.network.setOnline(false));

  await acceptRulesAndPublish();

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit sentence: I sit.')).toBeOnTheScreen();
});

test('signing in again keeps the edits', async () => {
  const { stores } = await openPublishScreen('I wait.');
  await editSentence('I sit.');
  await act(() => stores.session.endSession());

  await pressButton('Sign in to publish');
  await pressButton('Sign in with this device');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Edit sentence: I sit.')).toBeOnTheScreen();
});

test('a story without text cannot be published', async () => {
  await openPublishScreen('');

  expect(await screen.findByText(/^A template is text only/)).toBeOnTheScreen();
});
