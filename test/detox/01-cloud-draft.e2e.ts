import { device } from 'detox';
import { createUniqueEmail, readSignInCode } from '../app/mail-inbox.ts';
import { createFakeServices } from '../fakes/create-fake-services.ts';
import { installApp } from './simulator.ts';
import { answerQuestions, expectLabel, expectNoLabel, fillField, tapControls } from './user-actions.ts';

beforeEach(async () => {
  const email = createUniqueEmail();
  await installApp(createFakeServices());
  await tapControls('Sign in');
  await fillField('Email', email);
  await tapControls('Send me a code');
  await expectLabel('Check your email');
  await fillField('Sign-in code', await readSignInCode(email));
  await tapControls('Sign in', 'Continue', 'Write your first story');
  await answerQuestions();
  await tapControls(/Cloud writer.*3 left/, 'Allow', 'Send and write');
  await expectLabel('Read');
});

test('a cloud draft opens in Studio with 6 to 12 pages', async () => {
  await expectLabel('Options for page 6');
  await expectNoLabel('Options for page 13');
});

test('a cloud draft leaves 2 story credits and 10 picture credits', async () => {
  await device.openURL({ url: 'socialstory://settings' });

  await expectLabel(/.*Credits: 2 stories, 10 pictures.*/);
});
