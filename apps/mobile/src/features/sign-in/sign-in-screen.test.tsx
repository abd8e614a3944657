import { accountSchema } from '@social-story/core/api/account.ts';
import { createUniqueEmail, readSignInCode } from '@social-story/test/app/mail-inbox.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { fillField, pressButton } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { act, screen } from '@testing-library/react-native';

/** Returns the code that the server sent. */
async function requestCode(): Promise<string> {
  const email = createUniqueEmail();
  await renderApp({ url: '/sign-in' });
  await fillField('Email', ` ${email.toUpperCase()} `);
  await pressButton('Send me a code');
  await screen.findByText('Check your email');
  return act(() => readSignInCode(email));
}

test('a successful sign-in shows the quota', async () => {
  await fillField('Sign-in code', await requestCode());

  await pressButton('Sign in');

  expect(await screen.findByLabelText('3 cloud stories')).toBeOnTheScreen();
  expect(screen.getByLabelText('10 generated pictures')).toBeOnTheScreen();
});

test('a code pasted with other text is reduced to its digits', async () => {
  await requestCode();

  await fillField('Sign-in code', 'Code: 123 456');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
});

test('a wrong code shows an error', async () => {
  const code = await requestCode();
  await fillField('Sign-in code', code === '000000' ? '111111' : '000000');

  await pressButton('Sign in');

  expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
});

test('an invalid address shows an error beside the field', async () => {
  await renderApp({ url: '/sign-in' });
  await fillField('Email', 'jo@example');

  await pressButton('Send me a code');

  expect(await screen.findByText('Enter an email address like jo@example.com.')).toBeOnTheScreen();
});

test('requesting a code offline says so', async () => {
  const { services } = await renderApp({ url: '/sign-in' });
  await act(() => services.network.setOnline(false));
  await fillField('Email', 'jo@example.com');

  await pressButton('Send me a code');

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
});

test('a device sign-in shows the quota', async () => {
  await renderApp({ url: '/sign-in' });

  await pressButton('Sign in with this device');

  expect(await screen.findByLabelText('3 cloud stories')).toBeOnTheScreen();
});

test('a failed device check shows an error', async () => {
  const { services } = await renderApp({ url: '/sign-in' });
  services.deviceAuthentication.result = 'failed';

  await pressButton('Sign in with this device');

  expect(await screen.findByText(/^This device couldn't confirm/)).toBeOnTheScreen();
});

test('device sign-in is disabled without a screen lock', async () => {
  const services = createFakeServices();
  services.deviceAuthentication.result = 'unavailable';

  await renderApp({ url: '/sign-in', services });

  await screen.findByText(/set a screen lock/);
  expect(screen.getByRole('button', { name: 'Sign in with this device' })).toBeDisabled();
});

test('an expired device account that has an address is offered email sign-in only', async () => {
  const { services, stores } = await renderApp({ account: {} });
  const { session } = stores;
  session.updateAccount(accountSchema.parse({ ...session.account, signInMethod: 'device' }));
  await act(() => session.expireSession());

  await launchApp(services, '/sign-in');

  await screen.findByText(/^You were signed out. Your stories and answers/);
  expect(screen.queryByRole('button', { name: 'Sign in with this device' })).toBeNull();
});
