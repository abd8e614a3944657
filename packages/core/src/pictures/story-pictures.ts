import type { EditContext } from '../story/create-story.ts';
import { createBlankPage, findPage, updatePage } from '../story/edit-pages.ts';
import type { Page, PageImage } from '../story/page-schema.ts';
import { listOrdinaryPages } from '../story/story-content.ts';
import type { Story } from '../story/story-schema.ts';

export type GeneratedImage = Extract<PageImage, { source: 'generated' }>;

interface StoryPicture {
  pageId: string;
  pageNumber: number;
  image: PageImage;
}

export function listStoryPictures(story: Story): StoryPicture[] {
  return listOrdinaryPages(story).flatMap((page, pageIndex) =>
    page.image ? [{ pageId: page.id, pageNumber: pageIndex + 1, image: page.image }] : [],
  );
}

/** The id of the page's picture file. Null for symbols and for no picture. */
export function getImageFileId({ image }: Page): string | null {
  return image && image.source !== 'symbol' ? image.id : null;
}

/**
 * Puts `image` on the page that it was requested for. `replacedImageId` is that page's file at the time of the request.
 * If the page has since been deleted or given another file, `image` gets a new last page, so that neither is lost.
 */
export function addGeneratedImage(
  story: Story,
  { pageId, replacedImageId, image }: { pageId: string; replacedImageId: string | null; image: GeneratedImage },
  context: EditContext,
): Story {
  if (story.pages.some((page) => getImageFileId(page) === image.id)) {
    return story;
  }
  const page = findPage(story, pageId);
  if (page && [null, replacedImageId].includes(getImageFileId(page))) {
    return updatePage(story, pageId, { image });
  }
  // Not insertPages: a picture that used a credit is kept even in a story that is at the page limit.
  return { ...story, pages: [...story.pages, { ...createBlankPage(context), image }] };
}
