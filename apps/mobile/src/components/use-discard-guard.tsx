import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from './bottom-sheet.tsx';
import { ConfirmationContent } from './confirmation-content.tsx';

interface DiscardGuardOptions {
  hasChanges: boolean;
  title: string;
  message: string;
  /** Set on the later steps of a screen. Going back then calls it and keeps the screen open. */
  onPreviousStep?: () => void;
}

interface DiscardGuard {
  /** Call it before closing a screen whose changes are saved. */
  disableGuard: () => void;
  discardSheet: ReactNode;
}

/** Asks before the screen closes while `hasChanges` is true. */
export function useDiscardGuard({ hasChanges, title, message, onPreviousStep }: DiscardGuardOptions): DiscardGuard {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDisabled, setIsDisabled] = useState(false);
  const disablePrevention = usePreventRemove(
    !isDisabled && (hasChanges || onPreviousStep !== undefined),
    onPreviousStep ?? setBlockedNavigation,
  );

  function disableGuard(): void {
    setIsDisabled(true);
    disablePrevention();
  }

  function closeSheet(): void {
    setBlockedNavigation(null);
  }

  function discardChanges(): void {
    setIsDisabled(true);
    closeSheet();
    blockedNavigation?.repeat();
  }

  const discardSheet = blockedNavigation && (
    <BottomSheet title={title} onClose={closeSheet}>
      <ConfirmationContent message={message} confirmLabel="Discard" onConfirm={discardChanges} onCancel={closeSheet} />
    </BottomSheet>
  );
  return { disableGuard, discardSheet };
}
