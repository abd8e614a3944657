import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useAppContext } from '../../app-context.ts';
import type { MenuItem } from '../../components/menu-sheet.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import { deleteStory } from '../../use-cases/delete-story.ts';
import { duplicateStory } from '../../use-cases/duplicate-story.ts';
import { getLeaveConfirmation } from '../editions/leave-confirmation.ts';
import type { LibraryEntry } from './library-entries.ts';

const LOCAL_DELETION_MESSAGE = 'Its pictures, narration and history are deleted too. This cannot be undone.';
const SYNCED_DELETION_MESSAGE = `It is deleted on all your devices, and for everyone you shared it with. ${LOCAL_DELETION_MESSAGE}`;

export function useStoryMenuItems({ story, section }: LibraryEntry): (MenuItem | false)[] {
  const app = useAppContext();
  const router = useRouter();
  const showError = useErrorToast();
  const showUndoToast = useUndoToast();
  const isOwned = section === 'mine' || section === 'archived';
  const isSynced = story.ownerId === app.stores.sync.accountId;

  function setStatus(status: Story['status'], message: string): void {
    app.stores.stories.editStory(story.id, (current) => ({ ...current, status }));
    showUndoToast(story.id, message);
  }

  return [
    { title: 'Read', icon: BookOpen, onPress: () => router.navigate(`/story/${story.id}/read`) },
    isOwned && { title: 'Duplicate', icon: Copy, onPress: () => void duplicateStory(app, story).catch(showError) },
    isOwned && {
      title: 'Copy for another child',
      icon: UserPlus,
      onPress: () => router.navigate(`/story/${story.id}/copy`),
    },
    section === 'mine' && { title: 'Archive', icon: Archive, onPress: () => setStatus('archived', 'Story archived') },
    section === 'archived' && {
      title: 'Move back to Library',
      icon: ArchiveRestore,
      onPress: () => setStatus('draft', 'Moved back to your Library'),
    },
    isOwned && {
      title: 'Delete',
      icon: Trash,
      color: 'danger',
      confirmation: {
        title: `Delete “${story.title}”?`,
        message: isSynced ? SYNCED_DELETION_MESSAGE : LOCAL_DELETION_MESSAGE,
        confirmLabel: 'Delete story',
      },
      onPress: () => void deleteStory(app, story.id).catch(showError),
    },
    section === 'shared' && {
      title: 'Leave',
      icon: LogOut,
      color: 'danger',
      confirmation: getLeaveConfirmation(story),
      onPress: () => void deleteStory(app, story.id).catch(showError),
    },
  ];
}
