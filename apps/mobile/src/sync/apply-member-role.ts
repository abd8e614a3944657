import { runInAction } from 'mobx';
import { hasUnsentEdits, type LinkedRecord, type StoryRole } from '../storage/story-record.ts';
import type { SyncRun } from './sync-run.ts';

/** A member who has become a viewer returns to the server's document, and is told if that discards an edit. */
export function applyMemberRole(run: SyncRun, record: LinkedRecord, role: StoryRole): void {
  const { stories } = run.stores;
  const { base } = record.sync;
  if (role === 'viewer' && base && hasUnsentEdits(record)) {
    runInAction(() => {
      stories.replaceRecord({ ...record, local: base, sync: { ...record.sync, role, pendingPush: null } });
      run.addNotice(record, 'editsRejected');
    });
  } else if (role !== record.sync.role) {
    stories.updateSyncMetadata(record.local.id, { role });
  }
}
