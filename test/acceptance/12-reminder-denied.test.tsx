import { screen } from '@testing-library/react-native';
import { renderStoryScreen, type RenderedStoryScreen } from '../app/reader-actions.ts';
import { launchApp } from '../app/render-app.tsx';
import { fillField, pressButton, pressControl } from '../app/user-actions.ts';

async function addReminderAndDenyNotifications(): Promise<RenderedStoryScreen> {
  const app = await renderStoryScreen('history');
  app.services.locale.region = 'GB';
  app.services.notifications.promptResponse = 'denied';
  await pressButton('Add a reminder');
  await pressControl('checkbox', 'Monday');
  await fillField('Time', '18:00');
  await pressButton('Save reminder');
  await screen.findByRole('button', { name: 'Add a reminder' });
  return app;
}

test('with notifications denied, the reminder is marked off in system settings', async () => {
  await addReminderAndDenyNotifications();

  expect(screen.getByRole('button', { name: 'Mon 18:00, Off in system settings' })).toBeOnTheScreen();
});

test('with notifications denied, the reminder is saved across a restart', async () => {
  const { services, story } = await addReminderAndDenyNotifications();

  const { stores } = await launchApp(services);

  expect(stores.reminders.listItems(story.id)).toMatchObject([
    { recurrence: { kind: 'weekly', weekdays: [1] }, time: '18:00', enabled: true },
  ]);
});
