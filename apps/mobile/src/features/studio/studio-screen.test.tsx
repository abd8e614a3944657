import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { renderApp } from '@social-story/test/app/render-app.tsx';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { fillField, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestPage, listPageTexts } from '@social-story/test/fakes/create-test-story.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const pages = [createTestPage(['A bus.']), createTestPage(['A dog.'])];

describe('pages', () => {
  test.each([
    [1, 'Add a sentence', [['A bus.', ''], ['A dog.']]],
    [1, 'Add a page below', [['A bus.'], [''], ['A dog.']]],
    [1, 'Move page down', [['A dog.'], ['A bus.']]],
    [2, 'Move page up', [['A dog.'], ['A bus.']]],
    [1, 'Delete page', [['A dog.']]],
  ])('the menu of page %i offers "%s"', async (pageNumber, menuItem, expected) => {
    const { getStory } = await renderStudio({ pages });

    await pressButton(`Options for page ${pageNumber}`);
    await pressButton(menuItem);

    expect(listPageTexts(getStory())).toEqual(expected);
  });

  test('deleting a page offers Undo', async () => {
    const { getStory } = await renderStudio({ pages });
    await pressButton('Options for page 1');
    await pressButton('Delete page');

    await pressButton('Undo');

    expect(listPageTexts(getStory())).toEqual([['A bus.'], ['A dog.']]);
  });

  test('the Undo offer ends with the next edit', async () => {
    await renderStudio({ pages });
    await pressButton('Options for page 1');
    await pressButton('Delete page');

    await pressButton('Add a page');

    expect(screen.queryByText('Page 1 deleted')).toBeNull();
  });

  test('Redo repeats an undone edit', async () => {
    const { getStory } = await renderStudio({ pages });
    await pressButton('Add a page');
    await pressButton('Undo last change');

    await pressButton('Redo');

    expect(listPageTexts(getStory())).toEqual([['A bus.'], ['A dog.'], ['']]);
  });

  test('Redo appears with the first edit, so that an undo does not move the buttons', async () => {
    await renderStudio({ pages });

    await pressButton('Add a page');

    expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
  });

  test('the reorder screen moves a page by an accessibility action', async () => {
    const { getStory } = await renderStudio({ pages });
    await pressButton('Story options');
    await pressButton('Reorder pages');

    await fireEvent(await screen.findByRole('group', { name: '1. A bus.' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(listPageTexts(getStory())).toEqual([['A dog.'], ['A bus.']]);
  });
});

describe('"Add pictures"', () => {
  test('fills every empty page', async () => {
    const { getStory } = await renderStudio({ pages });

    await pressButton('Add pictures');

    expect(getStory()?.pages.map(({ image }) => image?.source)).toEqual(['symbol', 'symbol']);
  });

  test('is disabled until a page has words', async () => {
    const { queryClient } = await renderStudio({ pages: [createTestPage([''])] });

    // The button is also disabled while the symbols load.
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.getByRole('button', { name: 'Add pictures' })).toBeDisabled();
  });

  test('is one undo step', async () => {
    const { getStory } = await renderStudio({ pages });
    await pressButton('Add pictures');

    await pressButton('Undo last change');

    expect(getStory()?.pages.map(({ image }) => image)).toEqual([null, null]);
  });
});

describe('details', () => {
  async function openDetails(): Promise<void> {
    await pressButton('Story options');
    await pressButton('Title and details');
  }

  test('the title, situation, reader name and age band are editable', async () => {
    const { getStory } = await renderStudio({ pages });
    await openDetails();

    await fillField('Title', 'The bus ');
    await fillField('Situation', 'Riding to school');
    await fillField("Reader's name", 'Maya');
    await pressControl('radio', '13+');

    expect(getStory()).toMatchObject({
      title: 'The bus',
      situation: 'Riding to school',
      answers: { readerName: 'Maya', ageBand: '13+' },
    });
  });

  test('a line break pasted into the title is saved as a space', async () => {
    const { getStory } = await renderStudio({ pages });
    await openDetails();

    await fillField('Title', 'The\nbus');

    expect(getStory()?.title).toBe('The bus');
  });

  test("a changed reader name replaces the earlier one in the story's text", async () => {
    await renderStudio({
      answers: { ...createEmptyAnswers(), readerName: 'Sam' },
      pages: [createTestPage(['Sam has a hat.'])],
    });
    await openDetails();
    await fillField("Reader's name", 'A');
    await fillField("Reader's name", 'Ava');

    await pressButton('Done');

    expect(await screen.findByText('Ava has a hat.')).toBeOnTheScreen();
  });

  test('a title past the limit is not saved, and the error names the limit', async () => {
    const { getStory } = await renderStudio({ title: 'The bus' });
    await openDetails();

    await fillField('Title', 'a'.repeat(81));

    expect(screen.getByRole('alert')).toHaveTextContent('Not saved. Use up to 80 characters. This has 81.');
    expect(getStory()?.title).toBe('The bus');
  });
});

test('with no directive the meter reads "∞ Good balance"', async () => {
  await renderStudio({ pages });

  expect(screen.getByText('∞ Good balance')).toBeOnTheScreen();
});

test('in another language the meter says that tags are set by hand', async () => {
  await renderStudio({ pages, language: 'es' });

  expect(screen.getByText(/Tags are set by hand/)).toBeOnTheScreen();
  expect(screen.queryByText(/Good balance/)).toBeNull();
});

test('an AI draft is labelled until it is marked ready', async () => {
  await renderStudio({ pages, writer: 'cloud' });
  expect(screen.getByText(/^AI draft/)).toBeOnTheScreen();

  await pressButton('Mark ready');

  expect(screen.queryByText(/^AI draft/)).toBeNull();
});

describe('a starter story', () => {
  const starterId = STARTER_STORIES[0]?.id;

  test('is not copied by opening it', async () => {
    const { stores } = await renderApp({ url: `/story/${starterId}` });
    await screen.findByText(/^Starter story/);

    expect(stores.stories.listRecords()).toEqual([]);
  });

  test('is copied once by its edits', async () => {
    const { stores } = await renderApp({ url: `/story/${starterId}` });

    await pressButton('Add a page');
    await pressButton('Add a page');

    expect(stores.stories.listRecords()).toMatchObject([{ local: { templateId: starterId } }]);
  });
});

test('an unknown story id leads back to the Library', async () => {
  await renderApp({ url: '/story/unknown' });

  await pressButton('Go to Library');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
