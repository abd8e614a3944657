import { focusManager, onlineManager } from '@tanstack/react-query';
import { autorun } from 'mobx';
import type { Services } from './platform/services.ts';
import { SyncEngine } from './sync/sync-engine.ts';
import { startSyncScheduler } from './sync/sync-scheduler.ts';
import { watchAccount } from './use-cases/account.ts';
import { loadDependencies, type Dependencies } from './use-cases/dependencies.ts';
import { watchPermissions } from './use-cases/permissions.ts';
import { removeUnreferencedMedia } from './use-cases/remove-unreferenced-media.ts';
import { watchPurchases } from './use-cases/watch-purchases.ts';
import { watchReminders } from './use-cases/watch-reminders.ts';

export interface AppRuntime extends Dependencies {
  syncEngine: SyncEngine;
  /** Ends all background work and writes what is pending. */
  stop: () => Promise<void>;
}

/** Loads the stores and starts everything that runs without a screen. */
export async function startApp(services: Services): Promise<AppRuntime> {
  const dependencies = await loadDependencies(services);
  const { deviceStatus, storage } = dependencies.stores;
  await removeUnreferencedMedia(dependencies);
  const syncEngine = new SyncEngine(dependencies);

  const disposers = [
    deviceStatus.subscribe(services),
    autorun(() => onlineManager.setOnline(deviceStatus.isOnline)),
    autorun(() => focusManager.setFocused(deviceStatus.isForeground)),
    autorun(() => {
      // The system kills a background app without notice.
      if (!deviceStatus.isForeground) {
        void storage.flush();
      }
    }),
    watchAccount(dependencies),
    watchPermissions(dependencies),
    watchPurchases(dependencies),
    watchReminders(dependencies),
    startSyncScheduler(dependencies.stores, syncEngine),
  ];

  async function stop(): Promise<void> {
    for (const dispose of disposers) {
      dispose();
    }
    await syncEngine.stop();
    dependencies.queryClient.clear();
    await storage.close();
  }

  return { ...dependencies, syncEngine, stop };
}
