import { partition } from 'es-toolkit';
import type { Stores } from '../../storage/load-stores.ts';
import { isCompleteOnServer } from '../../storage/story-record.ts';
import { isSyncedRecord } from '../../sync/sync-state.ts';
import { isRemovable } from '../../use-cases/sign-out.ts';

/** The numbers of stories that a sign-out affects. */
export interface SignOutEffects {
  sharedCount: number;
  unsentSharedCount: number;
  /** Own stories that are complete on the server. */
  removableCount: number;
  unsentOwnCount: number;
  unsentDeletionCount: number;
}

export function getSignOutEffects(stores: Stores, accountId: string): SignOutEffects {
  const [ownRecords, sharedRecords] = partition(
    stores.stories.listLinkedRecords(accountId),
    ({ sync }) => sync.role === 'owner',
  );
  const [unsentOwnRecords, unsentSharedRecords] = partition(
    stores.stories.listRecords().filter((record) => isSyncedRecord(stores, record) && !isCompleteOnServer(record)),
    ({ local }) => stores.stories.getRole(local.id) === 'owner',
  );
  return {
    sharedCount: sharedRecords.length,
    unsentSharedCount: unsentSharedRecords.filter(({ sync }) => sync?.role === 'editor').length,
    removableCount: ownRecords.filter((record) => isRemovable(stores, record)).length,
    unsentOwnCount: unsentOwnRecords.length,
    unsentDeletionCount: stores.sync.listTombstones(accountId).length,
  };
}
