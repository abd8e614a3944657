import { randomUUID } from 'node:crypto';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { redactAnswers } from '@social-story/core/story/redact-answers.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import {
  addMember,
  createPushEntry,
  createStoryFixture,
  pullStory,
  pushEntries,
  pushStory,
} from '@social-story/test/server/sync-requests.ts';
import { runInParallel } from '@social-story/test/server/test-client.ts';
import { describe, expect, test } from 'vitest';

const answers = { ...createEmptyAnswers(), readerName: 'Maya', hard: 'The noise' };

test('stores a push whose baseVersion is current', async () => {
  const { owner, story, version } = await createStoryFixture();

  const push = await pushStory(owner, { ...story, title: 'Edited' }, version);

  expect(await pullStory(owner, story.id)).toMatchObject({
    version: push.version,
    story: { ...story, title: 'Edited' },
  });
});

test.each([null, '7f9c1d2e-0000-4000-8000-000000000000'])(
  'does not store a push with baseVersion %s',
  async (baseVersion) => {
    const { owner, story, version } = await createStoryFixture();

    const { status } = await pushStory(owner, { ...story, title: 'Edited' }, baseVersion);

    expect(status).toBe('stale');
    expect(await pullStory(owner, story.id)).toMatchObject({ version, story });
  },
);

test('accepts exactly one of simultaneous pushes on one baseVersion', async () => {
  const { owner, story, version } = await createStoryFixture();

  const pushes = await runInParallel(4, (index) => pushStory(owner, { ...story, title: `${index}` }, version));

  expect(pushes.map(({ status }) => status).toSorted()).toEqual(['accepted', 'stale', 'stale', 'stale']);
});

test('accepts a retry of an earlier version without a write', async () => {
  const { owner, story, version } = await createStoryFixture();
  const entry = createPushEntry({ ...story, title: 'Second' }, version);
  await pushEntries(owner, [entry]);
  await pushStory(owner, { ...story, title: 'Third' }, entry.version);

  expect(await pushEntries(owner, [entry])).toEqual(['accepted']);
  expect(await pullStory(owner, story.id)).toMatchObject({ story: { title: 'Third' } });
});

test('accepts every simultaneous retry of an update and of a new story', async () => {
  const { owner, story, version } = await createStoryFixture();
  const entries = [createPushEntry(story, version), createPushEntry(createTestStory())];

  const statuses = await runInParallel(8, () => pushEntries(owner, entries));

  expect(new Set(statuses.flat())).toEqual(new Set(['accepted']));
});

test('reads upper-case ids as the same story and baseVersion', async () => {
  const { owner, story, version } = await createStoryFixture();

  await pushStory(owner, { ...story, id: story.id.toUpperCase(), title: 'Edited' }, version.toUpperCase());

  expect(await pullStory(owner, story.id)).toMatchObject({ story: { id: story.id, title: 'Edited' } });
});

test('makes the account the owner of a new story', async () => {
  const { owner, story } = await createStoryFixture({ ownerId: null });

  expect(await pullStory(owner, story.id)).toMatchObject({ role: 'owner', story: { ownerId: owner.accountId } });
});

test.each([
  { status: 'invalid', fault: 'a NUL character', changes: { title: 'a\0' } },
  { status: 'invalid', fault: 'an id other than storyId', changes: { id: randomUUID() } },
  { status: 'invalid', fault: 'a newer schemaVersion', changes: { schemaVersion: 2 } },
  { status: 'not_found', fault: "another account's ownerId", changes: { ownerId: randomUUID() } },
  {
    status: 'too_large',
    fault: 'more than 1 MB',
    changes: { pages: Array.from({ length: 300 }, () => createTestPage(Array(10).fill('a'.repeat(240)))) },
  },
])('a new story with $fault is $status and does not block its batch', async ({ status, changes }) => {
  const { owner } = await createStoryFixture();
  const story = createTestStory();

  const statuses = await pushEntries(owner, [
    { ...createPushEntry(story), story: { ...story, ...changes } },
    createPushEntry(createTestStory()),
  ]);

  expect(statuses).toEqual([status, 'accepted']);
});

test.each([
  { limit: '50 stories', status: 400, stories: Array(51).fill(createPushEntry(createTestStory())) },
  { limit: '2 MB', status: 413, stories: [createPushEntry(createTestStory({ title: 'a'.repeat(2_000_000) }))] },
])('rejects a batch of more than $limit', async ({ stories, status }) => {
  const { owner } = await createStoryFixture();

  expect((await owner.post('/sync/push', { stories })).status).toBe(status);
});

test('stores at most 2,000 stories of an account, also for simultaneous pushes', async () => {
  const { server, owner } = await createStoryFixture();
  await server.pool.query(`
    insert into stories
    select gen_random_uuid(), owner_id, version, '{}', 2, '{}' from stories, generate_series(2, 1999)`);

  const pushes = await runInParallel(2, () => pushStory(owner, createTestStory()));

  expect(pushes.map(({ status }) => status).toSorted()).toEqual(['accepted', 'story_limit_reached']);
});

describe("an editor's push", () => {
  test("reaches the owner and keeps the owner's private answers", async () => {
    const fixture = await createStoryFixture({ answers });
    const { member } = await addMember(fixture, 'editor');

    await pushStory(member, { ...redactAnswers(fixture.story), title: 'Edited' }, fixture.version);

    expect(await pullStory(fixture.owner, fixture.story.id)).toMatchObject({ story: { title: 'Edited', answers } });
  });

  test('cannot change the owner or the private answers', async () => {
    const fixture = await createStoryFixture({ answers });
    const { member } = await addMember(fixture, 'editor');
    const changedStory = { ...fixture.story, ownerId: member.accountId, answers: { ...answers, hard: 'Changed' } };

    const { version } = await pushStory(member, changedStory, fixture.version);

    expect(await pullStory(fixture.owner, fixture.story.id)).toMatchObject({ version, story: fixture.story });
  });

  test('cannot change readerName, on which masking depends, or ageBand', async () => {
    const fixture = await createStoryFixture({ answers });
    const { member } = await addMember(fixture, 'editor');
    const story = redactAnswers({ ...fixture.story, answers: { ...answers, readerName: 'Maia', ageBand: '9-12' } });

    await pushStory(member, story, fixture.version);

    expect(await pullStory(fixture.owner, story.id)).toMatchObject({ story: { answers } });
  });
});
