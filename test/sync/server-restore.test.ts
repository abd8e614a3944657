import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { insertPages } from '@social-story/core/story/edit-pages.ts';
import { expect, test } from 'vitest';
import { createTestPage } from '../fakes/create-test-story.ts';
import { backUpServerStories, createEdition, createOwnDevices, deleteServerStories } from './sync-fixtures.ts';
import { createDevice, syncDevices, type TestDevice } from './test-device.ts';

function appendPage(device: TestDevice, storyId: string): void {
  device.stores.stories.editStory(storyId, (story) => insertPages(story, 2, [createTestPage(['Three.'])]));
}

test('pages and stories added after the backup return to the server', async () => {
  const { server, session, phone, tablet, storyId } = await createOwnDevices();
  const restoreBackup = await backUpServerStories(server);
  appendPage(phone, storyId);
  phone.addStory(['Four.']);
  await syncDevices(phone, tablet);
  const newDevice = await createDevice(server, session);

  await restoreBackup();
  await syncDevices(tablet, phone, newDevice);

  for (const device of [phone, tablet, newDevice]) {
    expect(device.listTexts().sort()).toEqual(['Four.', 'One.', 'Three.', 'Two.']);
  }
});

test.each(['viewer', 'editor'] as const)('a member with role %s keeps a page added after the backup', async (role) => {
  const { server, owner, member, storyId } = await createEdition(role);
  const restoreBackup = await backUpServerStories(server);
  appendPage(owner, storyId);
  await syncDevices(owner, member);

  await restoreBackup();
  await syncDevices(member);

  expect(member.listTexts()).toEqual(['One.', 'Two.', 'Three.']);
});

test('a viewer follows the owner again after a restore', async () => {
  const { server, owner, member, storyId } = await createEdition('viewer');
  const restoreBackup = await backUpServerStories(server);
  appendPage(owner, storyId);
  await syncDevices(owner, member);
  await restoreBackup();
  await syncDevices(member, member, owner);

  owner.setPageText(storyId, 0, 'Edited.');
  await syncDevices(owner, member);

  expect([member.listTexts(), member.listNoticeKinds()]).toEqual([['Edited.', 'Two.', 'Three.'], []]);
});

test('an emptied server gets the stories and their files back', async () => {
  const { server, session, phone, tablet, storyId } = await createOwnDevices();
  const fileName = await phone.addPhoto(storyId);
  await syncDevices(phone, tablet);
  const newDevice = await createDevice(server, session);

  await deleteServerStories(server);
  await rm(join(server.mediaDirectory, 'users'), { recursive: true });
  await syncDevices(phone, tablet, newDevice);

  for (const device of [phone, tablet, newDevice]) {
    expect([device.listTexts(), await device.stores.media.listFileNames(storyId)]).toEqual([
      ['One.', 'Two.'],
      [fileName],
    ]);
  }
});

test('a member keeps a story, with its unsent edit, whose membership the server lost', async () => {
  const { server, member, storyId } = await createEdition('editor');
  member.setPageText(storyId, 0, 'Editor.');

  await deleteServerStories(server);
  await syncDevices(member, member);

  expect(member.listTexts()).toEqual(['Editor.', 'Two.']);
});

test('a server that lost its accounts ends the sessions and deletes nothing', async () => {
  const { server, owner, member } = await createEdition('viewer');

  await server.pool.query('delete from accounts');
  await syncDevices(owner, member);

  for (const device of [owner, member]) {
    expect([device.stores.session.account, device.listTexts()]).toEqual([null, ['One.', 'Two.']]);
  }
});
