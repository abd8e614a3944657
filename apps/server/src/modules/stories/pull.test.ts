import { randomUUID } from 'node:crypto';
import { pullResponseSchema } from '@social-story/core/api/sync.ts';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import {
  addMember,
  createInvite,
  createPushEntry,
  createStoryFixture,
  getManifest,
  pullStory,
  pushEntries,
  pushStory,
} from '@social-story/test/server/sync-requests.ts';
import { createDeviceClient, parseBody } from '@social-story/test/server/test-client.ts';
import { describe, expect, test } from 'vitest';

describe('GET /sync/manifest', () => {
  test('lists the stories of the account only', async () => {
    const { server, owner, story, version } = await createStoryFixture();
    await pushStory(await createDeviceClient(server), createTestStory());

    expect(await getManifest(owner)).toEqual([
      { storyId: story.id, version, role: 'owner', state: 'active', isShared: false, missingFileNames: [] },
    ]);
  });

  test('responds 304 until something changes', async () => {
    const { owner, story, version } = await createStoryFixture();
    const headers = { 'if-none-match': (await owner.get('/sync/manifest')).headers.get('etag') ?? '' };
    expect((await owner.get('/sync/manifest', headers)).status).toBe(304);

    await pushStory(owner, story, version);

    expect((await owner.get('/sync/manifest', headers)).status).toBe(200);
  });

  test('isShared is true while an invitation is pending', async () => {
    const fixture = await createStoryFixture();
    await createInvite(fixture);
    expect(await getManifest(fixture.owner)).toMatchObject([{ isShared: true }]);

    fixture.server.clock.advanceTime({ days: 7 });

    expect(await getManifest(fixture.owner)).toMatchObject([{ isShared: false }]);
  });

  test('isShared is true while the story has a member', async () => {
    const fixture = await createStoryFixture();
    const { memberPath } = await addMember(fixture, 'viewer');
    expect(await getManifest(fixture.owner)).toMatchObject([{ isShared: true }]);

    await fixture.owner.delete(memberPath);

    expect(await getManifest(fixture.owner)).toMatchObject([{ isShared: false }]);
  });
});

describe('POST /sync/pull', () => {
  test("gives a member readerName and ageBand but not the owner's private answers", async () => {
    const sharedAnswers = { ...createEmptyAnswers(), readerName: 'Maya', ageBand: '3-5' as const };
    const fixture = await createStoryFixture({ answers: { ...sharedAnswers, hard: 'The noise', people: ['Mom'] } });
    const { member } = await addMember(fixture, 'editor');

    expect(await pullStory(member, fixture.story.id)).toHaveProperty('story.answers', sharedAnswers);
  });

  test('knows an earlier baseVersion', async () => {
    const { owner, story, version } = await createStoryFixture();
    await pushStory(owner, story, version);

    expect(await pullStory(owner, story.id, version)).toMatchObject({ isBaseVersionKnown: true });
  });

  test('does not know a baseVersion that it never stored for the story, as after a restore', async () => {
    const { owner, story } = await createStoryFixture();
    const otherPush = await pushStory(owner, createTestStory());

    expect(await pullStory(owner, story.id, otherPush.version)).toMatchObject({ isBaseVersionKnown: false });
  });

  test('reports an unknown story as not_found, not as deleted', async () => {
    const { owner } = await createStoryFixture();

    expect(await pullStory(owner, randomUUID())).toMatchObject({ status: 'not_found' });
  });

  test('returns 50 stories that one request pushed', async () => {
    const { owner } = await createStoryFixture();
    const entries = Array.from({ length: 50 }, () => createPushEntry(createTestStory(), randomUUID()));
    await pushEntries(owner, entries);

    const response = await owner.post('/sync/pull', {
      stories: entries.map(({ storyId, version }) => ({ storyId, baseVersion: version })),
    });

    expect(response.body).toMatchObject({
      results: entries.map(({ storyId, version }) => ({ storyId, version, isBaseVersionKnown: true })),
    });
  });

  test('defers the stories that do not fit in 2 MB', async () => {
    const { owner } = await createStoryFixture();
    const pages = Array.from({ length: 100 }, () => createTestPage(Array(10).fill('歯'.repeat(240))));
    const stories = Array.from({ length: 3 }, () => createTestStory({ pages }));
    await Promise.all(stories.map((story) => pushStory(owner, story)));

    const response = await owner.post('/sync/pull', {
      stories: stories.map(({ id }) => ({ storyId: id, baseVersion: null })),
    });

    const statuses = parseBody(response, pullResponseSchema).results.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual(['deferred', 'found', 'found']);
    expect(response.bytes.length).toBeLessThanOrEqual(2_000_000);
  });
});
