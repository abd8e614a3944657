import {
  assertNotificationCount,
  type Notifications,
  type ScheduledNotification,
} from '@social-story/mobile/platform/notifications.ts';
import { FakePermissionRequester } from './fake-permission-requester.ts';

export class FakeNotifications extends FakePermissionRequester implements Notifications {
  scheduled: readonly ScheduledNotification[] = [];
  #launchStoryId: string | null = null;
  readonly #listeners = new Set<(storyId: string) => void>();

  async replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void> {
    assertNotificationCount(notifications.length);
    this.scheduled = notifications;
  }

  subscribeToTaps(listener: (storyId: string) => void): () => void {
    this.#listeners.add(listener);
    const storyId = this.#launchStoryId;
    this.#launchStoryId = null;
    if (storyId) {
      listener(storyId);
    }
    return () => void this.#listeners.delete(listener);
  }

  /** Called before the app is mounted, it simulates a cold start. */
  tap(storyId: string): void {
    if (this.#listeners.size === 0) {
      this.#launchStoryId = storyId;
    }
    this.#listeners.forEach((listener) => listener(storyId));
  }
}
