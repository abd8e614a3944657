import { idSchema } from '@social-story/core/api/id-schema.ts';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import type { PushEntry, PushResult } from '@social-story/core/api/sync.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import { storySchema, type Story } from '@social-story/core/story/story-schema.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import type { StoryRow } from '../../db/tables/stories.ts';
import { lockOwnAccount } from '../accounts/service.ts';
import { upsertMembership } from '../editions/queries.ts';
import type { PushTarget } from './push-queries.ts';
import { countOwnedStories, findStoryAccess, insertStory, type StoryAccess } from './queries.ts';

const MAX_ATTEMPT_COUNT = 3;

const pushedStorySchema = storySchema.extend({ id: idSchema, ownerId: idSchema.nullable() });

/** `retry`: another request changed the story or its members between this one's read and its write. */
type AttemptStatus = PushResult['status'] | 'retry';

interface ValidEntry extends PushEntry {
  story: Story;
}

function toStoryRow(story: Story, ownerId: string, version: string): StoryRow {
  const document = { ...story, ownerId };
  return {
    id: story.id,
    ownerId,
    version,
    document,
    documentBytes: Buffer.byteLength(JSON.stringify(document)),
    mediaFileNames: listMediaFileNames(document),
  };
}

async function updateStory(
  context: AppContext,
  accountId: string,
  entry: ValidEntry,
  target: PushTarget,
): Promise<AttemptStatus> {
  if (target.isPushedVersionKnown) {
    return 'accepted';
  }
  if (target.role === 'viewer') {
    return 'forbidden';
  }
  if (entry.baseVersion !== target.version) {
    return 'stale';
  }
  const story = target.role === 'owner' ? entry.story : { ...entry.story, answers: target.answers };
  const row = toStoryRow(story, target.ownerId, entry.version);
  if (row.documentBytes > STORY_LIMITS.documentBytes) {
    return 'too_large';
  }
  return (await context.pushQueries.compareAndSwapStory(accountId, target.version, row)) ? 'accepted' : 'retry';
}

/** A former member may reuse the id of a story that no longer exists; its former owner may not restore it. */
function canCreateStory({ ownerId, membership }: StoryAccess): boolean {
  return ownerId === null && membership?.role !== 'owner';
}

function createStory(context: AppContext, accountId: string, { story, version }: ValidEntry): Promise<AttemptStatus> {
  return runTransaction(context.pool, async (transaction) => {
    await lockOwnAccount(context, transaction, accountId);
    const access = await findStoryAccess(transaction, accountId, story.id);
    const membershipState = access.membership?.state;
    if (membershipState === 'active') {
      return 'retry';
    }
    const isOwnStory = story.ownerId === null || story.ownerId === accountId;
    if (!isOwnStory || !canCreateStory(access)) {
      return membershipState ?? 'not_found';
    }
    const row = toStoryRow(story, accountId, version);
    if (row.documentBytes > STORY_LIMITS.documentBytes) {
      return 'too_large';
    }
    if ((await countOwnedStories(transaction, accountId)) >= API_LIMITS.syncedStoryCount) {
      return 'story_limit_reached';
    }
    if (!(await insertStory(transaction, row))) {
      return 'retry';
    }
    const createdAt = context.clock.now();
    await upsertMembership(transaction, {
      storyId: story.id,
      accountId,
      role: 'owner',
      state: 'active',
      label: '',
      createdAt,
    });
    return 'accepted';
  });
}

async function storeStory(context: AppContext, accountId: string, entry: ValidEntry): Promise<PushResult['status']> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const target = await context.pushQueries.findPushTarget(accountId, entry.storyId, entry.version);
    const status = target
      ? await updateStory(context, accountId, entry, target)
      : await createStory(context, accountId, entry);
    if (status !== 'retry') {
      return status;
    }
  }
  return 'stale';
}

/** Each story is stored on its own, so one that is rejected does not affect the others. */
export async function pushStories(context: AppContext, accountId: string, entries: PushEntry[]): Promise<PushResult[]> {
  const results: PushResult[] = [];
  for (const entry of entries) {
    const story = pushedStorySchema.safeParse(entry.story).data;
    const status = story?.id === entry.storyId ? await storeStory(context, accountId, { ...entry, story }) : 'invalid';
    results.push({ storyId: entry.storyId, status });
  }
  return results;
}
