import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { launchApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';
import type { PhotoTarget } from '../../storage/pending-picture-store.ts';
import { loadDependencies } from '../../use-cases/dependencies.ts';
import { pickPhoto } from '../../use-cases/pick-photo.ts';

const page = createTestPage(['This is my school.']);
const story = createTestStory({ pages: [page] });

/** The first process never gets its photo, as when Android destroys the app behind the camera. */
async function relaunchDuringPick(purpose: PhotoTarget['purpose']): Promise<RenderedApp> {
  const services = await createTestDevice({ stories: [story] });
  const dependencies = await loadDependencies(services);
  await new Promise<void>((resolveOpened) => {
    services.photoPicker.pickPhoto = () => new Promise(() => resolveOpened());
    void pickPhoto(
      dependencies,
      { storyId: story.id, pageId: page.id, purpose },
      { source: 'camera', allowsCropping: true },
    );
  });
  services.photoPicker.hasPendingPhoto = true;
  return launchApp(services);
}

test('an interrupted pick for a page sets its picture and shows it', async () => {
  const { stores } = await relaunchDuringPick('page');

  await screen.findByRole('button', { name: 'Use this picture' });

  expect(stores.stories.findStory(story.id)?.pages[0]?.image?.source).toBe('photo');
});

test('an interrupted pick for a cutout opens the editor', async () => {
  await relaunchDuringPick('cutout');

  expect(await screen.findByRole('img', { name: 'Photo to trace' })).toBeOnTheScreen();
});
