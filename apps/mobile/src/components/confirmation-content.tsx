import type { ReactNode } from 'react';
import { Button } from './button.tsx';
import { Text } from './text.tsx';

interface ConfirmationContentProps {
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The body of a `BottomSheet` that asks before an action that cannot be undone. */
export function ConfirmationContent({
  message,
  confirmLabel,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmationContentProps): ReactNode {
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button label="Cancel" variant="tonal" onPress={onCancel} />
    </>
  );
}
