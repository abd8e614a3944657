import { renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { fillField, navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { screen } from '@testing-library/react-native';

const TEXT = 'My haircut\r\n\r\nPage 1: I sit in a chair.\u00a0I may feel shy.\r\nPage 2: • I can say “stop”.';

async function pasteText(text: string): Promise<RenderedApp> {
  const app = await renderApp({ url: '/import' });
  app.services.clipboard.text = text;
  await pressButton(/^Paste text/);
  await pressButton('Paste');
  return app;
}

test('pasted text is previewed before a story is created', async () => {
  const { stores } = await pasteText(TEXT);

  await pressButton('Preview pages');

  expect(await screen.findByText('2 pages')).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My haircut');
  expect(stores.stories.listRecords()).toEqual([]);
});

test('Create story saves the tagged pages and opens Studio', async () => {
  const { stores } = await pasteText(TEXT);
  await pressButton('Preview pages');
  await fillField('Who is it for?', 'Sam');

  await pressButton('Create story');

  await screen.findByRole('button', { name: 'Read' });
  expect(stores.stories.listRecords().map(({ local }) => local)).toMatchObject([
    {
      title: 'My haircut',
      answers: { readerName: 'Sam' },
      pages: [
        {
          sentences: [
            { text: 'I sit in a chair.', type: 'descriptive' },
            { text: 'I may feel shy.', type: 'perspective' },
          ],
        },
        { sentences: [{ text: 'I can say “stop”.', type: 'directive' }] },
      ],
    },
  ]);
});

test('text without a title asks for one', async () => {
  await pasteText('I sit in a chair.');
  await pressButton('Preview pages');

  await pressButton('Create story');

  expect(await screen.findByRole('alert')).toHaveTextContent('Give the story a title.');
});

test('a typed title survives going back to the text, repeatedly', async () => {
  await pasteText(TEXT);
  await pressButton('Preview pages');
  await fillField('Title', 'At the barber');

  await navigateBack();
  await pressButton('Preview pages');
  await pressButton('Edit text');
  await pressButton('Preview pages');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('At the barber');
});

test('an empty clipboard gets a message', async () => {
  await pasteText('');

  expect(await screen.findByRole('alert')).toHaveTextContent(/nothing to paste/);
});

test('text past the page limit gets a message and is kept', async () => {
  const text = 'I wait.\n\n'.repeat(61);
  await pasteText(text);

  await pressButton('Preview pages');

  expect(await screen.findByRole('alert')).toHaveTextContent('A story can have up to 60 pages.');
  expect(screen.getByLabelText('Story text')).toHaveDisplayValue(text);
});

test('Clear can be undone', async () => {
  await pasteText('I wait.');
  await pressButton('Clear');

  await pressButton('Undo');

  expect(screen.getByLabelText('Story text')).toHaveDisplayValue('I wait.');
});

test('leaving asks before it discards the text', async () => {
  await pasteText(TEXT);

  await navigateBack();
  await pressButton('Discard');

  expect(await screen.findByText('Already have a story?')).toBeVisible();
});
