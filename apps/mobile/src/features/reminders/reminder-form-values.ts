import { listNextOccurrences, type ReminderSchedule } from '@social-story/core/reminders/reminder-times.ts';
import { format } from 'date-fns/format';

/** Holds the fields of both kinds, so that switching `kind` loses neither. */
export interface ReminderFormValues {
  kind: ReminderSchedule['recurrence']['kind'];
  weekdays: number[];
  date: string;
  time: string;
}

const DEFAULT_TIME = '18:00';

export function formatPickerDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function createFormValues(schedule: ReminderSchedule | undefined, now: Date): ReminderFormValues {
  return {
    kind: 'weekly',
    weekdays: [],
    date: formatPickerDate(now),
    time: schedule?.time ?? DEFAULT_TIME,
    ...schedule?.recurrence,
  };
}

export function createSchedule({ kind, weekdays, date, time }: ReminderFormValues): ReminderSchedule {
  return { time, recurrence: kind === 'weekly' ? { kind, weekdays } : { kind, date } };
}

/** The message for the user, or undefined if `values` can be saved. */
export function getFormError(values: ReminderFormValues, now: Date): string | undefined {
  if (listNextOccurrences(createSchedule(values), now).length > 0) {
    return undefined;
  }
  return values.kind === 'weekly' ? 'Choose at least one day.' : 'That time has passed. Choose a later date or time.';
}
