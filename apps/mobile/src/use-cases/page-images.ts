import { updatePage } from '@social-story/core/story/edit-pages.ts';
import { getMediaFileName, type MediaKind } from '@social-story/core/story/media-files.ts';
import type { ImageFile, PageImage } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { FilePath } from '../platform/file-system.ts';
import type { PageTarget } from '../storage/pending-picture-store.ts';
import type { Dependencies } from './dependencies.ts';

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export function setPageImage({ stores }: Dependencies, { storyId, pageId }: PageTarget, image: PageImage | null): void {
  stores.stories.editStory(storyId, (story) => updatePage(story, pageId, { image }));
}

/** Lets `writeFile` create a media file. If the story is deleted meanwhile, the file is removed again. */
export async function addStoryFile(
  { stores }: Dependencies,
  storyId: string,
  fileName: string,
  writeFile: (path: FilePath) => Promise<void>,
): Promise<void> {
  await writeFile(stores.media.getPath(storyId, fileName));
  if (!stores.stories.findRecord(storyId)) {
    await stores.media.removeFile(storyId, fileName);
  }
}

export async function storeEncodedImage(
  dependencies: Dependencies,
  storyId: string,
  kind: MediaKind,
  { bytes, width, height }: EncodedImage,
): Promise<ImageFile> {
  const { createUuid, fileSystem } = dependencies.services;
  const id = createUuid();
  await addStoryFile(dependencies, storyId, getMediaFileName(kind, id), (path) => fileSystem.writeBytes(path, bytes));
  return { id, width, height };
}

/** The story, unless it was deleted or is shared for viewing only. */
export function findEditableStory({ stores: { stories } }: Dependencies, storyId: string): Story | undefined {
  return stories.getRole(storyId) === 'viewer' ? undefined : stories.findRecord(storyId)?.local;
}
