import { compareStructural, reaction } from 'mobx';
import type { Dependencies } from './dependencies.ts';
import { listActiveReminders, planNotifications } from './plan-notifications.ts';

/** Runs without permission too, so that a grant in the system settings can take effect before the app next opens. */
export async function scheduleReminders({ services, stores }: Dependencies): Promise<void> {
  const { notifications } = planNotifications(listActiveReminders(stores), services.clock.now());
  try {
    await services.notifications.replaceScheduled(notifications);
    stores.permissions.setSchedulingRejected(false);
  } catch {
    stores.permissions.setSchedulingRejected(true);
  }
}

/** Keeps the system's scheduled notifications equal to the stored reminders. Returns the function that stops it. */
export function watchReminders(dependencies: Dependencies): () => void {
  const { stores } = dependencies;
  const stopWatchingChanges = reaction(
    () => ({ reminders: listActiveReminders(stores), permission: stores.permissions.notifications }),
    () => scheduleReminders(dependencies),
    { equals: compareStructural },
  );
  // Which triggers are due first changes with time.
  const stopWatchingForeground = reaction(
    () => stores.deviceStatus.isForeground,
    (isForeground) => {
      if (isForeground) {
        void scheduleReminders(dependencies);
      }
    },
    { fireImmediately: true },
  );
  return () => {
    stopWatchingChanges();
    stopWatchingForeground();
  };
}
