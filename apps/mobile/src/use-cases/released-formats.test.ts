import type { MediaStory } from '@social-story/test/fakes/create-media-story.ts';
import {
  importStoryFileBytes,
  listMediaStories,
  loadArchiveDevice,
  restoreBackupBytes,
} from '@social-story/test/app/archive-device.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { readFixture } from '@social-story/test/fixtures/read-fixture.ts';
import deviceRecords from '@social-story/test/fixtures/v1/device-records.json';
import { omit } from 'es-toolkit';
import { loadStores, type Stores } from '../storage/load-stores.ts';

const STORY_ID = '00000000-0000-4000-8000-000000000001';
const ACCOUNT_ID = '00000000-0000-4000-8000-000000000002';
const { local: storedStory, sync: storedSync } = deviceRecords[`story/${STORY_ID}`];
const EXPECTED_MEDIA_HEADERS = ['ffd8ff', '000000', 'ffd8ff', 'ffd8ff', '89504e'];

function listStoredValues(keyPrefix: string): unknown[] {
  return Object.entries(deviceRecords).flatMap(([key, value]) => (key.startsWith(keyPrefix) ? [value] : []));
}

function listMediaHeaders(mediaStory: MediaStory | undefined): string[] {
  return [...(mediaStory?.media.values() ?? [])].map((content) => Buffer.from(content).toString('hex', 0, 3));
}

function loadStoredRecords(): Promise<Stores> {
  const services = createFakeServices();
  services.secureStorage.items.set('session-token', 'token');
  for (const [key, value] of Object.entries(deviceRecords)) {
    services.keyValueStorage.items.set(key, JSON.stringify(value));
  }
  return loadStores(services);
}

describe('version 1', () => {
  test('a story file imports whole', async () => {
    const device = await loadArchiveDevice();

    await importStoryFileBytes(device, readFixture('v1/story.zip'));

    const [imported] = await listMediaStories(device);
    expect(imported?.story).toMatchObject({
      ...omit(storedStory, ['id', 'ownerId', 'createdAt', 'updatedAt']),
      answers: { readerName: 'Zoë', ageBand: '3-5' },
    });
    expect(listMediaHeaders(imported)).toEqual(EXPECTED_MEDIA_HEADERS);
  });

  test('a backup restores whole', async () => {
    const device = await loadArchiveDevice();

    await restoreBackupBytes(device, readFixture('v1/backup.zip'));

    const [restored, archived] = await listMediaStories(device);
    expect(restored?.story).toMatchObject({ ...storedStory, ownerId: null });
    expect(listMediaHeaders(restored)).toEqual(EXPECTED_MEDIA_HEADERS);
    expect(archived?.story).toMatchObject({
      status: 'archived',
      pages: [{}, { conflictOfPageId: expect.any(String) }],
    });
    expect(device.stores.readings.listAllItems()).toMatchObject(deviceRecords[`readings/${STORY_ID}`]);
    expect(device.stores.reminders.listAllItems()).toMatchObject(deviceRecords[`reminders/${STORY_ID}`]);
  });

  test('no device record is unreadable', async () => {
    const stores = await loadStoredRecords();

    expect([...stores.storage.unreadableKeys]).toEqual([]);
  });

  test('a story record loads with its sync metadata', async () => {
    const stores = await loadStoredRecords();

    const basePages = [...storedStory.pages.slice(0, 3), { ...storedStory.pages[3], activity: null }];
    expect(stores.stories.findRecord(STORY_ID)).toMatchObject({
      local: storedStory,
      sync: {
        ...storedSync,
        base: { ...storedStory, pages: basePages },
        pendingPush: { version: storedSync.pendingPush.version, story: storedStory },
      },
    });
  });

  test('restored and shared story records load', async () => {
    const stores = await loadStoredRecords();

    expect(stores.stories.listRecords().slice(1)).toMatchObject([
      { local: { title: 'مدرستي' }, sync: null, restoredFromId: expect.any(String) },
      { local: { title: 'Fire drill' }, sync: { role: 'viewer' } },
    ]);
  });

  test.each<[string, (stores: Stores) => unknown]>([
    ['readings/', (stores) => stores.readings.listItems(STORY_ID)],
    ['reminders/', (stores) => stores.reminders.listItems(STORY_ID)],
    ['settings', (stores) => stores.settings.get()],
    ['reader-settings', (stores) => stores.readerSettings.get()],
    ['account', (stores) => ({ ...deviceRecords.account, account: stores.session.account })],
    ['new-story-form', (stores) => stores.newStoryForm.get()],
    ['pending-draft/', (stores) => stores.pendingDrafts.get(ACCOUNT_ID)],
    ['pending-picture/', (stores) => stores.pendingPictures.generations.list()[0]],
    ['pending-photo', (stores) => stores.pendingPictures.photoTarget.get()],
    ['pending-invite-code', (stores) => stores.sync.pendingInviteCode.get()],
    ['sync-account/', (stores) => stores.sync.getAccountState(ACCOUNT_ID)],
    ['sync-time/', (stores) => stores.sync.findLastSyncTime(ACCOUNT_ID)],
    ['sync-tombstone/', (stores) => stores.sync.listTombstones(ACCOUNT_ID)[0]],
    ['sync-notice/', (stores) => stores.sync.listNotices(ACCOUNT_ID)[0]],
  ])('the %s record loads whole', async (keyPrefix, getValue) => {
    const stores = await loadStoredRecords();

    expect([getValue(stores)]).toMatchObject(listStoredValues(keyPrefix));
  });
});
