import { dropNextResponse } from '@social-story/test/app/intercept-request.ts';
import { renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { act, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

async function openPaywall(): Promise<RenderedApp> {
  const app = await renderApp({ url: '/settings', account: {} });
  await pressButton(/^Free plan/);
  await screen.findByText('$4.99 a month');
  return app;
}

test('shows the allowance, the remaining credits and what stays free', async () => {
  await openPaywall();

  expect(screen.getByLabelText('30 cloud stories a month')).toBeOnTheScreen();
  expect(screen.getByLabelText('100 generated pictures a month')).toBeOnTheScreen();
  expect(screen.getByText('3 stories, 10 pictures')).toBeOnTheScreen();
  expect(screen.getByText(/^Free without Plus/)).toBeOnTheScreen();
});

test('a purchase returns to the previous screen with the new credits', async () => {
  await openPaywall();

  await pressButton('Subscribe to Plus');

  expect(await screen.findByRole('button', { name: 'Plus plan, Credits: 33 stories, 110 pictures' })).toBeOnTheScreen();
});

test('a subscriber sees the reset date and can manage the subscription', async () => {
  const { services, stores } = await openPaywall();
  const openSettings = jest.spyOn(services.purchases, 'openSubscriptionSettings');
  await pressButton('Subscribe to Plus');
  await pressButton(/^Plus plan/);

  await pressButton('Manage subscription');

  expect(screen.getByText(format(String(stores.session.account?.allowanceResetAt), 'MMM d, yyyy'))).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /^Purchase canceled/],
  ['pending', /^Your purchase is waiting for approval/],
  ['failed', /^The store couldn't complete the purchase/],
] as const)('a %s purchase has its own message', async (outcome, expectedMessage) => {
  const { services } = await openPaywall();
  services.purchases.outcome = outcome;

  await pressButton('Subscribe to Plus');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a pending purchase starts Plus when it is approved', async () => {
  const { services } = await openPaywall();
  services.purchases.outcome = 'pending';
  await pressButton('Subscribe to Plus');

  await act(() => services.purchases.approvePending());

  expect(await screen.findByRole('button', { name: /^Plus plan/ })).toBeOnTheScreen();
});

test('a purchase whose response was lost is confirmed without a second payment', async () => {
  const { services } = await openPaywall();
  dropNextResponse(services, '/purchases');
  await pressButton('Subscribe to Plus');

  await pressButton('Confirm my purchase');

  await screen.findByRole('button', { name: /^Plus plan/ });
  expect(services.purchases.receipts).toHaveLength(1);
});

test('a restore without a subscription says so', async () => {
  await openPaywall();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/^We found no active Plus subscription/)).toBeOnTheScreen();
});

test("Retry loads the store's own price and period", async () => {
  const services = createFakeServices();
  services.purchases.isStoreReachable = false;
  await renderApp({ url: '/plus', services });
  await screen.findByText("We can't reach the store right now.");
  services.purchases.getProduct = async () => ({ displayPrice: '12,99 €', period: { count: 3, unit: 'month' } });

  await pressButton('Retry');

  expect(await screen.findByText('12,99 € every 3 months')).toBeOnTheScreen();
});

test('links to the terms and the privacy policy', async () => {
  const { services } = await openPaywall();

  await pressButton('Terms');
  await pressButton('Privacy');

  expect(services.systemLinks.openedUrls).toEqual([`${services.apiUrl}/terms`, `${services.apiUrl}/privacy`]);
});
