import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { photoStoryFields, uploadPhoto } from '@social-story/test/server/media-requests.ts';
import {
  addMember,
  createInvite,
  createStoryFixture,
  getManifest,
  pullStory,
  pushStory,
} from '@social-story/test/server/sync-requests.ts';
import { dumpDatabase, listMediaFiles } from '@social-story/test/server/test-storage.ts';
import { expect, test } from 'vitest';

test("removes the story's rows", async () => {
  const fixture = await createStoryFixture(photoStoryFields);
  await uploadPhoto(fixture.owner, fixture.story.id);
  await createInvite(fixture);

  await fixture.owner.delete(`/stories/${fixture.story.id}`);

  expect(await dumpDatabase(fixture.server)).not.toMatch(/^public\.(stories|story_versions|media_files|invites) /m);
});

test("removes the story's files, and no other story's, in a job", async () => {
  const { server, owner, story } = await createStoryFixture(photoStoryFields);
  const otherStory = createTestStory(photoStoryFields);
  await uploadPhoto(owner, story.id);
  await uploadPhoto(owner, otherStory.id);

  await owner.delete(`/stories/${story.id}`);
  await server.runJobs();

  expect(await listMediaFiles(server)).toEqual([expect.stringContaining(otherStory.id)]);
});

test('keeps the story if its job cannot be enqueued', async () => {
  const { server, owner, story } = await createStoryFixture();
  await server.context.jobQueue.deleteQueue('remove-media');

  const response = await owner.delete(`/stories/${story.id}`);

  expect(response.status).toBe(500);
  expect(await pullStory(owner, story.id)).toMatchObject({ status: 'found' });
});

test("appears in the owner's and the members' manifests", async () => {
  const fixture = await createStoryFixture();
  const { member } = await addMember(fixture, 'editor');

  await fixture.owner.delete(`/stories/${fixture.story.id}`);

  expect(await getManifest(fixture.owner)).toMatchObject([{ state: 'deleted', role: 'owner', version: null }]);
  expect(await getManifest(member)).toMatchObject([{ state: 'deleted', role: 'editor', version: null }]);
});

test('is not undone by a later push of the owner or an editor', async () => {
  const fixture = await createStoryFixture();
  const { member } = await addMember(fixture, 'editor');
  await fixture.owner.delete(`/stories/${fixture.story.id}`);

  expect(await pushStory(fixture.owner, fixture.story, fixture.version)).toMatchObject({ status: 'deleted' });
  expect(await pushStory(member, fixture.story, fixture.version)).toMatchObject({ status: 'deleted' });
});

test('wins over a first push that it overtook', async () => {
  const { owner } = await createStoryFixture();
  const story = createTestStory();

  await owner.delete(`/stories/${story.id}`);

  expect(await pushStory(owner, story)).toMatchObject({ status: 'deleted' });
});

test('can be repeated', async () => {
  const { owner, story } = await createStoryFixture();
  await owner.delete(`/stories/${story.id}`);

  expect((await owner.delete(`/stories/${story.id}`)).status).toBe(204);
});
