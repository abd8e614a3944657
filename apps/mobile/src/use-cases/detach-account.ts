import type { Dependencies } from './dependencies.ts';
import { endSession } from './end-session.ts';

/** Call it once the server has deleted the account. Its own stories stay on the device as local ones. */
export async function detachAccount(dependencies: Dependencies): Promise<void> {
  const { session, stories, sync, pendingDrafts, pendingPictures } = dependencies.stores;
  // A request that ran alongside the deletion may already have expired the session.
  const account = session.account ?? session.expiredAccount;
  if (!account) {
    return;
  }
  for (const record of stories.listLinkedRecords(account.id)) {
    if (record.sync.role === 'owner') {
      stories.setOwnerMetadata(record.local.id, null);
    }
  }
  for (const tombstone of sync.listTombstones(account.id)) {
    sync.removeTombstone(tombstone);
  }
  pendingDrafts.delete(account.id);
  for (const { idempotencyKey } of pendingPictures.listAccountGenerations(account.id)) {
    pendingPictures.generations.delete(idempotencyKey);
  }
  await endSession(dependencies, account.id);
}
