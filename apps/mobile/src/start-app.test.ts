import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { startApp } from './start-app.ts';
import { loadStores } from './storage/load-stores.ts';
import { MediaStore } from './storage/media-store.ts';

const NARRATION_ID = '0b7e7f0c-52c5-4c0e-9a53-0d6f6f1d2a01';
const FILE_NAME = `${NARRATION_ID}.m4a`;
const narratedStory = createTestStory({
  pages: [createTestPage(['A'], { narration: { id: NARRATION_ID, durationMs: 900 } })],
});

afterEach(() => jest.useRealTimers());

test('writes an edit at once when the app leaves the foreground', async () => {
  const services = await createTestDevice({ stories: [narratedStory] });
  jest.useFakeTimers();
  const app = await startApp(services);
  app.stores.stories.editStory(narratedStory.id, (story) => ({ ...story, title: 'Edited' }));

  services.appLifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  const { stories } = await loadStores(services);
  await app.stop();
  expect(stories.findStory(narratedStory.id)?.title).toBe('Edited');
});

test.each([
  ['keeps a referenced file', JSON.stringify({ local: narratedStory, sync: null }), true],
  ['removes an unreferenced file', JSON.stringify({ local: { ...narratedStory, pages: [] }, sync: null }), false],
  ['keeps the files of an unreadable record', '{"local', true],
  ['keeps the files of a missing record', null, true],
])('start-up %s', async (_name, recordJson, isKept) => {
  const services = await createTestDevice();
  const media = new MediaStore(services.fileSystem);
  await services.fileSystem.writeBytes(media.getPath(narratedStory.id, FILE_NAME), new Uint8Array([1]));
  if (recordJson !== null) {
    services.keyValueStorage.items.set(`story/${narratedStory.id}`, recordJson);
  }

  await (await startApp(services)).stop();

  expect(await media.hasFile(narratedStory.id, FILE_NAME)).toBe(isKept);
});
