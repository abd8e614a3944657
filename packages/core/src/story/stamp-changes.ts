import { PAGE_CONTENT_FIELDS, findPage } from './edit-pages.ts';
import type { Page } from './page-schema.ts';
import type { Story } from './story-schema.ts';

function stampPage(previousPage: Page | undefined, page: Page, updatedAt: string): Page {
  const isUnchanged =
    previousPage?.conflictOfPageId === page.conflictOfPageId &&
    PAGE_CONTENT_FIELDS.every((field) => previousPage[field] === page[field]);
  return isUnchanged ? previousPage : { ...page, updatedAt };
}

/** Sets `updatedAt` on the story and on each page that an edit changed. Other pages keep their identity. */
export function stampChanges(previous: Story, edited: Story, updatedAt: string): Story {
  const pages = edited.pages.map((page, pageIndex) =>
    page === previous.pages[pageIndex] ? page : stampPage(findPage(previous, page.id), page, updatedAt),
  );
  return { ...edited, pages, updatedAt };
}
