import { mediaUrlsResponseSchema, type MediaUrl } from '@social-story/core/api/media.ts';
import type { ApiClient } from './api-client.ts';

export type TransferDirection = 'upload' | 'download';

export interface StoryFiles {
  storyId: string;
  fileNames: string[];
}

/** The server omits the upload URL of a file that it has, and the download URL of one that it lacks. */
export async function fetchMediaUrls(
  api: ApiClient,
  direction: TransferDirection,
  { storyId, fileNames }: StoryFiles,
  signal: AbortSignal,
): Promise<MediaUrl[]> {
  const { files } = await api.requestJson(
    { method: 'POST', path: `/stories/${storyId}/${direction}-urls`, body: { fileNames }, signal },
    mediaUrlsResponseSchema,
  );
  return files;
}
