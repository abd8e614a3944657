import { deleteStory } from '@social-story/mobile/use-cases/delete-story.ts';
import { removeUnreferencedMedia } from '@social-story/mobile/use-cases/remove-unreferenced-media.ts';
import { describe, expect, test } from 'vitest';
import { exportBackupBytes, restoreBackupBytes } from '../app/archive-device.ts';
import { createOwnDevices } from './sync-fixtures.ts';
import { syncDevices } from './test-device.ts';

describe('a story record that fails validation', () => {
  /** The phone's record is truncated, and references a photo that the server lacks. */
  async function createInvalidRecord(): ReturnType<typeof createOwnDevices> {
    const fixture = await createOwnDevices();
    const { phone, storyId } = fixture;
    await phone.addPhoto(storyId);
    await phone.stores.storage.flush();
    const { items } = phone.services.keyValueStorage;
    items.set(`story/${storyId}`, String(items.get(`story/${storyId}`)).slice(0, -1));
    await phone.restartApp();
    return fixture;
  }

  test("is replaced by the server's document", async () => {
    const { phone } = await createInvalidRecord();

    await syncDevices(phone);

    expect(phone.listTexts()).toEqual(['One.', 'Two.']);
  });

  test('keeps its files after it is replaced', async () => {
    const { phone, storyId } = await createInvalidRecord();
    await syncDevices(phone);
    await phone.stores.storage.flush();

    await phone.restartApp();
    await removeUnreferencedMedia(phone.dependencies);

    expect(await phone.stores.media.listFileNames(storyId)).toHaveLength(1);
  });

  test('leaves no text on the device once the story is deleted', async () => {
    const { phone, storyId } = await createInvalidRecord();
    await syncDevices(phone);
    await phone.stores.storage.flush();

    await deleteStory(phone.dependencies, storyId);

    expect([...phone.services.keyValueStorage.items].join()).not.toContain('One.');
  });
});

describe('a story record whose read fails', () => {
  test('keeps its unsent edit for the next launch', async () => {
    const { phone, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Unsent.');
    await phone.stores.storage.flush();
    await phone.restartApp({ failingReadKey: `story/${storyId}` });
    phone.services.keyValueStorage.failingReadKey = undefined;

    await syncDevices(phone);
    await phone.stores.storage.flush();
    await phone.restartApp();

    expect(phone.listTexts()).toEqual(['Unsent.', 'Two.']);
  });

  test('does not block the pushes of other stories', async () => {
    const { phone, tablet, storyId } = await createOwnDevices();
    await phone.stores.storage.flush();
    await phone.restartApp({ failingReadKey: `story/${storyId}` });
    phone.addStory(['Other.']);

    await syncDevices(phone, tablet);

    expect(tablet.listTexts()).toContain('Other.');
  });

  test('is not overwritten by a restore', async () => {
    const { phone, storyId } = await createOwnDevices();
    const backup = await exportBackupBytes(phone.dependencies);
    await phone.restartApp({ failingReadKey: `story/${storyId}` });

    expect(await restoreBackupBytes(phone.dependencies, backup)).toMatchObject({ restoredCount: 0 });
  });
});
