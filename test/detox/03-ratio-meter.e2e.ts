import { createTestDevice } from '../app/create-test-device.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, fillMultilineField, tapControls } from './user-actions.ts';

test('four commands are counted as directives and take the meter below 2', async () => {
  const replacedTexts = ['A bus.', 'A car.', 'A dog.', 'A hat.'];
  const story = createTestStory({ pages: [createTestPage([...replacedTexts, 'A map.', 'A pen.'])] });
  await installApp(await createTestDevice({ stories: [story] }), { url: `/story/${story.id}` });

  for (const text of replacedTexts) {
    await tapControls(`${text}, Descriptive`);
    await fillMultilineField('Sentence', 'I must sit still.');
    await tapControls('Done');
  }

  await expectLabel('2 describing, 4 directing. 0.5:1 Describe more');
});
