import { revokeSession } from '../api/auth.ts';
import { isCompleteOnServer } from '../storage/story-record.ts';
import type { Dependencies } from './dependencies.ts';
import { eraseDeviceSecret } from './device-sign-in.ts';
import { endSession } from './end-session.ts';
import { removeStoryData } from './remove-story-data.ts';

/** `shouldRemoveSyncedStories` never removes an own story that has an edit or a file that the server lacks. */
export async function signOut(dependencies: Dependencies, { shouldRemoveSyncedStories = false } = {}): Promise<void> {
  const { api, stores } = dependencies;
  const account = stores.session.account ?? stores.session.expiredAccount;
  if (!account) {
    return;
  }
  // Sign-out works offline: the device discards the only copy of the token either way.
  await revokeSession(api).catch(() => undefined);
  // Without an email address, the secret is the account's only credential.
  if (account.email !== null) {
    await eraseDeviceSecret(dependencies, account.id);
  }
  await endSession(dependencies, account.id);
  if (shouldRemoveSyncedStories) {
    const syncedRecords = stores.stories.listLinkedRecords(account.id).filter(isCompleteOnServer);
    await Promise.all(syncedRecords.map(({ local }) => removeStoryData(dependencies, local.id)));
  }
}
