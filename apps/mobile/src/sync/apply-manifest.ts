import type { ManifestEntry } from '@social-story/core/api/sync.ts';
import type { Manifest } from '../api/sync.ts';
import { createSyncMetadata, hasUnsentEdits, type LinkedRecord } from '../storage/story-record.ts';
import { reassignStoryId } from '../use-cases/reassign-story-id.ts';
import { removeStoryData } from '../use-cases/remove-story-data.ts';
import { applyMemberRole } from './apply-member-role.ts';
import type { SyncRun } from './sync-run.ts';

function updateServerFlags(run: SyncRun, { local, sync }: LinkedRecord, entry: ManifestEntry): void {
  // An edition that has ended counts as shared until its members' last edits are pulled.
  const isShared = entry.isShared || (sync.isShared && entry.version !== sync.baseVersion);
  const isMediaMissing = entry.missingFileNames.length > 0;
  if (isShared !== sync.isShared || isMediaMissing !== sync.isMediaMissing) {
    run.stores.stories.updateSyncMetadata(local.id, { isShared, isMediaMissing });
  }
}

async function applyOwnerEntry(run: SyncRun, record: LinkedRecord, entry: ManifestEntry | undefined): Promise<void> {
  const { local, sync } = record;
  const isIdTaken = entry ? entry.role !== 'owner' : run.findRejectionReason(local.id) === 'not_found';
  if (isIdTaken) {
    await reassignStoryId(run.dependencies, local.id, run.accountId);
  } else if (entry?.state === 'active') {
    updateServerFlags(run, record, entry);
  } else if (entry && hasUnsentEdits(record)) {
    await reassignStoryId(run.dependencies, local.id, run.accountId);
    if (sync.baseVersion !== null) {
      run.addNotice(record, 'editsKept');
    }
  } else if (entry) {
    await removeStoryData(run.dependencies, local.id);
  } else if (sync.baseVersion !== null && sync.pendingPush === null) {
    // The server has lost the story, so it is pushed as new.
    run.stores.stories.setOwnerMetadata(local.id, createSyncMetadata(run.accountId));
  }
}

async function applyMemberEntry(run: SyncRun, record: LinkedRecord, entry: ManifestEntry | undefined): Promise<void> {
  if (entry?.state === 'active' && entry.role !== 'owner') {
    applyMemberRole(run, record, entry.role);
    updateServerFlags(run, record, entry);
  } else if (entry) {
    run.addNotice(record, 'revoked');
    await removeStoryData(run.dependencies, record.local.id);
  } else {
    // The server has lost the membership. That is not a revocation, so the story stays.
    run.rejectStory(record.local.id, 'not_found');
  }
}

function removeResolvedRejections(run: SyncRun, manifest: Manifest): void {
  for (const [storyId, { reason }] of run.status.rejections) {
    const entry = manifest.entries.get(storyId);
    const isActive = entry?.state === 'active';
    const isResolved =
      (reason === 'not_found' && isActive) ||
      (reason === 'media_rejected' && isActive && entry.missingFileNames.length === 0);
    if (isResolved || (!isActive && !run.findRecord(storyId))) {
      run.status.removeRejection(storyId);
    }
  }
}

/** Applies deletions, revocations and role changes to the account's records, whatever the sync switch says. */
export async function applyManifest(run: SyncRun, manifest: Manifest): Promise<void> {
  for (const { local } of run.stores.stories.listLinkedRecords(run.accountId)) {
    // Read again: the user may have edited or deleted the story during an earlier iteration.
    const record = run.findRecord(local.id);
    if (record && !run.hasTombstone(local.id)) {
      const applyEntry = record.sync.role === 'owner' ? applyOwnerEntry : applyMemberEntry;
      await run.isolateFailure(local.id, () => applyEntry(run, record, manifest.entries.get(local.id)));
    }
  }
  removeResolvedRejections(run, manifest);
}
