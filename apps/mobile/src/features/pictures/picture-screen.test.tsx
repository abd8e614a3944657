import { deletePage } from '@social-story/core/story/edit-pages.ts';
import { openPictureTab } from '@social-story/test/app/picture-actions.ts';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { createTestPage, testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';

const image = { source: 'photo', id: testEditContext.createUuid(), width: 4, height: 3 } as const;
const page = createTestPage(['This is my school.'], { image });

let app: Awaited<ReturnType<typeof renderStudio>>;

beforeEach(async () => {
  app = await renderStudio({ pages: [page] });
  await openPictureTab('Photo');
});

test.each([
  ['Choose a photo', 'library'],
  ['Take a photo', 'camera'],
])('"%s" opens the %s with cropping', async (label, source) => {
  await pressButton(label);
  await screen.findByText('Picture changed');

  expect(app.services.photoPicker.requests).toEqual([{ source, allowsCropping: true }]);
});

test('cropping can be turned off', async () => {
  await fireEvent(screen.getByLabelText('Crop the photo first'), 'valueChange', false);

  await pressButton('Choose a photo');
  await screen.findByText('Picture changed');

  expect(app.services.photoPicker.requests).toMatchObject([{ allowsCropping: false }]);
});

test("a picked photo becomes the page's picture without a request", async () => {
  await pressButton('Choose a photo');
  await screen.findByText('Picture changed');

  expect(app.getStory()?.pages[0]?.image).toMatchObject({ source: 'photo', width: 160, height: 120 });
  expect(app.services.requests).toEqual([]);
});

test('a cancelled pick keeps the picture', async () => {
  app.services.photoPicker.isCancelling = true;

  await pressButton('Choose a photo');
  await screen.findByRole('button', { name: 'Choose a photo', disabled: false });

  expect(app.getStory()?.pages[0]?.image).toEqual(image);
});

test('a denied camera shows a notice that opens the system settings', async () => {
  app.services.photoPicker.isCameraDenied = true;

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(app.services.systemLinks.openSettingsCount).toBe(1);
});

test('a full disk shows a message and keeps the picture', async () => {
  app.services.fileSystem.isDiskFull = true;

  await pressButton('Choose a photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
  expect(app.getStory()?.pages[0]?.image).toEqual(image);
});

test('the picture can be removed', async () => {
  await pressButton('Remove picture');

  expect(app.getStory()?.pages[0]?.image).toBeNull();
});

test('Undo restores a removed picture', async () => {
  await pressButton('Remove picture');

  await pressButton('Undo');

  expect(app.getStory()?.pages[0]?.image).toEqual(image);
});

test('the screen says so when its page is deleted', async () => {
  await act(() => app.stores.stories.editStory(app.storyId, (story) => deletePage(story, page.id)));

  expect(screen.getByText("This isn't here")).toBeOnTheScreen();
});
