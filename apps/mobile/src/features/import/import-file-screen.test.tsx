import { exportBackupBytes, listTemporaryPaths, loadArchiveDevice } from '@social-story/test/app/archive-device.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { launchApp, renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { writeStoryFileBytes } from '@social-story/test/fakes/archive-bytes.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createMediaStory, omitMedia } from '@social-story/test/fakes/create-media-story.ts';
import { screen } from '@testing-library/react-native';
import { redirectSystemPath } from '../../app/+native-intent.ts';

const ANDROID_URI =
  'content://com.android.providers.downloads.documents/document/raw%3A%2FDownload%2Fa%2Bb.zip?v=1&w=$';
const IOS_URI = 'file:///private/var/mobile/Documents/Inbox/Zo%C3%AB%20100%25%20%231.zip';

async function pickFile(bytes: Uint8Array | null): Promise<RenderedApp> {
  const app = await renderApp();
  app.services.documentPicker.bytes = bytes;
  await pressButton('Import a story');
  await pressButton(/^Choose a file/);
  return app;
}

async function expectStudio(): Promise<void> {
  expect(await screen.findByRole('button', { name: 'Read' })).toBeVisible();
}

test('a picked story file is previewed before anything is added', async () => {
  const { stores } = await pickFile(await writeStoryFileBytes(createMediaStory()));

  expect(await screen.findByText('The chair moves.')).toBeVisible();
  expect(stores.stories.listRecords()).toEqual([]);
});

test('an added story opens in Studio, and its temporary files are removed', async () => {
  const { services } = await pickFile(await writeStoryFileBytes(createMediaStory()));

  await pressButton('Add to my library');

  await expectStudio();
  expect(listTemporaryPaths(services)).toEqual([]);
});

test('cancelling the picker stays on the Import screen', async () => {
  await pickFile(null);

  expect(await screen.findByRole('button', { name: /^Choose a file/, disabled: false })).toBeVisible();
  expect(screen.getByText('Already have a story?')).toBeVisible();
});

test('missing media is named before the story opens', async () => {
  await pickFile(await writeStoryFileBytes(omitMedia(createMediaStory(), '.m4a')));

  await pressButton('Add to my library');

  expect(await screen.findByRole('alert')).toHaveTextContent(/in the file: the narration on page 1\.$/);
  await pressButton('Open story');
  await expectStudio();
});

test('a truncated file gets a message and leaves nothing behind', async () => {
  const { services, stores } = await pickFile((await writeStoryFileBytes(createMediaStory())).slice(0, 500));

  await screen.findByText(/^This file is incomplete/);
  await navigateBack();

  expect([stores.stories.listRecords().length, services.fileSystem.files.size]).toEqual([0, 0]);
});

test('another file can be chosen after an error', async () => {
  const { services } = await pickFile(Buffer.from('%PDF-1.7'));
  await screen.findByText(/^This isn't a story file/);
  services.documentPicker.bytes = await writeStoryFileBytes(createMediaStory());

  await pressButton(/^Choose a file/);

  expect(await screen.findByRole('button', { name: 'Add to my library' })).toBeVisible();
});

test('a full disk is reported', async () => {
  const { services } = await pickFile(await writeStoryFileBytes(createMediaStory()));
  services.fileSystem.isDiskFull = true;

  await pressButton('Add to my library');

  expect(await screen.findByRole('alert')).toHaveTextContent(/free space/);
});

describe('Open with', () => {
  test.each([ANDROID_URI, IOS_URI])('imports %s', async (uri) => {
    const services = await createTestDevice();
    services.fileSystem.foreignFiles.set(uri, await writeStoryFileBytes(createMediaStory()));
    await launchApp(services, redirectSystemPath({ path: uri }));

    await pressButton('Add to my library');

    await expectStudio();
  });

  test('imports on a first launch, before onboarding', async () => {
    const services = createFakeServices();
    services.fileSystem.foreignFiles.set(IOS_URI, await writeStoryFileBytes(createMediaStory()));
    await launchApp(services, redirectSystemPath({ path: IOS_URI }));

    await pressButton('Add to my library');

    await expectStudio();
  });

  test('recognizes a backup', async () => {
    const services = await createTestDevice();
    services.fileSystem.foreignFiles.set(IOS_URI, await exportBackupBytes(await loadArchiveDevice(createMediaStory())));

    await launchApp(services, redirectSystemPath({ path: IOS_URI }));

    expect(await screen.findByText('A backup of 1 story')).toBeVisible();
  });

  test('reports a file that cannot be read', async () => {
    await renderApp({ url: redirectSystemPath({ path: ANDROID_URI }) });

    expect(await screen.findByText(/^The file couldn't be read/)).toBeVisible();
  });
});
