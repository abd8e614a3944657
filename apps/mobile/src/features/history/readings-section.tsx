import type { Reading } from '@social-story/core/story/reading-schema.ts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { orderBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatCount } from '../../components/format-text.ts';
import { IconButton } from '../../components/icon-button.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { useToast } from '../../components/use-toast.ts';
import { formatClockTime } from '../reminders/format-reminder.ts';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 50;

function formatDay(date: Date, now: Date): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
  }
}

function formatSummary({ pagesViewed, activitiesDone }: Reading): string {
  const pagesText = formatCount(pagesViewed, 'page');
  return activitiesDone === 0 ? pagesText : `${pagesText} · ${formatCount(activitiesDone, 'activity', 'activities')}`;
}

/** Newest first. */
export function ReadingsSection({ readings }: { readings: Reading[] }): ReactNode {
  const { services, stores } = useAppContext();
  const showToast = useToast();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function deleteReading(reading: Reading): void {
    stores.readings.removeItem(reading);
    showToast({
      message: 'Reading deleted',
      action: { label: 'Undo', onPress: () => stores.readings.saveItem(reading) },
    });
  }

  function renderReading(reading: Reading): ReactNode {
    const date = new Date(reading.finishedAt);
    const title = `${formatDay(date, services.clock.now())}, ${formatClockTime(date, services.locale)}`;
    return (
      <ListItem
        key={reading.id}
        title={title}
        subtitle={formatSummary(reading)}
        trailing={<IconButton label={`Delete reading: ${title}`} icon={Trash} onPress={() => deleteReading(reading)} />}
      />
    );
  }

  return (
    <ListSection title="Readings">
      {orderBy(readings, ['finishedAt'], ['desc']).slice(0, rowCount).map(renderReading)}
      {readings.length === 0 && (
        <ListItem title="No readings yet" subtitle="Finish the story to see it here" color="textSecondary" />
      )}
      {readings.length > rowCount && (
        <ListItem
          title="Show earlier readings"
          value={String(readings.length - rowCount)}
          color="accent"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </ListSection>
  );
}
