import { runInAction } from 'mobx';
import type { StoryItemStore } from '../storage/story-item-store.ts';
import { createSyncMetadata, type StoryRecord } from '../storage/story-record.ts';
import type { Dependencies } from './dependencies.ts';
import { removeStoryData } from './remove-story-data.ts';

function moveItems<Item extends { id: string; storyId: string }>(
  store: StoryItemStore<Item>,
  storyId: string,
  newStoryId: string,
): void {
  for (const item of store.listItems(storyId)) {
    store.saveItem({ ...item, storyId: newStoryId });
  }
  store.removeStoryItems(storyId);
}

/**
 * Moves an own story, with its media, readings, reminders and pending pictures, to a new id that the server does not
 * know, under `accountId`. The original is removed only once the copy is on disk.
 */
export async function reassignStoryId(dependencies: Dependencies, storyId: string, accountId: string): Promise<void> {
  const { stories, media, readings, reminders, pendingPictures, storage } = dependencies.stores;
  const newStoryId = dependencies.services.createUuid();

  async function writeCopy(record: StoryRecord): Promise<void> {
    const local = { ...record.local, id: newStoryId, ownerId: accountId };
    await media.copyFiles(storyId, local);
    stories.replaceRecord({ ...record, local, sync: createSyncMetadata(accountId) });
    await storage.flushOrThrow();
  }

  let isCopyCurrent = false;
  try {
    // The user can edit or delete the story while its files are copied.
    let record = stories.findRecord(storyId);
    while (record && !isCopyCurrent) {
      await writeCopy(record);
      isCopyCurrent = stories.findRecord(storyId) === record;
      record = stories.findRecord(storyId);
    }
  } finally {
    if (!isCopyCurrent) {
      await removeStoryData(dependencies, newStoryId);
    }
  }
  if (isCopyCurrent) {
    runInAction(() => {
      moveItems(readings, storyId, newStoryId);
      moveItems(reminders, storyId, newStoryId);
      for (const pending of pendingPictures.listStoryGenerations(storyId)) {
        pendingPictures.generations.set(pending.idempotencyKey, { ...pending, storyId: newStoryId });
      }
    });
    await removeStoryData(dependencies, storyId);
  }
}
