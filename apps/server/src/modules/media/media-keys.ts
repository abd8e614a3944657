import type { MediaFileId, StoryMediaId } from './queries.ts';

export function getAccountDirectoryKey(accountId: string): string {
  return `users/${accountId}`;
}

export function getStoryDirectoryKey({ ownerId, storyId }: StoryMediaId): string {
  return `${getAccountDirectoryKey(ownerId)}/stories/${storyId}`;
}

export function getMediaKey(file: MediaFileId): string {
  return `${getStoryDirectoryKey(file)}/${file.fileName}`;
}
