import { holdExitButton } from '@social-story/test/app/reader-actions.ts';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
  await renderStudio({});
  await pressButton('Options for page 1');
  await pressButton('Delete page');
  await pressButton('Read');
  await screen.findByRole('button', { name: 'Hold to exit' });
});

test('a toast is hidden in the Reader', () => {
  expect(screen.queryByText('Page 1 deleted')).toBeNull();
});

test('a toast is shown again when the Reader closes', async () => {
  await holdExitButton();

  expect(await screen.findByText('Page 1 deleted')).toBeOnTheScreen();
});
