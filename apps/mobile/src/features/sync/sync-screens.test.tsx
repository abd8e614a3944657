import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { createSharedStory, runOnDevice } from '@social-story/test/app/shared-story.ts';
import { openTab, pressButton, setSwitch } from '@social-story/test/app/user-actions.ts';
import { createFakeServices, type FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** A device with the sync switch on, whose one story is on the server. */
async function createSyncedDevice(): Promise<FakeServices> {
  const services = await createTestDevice({ stories: [createTestStory()], account: {} });
  await runOnDevice(services, ({ stores }) => stores.sync.setSwitch(stores.session.account?.id ?? '', true));
  return services;
}

test('with the switch off, a card says that its story is on this device', async () => {
  await renderApp({ stories: [createTestStory()], account: {} });

  expect(await screen.findByRole('button', { name: /^Going to the dentist.*On this device$/ })).toBeOnTheScreen();
});

test.each([
  ['online', true, /^Last synced today at/, 'Synced'],
  ['offline', false, "You're offline. Not synced yet. 1 story is waiting to sync.", 'Waiting to sync'],
])('Settings and the Library show the status after sync is turned on %s', async (_name, isOnline, summary, badge) => {
  const { services } = await renderApp({ url: '/settings', stories: [createTestStory()], account: {} });
  await act(() => services.network.setOnline(isOnline));

  await setSwitch('Sync my stories', true);

  expect(await screen.findByText(summary)).toBeOnTheScreen();
  await openTab('Library');
  expect(await screen.findByText(badge)).toBeOnTheScreen();
});

test('a second device offers sync', async () => {
  const firstDevice = await createSyncedDevice();
  const secondDevice = await createTestDevice({
    services: createFakeServices({ secureStorage: firstDevice.secureStorage }),
  });
  await secondDevice.keyValueStorage.setItem('account', (await firstDevice.keyValueStorage.getItem('account')) ?? '');
  await launchApp(secondDevice);

  await pressButton('Turn on sync');

  expect(await screen.findByRole('button', { name: /^Going to the dentist.*Synced$/ })).toBeOnTheScreen();
});

test('pulling the Library down syncs', async () => {
  const { story, ownerDevice, memberDevice } = await createSharedStory('editor');
  const { syncEngine } = await launchApp(ownerDevice);
  await act(async () => {
    await syncEngine.runSync();
    await runOnDevice(memberDevice, ({ stores }) =>
      stores.stories.editStory(story.id, (current) => ({ ...current, title: 'Checkup' })),
    );
  });

  await fireEvent(screen.getByText('Going to the dentist'), 'refresh');

  expect(await screen.findByText('Checkup')).toBeOnTheScreen();
});

test('the Library names the limit that rejected a story', async () => {
  const story = createTestStory();
  const { services } = await renderApp({ url: '/settings', stories: [story], account: {} });
  const body = JSON.stringify({ results: [{ storyId: story.id, status: 'story_limit_reached' }] });
  interceptNextRequest(services, '/sync/push', async () => new Response(body));

  await setSwitch('Sync my stories', true);
  await openTab('Library');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^“Going to the dentist”.*up to 2000 stories/);
});

test('stories left by another account are copied on request', async () => {
  const { stores } = await renderApp({ url: '/settings', services: await createSyncedDevice(), account: {} });

  await pressButton(/^1 story from another account/);
  await pressButton('Copy to this account');

  await waitFor(() => expect(screen.queryByText(/from another account/)).toBeNull());
  expect(stores.stories.listRecords()).toMatchObject([{ local: { ownerId: stores.session.account?.id } }]);
});

test.each([
  ['Sign out and keep my stories', 1],
  ['Sign out and remove synced stories', 0],
])('"%s" leaves %i stories', async (buttonName, expectedCount) => {
  const { stores } = await launchApp(await createSyncedDevice(), '/settings');

  await pressButton('Sign out');
  await pressButton(buttonName);

  await screen.findByRole('button', { name: /^Sign in/ });
  await waitFor(() => expect(stores.stories.listRecords()).toHaveLength(expectedCount));
});

test('sign-out warns of an unsent edit to a shared story', async () => {
  const { story, memberDevice } = await createSharedStory('editor');
  memberDevice.network.setOnline(false);
  const { stores } = await launchApp(memberDevice, '/settings');
  await act(() => stores.stories.editStory(story.id, (current) => ({ ...current, title: 'Checkup' })));

  await pressButton('Sign out');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "Your changes to 1 shared story haven't synced and will be lost.",
  );
});
