import { useRouter } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookImage from 'lucide-react-native/icons/book-image';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/icon-button.tsx';
import { MenuButton } from '../../components/menu-button.tsx';
import { Row } from '../../components/row.tsx';
import type { Studio } from './create-studio.ts';
import { useOpenEditingScreen } from './use-open-editing-screen.ts';

export const StudioHeaderActions = observer(function StudioHeaderActions({ studio }: { studio: Studio }): ReactNode {
  const router = useRouter();
  const openEditingScreen = useOpenEditingScreen(studio);
  const { storyEditor } = studio;
  const { canUndo, canRedo } = storyEditor.undoHistory;
  const canEdit = !storyEditor.isReadOnly;
  return (
    <Row style={{ gap: 0 }}>
      {canEdit && (
        <IconButton label="Undo last change" icon={Undo} isDisabled={!canUndo} onPress={() => storyEditor.undoEdit()} />
      )}
      {canEdit && canRedo && <IconButton label="Redo" icon={Redo} onPress={() => storyEditor.redoEdit()} />}
      <MenuButton
        label="Story options"
        title="Story"
        items={[
          canEdit && { title: 'Title and details', icon: Pencil, onPress: () => openEditingScreen('details') },
          canEdit && { title: 'Reorder pages', icon: ArrowUpDown, onPress: () => openEditingScreen('reorder') },
          canEdit && { title: 'Cover', icon: BookImage, onPress: () => openEditingScreen('cover') },
          canEdit && { title: 'Scene plan', icon: Palette, onPress: () => openEditingScreen('scene-plan') },
          {
            title: 'History and reminders',
            icon: History,
            onPress: () => router.push(`/story/${storyEditor.storyId}/history`),
          },
          storyEditor.isAiWritten && {
            title: 'Report this AI draft',
            icon: Flag,
            onPress: () => router.push(`/story/${storyEditor.storyId}/report`),
          },
        ]}
      />
    </Row>
  );
});
