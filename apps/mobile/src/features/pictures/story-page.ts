import type { Page } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';

/** The page whose picture is being edited, and its story. */
export interface StoryPage {
  story: Story;
  page: Page;
}
