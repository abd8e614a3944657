import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useEditablePage } from '../../components/use-editable-page.ts';
import { PageNarration } from './page-narration.tsx';

export const NarrationScreen = observer(function NarrationScreen(): ReactNode {
  const editablePage = useEditablePage();
  if (!editablePage) {
    return <StoryNotFound />;
  }
  const { story, page } = editablePage;
  return <PageNarration key={page.id} story={story} page={page} />;
});
