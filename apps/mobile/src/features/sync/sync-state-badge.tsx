import type { ReactNode } from 'react';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import type { SyncState } from '../../sync/sync-state.ts';
import { SYNC_STATE_LABELS } from './sync-state-labels.ts';

export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactNode {
  const { text, icon, color } = SYNC_STATE_LABELS[syncState];
  return (
    <Row gap="xs">
      <Icon source={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
