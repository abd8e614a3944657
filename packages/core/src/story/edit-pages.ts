import { BLANK_SENTENCE, createPage, type EditContext } from './create-story.ts';
import { STORY_LIMITS, StoryLimitError } from './limits.ts';
import type { Page } from './page-schema.ts';
import type { Story } from './story-schema.ts';

export const PAGE_CONTENT_FIELDS = ['sentences', 'image', 'narration', 'activity'] as const;
export type PageContent = Pick<Page, (typeof PAGE_CONTENT_FIELDS)[number]>;

export function findPage(story: Story, pageId: string): Page | undefined {
  return story.pages.find(({ id }) => id === pageId);
}

export function getPage(story: Story, pageId: string): Page {
  const page = findPage(story, pageId);
  if (!page) {
    throw new Error(`pageId ${pageId} not found in story ${story.id}`);
  }
  return page;
}

export function getPageIndex(story: Story, pageId: string): number {
  return story.pages.indexOf(getPage(story, pageId));
}

export function createBlankPage(context: EditContext): Page {
  return createPage([BLANK_SENTENCE], context);
}

export function updatePage(story: Story, pageId: string, changes: Partial<PageContent>): Story {
  const page = getPage(story, pageId);
  return { ...story, pages: story.pages.with(story.pages.indexOf(page), { ...page, ...changes }) };
}

export function insertPages(story: Story, pageIndex: number, pages: Page[]): Story {
  if (story.pages.length + pages.length > STORY_LIMITS.pageCount) {
    throw new StoryLimitError('pageCount');
  }
  return { ...story, pages: story.pages.toSpliced(pageIndex, 0, ...pages) };
}

export function deletePage(story: Story, pageId: string): Story {
  return {
    ...story,
    coverPageId: story.coverPageId === pageId ? null : story.coverPageId,
    pages: story.pages.filter(({ id }) => id !== pageId),
  };
}

/** Returns `story` itself if the page is gone or already there, or if `targetIndex` is out of range. */
export function movePage(story: Story, pageId: string, targetIndex: number): Story {
  const page = findPage(story, pageId);
  const pageAtTarget = story.pages[targetIndex];
  if (!page || !pageAtTarget || page === pageAtTarget) {
    return story;
  }
  const otherPages = story.pages.filter(({ id }) => id !== pageId);
  return { ...story, pages: otherPages.toSpliced(targetIndex, 0, page) };
}
