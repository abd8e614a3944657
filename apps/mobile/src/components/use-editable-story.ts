import type { Story } from '@social-story/core/story/story-schema.ts';
import { useAppContext } from '../app-context.ts';
import { useRouteStory } from './use-route-story.ts';

/** The route's story, unless it is a starter or shared for viewing only. Call it from an `observer` component. */
export function useEditableStory(): Story | undefined {
  const { stories } = useAppContext().stores;
  const story = useRouteStory();
  const isEditable = story && stories.findRecord(story.id) && stories.getRole(story.id) !== 'viewer';
  return isEditable ? story : undefined;
}
