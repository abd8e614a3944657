import { createNarratedPage } from '@social-story/test/app/create-reading-device.ts';
import { renderStoryScreen, type RenderedStoryScreen } from '@social-story/test/app/reader-actions.ts';
import { navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen, waitFor } from '@testing-library/react-native';

const silentPage = createTestPage(['I sit in the chair.']);
const narratedPage = createNarratedPage('Then we go home.');
const story = createTestStory({ pages: [silentPage, narratedPage] });

async function recordFirstPage(durationMs: number): Promise<RenderedStoryScreen> {
  const app = await renderStoryScreen(`narration?pageId=${silentPage.id}`, { story });
  await pressButton('Record');
  await act(() => app.services.audioRecorder.advance(durationMs, 0.8));
  return app;
}

function renderWithoutMicrophone(subpath: string): Promise<RenderedStoryScreen> {
  const services = createFakeServices();
  services.audioRecorder.permission = 'denied';
  return renderStoryScreen(subpath, { story, services });
}

function listClipDurations({ stores }: RenderedStoryScreen): (number | undefined)[] | undefined {
  return stores.stories.findStory(story.id)?.pages.map(({ narration }) => narration?.durationMs);
}

test('shows the page text, the level and the duration while recording', async () => {
  await recordFirstPage(7000);

  expect(screen.getByText('I sit in the chair.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Microphone level' })).toHaveAccessibilityValue({ now: 80 });
  expect(screen.getByText('0:07 of 3:00')).toBeOnTheScreen();
});

test('records a whole story, saving each take on "Next page" or "Done"', async () => {
  const app = await recordFirstPage(7000);

  await pressButton('Next page');
  await screen.findByText('Then we go home.');
  await pressButton('Record');
  await act(() => app.services.audioRecorder.advance(2000));
  await pressButton('Done');

  await waitFor(() => expect(listClipDurations(app)).toEqual([7000, 2000]));
});

test('going back during a take saves it', async () => {
  const app = await recordFirstPage(7000);

  await navigateBack();

  await waitFor(() => expect(listClipDurations(app)).toEqual([7000, 4000]));
});

test('says that it stopped at 3 minutes', async () => {
  await recordFirstPage(180_000);

  expect(await screen.findByText('Recording stopped at 3 minutes. It is saved.')).toBeOnTheScreen();
});

test('says that an interrupted take is saved', async () => {
  const { services } = await recordFirstPage(7000);

  await act(() => services.audioRecorder.interrupt());

  expect(await screen.findByText('Recording was interrupted. What you recorded is saved.')).toBeOnTheScreen();
});

test('reports a failed save after the move to the next page', async () => {
  const { services } = await recordFirstPage(7000);
  jest.spyOn(services.fileSystem, 'move').mockRejectedValue(new Error('no space left on device'));

  await pressButton('Next page');

  expect(await screen.findByText("That recording couldn't be saved. Please try again.")).toBeOnTheScreen();
});

test('deletes a clip, and restores it on Undo', async () => {
  const app = await renderStoryScreen(`narration?pageId=${narratedPage.id}`, { story });

  await pressButton('Delete');
  expect(listClipDurations(app)).toEqual([undefined, undefined]);
  await pressButton('Undo');
  expect(listClipDurations(app)).toEqual([undefined, 4000]);
});

test('hides Record when the user denies the prompt', async () => {
  const { services } = await renderStoryScreen(`narration?pageId=${silentPage.id}`, { story });
  services.audioRecorder.promptResponse = 'denied';

  await pressButton('Record');

  await screen.findByText('The microphone is off in system settings.');
  expect(screen.queryByRole('button', { name: 'Record' })).not.toBeOnTheScreen();
});

describe('with the microphone denied', () => {
  test('an existing clip still plays', async () => {
    const { services, mediaPaths } = await renderWithoutMicrophone(`narration?pageId=${narratedPage.id}`);

    await pressButton('Replay');

    expect(services.audioPlayer.playingPaths).toEqual(mediaPaths);
  });

  test('Studio offers Narration only for a page that has a clip', async () => {
    await renderWithoutMicrophone('');

    expect(await screen.findByRole('button', { name: /^Narration for/ })).toHaveAccessibleName('Narration for page 2');
  });

  test('Studio offers Narration again once it is allowed in the system settings', async () => {
    const { services } = await renderWithoutMicrophone('');

    await act(() => services.appLifecycle.setForeground(false));
    services.audioRecorder.permission = 'granted';
    await act(() => services.appLifecycle.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Narration for page 1' })).toBeOnTheScreen();
  });
});
