import { createTestDevice } from '../app/create-test-device.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, getElement, tapControls } from './user-actions.ts';

test('a traced cutout becomes the picture of its page, and the cover picker lists it', async () => {
  const story = createTestStory();
  await installApp(await createTestDevice({ stories: [story] }), { url: `/story/${story.id}` });
  await tapControls('Picture for page 1', 'Photo', 'Choose a photo', 'Use this picture');
  await tapControls('Picture for page 2', 'Cutout', 'Trace a photo, page 1');

  // The two strokes are joined into one outline.
  await getElement('Photo to trace').swipe('right', 'slow', 0.4, 0.3, 0.3);
  await getElement('Photo to trace').swipe('left', 'slow', 0.4, 0.7, 0.7);
  await tapControls('Next', 'Use this cutout', 'Story options', 'Cover');

  await expectLabel('Page 2');
});
