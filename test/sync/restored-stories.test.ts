import { randomUUID } from 'node:crypto';
import { deleteStory } from '@social-story/mobile/use-cases/delete-story.ts';
import { expect, test } from 'vitest';
import { listMediaFiles } from '../server/test-storage.ts';
import { createEdition, createOwnDevices, createSession } from './sync-fixtures.ts';
import { createDevice, syncDevices } from './test-device.ts';

test.each([
  ['the server has confirmed', true],
  ['is still a local tombstone', false],
])('a restored story survives a deletion that %s', async (_name, isConfirmed) => {
  const { phone, tablet, storyId } = await createOwnDevices();
  const backup = phone.getStory(storyId);
  await deleteStory(phone.dependencies, storyId);
  if (isConfirmed) {
    await syncDevices(phone);
  }

  phone.stores.stories.addRestoredStory(backup);
  await syncDevices(phone, tablet, phone);

  expect([phone.listTexts(), tablet.listTexts()]).toEqual([
    ['One.', 'Two.'],
    ['One.', 'Two.'],
  ]);
});

test('a restored story that the server already has makes no duplicate and overwrites no edit', async () => {
  const { server, session, phone, storyId } = await createOwnDevices();
  const newDevice = await createDevice(server, session);
  newDevice.stores.stories.addRestoredStory(phone.getStory(storyId));
  phone.setPageText(storyId, 0, 'Edited.');

  await syncDevices(phone, newDevice, phone);

  expect(newDevice.listStories()).toEqual(phone.listStories());
  expect(phone.listTexts()).toEqual(['Edited.', 'One.', 'Two.']);
});

test("a restored story with another account's id gets a new one, and keeps its media, readings and reminders", async () => {
  const { server, phone, storyId } = await createOwnDevices();
  const device = await createDevice(server, await createSession(server));
  const { stories, media, readings, reminders } = device.stores;
  stories.addRestoredStory(phone.getStory(storyId));
  const fileName = await device.addPhoto(storyId);
  const ids = { id: randomUUID(), storyId };
  readings.saveItem({ ...ids, finishedAt: '2027-01-04T09:00:00.000Z', pagesViewed: 1, activitiesDone: 0 });
  reminders.saveItem({ ...ids, recurrence: { kind: 'weekly', weekdays: [1] }, time: '18:00', enabled: true });

  await syncDevices(device);

  const newStoryId = device.listStories()[0]?.id ?? storyId;
  expect(newStoryId).not.toBe(storyId);
  expect([device.listSyncStates(), await media.listFileNames(newStoryId)]).toEqual([['synced'], [fileName]]);
  expect([...readings.listAllItems(), ...reminders.listAllItems()]).toMatchObject([
    { storyId: newStoryId },
    { storyId: newStoryId },
  ]);
});

test('hasStoryOrRestoredCopy stays true after a new id, a pull and a restart', async () => {
  const { phone, tablet, storyId } = await createOwnDevices();
  const backup = phone.getStory(storyId);
  await deleteStory(phone.dependencies, storyId);
  phone.stores.stories.addRestoredStory(backup);
  await syncDevices(phone, tablet);
  tablet.setPageText(tablet.listStories()[0]?.id ?? storyId, 0, 'Edited.');
  await syncDevices(tablet, phone);
  await phone.stores.storage.flush();

  await phone.restartApp();

  const { stories } = phone.stores;
  expect([stories.findStory(storyId), stories.hasStoryOrRestoredCopy(storyId)]).toEqual([undefined, true]);
});

test.each([true, false])(
  'a restored story never mixes with a shared edition of its id (isSyncEnabled %s)',
  async (isSyncEnabled) => {
    const { server, owner, memberSession, storyId } = await createEdition('editor');
    const device = await createDevice(server, memberSession, { isSyncEnabled });
    device.stores.stories.addRestoredStory(owner.getStory(storyId));
    device.setPageText(storyId, 0, 'Private.');
    await device.addPhoto(storyId);

    await syncDevices(device, owner);

    expect([owner.listTexts(), device.listTexts()]).toEqual([
      ['One.', 'Two.'],
      ['Private.', 'Two.', 'One.', 'Two.'],
    ]);
    expect((await listMediaFiles(server)).join()).not.toContain(storyId);
  },
);
