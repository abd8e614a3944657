import { loadPhotoStory } from '@social-story/test/app/load-photo-story.ts';
import { launchApp } from '@social-story/test/app/render-app.tsx';
import { fillField, pressButton } from '@social-story/test/app/user-actions.ts';
import { screen } from '@testing-library/react-native';

afterEach(() => jest.restoreAllMocks());

test('a screen that crashes offers a way back, and the last edit is kept', async () => {
  const { services, story } = await loadPhotoStory();
  await launchApp(services, `/story/${story.id}`);
  await pressButton(/^This is my school/);
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const getUri = jest.spyOn(services.fileSystem, 'getUri').mockImplementation(() => {
    throw new Error('getUri failed');
  });
  await fillField('Sentence', 'This is my class.');
  getUri.mockRestore();

  await pressButton('Go back');
  await pressButton(/^Going to the dentist/);

  expect(await screen.findByText('This is my class.')).toBeOnTheScreen();
});
