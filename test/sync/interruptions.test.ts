import { deleteAccount } from '@social-story/mobile/use-cases/delete-account.ts';
import { loadDependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { duplicateStory } from '@social-story/mobile/use-cases/duplicate-story.ts';
import { reassignStoryId } from '@social-story/mobile/use-cases/reassign-story-id.ts';
import { removeUnreferencedMedia } from '@social-story/mobile/use-cases/remove-unreferenced-media.ts';
import { signOut } from '@social-story/mobile/use-cases/sign-out.ts';
import { expect, test } from 'vitest';
import { listMediaStories } from '../app/archive-device.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createOwnDevices } from './sync-fixtures.ts';
import { copyServices, syncDevices, type TestDevice } from './test-device.ts';

/** Returns a list that grows by a copy of the device after each later write or removal of a record or a file. */
function recordStoredStates(services: FakeServices): FakeServices[] {
  const states: FakeServices[] = [];

  function withRecording<Args extends unknown[]>(write: (...args: Args) => Promise<void>): typeof write {
    return async (...args) => {
      await write(...args);
      states.push(copyServices(services));
    };
  }

  const { keyValueStorage, fileSystem } = services;
  keyValueStorage.setItem = withRecording(keyValueStorage.setItem.bind(keyValueStorage));
  keyValueStorage.removeItem = withRecording(keyValueStorage.removeItem.bind(keyValueStorage));
  fileSystem.writeBytes = withRecording(fileSystem.writeBytes.bind(fileSystem));
  fileSystem.remove = withRecording(fileSystem.remove.bind(fileSystem));
  return states;
}

test.each<[string, (device: TestDevice, storyId: string) => Promise<unknown>]>([
  ['a sync', (device) => syncDevices(device)],
  ['a duplication', (device, storyId) => duplicateStory(device.dependencies, device.getStory(storyId))],
  ['a change of id', (device, storyId) => reassignStoryId(device.dependencies, storyId, device.accountId)],
  ['a sign-out', (device) => signOut(device.dependencies, { shouldRemoveSyncedStories: true })],
  ['an account deletion', (device) => deleteAccount(device.dependencies, device.accountId)],
])('a kill after any write of %s keeps a story with its unsent photo', async (_name, runOperation) => {
  const { phone, storyId } = await createOwnDevices();
  await phone.addPhoto(storyId);
  await phone.stores.storage.flush();
  const [{ story, media } = expect.unreachable()] = await listMediaStories(phone.dependencies);
  const states = recordStoredStates(phone.services);

  await runOperation(phone, storyId);
  await phone.stores.storage.flush();

  expect(states.length).toBeGreaterThan(1);
  for (const services of states) {
    const dependencies = await loadDependencies(services);
    await removeUnreferencedMedia(dependencies);
    expect(await listMediaStories(dependencies)).toContainEqual({
      story: expect.objectContaining({ pages: story.pages }),
      media,
    });
  }
});
