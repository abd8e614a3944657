import { z } from 'zod';
import { STORY_LIMITS } from './limits.ts';
import type { Page } from './page-schema.ts';
import type { Story } from './story-schema.ts';

export interface MediaFormat {
  extension: string;
  contentType: string;
  maxBytes: number;
}

const MEDIA_FORMATS = {
  image: { extension: 'jpg', contentType: 'image/jpeg', maxBytes: STORY_LIMITS.imageBytes },
  cutout: { extension: 'png', contentType: 'image/png', maxBytes: STORY_LIMITS.imageBytes },
  narration: { extension: 'm4a', contentType: 'audio/mp4', maxBytes: STORY_LIMITS.narrationBytes },
} satisfies Record<string, MediaFormat>;

export type MediaKind = keyof typeof MEDIA_FORMATS;

/** `<uuid>.<extension>`: safe as a path segment on the device, on the server and in an archive. */
export const mediaFileNameSchema = z.templateLiteral([z.uuid(), '.', z.enum(['jpg', 'png', 'm4a'])]);

export function getMediaFileName(kind: MediaKind, mediaId: string): string {
  return `${mediaId}.${MEDIA_FORMATS[kind].extension}`;
}

export function getMediaFormat(fileName: string): MediaFormat {
  const format = Object.values(MEDIA_FORMATS).find(({ extension }) => fileName.endsWith(`.${extension}`));
  if (!format) {
    throw new Error(`fileName ${fileName} has no media extension`);
  }
  return format;
}

function listPageMediaFileNames({ image, narration }: Page): string[] {
  const fileNames: string[] = [];
  if (image && image.source !== 'symbol') {
    fileNames.push(getMediaFileName('image', image.id));
  }
  if (image?.source === 'cutout') {
    fileNames.push(getMediaFileName('cutout', image.cutout.id));
  }
  if (narration) {
    fileNames.push(getMediaFileName('narration', narration.id));
  }
  return fileNames;
}

/** Every file that `story` references, conflict copies included, without duplicates. */
export function listMediaFileNames(story: Pick<Story, 'pages'>): string[] {
  return [...new Set(story.pages.flatMap(listPageMediaFileNames))];
}
