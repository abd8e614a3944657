import { useRouter } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookImage from 'lucide-react-native/icons/book-image';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { MenuSheet, type MenuItem } from '../../components/menu-sheet.tsx';
import type { Studio } from './create-studio.ts';
import { useOpenEditingScreen } from './use-open-editing-screen.ts';

/** Render it in the screen's body: on Android, a header update dismisses a sheet that the header holds. */
export const StoryMenuSheet = observer(function StoryMenuSheet({
  studio,
  onClose,
}: {
  studio: Studio;
  onClose: () => void;
}): ReactNode {
  const router = useRouter();
  const openEditingScreen = useOpenEditingScreen(studio);
  const { storyId, isReadOnly, isAiWritten } = studio.storyEditor;
  const editingItems: MenuItem[] = [
    { title: 'Title and details', icon: Pencil, onPress: () => openEditingScreen('details') },
    { title: 'Reorder pages', icon: ArrowUpDown, onPress: () => openEditingScreen('reorder') },
    { title: 'Cover', icon: BookImage, onPress: () => openEditingScreen('cover') },
    { title: 'Scene plan', icon: Palette, onPress: () => openEditingScreen('scene-plan') },
  ];
  return (
    <MenuSheet
      title="Story"
      onClose={onClose}
      items={[
        ...(isReadOnly ? [] : editingItems),
        { title: 'History and reminders', icon: History, onPress: () => router.navigate(`/story/${storyId}/history`) },
        isAiWritten && {
          title: 'Report this AI draft',
          icon: Flag,
          onPress: () => router.navigate(`/story/${storyId}/report`),
        },
      ]}
    />
  );
});
