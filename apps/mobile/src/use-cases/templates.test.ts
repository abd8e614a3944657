import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { createInvitation, createSharedStory } from '@social-story/test/app/shared-story.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { loadStores } from '../storage/load-stores.ts';
import { canPublishStory } from './templates.ts';

test.each([
  ['ownerDevice', true],
  ['memberDevice', false],
] as const)('canPublishStory of a shared story on %s is %s', async (deviceName, expected) => {
  const fixture = await createSharedStory('editor');

  expect(canPublishStory(await loadStores(fixture[deviceName]), fixture.story.id)).toBe(expected);
});

test('a story that another account left on the device cannot be published', async () => {
  const { story, ownerDevice } = await createInvitation('viewer');
  await createTestDevice({ services: ownerDevice, account: {} });

  expect(canPublishStory(await loadStores(ownerDevice), story.id)).toBe(false);
});

test('no unedited starter can be published', async () => {
  const stores = await loadStores(createFakeServices());

  expect(STARTER_STORIES.filter(({ id }) => canPublishStory(stores, id))).toEqual([]);
});
