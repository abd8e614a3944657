import { createBlankPage, getPageIndex, insertPages, movePage } from '@social-story/core/story/edit-pages.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { deletePageKeepingCopies, editOrdinaryPages } from '@social-story/core/sync/conflicts.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { MenuButton } from '../../components/menu-button.tsx';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import type { Studio } from './create-studio.ts';

interface PageMenuProps {
  studio: Studio;
  pageId: string;
  pageNumber: number;
  isLastPage: boolean;
}

export function PageMenu({
  studio: { storyEditor, sentenceEditor },
  pageId,
  pageNumber,
  isLastPage,
}: PageMenuProps): ReactNode {
  const { services } = useAppContext();
  const showUndoToast = useUndoToast();

  function editPages(edit: (story: Story, pageIndex: number) => Story): void {
    sentenceEditor.setFocus(null);
    storyEditor.applyEdit((current) => editOrdinaryPages(current, (story) => edit(story, getPageIndex(story, pageId))));
  }

  function addPageBelow(): void {
    editPages((story, pageIndex) => insertPages(story, pageIndex + 1, [createBlankPage(services)]));
  }

  function movePageBy(offset: number): void {
    editPages((story, pageIndex) => movePage(story, pageId, pageIndex + offset));
  }

  function deleteThisPage(): void {
    sentenceEditor.setFocus(null);
    storyEditor.applyEdit((story) => deletePageKeepingCopies(story, pageId));
    showUndoToast(storyEditor.storyId, `Page ${pageNumber} deleted`);
  }

  return (
    <MenuButton
      label={`Options for page ${pageNumber}`}
      title={`Page ${pageNumber}`}
      items={[
        { title: 'Add a sentence', icon: Plus, onPress: () => sentenceEditor.appendSentence(pageId) },
        { title: 'Add a page below', icon: FilePlus, onPress: addPageBelow },
        pageNumber > 1 && { title: 'Move page up', icon: ArrowUp, onPress: () => movePageBy(-1) },
        !isLastPage && { title: 'Move page down', icon: ArrowDown, onPress: () => movePageBy(1) },
        { title: 'Delete page', icon: Trash, color: 'danger', onPress: deleteThisPage },
      ]}
    />
  );
}
