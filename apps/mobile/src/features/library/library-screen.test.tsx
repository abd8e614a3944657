import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { fillField, navigateBack, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

const stories = [
  createTestStory({
    title: 'Haircut',
    answers: { ...createEmptyAnswers(), readerName: 'Sam' },
    pages: [createTestPage(['My name is Sam.'])],
  }),
  createTestStory({ title: 'Flying', answers: { ...createEmptyAnswers(), readerName: 'Maya' } }),
];

function listShownTitles(): string[] {
  const menuButtons = screen.queryAllByRole('button', { name: /^Options for / });
  return menuButtons.map(({ props }) => String(props.accessibilityLabel).replace('Options for ', '')).sort();
}

async function chooseHaircutOption(menuItem: string): Promise<void> {
  await pressButton('Options for Haircut');
  await pressButton(menuItem);
}

test('the empty state offers a first story and the starters', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Write your first story' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Going to the dentist/ })).toBeOnTheScreen();
});

test.each([
  ['Shared with me', 'Nothing shared yet'],
  ['Starters', 'Going to the dentist'],
])('the filter "%s" replaces the own stories', async (filter, expectedText) => {
  await renderApp({ stories });

  await pressControl('radio', filter);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listShownTitles()).toEqual([]);
});

test('search narrows the grid', async () => {
  await renderApp({ stories });

  await fillField('Search stories', 'fly');

  expect(listShownTitles()).toEqual(['Flying']);
});

test("a reader's chip narrows the grid", async () => {
  await renderApp({ stories });

  await pressControl('checkbox', 'Sam');

  expect(listShownTitles()).toEqual(['Haircut']);
});

test('the sheet of all readers is searchable', async () => {
  await renderApp({ stories });
  await pressButton('All readers');

  await fillField('Search readers', 'ma');

  expect(screen.getByRole('radio', { name: 'Maya' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Sam' })).toBeNull();
});

test.each([
  ['Duplicate', ['Flying', 'Haircut', 'Haircut (copy)']],
  ['Archive', ['Flying']],
])('after "%s" the grid shows %j', async (menuItem, expected) => {
  await renderApp({ stories });

  await chooseHaircutOption(menuItem);

  expect(listShownTitles()).toEqual(expected);
});

test('archiving offers Undo', async () => {
  await renderApp({ stories });
  await chooseHaircutOption('Archive');

  await pressButton('Undo');

  expect(listShownTitles()).toEqual(['Flying', 'Haircut']);
});

test('an archived story can be moved back', async () => {
  await renderApp({ stories });
  await chooseHaircutOption('Archive');
  await pressButton('Archived stories (1)');

  await chooseHaircutOption('Move back to Library');
  await navigateBack();

  expect(listShownTitles()).toEqual(['Flying', 'Haircut']);
});

test.each([
  ['Delete story', ['Flying']],
  ['Cancel', ['Flying', 'Haircut']],
])('answering the deletion question with "%s" leaves %j', async (button, expected) => {
  await renderApp({ stories });
  await chooseHaircutOption('Delete');

  await pressButton(button);

  expect(listShownTitles()).toEqual(expected);
});

test('"Copy for another child" opens a copy with the new name', async () => {
  await renderApp({ stories });
  await chooseHaircutOption('Copy for another child');

  await fillField('Who is the copy for?', 'Leo');
  await pressButton('Create copy');

  expect(await screen.findByText('My name is Leo.')).toBeOnTheScreen();
});

test('one corrupt record is reported and does not hide the other stories', async () => {
  const services = await createTestDevice({ stories });
  services.keyValueStorage.items.set(`story/${services.createUuid()}`, '{"local":{"title":');

  await launchApp(services);

  expect(await screen.findByText(/^1 story couldn't be opened/)).toBeOnTheScreen();
  expect(listShownTitles()).toEqual(['Flying', 'Haircut']);
});
