import { act, screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../app/render-app.tsx';
import { navigateBack, pressButton, setSwitch } from '../app/user-actions.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestStory } from '../fakes/create-test-story.ts';

/** Turns auto-play on, records the first page and opens the Reader. */
async function openNarratedStory(): Promise<FakeServices> {
  const story = createTestStory();
  const { services } = await renderApp({ url: '/settings', stories: [story] });
  await setSwitch('Auto-play narration', true);
  await launchApp(services, `/story/${story.id}`);
  await pressButton('Narration for page 1');
  await pressButton('Record');
  await act(() => services.audioRecorder.advance(3000));
  await pressButton('Stop');
  await screen.findByText('Saved');
  await navigateBack();
  await pressButton('Read');
  await screen.findByText('Page 1 of 3');
  return services;
}

test("with auto-play on, the page's clip plays when the Reader opens", async () => {
  const { audioPlayer } = await openNarratedStory();

  expect(audioPlayer.playingPaths).toEqual([expect.stringMatching(/^documents\/.*\.m4a$/)]);
});

test('the clip stops when the page is turned', async () => {
  const { audioPlayer } = await openNarratedStory();

  await pressButton('Next page');

  expect(audioPlayer.playingPaths).toEqual([]);
});
