import type { Dependencies } from './dependencies.ts';
import { removeStoryData } from './remove-story-data.ts';

export async function deleteStory(dependencies: Dependencies, storyId: string): Promise<void> {
  await removeStoryData(dependencies, storyId);
}
