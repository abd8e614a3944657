import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import {
  createReadingDevice,
  createTestReminder,
  type ReadingDevice,
} from '@social-story/test/app/create-reading-device.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { when } from 'mobx';
import { deleteStory } from './delete-story.ts';
import { loadDependencies, type Dependencies } from './dependencies.ts';
import { watchPermissions } from './permissions.ts';
import { watchReminders } from './watch-reminders.ts';

const story = createTestStory();
const reminder = createTestReminder(story.id);

async function startWatching(services = createFakeServices()): Promise<Dependencies & ReadingDevice> {
  const device = await createReadingDevice({ services, story, reminders: [reminder] });
  const dependencies = await loadDependencies(services);
  watchPermissions(dependencies);
  watchReminders(dependencies);
  return { ...dependencies, ...device };
}

test('schedules a stored reminder at start-up, in words that name neither story nor reader', async () => {
  const { services } = await startWatching();

  expect(services.notifications.scheduled).toEqual([
    {
      storyId: story.id,
      title: 'Story time',
      body: 'A story is ready whenever you are.',
      trigger: { kind: 'weekly', weekday: 1, hour: 18, minute: 0 },
    },
  ]);
});

test('schedules the reminders that are added to starter stories', async () => {
  const { services, stores } = await startWatching();

  STARTER_STORIES.slice(0, 2).forEach(({ id }) => stores.reminders.saveItem(createTestReminder(id)));

  expect(services.notifications.scheduled).toHaveLength(3);
});

test.each<[string, (dependencies: Dependencies) => unknown]>([
  ['it is switched off', ({ stores }) => stores.reminders.saveItem({ ...reminder, enabled: false })],
  ['it is deleted', ({ stores }) => stores.reminders.removeItem(reminder)],
  ['its story is deleted', (dependencies) => deleteStory(dependencies, story.id)],
  [
    'its story is archived',
    ({ stores }) => stores.stories.editStory(story.id, () => ({ ...story, status: 'archived' })),
  ],
])('cancels a reminder when %s', async (_cause, applyChange) => {
  const dependencies = await startWatching();

  await applyChange(dependencies);

  expect(dependencies.services.notifications.scheduled).toEqual([]);
});

test('does not reschedule when the text of a story changes', async () => {
  const { services, stores } = await startWatching();
  const replaceScheduled = jest.spyOn(services.notifications, 'replaceScheduled');

  stores.stories.editStory(story.id, () => ({ ...story, title: 'The dentist' }));

  expect(replaceScheduled).not.toHaveBeenCalled();
});

test('schedules a reminder that the system rejected once permission is granted', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  const replaceScheduled = jest
    .spyOn(services.notifications, 'replaceScheduled')
    .mockRejectedValue(new Error('denied'));
  const { stores } = await startWatching(services);
  await when(() => stores.permissions.isSchedulingRejected);
  replaceScheduled.mockRestore();

  stores.permissions.setStatus('notifications', 'granted');

  expect(services.notifications.scheduled).toHaveLength(1);
});

test('plans again for the current time on each return to the foreground', async () => {
  const { services, stores } = await startWatching();
  stores.deviceStatus.subscribe(services);
  services.clock.setNow(new Date(2027, 0, 6));
  stores.reminders.saveItem({ ...reminder, recurrence: { kind: 'once', date: '2027-01-07' } });
  services.appLifecycle.setForeground(false);
  services.clock.setNow(new Date(2027, 0, 8));

  services.appLifecycle.setForeground(true);

  expect(services.notifications.scheduled).toEqual([]);
});
