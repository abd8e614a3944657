import { updatePage } from '@social-story/core/story/edit-pages.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { loadStores } from './load-stores.ts';

const page = createTestPage(['One.']);
const story = createTestStory({ pages: [page] });

test.each<[string, (current: Story) => Story]>([
  ['a title past its limit', (current) => ({ ...current, title: 'a'.repeat(81) })],
  ['a lone surrogate', (current) => ({ ...current, situation: '\ud83d' })],
  ['a fractional duration', (current) => updatePage(current, page.id, { narration: { id: page.id, durationMs: 0.5 } })],
  ['a repeated page id', (current) => ({ ...current, pages: [...current.pages, page] })],
])('an edit with %s is refused, and the story still loads', async (_name, edit) => {
  const services = await createTestDevice({ stories: [story] });
  const { stories, storage } = await loadStores(services);

  expect(() => stories.editStory(story.id, edit)).toThrow();

  await storage.close();
  expect((await loadStores(services)).stories.findStory(story.id)).toEqual(story);
});
