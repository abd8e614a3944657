import { findPage } from '@social-story/core/story/edit-pages.ts';
import type { Page } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useLocalSearchParams } from 'expo-router';
import { useEditableStory } from './use-editable-story.ts';

export interface StoryPage {
  story: Story;
  page: Page;
}

/** The page that the route's `pageId` names, if its story is editable. Call it from an `observer` component. */
export function useEditablePage(): StoryPage | undefined {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  const story = useEditableStory();
  const page = story && findPage(story, pageId);
  return story && page && { story, page };
}
