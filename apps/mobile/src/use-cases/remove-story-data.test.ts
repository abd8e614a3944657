import { loadPhotoStory } from '@social-story/test/app/load-photo-story.ts';
import { removeStoryData } from './remove-story-data.ts';

test("removes the story's media", async () => {
  const { dependencies, story } = await loadPhotoStory();

  await removeStoryData(dependencies, story.id);

  expect(await dependencies.stores.media.listFileNames(story.id)).toEqual([]);
});

test("removes the story's record, readings and reminders", async () => {
  const { dependencies, services, story } = await loadPhotoStory();
  const ids = { id: services.createUuid(), storyId: story.id };
  dependencies.stores.readings.saveItem({ ...ids, finishedAt: story.createdAt, pagesViewed: 1, activitiesDone: 0 });
  dependencies.stores.reminders.saveItem({
    ...ids,
    recurrence: { kind: 'weekly', weekdays: [1] },
    time: '18:00',
    enabled: true,
  });
  await dependencies.stores.storage.flush();

  await removeStoryData(dependencies, story.id);

  expect([...services.keyValueStorage.items.keys()].join()).not.toContain(story.id);
});

test('is idempotent', async () => {
  const { dependencies, story } = await loadPhotoStory();
  await removeStoryData(dependencies, story.id);

  await expect(removeStoryData(dependencies, story.id)).resolves.toBeUndefined();
});
