import type { MissingMedia } from '@social-story/core/export/archive/missing-media.ts';
import {
  writeBackup,
  writeStoryFile,
  type ArchiveWriteOptions,
} from '@social-story/core/export/archive/write-archive.ts';
import { createFileName } from '@social-story/core/export/file-name.ts';
import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { format } from 'date-fns/format';
import { TEMPORARY_DIRECTORY, type FilePath } from '../platform/file-system.ts';
import type { Stores } from '../storage/load-stores.ts';
import type { Dependencies } from './dependencies.ts';

export interface StoryProgress {
  completedCount: number;
  totalCount: number;
}

export interface ProgressOptions {
  signal: AbortSignal;
  onProgress?: (progress: StoryProgress) => void;
}

export interface ExportedArchive {
  path: FilePath;
  /** The files that the device lacks, such as those that sync has yet to download. */
  missingMedia: MissingMedia[];
}

async function writeArchiveFile(
  { services, stores }: Dependencies,
  path: FilePath,
  signal: AbortSignal,
  writeArchive: (options: ArchiveWriteOptions) => Promise<MissingMedia[]>,
): Promise<ExportedArchive> {
  const { clock, fileSystem } = services;
  let missingMedia: MissingMedia[] = [];
  await fileSystem.writeChunks(path, async (writeChunk) => {
    missingMedia = await writeArchive({
      createdAt: clock.now(),
      async readMedia(storyId, fileName) {
        const hasFile = await stores.media.hasFile(storyId, fileName);
        return hasFile ? fileSystem.readBytes(stores.media.getPath(storyId, fileName)) : null;
      },
      async writeChunk(chunk) {
        await writeChunk(chunk);
        signal.throwIfAborted();
      },
    });
  });
  return { path, missingMedia };
}

export function exportStoryFile(
  dependencies: Dependencies,
  story: Story,
  signal: AbortSignal,
): Promise<ExportedArchive> {
  const path: FilePath = `${TEMPORARY_DIRECTORY}/${story.id}/${createFileName(story.title, 'zip')}`;
  return writeArchiveFile(dependencies, path, signal, (options) => writeStoryFile(story, options));
}

/** The user's own stories, archived ones included. */
export function listBackupStories({ stories }: Stores): Story[] {
  return stories
    .listRecords()
    .map(({ local }) => local)
    .filter(({ id }) => stories.getRole(id) === 'owner');
}

export function exportBackup(
  dependencies: Dependencies,
  { signal, onProgress }: ProgressOptions,
): Promise<ExportedArchive> {
  const { services, stores } = dependencies;
  const stories = listBackupStories(stores).map((story) => ({
    story,
    readings: stores.readings.listItems(story.id),
    reminders: stores.reminders.listItems(story.id),
  }));
  const starterHistory = {
    readings: STARTER_STORIES.flatMap(({ id }) => stores.readings.listItems(id)),
    reminders: STARTER_STORIES.flatMap(({ id }) => stores.reminders.listItems(id)),
  };
  const path: FilePath = `${TEMPORARY_DIRECTORY}/Social stories backup ${format(services.clock.now(), 'yyyy-MM-dd')}.zip`;
  return writeArchiveFile(dependencies, path, signal, (options) =>
    writeBackup({ stories, starterHistory }, options, (completedCount) =>
      onProgress?.({ completedCount, totalCount: stories.length }),
    ),
  );
}
