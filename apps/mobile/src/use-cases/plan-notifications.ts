import { DAYS_PER_WEEK, listNextOccurrences, parseTime } from '@social-story/core/reminders/reminder-times.ts';
import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import { min } from 'date-fns/min';
import {
  MAX_SCHEDULED_NOTIFICATIONS,
  type NotificationTrigger,
  type ScheduledNotification,
} from '../platform/notifications.ts';
import type { Stores } from '../storage/load-stores.ts';

/** The lock screen shows this, so it names neither the story nor the reader. */
const NOTIFICATION_TEXT = { title: 'Story time', body: 'A story is ready whenever you are.' };

interface PlannedTrigger {
  reminder: Reminder;
  trigger: NotificationTrigger;
  nextDate: Date;
}

interface NotificationPlan {
  notifications: ScheduledNotification[];
  /** The reminders with at least one trigger beyond MAX_SCHEDULED_NOTIFICATIONS. */
  deferredReminderIds: Set<string>;
}

/** The enabled reminders of the stories that exist and are not archived. */
export function listActiveReminders({ reminders, stories }: Stores): Reminder[] {
  return reminders.listAllItems().filter(({ enabled, storyId }) => {
    const story = stories.findStory(storyId);
    return enabled && story !== undefined && story.status !== 'archived';
  });
}

function listTriggers(reminder: Reminder, now: Date): PlannedTrigger[] {
  const nextDates = listNextOccurrences(reminder, now);
  if (reminder.recurrence.kind === 'once') {
    return nextDates.map((nextDate) => ({ reminder, nextDate, trigger: { kind: 'date', date: nextDate } }));
  }
  const time = parseTime(reminder.time);
  if (nextDates.length === DAYS_PER_WEEK) {
    return [{ reminder, nextDate: min(nextDates), trigger: { kind: 'daily', ...time } }];
  }
  return nextDates.map((nextDate) => ({
    reminder,
    nextDate,
    trigger: { kind: 'weekly', weekday: nextDate.getDay(), ...time },
  }));
}

/** Keeps the triggers that are due first, as many as the system can schedule. */
export function planNotifications(reminders: Reminder[], now: Date): NotificationPlan {
  const triggers = reminders
    .flatMap((reminder) => listTriggers(reminder, now))
    .sort((left, right) => left.nextDate.getTime() - right.nextDate.getTime());
  return {
    notifications: triggers
      .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
      .map(({ reminder, trigger }) => ({ ...NOTIFICATION_TEXT, storyId: reminder.storyId, trigger })),
    deferredReminderIds: new Set(triggers.slice(MAX_SCHEDULED_NOTIFICATIONS).map(({ reminder }) => reminder.id)),
  };
}
