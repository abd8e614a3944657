import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useRouteStory } from '../../components/use-route-story.ts';
import { findReportedDraft, findReportedPicture } from '../../use-cases/report-generation.ts';
import { GenerationReportForm } from './generation-report-form.tsx';

/** Reports the generated picture of the route's `pageId`, or the story's AI draft if the route has none. */
export const GenerationReportScreen = observer(function GenerationReportScreen(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId?: string }>();
  const story = useRouteStory();
  const content = story && (pageId === undefined ? findReportedDraft(story) : findReportedPicture(story, pageId));
  return content ? <GenerationReportForm content={content} /> : <StoryNotFound />;
});
