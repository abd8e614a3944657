import { randomUUID } from 'node:crypto';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { loadDependencies, type Dependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';
import { createTestDevice } from './create-test-device.ts';

interface PhotoStoryFixture {
  dependencies: Dependencies;
  services: FakeServices;
  story: Story;
  fileName: string;
}

/** A device that holds one story with one photo file. */
export async function loadPhotoStory(): Promise<PhotoStoryFixture> {
  const imageId = randomUUID();
  const fileName = getMediaFileName('image', imageId);
  const story = createTestStory({
    pages: [createTestPage(['This is my school.'], { image: { source: 'photo', id: imageId, width: 4, height: 3 } })],
  });
  const services = await createTestDevice({ stories: [story] });
  const dependencies = await loadDependencies(services);
  await services.fileSystem.writeBytes(
    dependencies.stores.media.getPath(story.id, fileName),
    new Uint8Array([1, 2, 3]),
  );
  return { dependencies, services, story, fileName };
}
