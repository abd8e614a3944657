import { hasErrorCode } from '../api/api-error.ts';
import { leaveEdition } from '../api/editions.ts';
import { requestStoryDeletion } from '../api/sync.ts';
import type { Tombstone } from '../storage/sync-store.ts';
import type { SyncRun } from './sync-run.ts';

async function sendTombstone(run: SyncRun, tombstone: Tombstone): Promise<void> {
  const sendRequest = tombstone.kind === 'delete' ? requestStoryDeletion : leaveEdition;
  try {
    await sendRequest(run.api, tombstone.storyId, run.signal);
  } catch (error) {
    // These mean that the account has nothing to delete or to leave.
    if (!hasErrorCode(error, 'not_found', 'forbidden')) {
      throw error;
    }
  }
  run.stores.sync.removeTombstone(tombstone);
  run.status.removeRejection(tombstone.storyId);
}

export async function sendTombstones(run: SyncRun): Promise<void> {
  for (const tombstone of run.stores.sync.listTombstones(run.accountId)) {
    await run.isolateFailure(tombstone.storyId, () => sendTombstone(run, tombstone));
  }
}
