import { randomUUID } from 'node:crypto';
import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import type { Reading } from '@social-story/core/story/reading-schema.ts';
import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import {
  exportBackupBytes,
  listMediaStories,
  listTemporaryPaths,
  loadArchiveDevice,
  restoreBackupBytes,
} from '@social-story/test/app/archive-device.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { openArchiveBytes } from '@social-story/test/fakes/archive-bytes.ts';
import { createMediaStory, omitMedia, type MediaStory } from '@social-story/test/fakes/create-media-story.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { once } from 'es-toolkit';
import { createSyncMetadata } from '../storage/story-record.ts';
import { SyncEngine } from '../sync/sync-engine.ts';
import { deleteStory } from './delete-story.ts';
import { loadDependencies } from './dependencies.ts';
import { reassignStoryId } from './reassign-story-id.ts';
import { removeStoryData } from './remove-story-data.ts';

const mediaStory = createMediaStory();
const storyId = mediaStory.story.id;
const reading: Reading = {
  id: randomUUID(),
  storyId,
  finishedAt: '2027-01-05T18:00:00.000Z',
  pagesViewed: 4,
  activitiesDone: 1,
};
const reminder: Reminder = {
  id: randomUUID(),
  storyId,
  recurrence: { kind: 'weekly', weekdays: [1] },
  time: '18:00',
  enabled: true,
};

/** A backup of `mediaStories`, in which `mediaStory` has one reading and one reminder. */
async function createBackup(...mediaStories: MediaStory[]): Promise<Uint8Array> {
  const device = await loadArchiveDevice(...mediaStories);
  device.stores.readings.saveItem(reading);
  device.stores.reminders.saveItem(reminder);
  await device.stores.storage.close();
  return exportBackupBytes(device);
}

test('a restore keeps ids, answers, media, archived stories and conflict copies', async () => {
  const page = createTestPage(['Newer.']);
  const conflictCopy = createTestPage(['Older.'], {
    conflictOfPageId: page.id,
    narration: { id: randomUUID(), durationMs: 1 },
  });
  const archived = createMediaStory({ status: 'archived', pages: [page, conflictCopy] });
  const device = await loadArchiveDevice();

  await restoreBackupBytes(device, await createBackup(mediaStory, archived));

  expect(await listMediaStories(await loadDependencies(device.services))).toEqual([mediaStory, archived]);
});

test('a restore brings back readings and reminders', async () => {
  const device = await loadArchiveDevice();

  await restoreBackupBytes(device, await createBackup(mediaStory));

  expect([device.stores.readings.listAllItems(), device.stores.reminders.listAllItems()]).toEqual([
    [reading],
    [reminder],
  ]);
});

test("a restore brings back a starter story's readings and reminders", async () => {
  const starterId = String(STARTER_STORIES[0]?.id);
  const oldDevice = await loadArchiveDevice(mediaStory);
  oldDevice.stores.readings.saveItem({ ...reading, storyId: starterId });
  oldDevice.stores.reminders.saveItem({ ...reminder, storyId: starterId });
  const device = await loadArchiveDevice();

  await restoreBackupBytes(device, await exportBackupBytes(oldDevice));

  expect([device.stores.readings.listAllItems(), device.stores.reminders.listAllItems()]).toEqual([
    [{ ...reading, storyId: starterId }],
    [{ ...reminder, storyId: starterId }],
  ]);
});

test('a restore with reminders asks for the notification permission', async () => {
  const device = await loadArchiveDevice();

  await restoreBackupBytes(device, await createBackup(mediaStory));

  expect(device.services.notifications.permission).toBe('granted');
});

test('a backup omits stories that are shared with the user', async () => {
  const device = await loadDependencies(await createTestDevice({ stories: [mediaStory.story], account: {} }));
  const sync = { ...createSyncMetadata(String(device.stores.session.account?.id)), role: 'editor' as const };
  device.stores.stories.replaceRecord({ local: createTestStory(), sync });

  expect(await openArchiveBytes(await exportBackupBytes(device))).toMatchObject({
    stories: [{ story: { id: storyId } }],
  });
});

test('restoring twice makes no duplicates', async () => {
  const backup = await createBackup(mediaStory);
  const device = await loadArchiveDevice();
  await restoreBackupBytes(device, backup);

  const result = await restoreBackupBytes(device, backup);

  const { stories, readings, reminders } = device.stores;
  expect(result).toMatchObject({ restoredCount: 0, existingCount: 1 });
  expect([stories.listRecords().length, readings.listAllItems().length, reminders.listAllItems().length]).toEqual([
    1, 1, 1,
  ]);
});

test('restoring again makes no duplicate of a story that sync moved to a new id', async () => {
  const backup = await createBackup(mediaStory);
  const device = await loadArchiveDevice();
  await restoreBackupBytes(device, backup);
  await reassignStoryId(device, storyId, randomUUID());

  await restoreBackupBytes(device, backup);

  expect([device.stores.stories.listRecords().length, device.services.fileSystem.files.size]).toEqual([1, 5]);
});

test('a restore overwrites no edit', async () => {
  const edited = { ...mediaStory, story: { ...mediaStory.story, title: 'Edited' } };
  const device = await loadArchiveDevice(edited);
  device.stores.reminders.saveItem({ ...reminder, time: '07:00' });

  await restoreBackupBytes(device, await createBackup(mediaStory));

  expect(await listMediaStories(device)).toEqual([edited]);
  expect(device.stores.reminders.listAllItems()).toMatchObject([{ time: '07:00' }]);
});

test('a story that the device has gets the media and history that it lacks', async () => {
  const device = await loadArchiveDevice(omitMedia(mediaStory, '.jpg'));

  await restoreBackupBytes(device, await createBackup(mediaStory));

  expect(await listMediaStories(device)).toEqual([mediaStory]);
  expect(device.stores.readings.listAllItems()).toEqual([reading]);
});

test('a story that is deleted during the restore comes back with its media', async () => {
  const device = await loadArchiveDevice(mediaStory);
  const onProgress = once(() => void removeStoryData(device, storyId));

  await restoreBackupBytes(device, await createBackup(mediaStory), { onProgress });

  expect(await listMediaStories(device)).toEqual([mediaStory]);
});

test('sync does not delete a restored story again', async () => {
  const story = createTestStory();
  const device = await loadDependencies(await createTestDevice({ stories: [story], account: {} }));
  const syncEngine = new SyncEngine(device);
  device.stores.sync.setSwitch(String(device.stores.session.account?.id), true);
  await syncEngine.runSync();
  const backup = await exportBackupBytes(device);
  await deleteStory(device, story.id);
  await syncEngine.runSync();

  await restoreBackupBytes(device, backup);
  await syncEngine.runSync();

  expect(device.stores.stories.listRecords()).toMatchObject([
    { local: { pages: story.pages }, sync: { baseVersion: expect.any(String) } },
  ]);
  device.queryClient.clear();
});

test('a restore lists the media that the backup lacks', async () => {
  const result = await restoreBackupBytes(await loadArchiveDevice(), await createBackup(omitMedia(mediaStory, '.m4a')));

  expect(result.missingMedia).toEqual([{ storyTitle: 'Going to the dentist', kind: 'narration', pageNumbers: [1] }]);
});

test('a backup and a restore report each completed story', async () => {
  const onProgress = jest.fn();

  const backup = await exportBackupBytes(await loadArchiveDevice(mediaStory, createMediaStory()), { onProgress });
  await restoreBackupBytes(await loadArchiveDevice(), backup, { onProgress });

  const expected = [1, 2, 1, 2].map((completedCount) => [{ completedCount, totalCount: 2 }]);
  expect(onProgress.mock.calls).toEqual(expected);
});

test('a cancelled backup leaves no file', async () => {
  const device = await loadArchiveDevice(mediaStory, createMediaStory());
  const controller = new AbortController();

  const result = exportBackupBytes(device, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(listTemporaryPaths(device.services)).toEqual([]);
});

test('a cancelled restore leaves nothing behind', async () => {
  const backup = await createBackup(mediaStory, createMediaStory());
  const device = await loadArchiveDevice();
  const controller = new AbortController();

  const result = restoreBackupBytes(device, backup, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect([device.stores.stories.listRecords().length, device.services.fileSystem.files.size]).toEqual([0, 0]);
});

test('a restore that fills the disk leaves nothing behind', async () => {
  const backup = await createBackup(mediaStory, createMediaStory());
  const device = await loadArchiveDevice();

  const result = restoreBackupBytes(device, backup, {
    onProgress: () => (device.services.fileSystem.isDiskFull = true),
  });

  await expect(result).rejects.toThrow('no space left');
  expect([device.stores.stories.listRecords().length, device.services.fileSystem.files.size]).toEqual([0, 0]);
});

test('a restore whose staged file is evicted leaves nothing behind', async () => {
  const device = await loadArchiveDevice();
  const { files } = device.services.fileSystem;
  const evictLastFile = (): void => [...files.keys()].slice(-1).forEach((path) => files.delete(path));

  const result = restoreBackupBytes(device, await createBackup(mediaStory), { onProgress: evictLastFile });

  await expect(result).rejects.toThrow('does not exist');
  expect([device.stores.stories.listRecords().length, files.size]).toEqual([0, 0]);
});
