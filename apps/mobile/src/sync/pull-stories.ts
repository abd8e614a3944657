import { API_LIMITS } from '@social-story/core/api/limits.ts';
import type { ManifestEntry } from '@social-story/core/api/sync.ts';
import { chunk } from 'es-toolkit';
import { runInAction } from 'mobx';
import { requestPull, type Manifest, type ReceivedPullResult } from '../api/sync.ts';
import { isCompleteOnServer, type SyncMetadata } from '../storage/story-record.ts';
import { reassignStoryId } from '../use-cases/reassign-story-id.ts';
import { mergePulledStory } from './merge-pulled-story.ts';
import type { SyncRun } from './sync-run.ts';

function shouldPull(run: SyncRun, { storyId, state, version, isShared }: ManifestEntry): boolean {
  const isSkipped =
    run.hasTombstone(storyId) ||
    run.postponedStoryIds.has(storyId) ||
    run.stores.stories.hasInaccessibleRecord(storyId);
  if (state !== 'active' || isSkipped || run.findRejectionReason(storyId) === 'unreadable') {
    return false;
  }
  const sync = run.findRecord(storyId)?.sync;
  if (!sync) {
    return run.shouldSync(storyId, isShared);
  }
  return run.shouldSync(storyId, sync.isShared) && sync.pendingPush === null && sync.baseVersion !== version;
}

/** An own story that has the id of `entry`, and not its owner, must never be merged into it. */
async function resolveIdCollision(run: SyncRun, { storyId, role }: ManifestEntry): Promise<void> {
  const record = run.stores.stories.findRecord(storyId);
  if (!record || run.findRecord(storyId) || (record.sync === null && role === 'owner')) {
    return;
  }
  if (role !== 'owner' && isCompleteOnServer(record)) {
    // Its owner left it here and invited this account. The pull replaces it, and reuses its files.
    run.stores.stories.removeRecord(storyId);
  } else {
    await reassignStoryId(run.dependencies, storyId, record.sync?.accountId ?? run.accountId);
  }
}

interface PullRequest {
  entry: ManifestEntry;
  /** The record's metadata when the request was sent. Undefined if there was no record. */
  sync: SyncMetadata | null | undefined;
}

function findSyncMetadata(run: SyncRun, storyId: string): PullRequest['sync'] {
  return run.stores.stories.findRecordIncludingHidden(storyId)?.sync;
}

function applyPullResult(run: SyncRun, { entry, sync }: PullRequest, result: ReceivedPullResult | undefined): void {
  const { storyId } = entry;
  // The user may have deleted or restored the story during the request.
  if (run.hasTombstone(storyId) || findSyncMetadata(run, storyId) !== sync) {
    return;
  }
  if (result?.status === 'found') {
    run.status.removeRejection(storyId);
    mergePulledStory(run, entry, result);
  } else if (result?.status === 'unreadable') {
    run.rejectStory(storyId, 'unreadable');
  }
}

async function pullBatch(run: SyncRun, entries: ManifestEntry[]): Promise<void> {
  const requests: PullRequest[] = [];
  for (const entry of entries) {
    await run.isolateFailure(entry.storyId, async () => {
      await resolveIdCollision(run, entry);
      requests.push({ entry, sync: findSyncMetadata(run, entry.storyId) });
    });
  }
  const stories = requests.map(({ entry, sync }) => ({
    storyId: entry.storyId,
    baseVersion: sync?.baseVersion ?? null,
  }));
  const results = await requestPull(run.api, stories, run.signal);
  run.signal.throwIfAborted();

  const resultsByStoryId = new Map(results.map((result) => [result.storyId, result]));
  runInAction(() => {
    for (const request of requests) {
      applyPullResult(run, request, resultsByStoryId.get(request.entry.storyId));
    }
  });

  const deferredEntries = entries.filter(({ storyId }) => resultsByStoryId.get(storyId)?.status === 'deferred');
  if (deferredEntries.length > 0 && deferredEntries.length < entries.length) {
    await pullBatch(run, deferredEntries);
  }
}

/** Fetches and merges each story whose version in `manifest` is not the device's base version. */
export async function pullStories(run: SyncRun, manifest: Manifest): Promise<void> {
  const entries = [...manifest.entries.values()].filter((entry) => shouldPull(run, entry));
  for (const batch of chunk(entries, API_LIMITS.syncBatchStoryCount)) {
    await pullBatch(run, batch);
  }
}
