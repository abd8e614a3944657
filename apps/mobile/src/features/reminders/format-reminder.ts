import { DAYS_PER_WEEK, parseTime, type ReminderSchedule } from '@social-story/core/reminders/reminder-times.ts';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import type { Locale } from '../../platform/locale.ts';

/** In display order. `weekday` is numbered as by Date.getDay. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday', shortName: 'Mon' },
  { weekday: 2, name: 'Tuesday', shortName: 'Tue' },
  { weekday: 3, name: 'Wednesday', shortName: 'Wed' },
  { weekday: 4, name: 'Thursday', shortName: 'Thu' },
  { weekday: 5, name: 'Friday', shortName: 'Fri' },
  { weekday: 6, name: 'Saturday', shortName: 'Sat' },
  { weekday: 0, name: 'Sunday', shortName: 'Sun' },
];

/** On the 12-hour or the 24-hour clock, as is usual in `locale`. */
export function formatClockTime(date: Date, locale: Locale): string {
  const languageTag = compact([locale.getLanguage(), locale.getRegion()]).join('-');
  return date.toLocaleTimeString(languageTag, { hour: 'numeric', minute: '2-digit' });
}

function formatDays(recurrence: ReminderSchedule['recurrence']): string {
  if (recurrence.kind === 'once') {
    return format(parseISO(recurrence.date), 'EEE, MMM d,');
  }
  const selectedDays = WEEKDAYS.filter(({ weekday }) => recurrence.weekdays.includes(weekday));
  return selectedDays.length === DAYS_PER_WEEK
    ? 'Every day'
    : selectedDays.map(({ shortName }) => shortName).join(', ');
}

/** Such as "Mon, Thu 18:00". */
export function formatReminder({ recurrence, time }: ReminderSchedule, locale: Locale): string {
  const { hour, minute } = parseTime(time);
  // Any date without a daylight saving change will do.
  return `${formatDays(recurrence)} ${formatClockTime(new Date(2024, 0, 15, hour, minute), locale)}`;
}
