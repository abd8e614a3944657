import { expect } from '@jest/globals';
import { createTestDevice } from '../app/create-test-device.ts';
import { installApp, listRequestPaths } from './simulator.ts';
import { answerQuestions, expectLabel, tapControls } from './user-actions.ts';

test('"Not now" stays on the writer choice and requests no draft', async () => {
  await installApp(await createTestDevice({ account: {} }), { url: '/new-story' });
  await answerQuestions();

  await tapControls(/Cloud writer.*/, 'Not now');

  await expectLabel('Choose a writer');
  expect(listRequestPaths()).not.toContain('/draft');
});
