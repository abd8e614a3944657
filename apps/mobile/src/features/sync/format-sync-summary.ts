import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { compact, countBy } from 'es-toolkit';
import { formatCount } from '../../components/format-text.ts';
import type { AppRuntime } from '../../start-app.ts';
import { getSyncState, isSyncedRecord } from '../../sync/sync-state.ts';
import type { MediaProgress } from '../../sync/sync-status.ts';

function formatProgress({ direction, completedCount, totalCount }: MediaProgress): string {
  const verb = direction === 'upload' ? 'Uploading' : 'Downloading';
  return `${verb} pictures and narration: ${completedCount} of ${totalCount}`;
}

function formatSyncTime(syncedAt: Date, now: Date): string {
  return format(syncedAt, isSameDay(syncedAt, now) ? "'today at' h:mm a" : "MMM d 'at' h:mm a");
}

function formatActivity({ services, stores, syncEngine }: AppRuntime, accountId: string): string {
  const { mediaProgress, error } = syncEngine.status;
  if (mediaProgress) {
    return formatProgress(mediaProgress);
  }
  const { isOnline } = stores.deviceStatus;
  const syncedAt = stores.sync.findLastSyncTime(accountId);
  return compact([
    !isOnline && "You're offline.",
    isOnline && error && "Couldn't sync. We'll try again soon.",
    syncedAt === undefined
      ? 'Not synced yet.'
      : `Last synced ${formatSyncTime(new Date(syncedAt), services.clock.now())}.`,
  ]).join(' ');
}

export interface SyncSummary {
  /** The progress of a transfer, or the time and outcome of the last run. */
  shortText: string;
  /** Adds the numbers of pending and conflicting stories. */
  longText: string;
}

/** Null if nothing on the device syncs. */
export function formatSyncSummary(app: AppRuntime): SyncSummary | null {
  const { stores } = app;
  const { accountId, isEnabled } = stores.sync;
  const records = stores.stories.listRecords().filter((record) => isSyncedRecord(stores, record));
  if (accountId === undefined || (records.length === 0 && !isEnabled)) {
    return null;
  }
  const { pending: pendingCount = 0, conflict: conflictCount = 0 } = countBy(records, (record) =>
    getSyncState(stores, record),
  );
  const shortText = formatActivity(app, accountId);
  const longText = compact([
    shortText,
    pendingCount > 0 && `${formatCount(pendingCount, 'story is', 'stories are')} waiting to sync.`,
    conflictCount > 0 && `${formatCount(conflictCount, 'story has', 'stories have')} two versions of a page.`,
  ]).join(' ');
  return { shortText, longText };
}
