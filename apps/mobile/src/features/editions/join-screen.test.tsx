import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { createInvitation } from '@social-story/test/app/shared-story.ts';
import { completeSignIn, fillField, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { screen } from '@testing-library/react-native';

test('a typed code opens the story, read-only for a viewer', async () => {
  const { code } = await createInvitation('viewer');
  await renderApp({ account: {} });

  await pressControl('radio', 'Shared with me');
  await pressButton('Enter an invitation code');
  await fillField('Invitation code', code.toLowerCase().replaceAll('-', ' '));
  await pressButton('Join story');

  expect(await screen.findByText('Shared with you to read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Then we go home/ })).toBeDisabled();
});

test("a link survives a new user's sign-in", async () => {
  const { code } = await createInvitation('viewer');
  await launchApp(createFakeServices(), `/invite/${code}`);

  await pressButton('Sign in to join');
  await completeSignIn();
  await pressButton('Join story');

  expect(await screen.findByText('Then we go home.')).toBeOnTheScreen();
});

test('a link survives a restart and onboarding', async () => {
  const services = createFakeServices();
  await launchApp(services, '/invite/ABCD-EFGH-JKMN-PQRS');

  await launchApp(services);
  await pressButton('Continue without account');
  await pressButton('Open invitation');

  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('ABCD-EFGH-JKMN-PQRS');
});

test('a wrong code says what to do and is not offered again', async () => {
  const { stores } = await renderApp({ url: '/invite/ABCD-EFGH-JKMN-PQRS', account: {} });

  await pressButton('Join story');

  expect(await screen.findByRole('alert')).toHaveTextContent(/ask for a new invitation/);
  expect(stores.sync.pendingInviteCode.get()).toBeNull();
});
