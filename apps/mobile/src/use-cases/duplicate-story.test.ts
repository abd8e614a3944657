import { loadPhotoStory } from '@social-story/test/app/load-photo-story.ts';
import { deleteStory } from './delete-story.ts';
import { duplicateStory } from './duplicate-story.ts';

test('a duplicate keeps its photo when the original is deleted', async () => {
  const { dependencies, story, fileName } = await loadPhotoStory();
  const copy = await duplicateStory(dependencies, story);

  await deleteStory(dependencies, story.id);

  expect(await dependencies.stores.media.hasFile(copy.id, fileName)).toBe(true);
});

test('a full disk adds no story', async () => {
  const { dependencies, services, story } = await loadPhotoStory();
  services.fileSystem.isDiskFull = true;

  await expect(duplicateStory(dependencies, story)).rejects.toThrow();

  expect(dependencies.stores.stories.listRecords()).toHaveLength(1);
});
