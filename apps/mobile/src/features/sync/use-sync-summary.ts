import { useCallback } from 'react';
import { useAppContext } from '../../app-context.ts';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import { formatSyncSummary, type SyncSummary } from './format-sync-summary.ts';

export function useSyncSummary(): SyncSummary | null {
  const app = useAppContext();
  return useObservedWhileFocused(useCallback(() => formatSyncSummary(app), [app]));
}
