import { getMediaFileName, type MediaKind } from '../../story/media-files.ts';
import type { Page, PageImage } from '../../story/page-schema.ts';
import { listOrdinaryPages } from '../../story/story-content.ts';
import type { Story } from '../../story/story-schema.ts';

/** The pages of one story that lack one kind of file. Pages are numbered from 1, as in Studio. */
export interface MissingMedia {
  storyTitle: string;
  kind: 'picture' | 'narration';
  pageNumbers: number[];
}

function includesFile(fileNames: string[], kind: MediaKind, file: { id: string } | null): boolean {
  return file !== null && fileNames.includes(getMediaFileName(kind, file.id));
}

function isPictureMissing({ image }: Page, missingFileNames: string[]): boolean {
  return image?.source !== 'symbol' && includesFile(missingFileNames, 'image', image);
}

export function describeMissingMedia(story: Story, missingFileNames: string[]): MissingMedia[] {
  const pictures: MissingMedia = { storyTitle: story.title, kind: 'picture', pageNumbers: [] };
  const narrations: MissingMedia = { storyTitle: story.title, kind: 'narration', pageNumbers: [] };
  for (const [pageIndex, page] of listOrdinaryPages(story).entries()) {
    if (isPictureMissing(page, missingFileNames)) {
      pictures.pageNumbers.push(pageIndex + 1);
    }
    if (includesFile(missingFileNames, 'narration', page.narration)) {
      narrations.pageNumbers.push(pageIndex + 1);
    }
  }
  return [pictures, narrations].filter(({ pageNumbers }) => pageNumbers.length > 0);
}

function getAvailableImage(page: Page, missingFileNames: string[]): PageImage | null {
  const { image } = page;
  if (isPictureMissing(page, missingFileNames)) {
    return null;
  }
  // The composited picture is complete without the traced object, which is kept only for reuse.
  if (image?.source === 'cutout' && includesFile(missingFileNames, 'cutout', image.cutout)) {
    return { source: 'photo', id: image.id, width: image.width, height: image.height };
  }
  return image;
}

export function removeMissingMedia(story: Story, missingFileNames: string[]): Story {
  const pages = story.pages.map((page) => ({
    ...page,
    image: getAvailableImage(page, missingFileNames),
    narration: includesFile(missingFileNames, 'narration', page.narration) ? null : page.narration,
  }));
  return { ...story, pages };
}
