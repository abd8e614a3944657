import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './button.tsx';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useColors } from './use-colors.ts';

interface ProgressNoticeProps {
  message: string;
  onCancel: () => void;
  isCancelling?: boolean;
}

/** A spinner with Cancel, shown in place of the button that started the work. */
export function ProgressNotice({ message, onCancel, isCancelling }: ProgressNoticeProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="md">
      <Row gap="md" style={{ justifyContent: 'center' }}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="bodyStrong" aria-live="polite">
          {message}
        </Text>
      </Row>
      <Button label="Cancel" variant="tonal" isLoading={isCancelling} onPress={onCancel} />
    </Column>
  );
}
