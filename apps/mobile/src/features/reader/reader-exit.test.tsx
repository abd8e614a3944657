import { createNarratedPage, type ReadingDeviceOptions } from '@social-story/test/app/create-reading-device.ts';
import {
  finishStory,
  holdExitButton,
  renderStoryScreen,
  type RenderedStoryScreen,
} from '@social-story/test/app/reader-actions.ts';
import { navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { AuthenticationResult } from '../../platform/device-authentication.ts';
import { removeStoryData } from '../../use-cases/remove-story-data.ts';

const story = createTestStory({ pages: [createNarratedPage('I sit down.')] });

async function openReaderFromStudio(options: ReadingDeviceOptions = {}): Promise<RenderedStoryScreen> {
  const app = await renderStoryScreen('', { story, ...options });
  await pressButton('Read');
  return app;
}

async function openLockedReader(result: AuthenticationResult): Promise<RenderedStoryScreen> {
  const app = await openReaderFromStudio({ settings: { isExitPasscodeRequired: true } });
  app.services.deviceAuthentication.result = result;
  return app;
}

function findStudio(): Promise<unknown> {
  return screen.findByRole('button', { name: 'Read' });
}

async function waitForPasscodePrompt({ services }: RenderedStoryScreen): Promise<void> {
  await waitFor(() => expect(services.deviceAuthentication.promptMessages).toEqual(['Unlock to leave the story']));
}

async function openLibraryFromLinkedScreen(): Promise<void> {
  await act(() => router.navigate('/outdated-link'));
  await pressButton('Go to Library');
}

const EXIT_ACTIONS: [string, () => Promise<unknown>][] = [
  ['a press and hold', holdExitButton],
  [
    'the accessibility action',
    () =>
      fireEvent(screen.getByLabelText('Hold to exit'), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      }),
  ],
  ['"Close" at the end', () => finishStory().then(() => pressButton('Close'))],
];

test.each(EXIT_ACTIONS)('%s leaves the Reader', async (_action, requestExit) => {
  await openReaderFromStudio();

  await requestExit();

  expect(await findStudio()).toBeOnTheScreen();
});

test.each([
  ['a tap on "Hold to exit"', () => pressButton('Hold to exit')],
  ['the back button', navigateBack],
])('%s stays in the Reader', async (_action, requestExit) => {
  await openReaderFromStudio();

  await requestExit();

  expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
});

test('the back button stays on the end screen', async () => {
  await openReaderFromStudio();
  await finishStory();

  await navigateBack();

  expect(screen.getByText('The end')).toBeOnTheScreen();
});

test('leaving stops the audio', async () => {
  const { services } = await openReaderFromStudio();
  await pressButton('Listen');

  await holdExitButton();
  await findStudio();

  expect(services.audioPlayer.playingPaths).toEqual([]);
});

test('keeps the screen awake until the Reader is left', async () => {
  const { services } = await openReaderFromStudio();
  expect(services.keepAwake.isActive).toBe(true);

  await holdExitButton();
  await findStudio();

  expect(services.keepAwake.isActive).toBe(false);
});

test('a story without a readable page offers "Close"', async () => {
  await openReaderFromStudio({ story: createTestStory({ pages: [] }) });
  await screen.findByText('Nothing to read yet');

  await pressButton('Close');

  expect(await findStudio()).toBeOnTheScreen();
});

test('a screen that a link opened above the Reader can go to the Library', async () => {
  await openReaderFromStudio();

  await openLibraryFromLinkedScreen();

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

describe('with the passcode required', () => {
  test.each<[AuthenticationResult, string]>([
    ['authenticated', 'Library'],
    ['failed', "This isn't here"],
  ])('going to the Library from a linked screen with the result %s shows "%s"', async (result, expected) => {
    const app = await openLockedReader(result);

    await openLibraryFromLinkedScreen();
    await waitForPasscodePrompt(app);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  test.each(EXIT_ACTIONS)('%s stays in the Reader if the passcode fails', async (_action, requestExit) => {
    const app = await openLockedReader('failed');

    await requestExit();
    await waitForPasscodePrompt(app);

    expect(screen.getByText(/^(Page 1 of 1|The end)$/)).toBeOnTheScreen();
  });

  test('a story that is deleted mid-reading still asks for the passcode', async () => {
    const app = await openLockedReader('cancelled');
    await act(() => removeStoryData(app, story.id));

    await pressButton('Close');
    await waitForPasscodePrompt(app);

    expect(screen.getByText("This story isn't here")).toBeOnTheScreen();
  });

  test.each<AuthenticationResult>(['authenticated', 'unavailable'])(
    'the result %s leaves the Reader',
    async (result) => {
      await openLockedReader(result);

      await holdExitButton();

      expect(await findStudio()).toBeOnTheScreen();
    },
  );
});
