import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { loadPagePicture, openPictureTab, traceDiamond } from '@social-story/test/app/picture-actions.ts';
import { renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { BLUE, createSolidImage, matchColor, readColor, RED, SKY_TINT } from '@social-story/test/app/test-images.ts';
import { navigateBack, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

const story = createTestStory();

let app: RenderedApp;

function setNextPhoto(rgb: number[]): void {
  const bytes = createSolidImage(rgb, 800, 600).encodeToBytes(ImageFormat.JPEG);
  app.services.photoPicker.image = { bytes, width: 800, height: 600 };
}

async function savePicture(pageIndex = 0): Promise<SkImage> {
  await waitFor(() => expect(app.queryClient.isMutating()).toBe(0));
  await pressButton('Use this cutout');
  await screen.findByRole('button', { name: 'Read' });
  return loadPagePicture(app, app.stores.stories.findStory(story.id), pageIndex);
}

async function performGesture(testId: string, event: Record<string, number>): Promise<void> {
  const gesture = createGestureController(testId);
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(event);
    gesture.end();
  });
}

beforeEach(async () => {
  app = await renderApp({ url: `/story/${story.id}`, stories: [story], account: { cloudConsent: true } });
  setNextPhoto(RED);
  await openPictureTab('Cutout');
});

test('a corrupt photo shows a message', async () => {
  app.services.photoPicker.image = { bytes: new Uint8Array([1, 2, 3]), width: 4, height: 3 };

  await pressButton('Choose a photo');

  expect(await screen.findByText("Couldn't open this picture")).toBeOnTheScreen();
});

describe('with a traced outline', () => {
  beforeEach(async () => {
    await pressButton('Choose a photo');
    await traceDiamond();
  });

  test('Undo removes the line', async () => {
    await pressButton('Undo last line');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('going back discards the outline only after a confirmation', async () => {
    await navigateBack();
    await pressButton('Discard');

    expect(await screen.findByRole('radio', { name: 'Cutout' })).toBeOnTheScreen();
  });

  test('going back from the background keeps the outline', async () => {
    await pressButton('Next');

    await navigateBack();

    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });
});

describe('while placing the cutout', () => {
  beforeEach(async () => {
    await pressButton('Choose a photo');
    await traceDiamond();
    await fireEvent(screen.getByLabelText('Feather the edge'), 'valueChange', 0);
    await pressButton('Next');
  });

  test.each([
    ['a drag', () => performGesture('move', { translationX: 100, translationY: 0 })],
    ['a button', () => pressButton('Move right')],
  ])('%s moves it', async (_input, moveCutout) => {
    await moveCutout();

    expect(readColor(await savePicture(), 0.915, 0.5)).toEqual(matchColor(RED));
  });

  test.each([
    ['a pinch', () => performGesture('scale', { scale: 0.4 })],
    ['the slider', () => fireEvent(screen.getByLabelText('Size'), 'valueChange', 0.3)],
  ])('%s scales it', async (_input, shrinkCutout) => {
    await shrinkCutout();

    expect(readColor(await savePicture(), 0.75, 0.5)).toEqual(matchColor(SKY_TINT));
  });

  test('the background can be a plain color', async () => {
    await pressControl('radio', 'Peach');

    expect(readColor(await savePicture(), 0.1, 0.1)).toEqual(matchColor([250, 225, 208]));
  });

  test('the background can be another photo', async () => {
    setNextPhoto(BLUE);

    await pressButton('Photo background');

    expect(readColor(await savePicture(), 0.1, 0.1)).toEqual(matchColor(BLUE));
  });

  test('the background can be generated', async () => {
    await pressButton('Generate a background');
    await pressButton('Generate');
    await screen.findByRole('radio', { name: 'Page 1', checked: true });
    const background = await loadPagePicture(app, app.stores.stories.findStory(story.id));

    expect(readColor(await savePicture(), 0.02, 0.98)).toEqual(matchColor(readColor(background, 0.02, 0.98)));
  });

  test('another page reuses its file without tracing', async () => {
    await savePicture();

    await openPictureTab('Cutout', 2);
    await pressButton('Use a cutout again, page 1');

    expect(readColor(await savePicture(1), 0.5, 0.5)).toEqual(matchColor(RED));
    expect((await app.stores.media.listFileNames(story.id)).filter((name) => name.endsWith('.png'))).toHaveLength(1);
  });

  test('a full disk shows a message and changes nothing', async () => {
    app.services.fileSystem.isDiskFull = true;

    await pressButton('Use this cutout');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
    expect(app.stores.stories.findStory(story.id)).toEqual(story);
  });
});
