import type { PageTarget } from '../../storage/pending-picture-store.ts';

/** The editor traces the photo `photoId`, or places the finished cutout `cutoutId`. */
export function getCutoutRoute(
  { storyId, pageId }: PageTarget,
  parameter: 'photoId' | 'cutoutId',
  fileId: string,
): string {
  return `/story/${storyId}/cutout?pageId=${pageId}&${parameter}=${fileId}`;
}
