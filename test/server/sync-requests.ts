import { randomUUID } from 'node:crypto';
import {
  editionSchema,
  inviteSchema,
  type Edition,
  type Invite,
  type MemberRole,
} from '@social-story/core/api/editions.ts';
import {
  manifestSchema,
  pullResponseSchema,
  pushResponseSchema,
  type ManifestEntry,
  type PullResult,
  type PushEntry,
  type PushResult,
} from '@social-story/core/api/sync.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { createTestServer, type TestServer } from './create-test-server.ts';
import { createDeviceClient, parseBody, type SignedInClient, type TestClient } from './test-client.ts';

export interface StoryFixture {
  server: TestServer;
  owner: SignedInClient;
  story: Story;
  version: string;
}

export function createPushEntry(story: Story, baseVersion: string | null = null): PushEntry {
  return { storyId: story.id, version: randomUUID(), baseVersion, story };
}

export async function pushEntries(client: TestClient, entries: PushEntry[]): Promise<PushResult['status'][]> {
  const { results } = parseBody(await client.post('/sync/push', { stories: entries }), pushResponseSchema);
  return results.map(({ status }) => status);
}

export async function pushStory(
  client: TestClient,
  story: Story,
  baseVersion: string | null = null,
): Promise<{ status?: PushResult['status']; version: string }> {
  const entry = createPushEntry(story, baseVersion);
  const [status] = await pushEntries(client, [entry]);
  return { status, version: entry.version };
}

export async function pullStory(
  client: TestClient,
  storyId: string,
  baseVersion: string | null = null,
): Promise<PullResult | undefined> {
  const response = await client.post('/sync/pull', { stories: [{ storyId, baseVersion }] });
  return parseBody(response, pullResponseSchema).results[0];
}

export async function getManifest(client: TestClient): Promise<ManifestEntry[]> {
  return parseBody(await client.get('/sync/manifest'), manifestSchema).stories;
}

/** A server, and an owner who has pushed one story to it. */
export async function createStoryFixture(overrides: Partial<Story> = {}): Promise<StoryFixture> {
  const server = await createTestServer();
  const owner = await createDeviceClient(server);
  const story = createTestStory({ ownerId: owner.accountId, ...overrides });
  const { version } = await pushStory(owner, story);
  return { server, owner, story, version };
}

export async function createInvite(
  { owner, story }: Pick<StoryFixture, 'owner' | 'story'>,
  role: MemberRole = 'viewer',
  label = 'Grandma',
): Promise<Invite> {
  return parseBody(await owner.post(`/stories/${story.id}/invites`, { role, label }), inviteSchema);
}

export async function getEdition({ owner, story }: StoryFixture): Promise<Edition> {
  return parseBody(await owner.get(`/stories/${story.id}/members`), editionSchema);
}

/** Admits a new account. `memberPath` is the route that changes or removes it. */
export async function addMember(
  fixture: StoryFixture,
  role: MemberRole,
): Promise<{ member: SignedInClient; memberPath: string; invite: Invite }> {
  const invite = await createInvite(fixture, role, randomUUID());
  const member = await createDeviceClient(fixture.server);
  await member.post(`/invites/${invite.code}`);
  const { members } = await getEdition(fixture);
  const memberId = members.find(({ label }) => label === invite.label)?.id;
  return { member, memberPath: `/stories/${fixture.story.id}/members/${memberId}`, invite };
}
