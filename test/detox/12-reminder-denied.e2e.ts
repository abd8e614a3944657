import { createTestDevice } from '../app/create-test-device.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, tapControls } from './user-actions.ts';

test('with notifications denied, a reminder is saved and marked off in system settings', async () => {
  const story = createTestStory();
  await installApp(await createTestDevice({ stories: [story] }), {
    url: `/story/${story.id}/history`,
    permissions: { notifications: 'NO' },
  });

  await tapControls('Add a reminder', 'Monday', 'Save reminder');

  await expectLabel(/Mon (6:00 PM|18:00).*/);
  await expectLabel('Off in system settings');
});
