import {
  exportBackupBytes,
  listTemporaryPaths,
  loadArchiveDevice,
  pauseFileReads,
} from '@social-story/test/app/archive-device.ts';
import { launchApp, renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { writeStoryFileBytes } from '@social-story/test/fakes/archive-bytes.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createMediaStory, omitMedia, type MediaStory } from '@social-story/test/fakes/create-media-story.ts';
import { act, screen, waitFor } from '@testing-library/react-native';

async function openBackupScreen(...mediaStories: MediaStory[]): Promise<FakeServices> {
  const { services } = await loadArchiveDevice(...mediaStories);
  services.clock.setNow(new Date(2027, 0, 5, 12));
  await launchApp(services, '/settings');
  await pressButton(/^Back up my stories/);
  return services;
}

async function pickBackup(bytes: Uint8Array | undefined): Promise<RenderedApp> {
  const app = await renderApp({ url: '/settings' });
  app.services.documentPicker.bytes = bytes ?? null;
  await pressButton(/^Restore from a backup/);
  return app;
}

/** Starts a backup that stops in its second story. */
async function startPausedBackup(): Promise<{ services: FakeServices; resumeFileReads: () => void }> {
  const services = await openBackupScreen(createMediaStory({ pages: [] }), createMediaStory());
  const resumeFileReads = pauseFileReads(services);
  await pressButton('Create backup');
  await screen.findByText('Copying story 2 of 2…');
  return { services, resumeFileReads };
}

test('a user with no account moves their stories to a new phone', async () => {
  const { shareSheet } = await openBackupScreen(createMediaStory({ title: 'Our swim class' }));
  await pressButton('Create backup');
  await pressButton('Save or send backup');
  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'Social stories backup 2027-01-05.zip' }]),
  );

  await pickBackup(shareSheet.sharedFiles[0]?.bytes);
  await screen.findByText('Made on January 5, 2027.');
  await pressButton('Restore');
  await screen.findByText('1 story restored');
  await pressButton('Go to Library');

  expect(await screen.findByText('Our swim class')).toBeVisible();
});

test('a running backup shows its progress and keeps the screen on', async () => {
  const { services } = await startPausedBackup();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(services.keepAwake.isActive).toBe(true);
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['leaving the screen', navigateBack],
])('%s stops a backup and leaves no file', async (_name, stopBackup) => {
  const { services, resumeFileReads } = await startPausedBackup();

  await stopBackup();
  await act(resumeFileReads);

  await screen.findByRole('button', { name: /^(Create backup|Back up my stories)/ });
  expect([listTemporaryPaths(services), services.keepAwake.isActive]).toEqual([[], false]);
});

test('a backup names the media that the device lacks', async () => {
  await openBackupScreen(omitMedia(createMediaStory(), '.m4a'));

  await pressButton('Create backup');

  expect(await screen.findByRole('alert')).toHaveTextContent(/“Going to the dentist”: the narration on page 1/);
});

test('a full disk is reported', async () => {
  const { fileSystem } = await openBackupScreen(createMediaStory());
  fileSystem.isDiskFull = true;

  await pressButton('Create backup');

  expect(await screen.findByRole('alert')).toHaveTextContent(/free space/);
});

test('an empty library has nothing to back up', async () => {
  await openBackupScreen();

  expect(await screen.findByText('Nothing to back up yet')).toBeVisible();
});

test('Cancel stops a restore', async () => {
  const { services, stores } = await pickBackup(await exportBackupBytes(await loadArchiveDevice(createMediaStory())));
  await screen.findByText('A backup of 1 story');
  const resumeFileReads = pauseFileReads(services);
  await pressButton('Restore');

  await pressButton('Cancel');
  await act(resumeFileReads);

  await screen.findByRole('button', { name: 'Restore' });
  expect(stores.stories.listRecords()).toEqual([]);
});

test('a restore names the media that the backup lacks', async () => {
  await pickBackup(await exportBackupBytes(await loadArchiveDevice(omitMedia(createMediaStory(), '.jpg'))));

  await pressButton('Restore');

  expect(await screen.findByRole('alert')).toHaveTextContent(/“Going to the dentist”: the pictures on pages 1, 2, 3/);
});

test('a story file that is picked as a backup is recognized', async () => {
  await pickBackup(await writeStoryFileBytes(createMediaStory()));

  expect(await screen.findByRole('button', { name: 'Add to my library' })).toBeVisible();
});

test('says that a story that could not be opened is left out', async () => {
  const { services } = await loadArchiveDevice(createMediaStory());
  services.keyValueStorage.items.set(`story/${services.createUuid()}`, '{"local":');

  await launchApp(services, '/backup');

  expect(await screen.findByText("The backup leaves out 1 story that couldn't be opened.")).toBeOnTheScreen();
});
