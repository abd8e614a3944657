import { z } from 'zod';
import { storySchema } from '../story/story-schema.ts';
import { idSchema } from './id-schema.ts';
import { API_LIMITS } from './limits.ts';

const storyRoleSchema = z.enum(['owner', 'editor', 'viewer']);
export type StoryRole = z.infer<typeof storyRoleSchema>;

const pushEntrySchema = z.object({
  storyId: idSchema,
  /** A new UUID for each document. A retry repeats it. */
  version: idSchema,
  baseVersion: idSchema.nullable(),
  /** A `Story`. It is validated apart from the request, so an invalid one does not reject the batch. */
  story: z.unknown(),
});
export type PushEntry = z.infer<typeof pushEntrySchema>;

export const pushRequestSchema = z.object({ stories: z.array(pushEntrySchema).max(API_LIMITS.syncBatchStoryCount) });

const pushResultSchema = z.object({
  storyId: z.uuid(),
  status: z.enum([
    'accepted',
    'stale',
    'forbidden',
    'deleted',
    'revoked',
    'not_found',
    'invalid',
    'too_large',
    'story_limit_reached',
  ]),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });

const manifestEntrySchema = z.object({
  storyId: z.uuid(),
  /** Null unless `state` is `active`. */
  version: z.uuid().nullable(),
  role: storyRoleSchema,
  state: z.enum(['active', 'deleted', 'revoked']),
  /** The story has a member or a pending invitation. */
  isShared: z.boolean(),
  /** The media that the server's document references and the server lacks. */
  missingFileNames: z.array(z.string()),
});
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export const manifestSchema = z.object({ stories: z.array(manifestEntrySchema) });

const pullEntrySchema = z.object({ storyId: idSchema, baseVersion: idSchema.nullable() });
export type PullEntry = z.infer<typeof pullEntrySchema>;

export const pullRequestSchema = z.object({
  stories: z
    .array(pullEntrySchema)
    .max(API_LIMITS.syncBatchStoryCount)
    .refine((entries) => new Set(entries.map(({ storyId }) => storyId)).size === entries.length, 'storyId is repeated'),
});

const pullResultSchema = z.discriminatedUnion('status', [
  z.object({
    storyId: z.uuid(),
    status: z.literal('found'),
    version: z.uuid(),
    role: storyRoleSchema,
    /** False if `baseVersion` is null, or the server lost it in a restore. The device then merges with no base. */
    isBaseVersionKnown: z.boolean(),
    /** A member receives it with redacted answers. */
    story: storySchema,
  }),
  // `deferred`: the response is full, so request the story again.
  z.object({ storyId: z.uuid(), status: z.enum(['deferred', 'deleted', 'revoked', 'not_found']) }),
]);
export type PullResult = z.infer<typeof pullResultSchema>;

export const pullResponseSchema = z.object({ results: z.array(pullResultSchema) });
