import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { createUniqueEmail, readSignInCode } from '@social-story/test/app/mail-inbox.ts';
import { renderApp } from '@social-story/test/app/render-app.tsx';
import { fillField, pressButton } from '@social-story/test/app/user-actions.ts';
import { act, screen } from '@testing-library/react-native';

async function addEmail(email: string): Promise<void> {
  await renderApp({ url: '/settings' });
  await pressButton(/^Sign in,/);
  await pressButton('Sign in with this device');
  await pressButton('Continue');
  await pressButton(/^Add an email address/);
  await fillField('Email', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your email');
  await fillField('Sign-in code', await act(() => readSignInCode(email)));
  await pressButton('Add email address');
}

test('a device account adds an address by code', async () => {
  const email = createUniqueEmail();

  await addEmail(email);
  await pressButton('Done');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('an address that has an account is refused', async () => {
  const email = createUniqueEmail();
  await createTestDevice({ account: { email } });

  await addEmail(email);

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});
