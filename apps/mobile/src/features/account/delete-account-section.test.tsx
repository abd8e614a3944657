import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { closeApp, launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { createInvitation } from '@social-story/test/app/shared-story.ts';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { act, screen } from '@testing-library/react-native';
import { patchAccount } from '../../api/account.ts';
import { loadDependencies } from '../../use-cases/dependencies.ts';

async function confirmDeletion(): Promise<void> {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

test('deletes the account on the server', async () => {
  const services = await createTestDevice({ account: {} });
  const { api: earlierApi } = await loadDependencies(services);
  await launchApp(services, '/settings');

  await confirmDeletion();
  await screen.findByText(/^Account deleted/);
  await closeApp();

  await expect(patchAccount(earlierApi, {})).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a synced story stays as a local one', async () => {
  const { story, ownerDevice } = await createInvitation('viewer');
  const { stores } = await launchApp(ownerDevice, '/settings');

  await confirmDeletion();
  await screen.findByText(/^Account deleted/);

  expect(stores.stories.findRecord(story.id)).toMatchObject({ local: { title: story.title }, sync: null });
});

test('Cancel sends nothing', async () => {
  const { services } = await renderApp({ url: '/settings', account: {} });

  await pressButton('Delete account');
  await pressButton('Cancel');

  expect(services.requests.map(({ method }) => method)).not.toContain('DELETE');
});

test('a failed deletion says so and keeps the session', async () => {
  const { services, stores } = await renderApp({ url: '/settings', account: {} });
  await act(() => services.network.setOnline(false));

  await confirmDeletion();

  expect(await screen.findByText(/^You're offline\. Connect/)).toBeOnTheScreen();
  expect(stores.session.account).not.toBeNull();
});

test('a subscriber is told to cancel in the store', async () => {
  await renderApp({ url: '/settings', account: {} });
  await pressButton(/^Free plan/);
  await pressButton('Subscribe to Plus');

  await pressButton('Delete account');

  expect(await screen.findByText(/does not cancel Plus\. Cancel it in the store/)).toBeOnTheScreen();
});
