import { PHOTO_FILE_NAME, photoStoryFields, putBytes, uploadPhoto } from '@social-story/test/server/media-requests.ts';
import {
  addMember,
  createInvite,
  createPushEntry,
  createStoryFixture,
  getManifest,
  type StoryFixture,
} from '@social-story/test/server/sync-requests.ts';
import {
  createDeviceClient,
  SignedInClient,
  TestClient,
  type TestResponse,
} from '@social-story/test/server/test-client.ts';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { signUrl } from '../../security/signed-url.ts';

/** The owner is last, because its requests can destroy the story. */
async function createActors(fixture: StoryFixture): Promise<TestClient[]> {
  const [stranger, viewer, editor, removed] = await Promise.all([
    createDeviceClient(fixture.server),
    addMember(fixture, 'viewer'),
    addMember(fixture, 'editor'),
    addMember(fixture, 'editor'),
  ]);
  await fixture.owner.delete(removed.memberPath);
  return [new TestClient(fixture.server), stranger, viewer.member, editor.member, removed.member, fixture.owner];
}

/** A valid signature for a signed-in client, as if it had been issued earlier; a forged one for an anonymous client. */
function createMediaUrl({ server, owner, story }: StoryFixture, client: TestClient, method: 'GET' | 'PUT'): string {
  const path = `/stories/${story.id}/media/${PHOTO_FILE_NAME}`;
  return client instanceof SignedInClient
    ? signUrl(server.context, method, path, client.accountId)
    : signUrl({ ...server.context, secretKey: 'guessed' }, method, path, owner.accountId);
}

const storyOutcomeSchema = z.union([
  z.object({ results: z.tuple([z.object({ status: z.string() })]) }).transform(({ results }) => results[0].status),
  z
    .object({ stories: z.array(z.object({ state: z.string() })) })
    .transform(({ stories }) => stories[0]?.state ?? 'absent'),
]);

/** The story's own result for a batch route, otherwise the HTTP status. */
function getOutcome(response: TestResponse): string | number {
  return storyOutcomeSchema.safeParse(response.body).data ?? response.status;
}

interface AccessCase {
  route: string;
  /** For: anonymous, stranger, viewer, editor, removed member, owner. */
  expected: (string | number)[];
  sendRequest: (client: TestClient, fixture: StoryFixture) => Promise<TestResponse>;
}

const fileNames = [PHOTO_FILE_NAME];

test.each<AccessCase>([
  {
    route: 'GET /sync/manifest',
    expected: [401, 'absent', 'active', 'active', 'revoked', 'active'],
    sendRequest: (client) => client.get('/sync/manifest'),
  },
  {
    route: 'POST /sync/pull',
    expected: [401, 'not_found', 'found', 'found', 'revoked', 'found'],
    sendRequest: (client, { story }) =>
      client.post('/sync/pull', { stories: [{ storyId: story.id, baseVersion: null }] }),
  },
  {
    route: 'POST /sync/push',
    expected: [401, 'not_found', 'forbidden', 'accepted', 'revoked', 'accepted'],
    sendRequest: async (client, { owner, story }) => {
      const [entry] = await getManifest(owner);
      return client.post('/sync/push', { stories: [createPushEntry({ ...story, ownerId: null }, entry?.version)] });
    },
  },
  {
    route: 'DELETE /stories/:id',
    expected: [401, 404, 403, 403, 404, 204],
    sendRequest: (client, { story }) => client.delete(`/stories/${story.id}`),
  },
  {
    route: 'POST /stories/:id/upload-urls',
    expected: [401, 404, 403, 200, 404, 200],
    sendRequest: (client, { story }) => client.post(`/stories/${story.id}/upload-urls`, { fileNames }),
  },
  {
    route: 'POST /stories/:id/download-urls',
    expected: [401, 404, 200, 200, 404, 200],
    sendRequest: (client, { story }) => client.post(`/stories/${story.id}/download-urls`, { fileNames }),
  },
  {
    route: 'PUT /stories/:id/media/:fileName',
    expected: [403, 404, 403, 204, 404, 204],
    sendRequest: (client, fixture) => putBytes(client, createMediaUrl(fixture, client, 'PUT')),
  },
  {
    route: 'GET /stories/:id/media/:fileName',
    expected: [403, 404, 200, 200, 404, 200],
    sendRequest: (client, fixture) => client.get(createMediaUrl(fixture, client, 'GET')),
  },
  {
    route: 'POST /stories/:id/invites',
    expected: [401, 404, 403, 403, 404, 200],
    sendRequest: (client, { story }) => client.post(`/stories/${story.id}/invites`, { role: 'editor' }),
  },
  {
    route: 'DELETE /stories/:id/invites/:inviteId',
    expected: [401, 404, 403, 403, 404, 204],
    sendRequest: async (client, fixture) =>
      client.delete(`/stories/${fixture.story.id}/invites/${(await createInvite(fixture)).id}`),
  },
  {
    route: 'POST /invites/:code',
    expected: [401, 200, 200, 200, 200, 409],
    sendRequest: async (client, fixture) => client.post(`/invites/${(await createInvite(fixture)).code}`),
  },
  {
    route: 'GET /stories/:id/members',
    expected: [401, 404, 403, 403, 404, 200],
    sendRequest: (client, { story }) => client.get(`/stories/${story.id}/members`),
  },
  {
    route: 'DELETE /stories/:id/members',
    expected: [401, 404, 403, 403, 404, 204],
    sendRequest: (client, { story }) => client.delete(`/stories/${story.id}/members`),
  },
  {
    route: 'DELETE /stories/:id/members/me',
    expected: [401, 404, 204, 204, 404, 403],
    sendRequest: (client, { story }) => client.delete(`/stories/${story.id}/members/me`),
  },
  {
    route: 'PATCH /stories/:id/members/:memberId',
    expected: [401, 404, 403, 403, 404, 204],
    sendRequest: async (client, fixture) =>
      client.patch((await addMember(fixture, 'viewer')).memberPath, { role: 'editor' }),
  },
  {
    route: 'DELETE /stories/:id/members/:memberId',
    expected: [401, 404, 403, 403, 404, 204],
    sendRequest: async (client, fixture) => client.delete((await addMember(fixture, 'viewer')).memberPath),
  },
])('access to $route', async ({ expected, sendRequest }) => {
  const fixture = await createStoryFixture(photoStoryFields);
  await uploadPhoto(fixture.owner, fixture.story.id);

  const outcomes = [];
  for (const client of await createActors(fixture)) {
    outcomes.push(getOutcome(await sendRequest(client, fixture)));
  }

  expect(outcomes).toEqual(expected);
});
