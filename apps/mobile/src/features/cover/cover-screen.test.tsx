import { deletePage } from '@social-story/core/story/edit-pages.ts';
import type { PageImage } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen } from '@testing-library/react-native';

const image: PageImage = { source: 'symbol', symbolIds: ['tooth'], tint: 'sky' };
const lastPage = createTestPage([], { image });
const story = createTestStory({ pages: [createTestPage([]), createTestPage([], { image }), lastPage] });

function openCover(openedStory: Story): Promise<RenderedApp> {
  return renderApp({ url: `/story/${openedStory.id}/cover`, stories: [openedStory] });
}

test('only pages with a picture are listed', async () => {
  await openCover(story);

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('the first picture is the default', async () => {
  await openCover(story);

  expect(await screen.findByRole('radio', { name: 'Page 2' })).toBeChecked();
});

test('tapping a picture makes it the cover', async () => {
  const { stores } = await openCover(story);

  await pressControl('radio', 'Page 3');

  expect(stores.stories.findStory(story.id)?.coverPageId).toBe(lastPage.id);
});

test("the first picture is the cover again after the cover's page is deleted", async () => {
  const { stores } = await openCover({ ...story, coverPageId: lastPage.id });

  await act(() => stores.stories.editStory(story.id, (current) => deletePage(current, lastPage.id)));

  expect(await screen.findByRole('radio', { name: 'Page 2' })).toBeChecked();
});

test('a story without pictures shows an empty state', async () => {
  await openCover(createTestStory());

  expect(await screen.findByText('No pictures yet')).toBeOnTheScreen();
});
