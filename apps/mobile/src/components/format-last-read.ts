import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export function formatLastRead(lastReadAt: string | undefined, now: Date): string {
  if (lastReadAt === undefined) {
    return 'Not read yet';
  }
  const readDate = new Date(lastReadAt);
  const dayCount = differenceInCalendarDays(now, readDate);
  if (dayCount <= 0) {
    return 'Read today';
  }
  if (dayCount === 1) {
    return 'Read yesterday';
  }
  if (dayCount < 7) {
    return `Read on ${format(readDate, 'EEEE')}`;
  }
  return `Read on ${format(readDate, readDate.getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy')}`;
}
