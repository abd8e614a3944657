import { deleteStory } from '@social-story/mobile/use-cases/delete-story.ts';
import { signOut } from '@social-story/mobile/use-cases/sign-out.ts';
import { describe, expect, test } from 'vitest';
import { interceptNextRequest } from '../app/intercept-request.ts';
import { dumpDatabase, listMediaFiles } from '../server/test-storage.ts';
import { createOwnDevices } from './sync-fixtures.ts';
import { syncDevices } from './test-device.ts';

test('a deletion removes the text and the files from the server and from other devices', async () => {
  const { server, phone, tablet, storyId } = await createOwnDevices();
  await phone.addPhoto(storyId);
  await syncDevices(phone, tablet);

  await deleteStory(phone.dependencies, storyId);
  await syncDevices(phone, tablet);
  await server.runJobs();

  expect(await dumpDatabase(server)).not.toContain('One.');
  expect(await listMediaFiles(server)).toEqual([]);
  expect([tablet.listStories(), tablet.services.fileSystem.files.size]).toEqual([[], 0]);
});

test('an offline deletion is sent after a restart', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  phone.services.network.setOnline(false);
  await deleteStory(phone.dependencies, storyId);
  await phone.engine.runSync();

  await phone.restartApp();
  phone.services.network.setOnline(true);
  await syncDevices(phone, tablet);

  expect([phone.listStories(), tablet.listStories()]).toEqual([[], []]);
});

test('a deletion that is killed while it removes the files completes after a restart', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  phone.services.fileSystem.remove = () => phone.restartApp();

  await deleteStory(phone.dependencies, storyId);
  await syncDevices(phone, tablet);

  expect([phone.listStories(), tablet.listStories()]).toEqual([[], []]);
});

test('a deletion on a full disk is stored once its files are removed', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  const { keyValueStorage, fileSystem } = phone.services;
  keyValueStorage.isFailingWrites = true;
  fileSystem.remove = async () => void (keyValueStorage.isFailingWrites = false);

  await deleteStory(phone.dependencies, storyId);
  await phone.restartApp();
  await syncDevices(phone, tablet);

  expect([phone.listStories(), tablet.listStories()]).toEqual([[], []]);
});

test('a deletion reaches another device with the switch off on both', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  phone.stores.sync.setSwitch(phone.accountId, false);
  tablet.stores.sync.setSwitch(tablet.accountId, false);

  await deleteStory(phone.dependencies, storyId);
  await syncDevices(phone, tablet);

  expect(tablet.listStories()).toEqual([]);
});

test('a deletion while signed out is local only', async () => {
  const { session, phone, tablet, storyId } = await createOwnDevices();
  phone.services.network.setOnline(false);
  await signOut(phone.dependencies);
  phone.services.network.setOnline(true);

  await deleteStory(phone.dependencies, storyId);
  await phone.signIn(session);
  await syncDevices(phone, tablet);

  expect(tablet.listTexts()).toEqual(['One.', 'Two.']);
});

test('a pull in flight does not bring a deleted story back', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  tablet.setPageText(storyId, 0, 'Edited.');
  interceptNextRequest(phone.services, '/sync/pull', async (sendRequest) => {
    await deleteStory(phone.dependencies, storyId);
    return sendRequest();
  });

  await syncDevices(tablet, phone);

  expect(phone.listStories()).toEqual([]);
});

describe('unsent edits of a story that another device deleted', () => {
  async function createDeletedStoryWithEdit(): ReturnType<typeof createOwnDevices> {
    const fixture = await createOwnDevices();
    const { phone, tablet, storyId } = fixture;
    tablet.setPageText(storyId, 0, 'Edited.');
    await tablet.addPhoto(storyId);
    await tablet.stores.storage.flush();
    await deleteStory(phone.dependencies, storyId);
    await syncDevices(phone);
    return fixture;
  }

  test('are kept under a new id, with their files and a notice', async () => {
    const { tablet, storyId } = await createDeletedStoryWithEdit();

    await syncDevices(tablet);

    const copyId = tablet.listStories()[0]?.id ?? storyId;
    expect(copyId).not.toBe(storyId);
    expect(await tablet.stores.media.listFileNames(copyId)).toHaveLength(1);
    expect([tablet.listTexts(), tablet.listNoticeKinds()]).toEqual([['Edited.', 'Two.'], ['editsKept']]);
  });

  test('include an edit made while the files are copied', async () => {
    const { tablet, storyId } = await createDeletedStoryWithEdit();
    const { fileSystem } = tablet.services;
    const copyFile = fileSystem.copy.bind(fileSystem);
    fileSystem.copy = (from, to) => {
      fileSystem.copy = copyFile;
      tablet.setPageText(storyId, 1, 'Later.');
      return copyFile(from, to);
    };

    await syncDevices(tablet);

    expect(tablet.listTexts()).toEqual(['Edited.', 'Later.']);
  });

  test('stay under the old id while the disk is full', async () => {
    const { tablet, storyId } = await createDeletedStoryWithEdit();
    tablet.services.fileSystem.isDiskFull = true;

    await tablet.engine.runSync();
    await tablet.restartApp();

    expect(tablet.listTexts()).toEqual(['Edited.', 'Two.']);
    expect(await tablet.stores.media.listFileNames(storyId)).toHaveLength(1);
  });
});
