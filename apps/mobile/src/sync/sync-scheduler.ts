import { compareStructural, reaction } from 'mobx';
import type { Stores } from '../storage/load-stores.ts';
import type { SyncEngine } from './sync-engine.ts';
import { hasUnsentChanges } from './sync-state.ts';

const EDIT_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. The jitter keeps devices from returning together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns the function that stops it. */
export function startSyncScheduler(stores: Stores, engine: SyncEngine): () => void {
  const { deviceStatus, session, stories, sync } = stores;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runSync(): Promise<void> {
    clearTimeout(pollTimer);
    if (!session.account || !deviceStatus.isOnline) {
      return;
    }
    await engine.runSync();
    failureCount = engine.status.error ? failureCount + 1 : 0;
    clearTimeout(pollTimer);
    if (deviceStatus.isForeground && !isStopped) {
      pollTimer = setTimeout(() => void runSync(), failureCount > 0 ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS);
    }
  }

  function sendChanges(): void {
    if (hasUnsentChanges(stores)) {
      void runSync();
    }
  }

  function handleEdit(): void {
    clearTimeout(editTimer);
    editTimer = setTimeout(sendChanges, EDIT_DELAY_MS);
  }

  function handleConditionChange(): void {
    if (deviceStatus.isForeground) {
      void runSync();
    } else {
      clearTimeout(pollTimer);
      sendChanges();
    }
  }

  const disposers = [
    reaction(() => [stories.editCount, sync.listTombstones().length, sync.typedSentence], handleEdit, {
      equals: compareStructural,
    }),
    reaction(
      () => [deviceStatus.isForeground, deviceStatus.isOnline, session.token, sync.isEnabled],
      handleConditionChange,
      { equals: compareStructural, fireImmediately: true },
    ),
  ];

  return () => {
    isStopped = true;
    disposers.forEach((dispose) => dispose());
    clearTimeout(pollTimer);
    clearTimeout(editTimer);
  };
}
