import { limitAsync } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  assertNotificationCount,
  type Notifications,
  type NotificationTrigger,
  type ScheduledNotification,
} from '../notifications.ts';
import type { PermissionStatus } from '../permission.ts';
import { getPermissionStatus } from './get-permission-status.ts';

const CHANNEL_ID = 'reminders';
/** iOS truncates a date to whole seconds, and rejects it unless it is still in the future. */
const MIN_DELAY_MS = 2000;

/** Creates the Android channel if it is missing. The user can switch the channel off while the permission stays granted. */
async function ensureChannel(): Promise<{ isEnabled: boolean }> {
  if (Platform.OS !== 'android') {
    return { isEnabled: true };
  }
  const channel = await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Story reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    sound: null,
  });
  return { isEnabled: channel?.importance !== ExpoNotifications.AndroidImportance.NONE };
}

async function getPermission(): Promise<PermissionStatus> {
  const channel = await ensureChannel();
  return channel.isEnabled ? getPermissionStatus(await ExpoNotifications.getPermissionsAsync()) : 'denied';
}

function convertTrigger(trigger: NotificationTrigger): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { WEEKLY, DAILY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  switch (trigger.kind) {
    case 'weekly':
      // expo-notifications numbers Sunday 1.
      return { type: WEEKLY, weekday: trigger.weekday + 1, hour: trigger.hour, minute: trigger.minute };
    case 'daily':
      return { type: DAILY, hour: trigger.hour, minute: trigger.minute };
    case 'date':
      return { type: DATE, date: trigger.date };
  }
}

async function replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void> {
  assertNotificationCount(notifications.length);
  await ensureChannel();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  for (const { storyId, title, body, trigger } of notifications) {
    if (trigger.kind === 'date' && trigger.date.getTime() < Date.now() + MIN_DELAY_MS) {
      continue;
    }
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, sound: false, data: { storyId } },
      trigger: { ...convertTrigger(trigger), channelId: CHANNEL_ID },
    });
  }
}

export function createNativeNotifications(): Notifications {
  // A reminder that is due while the app is open must not interrupt a child who is reading.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      // Android shows no prompt to an app without a channel.
      await ensureChannel();
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true } });
      return (await getPermission()) === 'granted' ? 'granted' : 'denied';
    },

    replaceScheduled: limitAsync(replaceScheduled, 1),

    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        const storyId = response?.notification.request.content.data?.storyId;
        if (typeof storyId === 'string') {
          ExpoNotifications.clearLastNotificationResponse();
          listener(storyId);
        }
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
