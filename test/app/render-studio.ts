import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { renderApp, type RenderedApp } from './render-app.tsx';

interface RenderedStudio extends RenderedApp {
  storyId: string;
  getStory: () => Story | undefined;
}

export async function renderStudio(storyFields: Partial<Story>): Promise<RenderedStudio> {
  const story = createTestStory(storyFields);
  const app = await renderApp({ url: `/story/${story.id}`, stories: [story] });
  return { ...app, storyId: story.id, getStory: () => app.stores.stories.findStory(story.id) };
}
