import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../app/render-app.tsx';
import { createKeyword, publishFromNewAccount, publishStory } from '../app/publish-template.ts';
import { listShownTemplateTitles, searchTemplates } from '../app/template-actions.ts';
import { navigateBack, openTab, pressButton } from '../app/user-actions.ts';
import { createTestStory } from '../fakes/create-test-story.ts';

/** Blocks the author of "First" and "Second", but not the author of "Other". Returns the titles' keyword. */
async function blockFirstAuthor(): Promise<string> {
  const keyword = createKeyword();
  const { author } = await publishFromNewAccount({ title: `First ${keyword}` });
  await publishStory(author, createTestStory({ title: `Second ${keyword}` }));
  await publishFromNewAccount({ title: `Other ${keyword}` });
  await renderApp({ url: '/discover', account: {} });
  await searchTemplates(keyword, [`Other ${keyword}`, `Second ${keyword}`, `First ${keyword}`]);

  await pressButton(`Options for First ${keyword}`);
  await pressButton('Block author');
  await pressButton('Block');
  await screen.findByText('Author blocked.');
  return keyword;
}

test("blocking an author removes all of that author's templates from Discover", async () => {
  const keyword = await blockFirstAuthor();

  await waitFor(() => expect(listShownTemplateTitles()).toEqual([`Other ${keyword}`]));
});

test('unblocking in Settings brings them back', async () => {
  const keyword = await blockFirstAuthor();

  await openTab('Settings');
  await pressButton('Blocked authors');
  await pressButton(`Unblock: Author of “First ${keyword}”`);
  await screen.findByText('No one is blocked');
  await navigateBack();
  await openTab('Discover');

  await waitFor(() =>
    expect(listShownTemplateTitles()).toEqual([`Other ${keyword}`, `Second ${keyword}`, `First ${keyword}`]),
  );
});
