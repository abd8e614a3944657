import { renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { publishFromNewAccount } from '@social-story/test/app/publish-template.ts';
import { fillField, pressButton, setSwitch } from '@social-story/test/app/user-actions.ts';
import { createTestPage } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

async function openCopyForm(sentence: string): Promise<RenderedApp> {
  const { template } = await publishFromNewAccount({ pages: [createTestPage([sentence])] });
  const app = await renderApp({ url: `/template/${template.id}`, account: {} });
  await pressButton('Copy to my library');
  return app;
}

test("opens the copy in Studio with the reader's name", async () => {
  await openCopyForm('My name is [name].');

  await fillField('Who is it for?', ' Maya ');
  await pressButton('Create my copy');

  expect(await screen.findByRole('button', { name: /^My name is Maya\./ })).toBeOnTheScreen();
});

test('requires a name where the template has the placeholder', async () => {
  await openCopyForm('My name is [name].');

  await pressButton('Create my copy');

  expect(await screen.findByText("Enter the child's name.")).toBeOnTheScreen();
});

test.each([
  [true, { source: 'symbol' }],
  [false, null],
])('with the symbols switch %s, the page image is %o', async (shouldAddSymbols, expectedImage) => {
  const { stores } = await openCopyForm('I brush my teeth.');

  await setSwitch('Add symbols to the pages', shouldAddSymbols);
  await pressButton('Create my copy');
  await screen.findByRole('button', { name: 'Picture for page 1' });

  expect(stores.stories.listRecords()).toMatchObject([{ local: { pages: [{ image: expectedImage }] } }]);
});
