import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import { MAX_SCHEDULED_NOTIFICATIONS } from '../../platform/notifications.ts';
import { requestPermission } from '../../use-cases/permissions.ts';
import { listActiveReminders, planNotifications } from '../../use-cases/plan-notifications.ts';
import { scheduleReminders } from '../../use-cases/watch-reminders.ts';

/** Says why reminders will not be delivered, if any will not. */
export const ReminderStatusBanner = observer(function ReminderStatusBanner(): ReactNode {
  const app = useAppContext();
  const { services, stores } = app;
  const activeReminders = useObservedWhileFocused(listActiveReminders);
  const { notifications, deferredReminderIds } = planNotifications(activeReminders, services.clock.now());
  if (notifications.length === 0) {
    return null;
  }
  if (stores.permissions.notifications !== 'granted') {
    const action =
      stores.permissions.notifications === 'denied'
        ? { label: 'Open settings', onPress: () => void services.systemLinks.openSettings() }
        : { label: 'Allow', onPress: () => void requestPermission(app, 'notifications') };
    return (
      <Banner tone="warning" icon={BellOff} message="Allow notifications to get your reminders." action={action} />
    );
  }
  if (stores.permissions.isSchedulingRejected) {
    const action = { label: 'Retry', onPress: () => void scheduleReminders(app) };
    return <Banner tone="warning" message="Your reminders are saved, but couldn't be scheduled." action={action} />;
  }
  if (deferredReminderIds.size > 0) {
    return (
      <Banner
        tone="warning"
        message={`This device holds only the next ${MAX_SCHEDULED_NOTIFICATIONS} reminder times. Open the app every day to add later ones, or turn some off.`}
      />
    );
  }
  return null;
});
