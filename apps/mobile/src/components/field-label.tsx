import type { ReactNode } from 'react';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

export function FieldLabel({ label, note }: { label: string; note?: string }): ReactNode {
  return (
    <Row isSpaceBetween isWrapping style={{ rowGap: 0 }}>
      <Text variant="bodyStrong">{label}</Text>
      {note !== undefined && (
        <Text variant="callout" color="textSecondary">
          {note}
        </Text>
      )}
    </Row>
  );
}
