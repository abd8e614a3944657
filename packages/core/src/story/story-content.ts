import type { Activity, Page, PageImage } from './page-schema.ts';
import type { Story } from './story-schema.ts';

type StoryPages = Pick<Story, 'pages'>;

/** A copy whose winning page was deleted is an ordinary page. */
export function isConflictCopy(story: StoryPages, page: Page): boolean {
  return page.conflictOfPageId !== null && story.pages.some(({ id }) => id === page.conflictOfPageId);
}

export function listOrdinaryPages(story: StoryPages): Page[] {
  return story.pages.filter((page) => !isConflictCopy(story, page));
}

/** The number that Studio shows for an ordinary page. */
export function getPageNumber(story: StoryPages, page: Page): number {
  return listOrdinaryPages(story).indexOf(page) + 1;
}

export function listSentenceTexts(page: Page): string[] {
  return page.sentences.map(({ text }) => text.trim()).filter((text) => text !== '');
}

/** The pages that the Reader and exports show: no conflict copy and no blank page. */
export function listReadablePages(story: StoryPages): Page[] {
  return listOrdinaryPages(story).filter(
    (page) => page.image !== null || page.narration !== null || listSentenceTexts(page).length > 0,
  );
}

export interface PageActivity {
  page: Page;
  activity: Activity;
}

export function listActivities(story: StoryPages): PageActivity[] {
  return listOrdinaryPages(story).flatMap((page) => (page.activity ? [{ page, activity: page.activity }] : []));
}

/** The chosen cover page if it still has a picture, otherwise the first page that has one. */
export function findCoverPage(story: Pick<Story, 'pages' | 'coverPageId'>): Page | undefined {
  const illustratedPages = listOrdinaryPages(story).filter((page) => page.image !== null);
  return illustratedPages.find(({ id }) => id === story.coverPageId) ?? illustratedPages[0];
}

export function getCoverImage(story: Pick<Story, 'pages' | 'coverPageId'>): PageImage | null {
  return findCoverPage(story)?.image ?? null;
}
