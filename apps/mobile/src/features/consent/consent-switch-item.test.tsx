import { renderApp } from '@social-story/test/app/render-app.tsx';
import { pressButton, setSwitch } from '@social-story/test/app/user-actions.ts';
import { waitFor } from '@testing-library/react-native';

test('turning the switch on stores consent after "Allow"', async () => {
  const { stores } = await renderApp({ url: '/settings', account: { cloudConsent: false } });

  await setSwitch('Cloud writing and pictures', true);
  await pressButton('Allow');

  await waitFor(() => expect(stores.session.account?.cloudConsent).toBe(true));
});

test('turning the switch off withdraws consent', async () => {
  const { stores } = await renderApp({ url: '/settings', account: { cloudConsent: true } });

  await setSwitch('Cloud writing and pictures', false);

  await waitFor(() => expect(stores.session.account?.cloudConsent).toBe(false));
});
