import { expect } from '@jest/globals';
import { range, retry } from 'es-toolkit';
import { createTestDevice } from '../app/create-test-device.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';
import { SHARED_FILE_NAME } from './launch-options.ts';
import { installApp, readDocumentFile } from './simulator.ts';
import { tapControls } from './user-actions.ts';

test('a story of 8 pages reaches the share sheet as a PDF of a cover and 8 pages', async () => {
  const story = createTestStory({ pages: range(8).map((pageIndex) => createTestPage([`This is room ${pageIndex}.`])) });
  await installApp(await createTestDevice({ stories: [story] }), { url: `/story/${story.id}` });

  await tapControls('Share', 'Share PDF');

  const bytes = await retry(async () => readDocumentFile(SHARED_FILE_NAME), { retries: 40, delay: 500 });
  // iOS writes each page object uncompressed.
  expect(bytes.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(9);
});
