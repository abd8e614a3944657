import { pageSchema } from '@social-story/core/story/page-schema.ts';
import { storySchema, type Story } from '@social-story/core/story/story-schema.ts';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

const storyRoleSchema = z.enum(['owner', 'editor', 'viewer']);
export type StoryRole = z.infer<typeof storyRoleSchema>;

export interface SyncMetadata {
  /** The account under which the story syncs. */
  accountId: string;
  role: StoryRole;
  /** The server's document at `baseVersion`. Both are null until the server has the story. */
  base: Story | null;
  baseVersion: string | null;
  /** A push that has had no response. It is retried unchanged. */
  pendingPush: { version: string; story: Story } | null;
  /** The story has a member or a pending invitation. */
  isShared: boolean;
  /** The server lacks a file that its document references. */
  isMediaMissing: boolean;
}

/** A story and its sync metadata share one key, so that one write is atomic. */
export interface StoryRecord {
  local: Story;
  sync: SyncMetadata | null;
  /** The id that the story had in the backup that it was restored from. */
  restoredFromId?: string;
}

export interface LinkedRecord extends StoryRecord {
  sync: SyncMetadata;
}

/** The metadata of an own story that the server does not have yet. */
export function createSyncMetadata(accountId: string): SyncMetadata {
  return {
    accountId,
    role: 'owner',
    base: null,
    baseVersion: null,
    pendingPush: null,
    isShared: false,
    isMediaMissing: false,
  };
}

export function isLinkedTo(record: StoryRecord | undefined, accountId: string): record is LinkedRecord {
  return record?.sync?.accountId === accountId;
}

export function hasUnsentEdits({ local, sync }: StoryRecord): boolean {
  return sync === null || sync.pendingPush !== null || !isEqual(local, sync.base);
}

/** True if the story could be removed from the device without loss. */
export function isCompleteOnServer(record: StoryRecord): boolean {
  return !hasUnsentEdits(record) && !record.sync?.isMediaMissing;
}

/**
 * In storage, a page that equals one of `local` is replaced by that page's index. Three whole copies of a large
 * story would exceed the size of a value that Android can read.
 */
const packedStorySchema = storySchema.extend({ pages: z.array(z.union([z.int(), pageSchema])) });
type PackedStory = z.infer<typeof packedStorySchema>;

const packedRecordSchema = z.object({
  local: storySchema,
  sync: z
    .object({
      accountId: z.uuid(),
      role: storyRoleSchema,
      base: packedStorySchema.nullable(),
      baseVersion: z.uuid().nullable(),
      pendingPush: z.object({ version: z.uuid(), story: packedStorySchema }).nullable(),
      isShared: z.boolean().default(false),
      isMediaMissing: z.boolean().default(false),
    })
    .nullable(),
  restoredFromId: z.uuid().optional(),
});
type PackedRecord = z.infer<typeof packedRecordSchema>;

function packStory(story: Story, local: Story): PackedStory {
  const pages = story.pages.map((page) => {
    const pageIndex = local.pages.findIndex(({ id }) => id === page.id);
    return isEqual(page, local.pages[pageIndex]) ? pageIndex : page;
  });
  return { ...story, pages };
}

function unpackStory(story: PackedStory, local: Story): Story {
  const pages = story.pages.map((entry) => {
    if (typeof entry !== 'number') {
      return entry;
    }
    const page = local.pages[entry];
    if (!page) {
      throw new Error(`pageIndex ${entry} is out of range (pageCount ${local.pages.length})`);
    }
    return page;
  });
  const unpackedStory = { ...story, pages };
  // Sharing the object lets `hasUnsentEdits`, which every sync run calls, skip the deep comparison.
  return isEqual(unpackedStory, local) ? local : unpackedStory;
}

export function packRecord(record: StoryRecord): PackedRecord {
  const { local, sync } = record;
  return {
    ...record,
    sync: sync && {
      ...sync,
      base: sync.base && packStory(sync.base, local),
      pendingPush: sync.pendingPush && { ...sync.pendingPush, story: packStory(sync.pendingPush.story, local) },
    },
  };
}

function unpackRecord(record: PackedRecord): StoryRecord {
  const { local, sync } = record;
  return {
    ...record,
    sync: sync && {
      ...sync,
      base: sync.base && unpackStory(sync.base, local),
      pendingPush: sync.pendingPush && { ...sync.pendingPush, story: unpackStory(sync.pendingPush.story, local) },
    },
  };
}

export const storyRecordSchema = packedRecordSchema.transform(unpackRecord);
