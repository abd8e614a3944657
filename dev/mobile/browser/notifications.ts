import { assertNotificationCount, type Notifications } from '@social-story/mobile/platform/notifications.ts';

/** The permission is the browser's own. Nothing is delivered, because a page cannot schedule a notification. */
export function createBrowserNotifications(): Notifications {
  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'notifications' });
      return state === 'prompt' ? 'undetermined' : state;
    },
    requestPermission: async () => ((await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied'),
    replaceScheduled: async (notifications) => assertNotificationCount(notifications.length),
    subscribeToTaps: () => () => undefined,
  };
}
