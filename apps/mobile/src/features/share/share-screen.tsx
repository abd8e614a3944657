import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useRouteStory } from '../../components/use-route-story.ts';
import { ShareOptions } from './share-options.tsx';

export const ShareScreen = observer(function ShareScreen(): ReactNode {
  const story = useRouteStory();
  return story ? <ShareOptions story={story} /> : <StoryNotFound />;
});
