import type { ArchivedStory } from '@social-story/core/export/archive/open-archive.ts';
import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { difference } from 'es-toolkit';
import { TEMPORARY_DIRECTORY, type FilePath, type FileSystem } from '../platform/file-system.ts';
import type { Dependencies } from './dependencies.ts';
import type { ProgressOptions } from './export-archive.ts';

interface FileMove {
  from: FilePath;
  to: FilePath;
}

/** The files that `story` references and the device lacks. */
export async function listMissingFileNames({ stores }: Dependencies, story: Story): Promise<string[]> {
  return difference(listMediaFileNames(story), await stores.media.listFileNames(story.id));
}

async function moveAllOrNone(fileSystem: FileSystem, moves: FileMove[]): Promise<void> {
  const movedPaths: FilePath[] = [];
  try {
    for (const { from, to } of moves) {
      await fileSystem.move(from, to);
      movedPaths.push(to);
    }
  } catch (error) {
    await Promise.all(movedPaths.map((path) => fileSystem.remove(path)));
    throw error;
  }
}

/**
 * Gives each story the files that it lacks and the archive has. If it rejects, no file was added. Files are staged
 * in the temporary directory, because nothing would collect them from a story's directory if the app were killed.
 */
export async function extractMedia(
  dependencies: Dependencies,
  stories: ArchivedStory[],
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const { fileSystem, createUuid } = dependencies.services;
  const stagingDirectory: FilePath = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  const moves: FileMove[] = [];
  try {
    for (const [storyIndex, { story, readMedia }] of stories.entries()) {
      for (const fileName of await listMissingFileNames(dependencies, story)) {
        const content = await readMedia(fileName);
        signal.throwIfAborted();
        if (content) {
          const stagedPath: FilePath = `${stagingDirectory}/${moves.length}`;
          await fileSystem.writeBytes(stagedPath, content);
          moves.push({ from: stagedPath, to: dependencies.stores.media.getPath(story.id, fileName) });
        }
      }
      onProgress?.({ completedCount: storyIndex + 1, totalCount: stories.length });
    }
    signal.throwIfAborted();
    await moveAllOrNone(fileSystem, moves);
  } finally {
    await fileSystem.remove(stagingDirectory);
  }
}
