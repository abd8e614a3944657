import type { Dependencies } from './dependencies.ts';

/** Removes a story's record, readings, reminders, pending pictures and media from the device. Idempotent. */
export async function removeStoryData({ stores }: Dependencies, storyId: string): Promise<void> {
  stores.reminders.removeStoryItems(storyId);
  stores.readings.removeStoryItems(storyId);
  for (const { idempotencyKey } of stores.pendingPictures.listStoryGenerations(storyId)) {
    stores.pendingPictures.generations.delete(idempotencyKey);
  }
  stores.stories.removeRecord(storyId);
  // Media goes before the flush: a full disk may need the space, and nothing collects a directory without a record.
  await stores.media.removeStoryFiles(storyId);
  await stores.storage.flush();
}
