import { storySchema } from '@social-story/core/story/story-schema.ts';
import { z } from 'zod';

const syncMetadataSchema = z.object({
  /** The account under which the story syncs. */
  accountId: z.uuid(),
  role: z.enum(['owner', 'editor', 'viewer']),
  base: storySchema.nullable(),
  baseVersion: z.uuid().nullable(),
  pendingPush: z.object({ version: z.uuid(), story: storySchema }).nullable(),
});
export type StoryRole = z.infer<typeof syncMetadataSchema>['role'];

/** A story and its sync metadata share one key, so that one write is atomic. */
export const storyRecordSchema = z.object({ local: storySchema, sync: syncMetadataSchema.nullable() });
export type StoryRecord = z.infer<typeof storyRecordSchema>;
