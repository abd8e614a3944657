import { loadStores } from '@social-story/mobile/storage/load-stores.ts';
import { device } from 'detox';
import { createTestDevice } from '../app/create-test-device.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, expectNoLabel, tapControls } from './user-actions.ts';

test('with auto-play on, a clip plays until the page is turned', async () => {
  const story = createTestStory();
  const services = await createTestDevice({ stories: [story] });
  const { readerSettings, storage } = await loadStores(services);
  readerSettings.update({ isAutoPlayEnabled: true });
  await storage.close();
  await installApp(services, { url: `/story/${story.id}`, permissions: { microphone: 'YES' } });
  await tapControls('Narration for page 1', 'Record');
  await expectLabel(/.*0:08.*/);
  await tapControls('Stop');
  await expectLabel(/Saved.*/);
  await device.openURL({ url: `socialstory://story/${story.id}/read` });
  await expectLabel('Listening');

  await tapControls('Next page');

  await expectNoLabel('Listening');
});
