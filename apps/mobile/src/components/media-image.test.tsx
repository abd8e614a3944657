import { loadPhotoStory } from '@social-story/test/app/load-photo-story.ts';
import { launchApp } from '@social-story/test/app/render-app.tsx';
import { act, fireEvent, screen } from '@testing-library/react-native';

test('a missing picture is loaded again once its file has downloaded', async () => {
  const { services, story, fileName } = await loadPhotoStory();
  const { stores } = await launchApp(services, `/story/${story.id}`);
  const images = screen.getByRole('button', { name: 'Page 1 picture' }).queryAll(({ props }) => 'onError' in props);
  for (const image of images) {
    await fireEvent(image, 'error', { nativeEvent: { error: 'file not found' } });
  }
  const placeholder = screen.getByLabelText('Picture not available');
  services.fileSystem.download = (_url, path) => services.fileSystem.writeBytes(path, new Uint8Array([1]));

  await act(() => stores.media.downloadFile(story.id, fileName, '', new AbortController().signal));

  expect(placeholder).not.toBeOnTheScreen();
});
