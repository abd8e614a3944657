import { API_LIMITS } from '@social-story/core/api/limits.ts';
import type { PushEntry, PushResult } from '@social-story/core/api/sync.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import { difference } from 'es-toolkit';
import { runInAction } from 'mobx';
import { hasErrorCode } from '../api/api-error.ts';
import type { StoryFiles } from '../api/media.ts';
import { requestPush } from '../api/sync.ts';
import { hasUnsentEdits, type LinkedRecord } from '../storage/story-record.ts';
import { applyMemberRole } from './apply-member-role.ts';
import type { SyncRun } from './sync-run.ts';
import { uploadFiles } from './transfer-media.ts';

/** An upper bound on a push entry's share of the request, apart from its document. */
const ENTRY_OVERHEAD_BYTES = 256;

export function listPushableRecords(run: SyncRun): LinkedRecord[] {
  return run.listSyncedRecords().filter((record) => {
    const rejectionReason = run.findRejectionReason(record.local.id);
    const isDocumentRejected = rejectionReason !== undefined && rejectionReason !== 'media_rejected';
    return hasUnsentEdits(record) && !isDocumentRejected && !run.postponedStoryIds.has(record.local.id);
  });
}

function listAddedFiles({ local, sync }: LinkedRecord): StoryFiles {
  const baseFileNames = sync.base ? listMediaFileNames(sync.base) : [];
  return { storyId: local.id, fileNames: difference(listMediaFileNames(local), baseFileNames) };
}

/** Uploads the media of each record's document, then stores that document as its pending push. */
async function createPendingPushes(run: SyncRun, records: LinkedRecord[]): Promise<void> {
  for (const { local } of records) {
    run.status.removeRejection(local.id);
  }
  await uploadFiles(run, records.map(listAddedFiles));
  run.signal.throwIfAborted();
  runInAction(() => {
    for (const { local, sync } of records) {
      const isRecordCurrent = run.findRecord(local.id)?.sync === sync;
      if (isRecordCurrent && !run.postponedStoryIds.has(local.id)) {
        const version = run.dependencies.services.createUuid();
        run.stores.stories.updateSyncMetadata(local.id, { pendingPush: { version, story: local } });
      }
    }
  });
}

function applyPushResult(run: SyncRun, { storyId, status }: PushResult): void {
  const record = run.findRecord(storyId);
  if (!record?.sync.pendingPush) {
    return;
  }
  const { story, version } = record.sync.pendingPush;
  if (status === 'accepted') {
    // Until the next manifest confirms its files, the story does not count as complete on the server.
    const isMediaMissing =
      record.sync.isMediaMissing || listAddedFiles({ ...record, local: story }).fileNames.length > 0;
    run.stores.stories.updateSyncMetadata(storyId, {
      base: story,
      baseVersion: version,
      pendingPush: null,
      isMediaMissing,
    });
    return;
  }
  if (status === 'forbidden' && record.sync.role !== 'owner') {
    applyMemberRole(run, record, 'viewer');
    return;
  }
  run.stores.stories.updateSyncMetadata(storyId, { pendingPush: null });
  // The other statuses are resolved from the manifest, which follows every push.
  if (status === 'invalid' || status === 'too_large' || status === 'story_limit_reached' || status === 'not_found') {
    run.rejectStory(storyId, status, story);
  }
}

function createBatches(run: SyncRun): PushEntry[][] {
  const batches: PushEntry[][] = [];
  let batchBytes = 0;
  for (const { local, sync } of listPushableRecords(run)) {
    if (!sync.pendingPush) {
      continue;
    }
    const documentBytes = new TextEncoder().encode(JSON.stringify(sync.pendingPush.story)).length;
    if (documentBytes > STORY_LIMITS.documentBytes) {
      applyPushResult(run, { storyId: local.id, status: 'too_large' });
      continue;
    }
    const entry = { storyId: local.id, baseVersion: sync.baseVersion, ...sync.pendingPush };
    const entryBytes = documentBytes + ENTRY_OVERHEAD_BYTES;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < API_LIMITS.syncBatchStoryCount &&
      batchBytes + entryBytes <= API_LIMITS.syncBatchBytes
    ) {
      batch.push(entry);
      batchBytes += entryBytes;
    } else {
      batches.push([entry]);
      batchBytes = entryBytes;
    }
  }
  return batches;
}

async function sendEntries(run: SyncRun, entries: PushEntry[]): Promise<void> {
  const results = await requestPush(run.api, entries, run.signal);
  run.signal.throwIfAborted();
  runInAction(() => results.forEach((result) => applyPushResult(run, result)));
}

async function sendBatch(run: SyncRun, batch: PushEntry[]): Promise<void> {
  try {
    await sendEntries(run, batch);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_request', 'payload_too_large', 'internal_error')) {
      throw error;
    }
    // One story may have failed the whole request, so each is sent on its own.
    for (const entry of batch) {
      await run.isolateFailure(entry.storyId, () => sendEntries(run, [entry]));
    }
  }
}

/** Pushes each story that has unsent edits. A pending push is repeated unchanged. */
export async function pushStories(run: SyncRun): Promise<void> {
  const editedRecords = listPushableRecords(run).filter(({ sync }) => sync.pendingPush === null);
  await createPendingPushes(run, editedRecords);
  for (const batch of createBatches(run)) {
    // If the server stored a push that the device forgot in a restart, the user's next edit would conflict with it.
    await run.stores.storage.flushOrThrow();
    run.signal.throwIfAborted();
    await sendBatch(run, batch);
  }
}
