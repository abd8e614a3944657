import { z } from 'zod';
import { STORY_LIMITS } from '../../story/limits.ts';
import { getMediaFormat } from '../../story/media-files.ts';
import { readingSchema } from '../../story/reading-schema.ts';
import { reminderSchema } from '../../story/reminder-schema.ts';
import { STORY_SCHEMA_VERSION, type Story } from '../../story/story-schema.ts';

export const STORY_ENTRY_NAME = 'story.json';
export const HISTORY_ENTRY_NAME = 'history.json';
export const MANIFEST_ENTRY_NAME = 'backup.json';
export const MEDIA_DIRECTORY = 'media/';

/** Above the limit for adding pages, because a merge may exceed that one. */
export const MAX_ARCHIVED_PAGE_COUNT = 4 * STORY_LIMITS.pageCount;
/** More than the largest record that Android can read. */
const MAX_HISTORY_BYTES = 3_000_000;

export const manifestSchema = z.object({ schemaVersion: z.literal(STORY_SCHEMA_VERSION), createdAt: z.iso.datetime() });
export type Manifest = z.infer<typeof manifestSchema>;

export const historySchema = z.object({ readings: z.array(readingSchema), reminders: z.array(reminderSchema) });
export type StoryHistory = z.infer<typeof historySchema>;

export interface StoryWithHistory extends StoryHistory {
  story: Story;
}

/** `path` is that of a JSON or media entry of the format. */
export function getMaxEntryBytes(path: string): number {
  const lowercasePath = path.toLowerCase();
  if (lowercasePath.endsWith(HISTORY_ENTRY_NAME)) {
    return MAX_HISTORY_BYTES;
  }
  return lowercasePath.endsWith('.json') ? STORY_LIMITS.documentBytes : getMediaFormat(lowercasePath).maxBytes;
}
