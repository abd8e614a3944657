import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { ConfirmationContent } from '../../components/confirmation-content.tsx';

/** Asks before the route closes while `hasEdits` is true. */
export function DiscardEditsGuard({ hasEdits }: { hasEdits: boolean }): ReactNode {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  usePreventRemove(hasEdits && !isDiscarded, setBlockedNavigation);

  function discardEdits(): void {
    setIsDiscarded(true);
    blockedNavigation?.repeat();
  }

  function keepEditing(): void {
    setBlockedNavigation(null);
  }

  if (!blockedNavigation || isDiscarded) {
    return null;
  }
  return (
    <BottomSheet title="Discard your edits?" onClose={keepEditing}>
      <ConfirmationContent
        message="They aren't published, and they aren't saved in your story."
        confirmLabel="Discard"
        onConfirm={discardEdits}
        onCancel={keepEditing}
      />
    </BottomSheet>
  );
}
