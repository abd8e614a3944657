import { isLinkedTo } from '../storage/story-record.ts';
import type { Dependencies } from './dependencies.ts';
import { removeStoryData } from './remove-story-data.ts';

/**
 * Removes the story from the device. If it syncs under the signed-in account, the next sync deletes it on the server
 * or, for a member, leaves its edition.
 */
export async function deleteStory(dependencies: Dependencies, storyId: string): Promise<void> {
  const { session, storage, stories, sync } = dependencies.stores;
  const record = stories.findRecord(storyId);
  if (session.account && isLinkedTo(record, session.account.id)) {
    const kind = record.sync.role === 'owner' ? 'delete' : 'leave';
    sync.addTombstone({ accountId: session.account.id, storyId, kind });
    // With the tombstone on disk, sync completes an interrupted deletion. A full disk must not prevent the deletion.
    await storage.flush();
  }
  await removeStoryData(dependencies, storyId);
}
