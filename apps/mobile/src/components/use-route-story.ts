import type { Story } from '@social-story/core/story/story-schema.ts';
import { useLocalSearchParams } from 'expo-router';
import { useAppContext } from '../app-context.ts';

/** The story that the route's `storyId` names. Call it from an `observer` component. */
export function useRouteStory(): Story | undefined {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  return useAppContext().stores.stories.findStory(storyId);
}
