import { API_LIMITS } from '@social-story/core/api/limits.ts';
import type { ManifestEntry, PullEntry, PullResult } from '@social-story/core/api/sync.ts';
import { redactAnswers } from '@social-story/core/story/redact-answers.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import { enqueueMediaRemoval } from '../../jobs/job-queue.ts';
import { createKeyedHash } from '../../security/hashes.ts';
import { lockOwnAccount } from '../accounts/service.ts';
import { endMemberships, upsertMembership } from '../editions/queries.ts';
import { getStoryDirectoryKey } from '../media/media-keys.ts';
import { deleteStoryMediaRows } from '../media/queries.ts';
import { requireRole } from './access.ts';
import { listManifestEntries, listPulledStories, type PulledStory } from './pull-queries.ts';
import { deleteStoryRow, findStoryAccess } from './queries.ts';

/** An upper bound on the size of a pull result apart from its document. */
const PULL_RESULT_OVERHEAD_BYTES = 256;

export async function getManifest(
  context: AppContext,
  accountId: string,
): Promise<{ stories: ManifestEntry[]; etag: string }> {
  const stories = await listManifestEntries(context.db, accountId, context.clock.now());
  return { stories, etag: `W/"${createKeyedHash(context.secretKey, 'manifest', [accountId, stories])}"` };
}

function toPullResult(storyId: string, row: PulledStory | undefined): PullResult {
  if (!row) {
    return { storyId, status: 'not_found' };
  }
  const { state, role, version, document, isBaseVersionKnown } = row;
  if (state !== 'active') {
    return { storyId, status: state };
  }
  if (document === null || version === null) {
    return { storyId, status: 'deferred' };
  }
  const story = role === 'owner' ? document : redactAnswers(document);
  return { storyId, status: 'found', version, role, isBaseVersionKnown, story };
}

export async function pullStories(context: AppContext, accountId: string, entries: PullEntry[]): Promise<PullResult[]> {
  const maxBytes = API_LIMITS.syncBatchBytes - entries.length * PULL_RESULT_OVERHEAD_BYTES;
  const rows = await listPulledStories(context.db, accountId, entries, maxBytes);
  const rowsByStoryId = new Map(rows.map((row) => [row.storyId, row]));
  return entries.map(({ storyId }) => toPullResult(storyId, rowsByStoryId.get(storyId)));
}

/**
 * Idempotent. A story that the server does not hold gets a tombstone too: its first push may still be in flight, or
 * the server may have lost it in a restore while other devices have it.
 */
export function deleteStory(context: AppContext, accountId: string, storyId: string): Promise<void> {
  return runTransaction(context.pool, async (transaction) => {
    await lockOwnAccount(context, transaction, accountId);
    const access = await findStoryAccess(transaction, accountId, storyId);
    if (access.ownerId !== null) {
      requireRole(access, ['owner']);
      await endMemberships(transaction, 'deleted', { storyId });
      await deleteStoryRow(transaction, accountId, storyId);
    }
    const createdAt = context.clock.now();
    await upsertMembership(transaction, { storyId, accountId, role: 'owner', state: 'deleted', label: '', createdAt });
    await deleteStoryMediaRows(transaction, { ownerId: accountId, storyId });
    await enqueueMediaRemoval(context.jobQueue, transaction, getStoryDirectoryKey({ ownerId: accountId, storyId }));
  });
}
