import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useEditablePage } from '../../components/use-editable-page.ts';
import { PictureEditor } from './picture-editor.tsx';

export const PictureScreen = observer(function PictureScreen(): ReactNode {
  const storyPage = useEditablePage();
  return storyPage ? <PictureEditor key={storyPage.page.id} {...storyPage} /> : <StoryNotFound />;
});
