import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { ConfirmationContent } from '../../components/confirmation-content.tsx';
import { ListItem } from '../../components/list-item.tsx';
import type { MenuItem } from '../../components/menu-sheet.tsx';

type ConfirmedItemProps = Required<Pick<MenuItem, 'title' | 'icon' | 'confirmation'>> & {
  isDisabled?: boolean;
  onConfirm: () => void;
};

/** A row that asks before an action that cannot be undone. */
export function ConfirmedItem({ confirmation, onConfirm, ...itemProps }: ConfirmedItemProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmAction(): void {
    setIsSheetOpen(false);
    onConfirm();
  }

  return (
    <>
      <ListItem {...itemProps} color="danger" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title={confirmation.title} onClose={() => setIsSheetOpen(false)}>
          <ConfirmationContent {...confirmation} onConfirm={confirmAction} onCancel={() => setIsSheetOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
