import { launchApp } from '@social-story/test/app/render-app.tsx';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { screen } from '@testing-library/react-native';

test('the first launch shows the no-diagnosis notice', async () => {
  await launchApp(createFakeServices());

  expect(await screen.findByText(/does not diagnose or treat/)).toBeOnTheScreen();
});

test('after "Continue without account" the app starts in the Library', async () => {
  const { services } = await launchApp(createFakeServices());
  await pressButton('Continue without account');

  await launchApp(services);

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
