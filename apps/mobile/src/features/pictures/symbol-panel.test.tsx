import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import type { PageImage } from '@social-story/core/story/page-schema.ts';
import { openPictureTab } from '@social-story/test/app/picture-actions.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { fillField, navigateBack, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestPage } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

let app: Awaited<ReturnType<typeof renderStudio>>;

async function openSymbols(symbolIds?: string[]): Promise<void> {
  const image: PageImage | null = symbolIds ? { source: 'symbol', symbolIds, tint: 'sky' } : null;
  app = await renderStudio({ pages: [createTestPage(['I hold my teddy.'], { image })] });
  await openPictureTab('Symbols');
  await screen.findByText('Suggested for this page');
}

async function chooseColor(label: string): Promise<void> {
  await pressButton('Background and skin tone');
  await pressControl('radio', label);
  await pressButton('Done');
}

function getPageImage(): PageImage | null | undefined {
  return app.getStory()?.pages[0]?.image;
}

test("a symbol suggested by the page's text becomes its picture", async () => {
  await openSymbols();

  await pressControl('checkbox', 'Teddy bear');
  await pressButton('Use this picture');

  expect(getPageImage()).toEqual({ source: 'symbol', symbolIds: ['teddy-bear'], tint: 'mint' });
});

test('a search result replaces a deselected symbol', async () => {
  await openSymbols(['tooth']);

  await fillField('Search symbols', 'giraffe');
  await pressControl('checkbox', 'Giraffe');
  await pressControl('checkbox', 'Tooth');
  await pressButton('Use this picture');

  expect(getPageImage()).toMatchObject({ symbolIds: ['giraffe'] });
});

test('a search without results says what to try', async () => {
  await openSymbols();

  await fillField('Search symbols', 'qqqqzzzz');

  expect(await screen.findByText(/^No symbols found/)).toBeOnTheScreen();
});

test('a fourth symbol is refused with the limit', async () => {
  await openSymbols(['tooth', 'giraffe', 'star']);

  await pressControl('checkbox', 'Teddy bear');

  expect(screen.getByText(/up to 3 symbols/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Teddy bear' })).not.toBeChecked();
});

test('a picture without symbols cannot be used', async () => {
  await openSymbols(['tooth']);

  await pressControl('checkbox', 'Tooth');

  expect(screen.getByRole('button', { name: 'Use this picture' })).toBeDisabled();
});

test('going back discards the new symbols only after asking', async () => {
  await openSymbols(['tooth']);

  await pressControl('checkbox', 'Teddy bear');
  await navigateBack();
  await pressButton('Discard');

  expect(getPageImage()).toMatchObject({ symbolIds: ['tooth'] });
});

test('Studio can undo the first picture change to a starter story', async () => {
  await renderApp({ url: `/story/${STARTER_STORIES[0]?.id}` });
  await openPictureTab('Symbols');

  await chooseColor('Lilac');
  await pressButton('Use this picture');

  expect(await screen.findByRole('button', { name: 'Undo last change' })).toBeEnabled();
});

test('the tint can be changed', async () => {
  await openSymbols(['tooth']);

  await chooseColor('Lilac');
  await pressButton('Use this picture');

  expect(getPageImage()).toMatchObject({ tint: 'lilac' });
});

test('the skin tone applies to the people in the picture', async () => {
  await openSymbols(['boy', 'tooth']);

  await chooseColor('Dark skin tone');
  await pressButton('Use this picture');

  expect(getPageImage()).toMatchObject({ symbolIds: ['boy-dark', 'tooth'] });
});

test('the skin tone is remembered after a restart', async () => {
  await openSymbols();
  await chooseColor('Medium skin tone');
  const { stores } = await launchApp(app.services, `/story/${app.storyId}`);

  await openPictureTab('Symbols');
  await pressControl('checkbox', 'Girl');
  await pressButton('Use this picture');

  expect(stores.stories.findStory(app.storyId)?.pages[0]?.image).toMatchObject({ symbolIds: ['girl-medium'] });
});
