import { pick } from 'es-toolkit';
import { deletePage, findPage, PAGE_CONTENT_FIELDS, updatePage } from '../story/edit-pages.ts';
import type { Page } from '../story/page-schema.ts';
import { isConflictCopy, listOrdinaryPages } from '../story/story-content.ts';
import type { Story } from '../story/story-schema.ts';

/** Which of a page and its conflict copy to keep. */
export type ConflictResolution = 'winner' | 'copy' | 'both';

export function hasConflicts(story: Story): boolean {
  return story.pages.some((page) => isConflictCopy(story, page));
}

/** The conflict copies of the ordinary page `pageId`, copies of copies included. */
export function listConflictCopies(story: Story, pageId: string): Page[] {
  return story.pages
    .filter(({ conflictOfPageId }) => conflictOfPageId === pageId)
    .flatMap((copy) => [copy, ...listConflictCopies(story, copy.id)]);
}

/** Its own copies become copies of its winner, so they do not turn into ordinary pages. */
function removeConflictCopy(story: Story, copy: Page): Story {
  const pages = story.pages
    .filter(({ id }) => id !== copy.id)
    .map((page) => (page.conflictOfPageId === copy.id ? { ...page, conflictOfPageId: copy.conflictOfPageId } : page));
  return { ...story, pages };
}

/** Returns `story` itself if the conflict is already resolved. */
export function resolveConflict(
  story: Story,
  { winnerId, copyId }: { winnerId: string; copyId: string },
  resolution: ConflictResolution,
): Story {
  const copy = findPage(story, copyId);
  if (!copy || !isConflictCopy(story, copy) || !findPage(story, winnerId)) {
    return story;
  }
  const withoutCopy = removeConflictCopy(story, copy);
  switch (resolution) {
    case 'winner':
      return withoutCopy;
    case 'copy':
      // Deleting the winner instead would lose both pages if another device deleted the copy at the same time.
      return updatePage(withoutCopy, winnerId, pick(copy, PAGE_CONTENT_FIELDS));
    case 'both': {
      const winnerIndex = withoutCopy.pages.findIndex(({ id }) => id === winnerId);
      return { ...story, pages: withoutCopy.pages.toSpliced(winnerIndex + 1, 0, { ...copy, conflictOfPageId: null }) };
    }
  }
}

/** The page's copies become ordinary pages by an edit, which beats their deletion on another device. */
export function deletePageKeepingCopies(story: Story, pageId: string): Story {
  const pages = story.pages.map((page) =>
    page.conflictOfPageId === pageId ? { ...page, conflictOfPageId: null } : page,
  );
  return deletePage({ ...story, pages }, pageId);
}

/** Applies `edit`, which must delete no page, to the story without its conflict copies. Each copy follows its page. */
export function editOrdinaryPages(story: Story, edit: (story: Story) => Story): Story {
  const withoutCopies = { ...story, pages: listOrdinaryPages(story) };
  const edited = edit(withoutCopies);
  if (edited === withoutCopies) {
    return story;
  }
  return { ...edited, pages: edited.pages.flatMap((page) => [page, ...listConflictCopies(story, page.id)]) };
}
