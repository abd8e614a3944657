import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useRouteStory } from '../../components/use-route-story.ts';
import { canPublishStory } from '../../use-cases/templates.ts';
import { PublicationStep } from './publication-step.tsx';
import { ReaderNameStep } from './reader-name-step.tsx';

export const PublishScreen = observer(function PublishScreen(): ReactNode {
  const { stores } = useAppContext();
  const story = useRouteStory();
  // Null until the author has said whether the text names the child.
  const [readerName, setReaderName] = useState(story?.answers.readerName.trim() || null);
  if (!story || !canPublishStory(stores, story.id)) {
    return <StoryNotFound />;
  }
  if (readerName === null) {
    return <ReaderNameStep story={story} onAnswer={setReaderName} />;
  }
  return <PublicationStep story={story} readerName={readerName} />;
});
