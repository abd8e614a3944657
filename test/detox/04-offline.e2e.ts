import { createTestDevice } from '../app/create-test-device.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { answerQuestions, expectLabel, tapControls } from './user-actions.ts';

beforeEach(async () => {
  const services = await createTestDevice({ stories: [createTestStory()], account: { cloudConsent: true } });
  services.network.setOnline(false);
  await installApp(services);
});

test('offline, a story reads to the end and the reading is logged', async () => {
  await tapControls('Options for Going to the dentist', 'Read', 'Next page', 'Next page', 'Finish', 'Close');

  await expectLabel(/Going to the dentist, Read today.*/);
});

test('offline, the cloud writer shows the offline message', async () => {
  await tapControls('New story');
  await answerQuestions();

  await tapControls(/Cloud writer.*/);

  await expectLabel("You're offline – try the on-device writer or write by hand");
});
