import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import { createTestReminder } from '@social-story/test/app/create-reading-device.ts';
import { renderStoryScreen, type RenderedStoryScreen } from '@social-story/test/app/reader-actions.ts';
import { fillField, pressButton, pressControl, setSwitch } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen } from '@testing-library/react-native';
import type { PermissionStatus } from '../../platform/permission.ts';

const story = createTestStory();
const mondayReminder = createTestReminder(story.id);

function renderReminders(
  reminders: Reminder[],
  permission: PermissionStatus = 'granted',
): Promise<RenderedStoryScreen> {
  const services = createFakeServices();
  services.clock.setNow(new Date(2027, 0, 6, 12));
  services.locale.region = 'GB';
  services.notifications.permission = permission;
  return renderStoryScreen('history', { services, story, reminders });
}

describe('editing', () => {
  test('schedules a reminder once on a date', async () => {
    const { services } = await renderReminders([], 'undetermined');
    await pressButton('Add a reminder');

    await pressControl('radio', 'Once');
    await fillField('Date', '2027-02-01');
    await fillField('Time', '15:30');
    await pressButton('Save reminder');

    await screen.findByRole('button', { name: 'Mon, Feb 1, 15:30, Once' });
    expect(services.notifications.scheduled).toMatchObject([{ trigger: { date: new Date(2027, 1, 1, 15, 30) } }]);
  });

  test.each([
    ['Every week', 'Choose at least one day.'],
    ['Once', 'That time has passed. Choose a later date or time.'],
  ])('rejects a "%s" reminder that would never occur', async (kindLabel, message) => {
    const { stores } = await renderReminders([]);
    await pressButton('Add a reminder');

    await pressControl('radio', kindLabel);
    await fillField('Time', '08:00');
    await pressButton('Save reminder');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(stores.reminders.listAllItems()).toEqual([]);
  });

  test('changes the days of a reminder', async () => {
    await renderReminders([mondayReminder]);
    await pressButton('Mon 18:00, Every week');

    await pressControl('checkbox', 'Thursday');
    await pressButton('Save reminder');

    expect(await screen.findByRole('button', { name: /18:00/ })).toHaveAccessibleName('Mon, Thu 18:00, Every week');
  });

  test('switches a reminder off', async () => {
    await renderReminders([mondayReminder]);

    await setSwitch('Reminder Mon 18:00', false);

    expect(screen.getByRole('button', { name: 'Mon 18:00, Off' })).toBeOnTheScreen();
  });

  test('deletes a reminder, and restores it on Undo', async () => {
    await renderReminders([mondayReminder]);
    await pressButton('Mon 18:00, Every week');

    await pressButton('Delete reminder');
    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('Mon 18:00')).toBeOnTheScreen();
  });
});

describe('without permission', () => {
  test('links to the system settings', async () => {
    const { services } = await renderReminders([mondayReminder], 'denied');

    await pressButton('Open settings');

    expect(services.systemLinks.openSettingsCount).toBe(1);
  });

  test('removes the mark once notifications are allowed in the system settings', async () => {
    const { services } = await renderReminders([mondayReminder], 'denied');

    await act(() => services.appLifecycle.setForeground(false));
    services.notifications.permission = 'granted';
    await act(() => services.appLifecycle.setForeground(true));

    expect(await screen.findByRole('button', { name: 'Mon 18:00, Every week' })).toBeOnTheScreen();
  });

  test('offers the prompt for a restored reminder that never asked', async () => {
    await renderReminders([mondayReminder], 'undetermined');

    await pressButton('Allow');

    expect(await screen.findByRole('button', { name: 'Mon 18:00, Every week' })).toBeOnTheScreen();
  });
});

test("marks the reminder that exceeds the system's limit", async () => {
  const recurrence: Reminder['recurrence'] = { kind: 'weekly', weekdays: [4, 5, 6, 0] };
  const earlierReminders = Array.from({ length: 16 }, () => createTestReminder(story.id, { recurrence }));

  await renderReminders([mondayReminder, ...earlierReminders]);

  expect(await screen.findByRole('button', { name: /Waiting/ })).toHaveAccessibleName(
    'Mon 18:00, Waiting: too many reminders',
  );
  expect(screen.getByText(/only the next 64 reminder times/)).toBeOnTheScreen();
});

test('offers a retry when the system rejects the schedule', async () => {
  const { services } = await renderReminders([{ ...mondayReminder, enabled: false }]);
  jest.spyOn(services.notifications, 'replaceScheduled').mockRejectedValueOnce(new Error('alarm limit reached'));
  await setSwitch('Reminder Mon 18:00', true);

  await pressButton('Retry');

  expect(services.notifications.scheduled).toHaveLength(1);
});
