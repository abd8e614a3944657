import type { Stores } from '../storage/load-stores.ts';
import type { StoryRecord } from '../storage/story-record.ts';
import type { Dependencies } from './dependencies.ts';
import { reassignStoryId } from './reassign-story-id.ts';

/** The own stories that an account other than `accountId` left on the device. They do not sync. */
export function listOtherAccountRecords({ stories }: Stores, accountId: string): StoryRecord[] {
  return stories.listRecords().filter(({ sync }) => sync?.role === 'owner' && sync.accountId !== accountId);
}

/** The copies replace the originals on this device. The other account's stories on the server are not affected. */
export async function copyOtherAccountStories(dependencies: Dependencies, accountId: string): Promise<void> {
  for (const { local } of listOtherAccountRecords(dependencies.stores, accountId)) {
    await reassignStoryId(dependencies, local.id, accountId);
  }
}
