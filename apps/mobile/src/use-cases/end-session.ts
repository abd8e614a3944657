import { API_QUERY_KEY } from '../api/query-client.ts';
import type { Dependencies } from './dependencies.ts';
import { removeStoryData } from './remove-story-data.ts';

/** Ends the session on the device, and removes the stories that were shared with `accountId`. */
export async function endSession(dependencies: Dependencies, accountId: string): Promise<void> {
  const { stores, queryClient } = dependencies;
  // This comes first: it aborts a running sync, which could otherwise add a story again.
  await stores.session.endSession();
  stores.sync.clearAccountState(accountId);
  stores.sync.pendingInviteCode.set(null);
  for (const { local, sync } of stores.stories.listLinkedRecords(accountId)) {
    if (sync.role !== 'owner') {
      await removeStoryData(dependencies, local.id);
    }
  }
  await stores.storage.flush();
  await queryClient.resetQueries({ queryKey: [API_QUERY_KEY] });
}
