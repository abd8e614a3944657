import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { loadArchiveDevice, pauseFileReads } from '@social-story/test/app/archive-device.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { navigateBack, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { readStoryFileBytes } from '@social-story/test/fakes/archive-bytes.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createMediaStory, omitMedia } from '@social-story/test/fakes/create-media-story.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { loadStores } from '../../storage/load-stores.ts';
import { createSyncMetadata } from '../../storage/story-record.ts';

/** Opens the Share screen on a device that is offline and signed out. */
async function openShareScreen(mediaStory = createMediaStory()): Promise<FakeServices> {
  const { services } = await loadArchiveDevice(mediaStory);
  services.network.setOnline(false);
  await launchApp(services, `/story/${mediaStory.story.id}/share`);
  return services;
}

test('Print sends the chosen layout to the printer', async () => {
  const { printer } = await openShareScreen();

  await pressControl('radio', 'Four cards per sheet');
  await pressButton('Print');

  await waitFor(() =>
    expect(printer.printedJobs).toMatchObject([{ html: expect.stringContaining('<body class="cards">') }]),
  );
});

test("the paper size follows the device's region", async () => {
  const { locale, printer } = await openShareScreen();
  locale.region = 'GB';

  await pressButton('Share PDF');

  await waitFor(() => expect(printer.renderedJobs).toMatchObject([{ pageSize: { width: 595, height: 842 } }]));
});

test('a story file is named after the title and holds the media', async () => {
  const mediaStory = createMediaStory();
  const { shareSheet } = await openShareScreen(mediaStory);

  await pressButton(/^Send a story file/);

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Going to the dentist.zip', mimeType: 'application/zip' },
    ]),
  );
  const { media } = await readStoryFileBytes(shareSheet.sharedFiles[0]?.bytes ?? new Uint8Array());
  expect(media).toEqual(mediaStory.media);
});

test.each(['Share PDF', /^Send a story file/])('%s names the pictures that the device lacks', async (buttonName) => {
  const { shareSheet } = await openShareScreen(omitMedia(createMediaStory(), '.jpg'));

  await pressButton(buttonName);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Not on this device, so left out: the pictures on pages 1, 2, 3.',
  );
  expect(shareSheet.sharedFiles).toHaveLength(1);
});

test('a failed PDF is reported and can be tried again', async () => {
  const { printer, shareSheet } = await openShareScreen();
  printer.isFailing = true;
  await pressButton('Share PDF');
  await screen.findByText(/^Couldn't finish/);
  printer.isFailing = false;

  await pressButton('Share PDF');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
});

test('no second export can start while one runs', async () => {
  pauseFileReads(await openShareScreen());

  await pressButton('Share PDF');

  const name = /^(Print|Share PDF|Send a story file)/;
  expect(await screen.findAllByRole('button', { name, disabled: true })).toHaveLength(3);
});

test('no share sheet opens after the user has left the screen', async () => {
  const services = await openShareScreen();
  const resumeFileReads = pauseFileReads(services);
  await pressButton('Share PDF');

  await navigateBack();
  await act(resumeFileReads);

  await waitFor(() => expect(services.keepAwake.isActive).toBe(false));
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('a starter story can be shared as a PDF', async () => {
  const { services } = await renderApp({ url: `/story/${STARTER_STORIES[0]?.id}/share` });

  await pressButton('Share PDF');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
});

test('an empty story cannot be exported', async () => {
  await openShareScreen(createMediaStory({ pages: [createTestPage([''])] }));

  expect(await screen.findByText(/^This story is empty/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test.each(['editor', 'viewer'] as const)('a member with the role %s can only make a PDF', async (role) => {
  const story = createTestStory();
  const services = await createTestDevice({ account: {} });
  const { session, stories, storage } = await loadStores(services);
  stories.replaceRecord({
    local: story,
    sync: { ...createSyncMetadata(String(session.account?.id)), role, base: story },
  });
  await storage.close();
  services.network.setOnline(false);

  await launchApp(services, `/story/${story.id}/share`);

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeEnabled();
  expect(screen.queryByText('More ways to share')).toBeNull();
});
