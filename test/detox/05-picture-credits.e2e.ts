import { expect } from '@jest/globals';
import { by, element } from 'detox';
import { createTestDevice } from '../app/create-test-device.ts';
import { exhaustPictureCredits } from '../app/exhaust-picture-credits.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { installApp, listRequestPaths } from './simulator.ts';
import { expectLabel, tapControls } from './user-actions.ts';

test('at 0 picture credits, Generate opens the Paywall and sends no request', async () => {
  const story = createTestStory();
  const services = await createTestDevice({ stories: [story], account: { cloudConsent: true } });
  await exhaustPictureCredits(services);
  await installApp(services, { url: `/story/${story.id}` });
  await tapControls('Picture for page 1', 'Generate');

  await element(by.label('Generate').and(by.traits(['button']))).tap();

  await expectLabel('More stories with Plus');
  expect(listRequestPaths()).not.toContain('/picture');
});
