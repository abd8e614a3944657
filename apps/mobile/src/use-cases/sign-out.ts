import { attemptAsync } from 'es-toolkit';
import { hasErrorCode } from '../api/api-error.ts';
import { revokeSession } from '../api/auth.ts';
import type { Stores } from '../storage/load-stores.ts';
import { isCompleteOnServer, type StoryRecord } from '../storage/story-record.ts';
import type { Dependencies } from './dependencies.ts';
import { eraseDeviceSecret } from './device-sign-in.ts';
import { endSession } from './end-session.ts';
import { removeStoryData } from './remove-story-data.ts';

/** A paid picture can be saved only into a story that is on the device. */
export function isRemovable({ pendingPictures }: Stores, record: StoryRecord): boolean {
  return isCompleteOnServer(record) && pendingPictures.listStoryGenerations(record.local.id).length === 0;
}

/** `shouldRemoveSyncedStories` never removes an own story that has an edit or a file that the server lacks. */
export async function signOut(dependencies: Dependencies, { shouldRemoveSyncedStories = false } = {}): Promise<void> {
  const { api, stores } = dependencies;
  const account = stores.session.account ?? stores.session.expiredAccount;
  if (!account) {
    return;
  }
  // Sign-out works offline: the device discards the only copy of the token either way.
  const [revocationError] = await attemptAsync(() => revokeSession(api));
  // Without an email address, the secret is the account's only credential.
  if (account.email !== null) {
    await eraseDeviceSecret(dependencies, account.id);
  }
  await endSession(dependencies, account.id);
  // After `unauthorized` the account may have been deleted elsewhere, and the device may hold the only copies.
  if (shouldRemoveSyncedStories && !hasErrorCode(revocationError, 'unauthorized')) {
    const syncedRecords = stores.stories.listLinkedRecords(account.id).filter((record) => isRemovable(stores, record));
    await Promise.all(syncedRecords.map(({ local }) => removeStoryData(dependencies, local.id)));
  }
}
