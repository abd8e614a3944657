import { listNextOccurrences } from '@social-story/core/reminders/reminder-times.ts';
import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Column } from '../../components/column.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Switch } from '../../components/switch.tsx';
import { listActiveReminders, planNotifications } from '../../use-cases/plan-notifications.ts';
import { saveReminder } from '../../use-cases/save-reminder.ts';
import { formatReminder } from './format-reminder.ts';
import { ReminderStatusBanner } from './reminder-status-banner.tsx';

export const RemindersSection = observer(function RemindersSection({ story }: { story: Story }): ReactNode {
  const app = useAppContext();
  const { services, stores } = app;
  const router = useRouter();
  const now = services.clock.now();
  const reminders = stores.reminders.listItems(story.id);
  const { deferredReminderIds } = planNotifications(listActiveReminders(stores), now);

  /** Null if `reminder` is fully scheduled. */
  function getUnscheduledReason(reminder: Reminder): string | null {
    if (listNextOccurrences(reminder, now).length === 0) {
      return 'This time has passed';
    }
    if (!reminder.enabled) {
      return 'Off';
    }
    if (story.status === 'archived') {
      return 'Paused while the story is archived';
    }
    if (stores.permissions.notifications !== 'granted') {
      return 'Off in system settings';
    }
    return deferredReminderIds.has(reminder.id) ? 'Waiting: too many reminders' : null;
  }

  function renderReminder(reminder: Reminder): ReactNode {
    const title = formatReminder(reminder, services.locale);
    const unscheduledReason = getUnscheduledReason(reminder);
    return (
      <ListItem
        key={reminder.id}
        title={title}
        subtitle={unscheduledReason ?? (reminder.recurrence.kind === 'once' ? 'Once' : 'Every week')}
        icon={unscheduledReason === null ? Bell : BellOff}
        onPress={() => router.navigate(`/story/${story.id}/reminder?reminderId=${reminder.id}`)}
        trailing={
          <Switch
            label={`Reminder ${title}`}
            value={reminder.enabled}
            onChange={(enabled) => void saveReminder(app, { ...reminder, enabled })}
          />
        }
      />
    );
  }

  return (
    <Column gap="sm">
      <ListSection title="Reminders">
        {reminders.map(renderReminder)}
        {reminders.length === 0 && <ListItem title="No reminders yet" color="textSecondary" />}
      </ListSection>
      {reminders.length > 0 && <ReminderStatusBanner />}
    </Column>
  );
});
