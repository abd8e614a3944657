import { randomUUID } from 'node:crypto';
import { createReadingDevice } from '@social-story/test/app/create-reading-device.ts';
import { holdExitButton, renderStoryScreen } from '@social-story/test/app/reader-actions.ts';
import { launchApp } from '@social-story/test/app/render-app.tsx';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen } from '@testing-library/react-native';
import type { AuthenticationResult } from '../../platform/device-authentication.ts';

async function launchFromTap(): Promise<void> {
  const { services, story } = await createReadingDevice();
  services.notifications.tap(story.id);
  await launchApp(services);
}

test('a tap opens the story while the app runs', async () => {
  const { services, story } = await renderStoryScreen('history');

  await act(() => services.notifications.tap(story.id));

  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

test('a tap opens the story from a cold start', async () => {
  await launchFromTap();

  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

test('leaving the story after a cold start shows the Library', async () => {
  await launchFromTap();

  await holdExitButton();

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a tap for the open story keeps its page', async () => {
  const { services, story } = await renderStoryScreen('read');
  await pressButton('Next page');

  await act(() => services.notifications.tap(story.id));

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('a tap for a deleted story says so', async () => {
  const { services } = await renderStoryScreen('history');

  await act(() => services.notifications.tap(randomUUID()));

  expect(await screen.findByText("This story isn't here")).toBeOnTheScreen();
});

test.each<[AuthenticationResult, string]>([
  ['cancelled', 'Mom will come with me.'],
  ['authenticated', 'This is another story.'],
])('in a locked Reader, a tap for another story with the passcode %s shows "%s"', async (result, expected) => {
  const { services, stores } = await renderStoryScreen('read', { settings: { isExitPasscodeRequired: true } });
  const otherStory = createTestStory({ pages: [createTestPage(['This is another story.'])] });
  await act(() => stores.stories.addStory(otherStory));
  services.deviceAuthentication.result = result;

  await act(() => services.notifications.tap(otherStory.id));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
