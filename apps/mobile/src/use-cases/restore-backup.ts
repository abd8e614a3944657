import type { StoryHistory } from '@social-story/core/export/archive/archive-format.ts';
import { describeMissingMedia, type MissingMedia } from '@social-story/core/export/archive/missing-media.ts';
import type { Backup, BackupStory } from '@social-story/core/export/archive/open-archive.ts';
import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { differenceBy } from 'es-toolkit';
import { runInAction } from 'mobx';
import type { Stores } from '../storage/load-stores.ts';
import type { Dependencies } from './dependencies.ts';
import type { ProgressOptions } from './export-archive.ts';
import { extractMedia, listMissingFileNames } from './extract-media.ts';
import { requestPermission } from './permissions.ts';

export interface RestoreResult {
  restoredCount: number;
  /** The stories that were on the device already, and whose documents are unchanged. */
  existingCount: number;
  corruptStoryCount: number;
  /** The restored stories whose readings and reminders could not be read. */
  missingHistoryCount: number;
  missingMedia: MissingMedia[];
}

/** The backup's stories, each with the device's document if it has one. Omits those that sync moved to a new id. */
function listRestoreTargets({ stories }: Stores, backupStories: BackupStory[]): BackupStory[] {
  return backupStories.flatMap((backupStory) => {
    const record = stories.findRecord(backupStory.story.id);
    if (record) {
      return [{ ...backupStory, story: record.local }];
    }
    return stories.hasStoryOrRestoredCopy(backupStory.story.id) ? [] : [backupStory];
  });
}

/** Sync carries no history, so a story that is on the device already may still need it. */
function restoreHistory(stores: Stores, storyId: string, { readings, reminders }: StoryHistory): void {
  for (const reading of differenceBy(readings, stores.readings.listItems(storyId), ({ id }) => id)) {
    stores.readings.saveItem({ ...reading, storyId });
  }
  // The device's own reminders are the user's current schedule.
  if (stores.reminders.listItems(storyId).length === 0) {
    for (const reminder of reminders) {
      stores.reminders.saveItem({ ...reminder, storyId });
    }
  }
}

function restoreStarterHistory(stores: Stores, { readings, reminders }: StoryHistory): void {
  for (const { id } of STARTER_STORIES) {
    restoreHistory(stores, id, {
      readings: readings.filter(({ storyId }) => storyId === id),
      reminders: reminders.filter(({ storyId }) => storyId === id),
    });
  }
}

/** Returns those of `targets` that were added. */
function addRecords(stores: Stores, targets: BackupStory[]): BackupStory[] {
  const addedTargets: BackupStory[] = [];
  for (const target of targets) {
    // Sync may have added the story while the media was extracted.
    if (!stores.stories.findRecordIncludingHidden(target.story.id)) {
      stores.stories.addRestoredStory(target.story);
      addedTargets.push(target);
    }
    if (target.history) {
      restoreHistory(stores, target.story.id, target.history);
    }
  }
  return addedTargets;
}

/** Returns the stories that were added. */
async function restoreStories(
  dependencies: Dependencies,
  backupStories: BackupStory[],
  options: ProgressOptions,
): Promise<BackupStory[]> {
  const { stores } = dependencies;
  const existingStories = backupStories.filter(({ story }) => stores.stories.findRecord(story.id));
  const targets = listRestoreTargets(stores, backupStories);
  await extractMedia(dependencies, targets, options);
  // Sync or a sign-out may have removed a story meanwhile, with the files that the extraction skipped.
  const removedStories = existingStories.filter(({ story }) => !stores.stories.findRecord(story.id));
  const extractedTargets = differenceBy(targets, removedStories, ({ story }) => story.id);
  const addedTargets = runInAction(() => addRecords(stores, extractedTargets));
  if (removedStories.length > 0) {
    addedTargets.push(...(await restoreStories(dependencies, removedStories, { signal: options.signal })));
  }
  return addedTargets;
}

/**
 * Adds the stories, media and history that the device lacks, and changes nothing that it has. A restored story keeps
 * its references to missing files, which sync or another backup may still supply.
 */
export async function restoreBackup(
  dependencies: Dependencies,
  backup: Backup,
  options: ProgressOptions,
): Promise<RestoreResult> {
  const { stores } = dependencies;
  const { starterHistory } = backup;
  const addedTargets = await restoreStories(dependencies, backup.stories, options);
  if (starterHistory) {
    runInAction(() => restoreStarterHistory(stores, starterHistory));
  }
  const missingMedia: MissingMedia[] = [];
  for (const { story } of addedTargets) {
    missingMedia.push(...describeMissingMedia(story, await listMissingFileNames(dependencies, story)));
  }
  await stores.storage.flushOrThrow();
  if (stores.reminders.listAllItems().some(({ enabled }) => enabled)) {
    await requestPermission(dependencies, 'notifications');
  }
  return {
    restoredCount: addedTargets.length,
    existingCount: backup.stories.length - addedTargets.length,
    corruptStoryCount: backup.corruptStoryCount,
    missingHistoryCount: addedTargets.filter(({ history }) => history === null).length,
    missingMedia,
  };
}
