import {
  describeMissingMedia,
  removeMissingMedia,
  type MissingMedia,
} from '@social-story/core/export/archive/missing-media.ts';
import type { StoryFile } from '@social-story/core/export/archive/open-archive.ts';
import { copyStory } from '@social-story/core/story/copy-story.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { Dependencies } from './dependencies.ts';
import { extractMedia, listMissingFileNames } from './extract-media.ts';
import { removeStoryData } from './remove-story-data.ts';

export interface ImportResult {
  story: Story;
  missingMedia: MissingMedia[];
}

/** Adds the story under a new id and with no owner. If it rejects, nothing was added. */
export async function importStoryFile(
  dependencies: Dependencies,
  storyFile: StoryFile,
  signal: AbortSignal,
): Promise<ImportResult> {
  const { services, stores } = dependencies;
  const copy = copyStory(storyFile.story, services);
  try {
    await extractMedia(dependencies, [{ ...storyFile, story: copy }], { signal });
    const missingFileNames = await listMissingFileNames(dependencies, copy);
    const story = removeMissingMedia(copy, missingFileNames);
    stores.stories.addStory(story);
    await stores.storage.flushOrThrow();
    return { story, missingMedia: describeMissingMedia(copy, missingFileNames) };
  } catch (error) {
    await removeStoryData(dependencies, copy.id);
    throw error;
  }
}
