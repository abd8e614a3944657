import { ImageFormat } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { loadPagePicture, openPictureTab, traceDiamond } from '../app/picture-actions.ts';
import { renderStudio } from '../app/render-studio.ts';
import { BLUE, createSolidImage, matchColor, readColor, SKY_TINT } from '../app/test-images.ts';
import { pressButton, pressControl } from '../app/user-actions.ts';

let app: Awaited<ReturnType<typeof renderStudio>>;

beforeEach(async () => {
  app = await renderStudio({});
  const bytes = createSolidImage(BLUE, 800, 600).encodeToBytes(ImageFormat.JPEG);
  app.services.photoPicker.image = { bytes, width: 800, height: 600 };
  await openPictureTab('Photo');
  await pressButton('Choose a photo');
  await screen.findByRole('button', { name: 'Remove picture' });
  await pressControl('radio', 'Cutout');
  await pressButton('Trace a photo, page 1');
  await traceDiamond();
  await pressButton('Next');
  await pressButton('Use this cutout');
  await screen.findByRole('button', { name: 'Read' });
});

test('the page shows the traced object without its background', async () => {
  const picture = await loadPagePicture(app, app.getStory());

  expect(readColor(picture, 0.5, 0.5)).toEqual(matchColor(BLUE));
  expect(readColor(picture, 0.2, 0.2)).toEqual(matchColor(SKY_TINT));
});

test('the cover picker lists the cutout', async () => {
  await pressButton('Story options');
  await pressButton('Cover');

  expect(await screen.findByRole('radio', { name: 'Page 1' })).toBeOnTheScreen();
  expect(app.getStory()?.pages[0]?.image?.source).toBe('cutout');
});
