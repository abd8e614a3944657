import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/icon-button.tsx';
import { Row } from '../../components/row.tsx';
import type { StoryEditor } from './story-editor.ts';

interface StudioHeaderActionsProps {
  storyEditor: StoryEditor;
  onOpenMenu: () => void;
}

export const StudioHeaderActions = observer(function StudioHeaderActions({
  storyEditor,
  onOpenMenu,
}: StudioHeaderActionsProps): ReactNode {
  const { canUndo, canRedo } = storyEditor.undoHistory;
  const canEdit = !storyEditor.isReadOnly;
  return (
    <Row style={{ gap: 0 }}>
      {canEdit && (
        <IconButton label="Undo last change" icon={Undo} isDisabled={!canUndo} onPress={() => storyEditor.undoEdit()} />
      )}
      {/* Shown before it is enabled. If an undo added it, a second tap on Undo would land on Redo. */}
      {canEdit && (canUndo || canRedo) && (
        <IconButton label="Redo" icon={Redo} isDisabled={!canRedo} onPress={() => storyEditor.redoEdit()} />
      )}
      <IconButton label="Story options" icon={Ellipsis} onPress={onOpenMenu} />
    </Row>
  );
});
