import { when } from 'mobx';
import { useAppContext } from '../app-context.ts';
import { useToast } from './use-toast.ts';

/** Offers to undo the edit that was just made. The offer ends with the story's next change. */
export function useUndoToast(): (storyId: string, message: string) => void {
  const { stories } = useAppContext().stores;
  const showToast = useToast();
  return (storyId, message) => {
    const editedStory = stories.findStory(storyId);
    const hideToast = showToast({ message, action: { label: 'Undo', onPress: () => stories.undoEdit(storyId) } });
    when(() => stories.findStory(storyId) !== editedStory, hideToast);
  };
}
