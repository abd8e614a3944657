import type { PermissionRequester } from './permission.ts';

/** iOS silently drops requests beyond this count. Seven weekdays fit in one `daily` trigger. */
export const MAX_SCHEDULED_NOTIFICATIONS = 64;

/** In the device's time zone. `weekday` is numbered as by Date.getDay: 0 is Sunday. */
export type NotificationTrigger =
  | { kind: 'weekly'; weekday: number; hour: number; minute: number }
  | { kind: 'daily'; hour: number; minute: number }
  | { kind: 'date'; date: Date };

export interface ScheduledNotification {
  /** Reported on a tap, and not displayed. */
  storyId: string;
  /** `title` and `body` appear on the lock screen. */
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

/** Silent local notifications. */
export interface Notifications extends PermissionRequester {
  /**
   * Replaces everything that is scheduled, skipping dates that have passed. Calls take effect in order.
   * Rejects, and changes nothing, if given more than MAX_SCHEDULED_NOTIFICATIONS.
   */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Also reports, once and synchronously, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (storyId: string) => void): () => void;
}

export function assertNotificationCount(count: number): void {
  if (count > MAX_SCHEDULED_NOTIFICATIONS) {
    throw new RangeError(`notification count ${count} exceeds the limit of ${MAX_SCHEDULED_NOTIFICATIONS}`);
  }
}
