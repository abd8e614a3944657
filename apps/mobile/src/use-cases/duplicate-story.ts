import { copyStory } from '@social-story/core/story/copy-story.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { Dependencies } from './dependencies.ts';

function createCopyTitle(title: string): string {
  const copyTitle = `${title} (copy)`;
  return copyTitle.length <= STORY_LIMITS.titleLength ? copyTitle : title;
}

/** Adds a local copy of `story` with its own media files. If a file cannot be copied, nothing is added. */
export async function duplicateStory({ services, stores }: Dependencies, story: Story): Promise<Story> {
  const copy = { ...copyStory(story, services), title: createCopyTitle(story.title) };
  try {
    await stores.media.copyFiles(story.id, copy);
  } catch (error) {
    await stores.media.removeStoryFiles(copy.id);
    throw error;
  }
  stores.stories.addStory(copy);
  return copy;
}
