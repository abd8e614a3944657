import { randomUUID } from 'node:crypto';
import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import { createTestReminder } from '@social-story/test/app/create-reading-device.ts';
import type { NotificationTrigger } from '../platform/notifications.ts';
import { planNotifications } from './plan-notifications.ts';

const WEDNESDAY_NOON = new Date(2027, 0, 6, 12);
const storyId = randomUUID();

test.each<[Reminder['recurrence'], NotificationTrigger[]]>([
  [
    { kind: 'weekly', weekdays: [1, 0] },
    [
      { kind: 'weekly', weekday: 0, hour: 18, minute: 0 },
      { kind: 'weekly', weekday: 1, hour: 18, minute: 0 },
    ],
  ],
  [{ kind: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, [{ kind: 'daily', hour: 18, minute: 0 }]],
  [{ kind: 'once', date: '2027-02-01' }, [{ kind: 'date', date: new Date(2027, 1, 1, 18) }]],
  [{ kind: 'once', date: '2027-01-05' }, []],
])('converts the recurrence %j to triggers', (recurrence, expected) => {
  const { notifications } = planNotifications([createTestReminder(storyId, { recurrence })], WEDNESDAY_NOON);

  expect(notifications.map(({ trigger }) => trigger)).toEqual(expected);
});

describe('with 65 triggers', () => {
  const latestReminder = createTestReminder(storyId, { time: '19:00' });
  const reminders = [latestReminder, ...Array.from({ length: 64 }, () => createTestReminder(storyId))];

  test('schedules 64', () => {
    expect(planNotifications(reminders, WEDNESDAY_NOON).notifications).toHaveLength(64);
  });

  test('defers the reminder that is due last', () => {
    expect([...planNotifications(reminders, WEDNESDAY_NOON).deferredReminderIds]).toEqual([latestReminder.id]);
  });
});
