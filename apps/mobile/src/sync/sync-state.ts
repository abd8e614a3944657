import { hasConflicts } from '@social-story/core/sync/conflicts.ts';
import type { Stores } from '../storage/load-stores.ts';
import { hasUnsentEdits, isCompleteOnServer, type StoryRecord } from '../storage/story-record.ts';

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** True if the engine keeps `record` up to date under the current session and sync switch. */
export function isSyncedRecord({ sync }: Stores, record: StoryRecord): boolean {
  if (record.sync === null) {
    return sync.isEnabled;
  }
  return record.sync.accountId === sync.accountId && (sync.isEnabled || record.sync.isShared);
}

export function getSyncState(stores: Stores, record: StoryRecord): SyncState {
  // A viewer can neither see nor resolve a conflict.
  if (record.sync?.role !== 'viewer' && hasConflicts(record.local)) {
    return 'conflict';
  }
  if (!isSyncedRecord(stores, record)) {
    return 'local';
  }
  return isCompleteOnServer(record) ? 'synced' : 'pending';
}

export function hasUnsentChanges(stores: Stores): boolean {
  const { sync, stories } = stores;
  if (sync.listTombstones().length > 0) {
    return true;
  }
  return stories.listRecords().some((record) => isSyncedRecord(stores, record) && hasUnsentEdits(record));
}
