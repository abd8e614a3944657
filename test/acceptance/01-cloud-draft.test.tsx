import { screen } from '@testing-library/react-native';
import { launchApp } from '../app/render-app.tsx';
import {
  answerQuestions,
  completeSignIn,
  navigateBack,
  openTab,
  pressButton,
  pressControl,
} from '../app/user-actions.ts';
import { createFakeServices } from '../fakes/create-fake-services.ts';

beforeEach(async () => {
  await launchApp(createFakeServices());
  await pressButton('Sign in');
  await completeSignIn();
  await pressButton('Write your first story');
  await answerQuestions();
  await pressControl('radio', /^Cloud writer.*3 left/);
  await pressButton('Allow');
  await pressButton('Send and write');
  await screen.findByRole('button', { name: 'Read' });
});

test('a cloud draft opens in Studio with 6 to 12 pages', () => {
  const pageCount = screen.getAllByText(/^Page \d+$/).length;

  expect(pageCount).toBeGreaterThanOrEqual(6);
  expect(pageCount).toBeLessThanOrEqual(12);
});

test('a cloud draft leaves 2 story credits and 10 picture credits', async () => {
  await navigateBack();
  await openTab('Settings');

  expect(await screen.findByText('Credits: 2 stories, 10 pictures')).toBeOnTheScreen();
});
