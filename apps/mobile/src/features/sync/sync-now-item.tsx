import type { ReactNode } from 'react';
import { ListItem } from '../../components/list-item.tsx';
import { useManualSync } from './use-manual-sync.ts';
import { useSyncSummary } from './use-sync-summary.ts';

export function SyncNowItem(): ReactNode {
  const summary = useSyncSummary();
  const { isSyncing, startSync } = useManualSync();
  if (summary === null) {
    return null;
  }
  return (
    <ListItem
      title={isSyncing ? 'Syncing…' : 'Sync now'}
      subtitle={summary.longText}
      color="accent"
      onPress={startSync}
    />
  );
}
