import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { device } from 'detox';
import { createTestDevice } from '../app/create-test-device.ts';
import { createTestStory, createTestPage } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, expectNoLabel, tapControls } from './user-actions.ts';

test("a published template appears in Discover as text without the reader's name", async () => {
  const story = createTestStory({
    title: 'Sam goes swimming',
    answers: { ...createEmptyAnswers(), readerName: 'Sam' },
    pages: [createTestPage(['My name is Sam.'])],
  });
  await installApp(await createTestDevice({ stories: [story], account: {} }), { url: `/story/${story.id}` });
  await tapControls('Picture for page 1', 'Photo', 'Choose a photo', 'Use this picture');

  await tapControls('Share', /Publish as a template.*/, 'Publish', 'Accept and publish');
  await expectLabel('Published');
  await device.openURL({ url: 'socialstory://discover' });
  await tapControls(/Preview \[name\] goes swimming.*/);

  await expectLabel('My name is [name].');
  await expectNoLabel(/.*Sam.*/);
});
