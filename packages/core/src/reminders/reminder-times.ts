import type { Reminder } from '../story/reminder-schema.ts';

export const DAYS_PER_WEEK = 7;

export type ReminderSchedule = Pick<Reminder, 'recurrence' | 'time'>;

/** `time` is HH:mm. */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

function getNextWeekdayOccurrence(weekday: number, time: string, now: Date): Date {
  const { hour, minute } = parseTime(time);
  const createDate = (dayOffset: number): Date =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute);
  const dayOffset = weekday - now.getDay();
  return createDate(dayOffset) > now ? createDate(dayOffset) : createDate(dayOffset + DAYS_PER_WEEK);
}

/** In local time: the next occurrence of each weekday, or the single date unless it has passed. */
export function listNextOccurrences({ recurrence, time }: ReminderSchedule, now: Date): Date[] {
  if (recurrence.kind === 'weekly') {
    return [...new Set(recurrence.weekdays)].map((weekday) => getNextWeekdayOccurrence(weekday, time, now));
  }
  const date = new Date(`${recurrence.date}T${time}:00`);
  return date > now ? [date] : [];
}
