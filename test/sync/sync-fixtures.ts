import type { Session } from '@social-story/core/api/auth.ts';
import type { MemberRole } from '@social-story/core/api/editions.ts';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { fetchEdition } from '@social-story/mobile/api/editions.ts';
import { inviteMember, joinEdition } from '@social-story/mobile/sync/editions.ts';
import { createTestServer, type TestServer } from '../server/create-test-server.ts';
import { createDeviceClient } from '../server/test-client.ts';
import { createDevice, syncDevices, type TestDevice } from './test-device.ts';

/** Parents come before the tables that reference them. */
const STORY_TABLE_NAMES = ['stories', 'story_versions', 'memberships', 'invites', 'media_files'];

export async function createSession(server: TestServer): Promise<Session> {
  return (await createDeviceClient(server)).session;
}

interface OwnDevicesFixture {
  server: TestServer;
  session: Session;
  phone: TestDevice;
  tablet: TestDevice;
  storyId: string;
}

/** Two devices of one account, which both have a story with the pages "One." and "Two.". */
export async function createOwnDevices(): Promise<OwnDevicesFixture> {
  const server = await createTestServer();
  const session = await createSession(server);
  const phone = await createDevice(server, session);
  const tablet = await createDevice(server, session);
  const storyId = phone.addStory();
  await syncDevices(phone, tablet);
  phone.services.requests.length = 0;
  tablet.services.requests.length = 0;
  return { server, session, phone, tablet, storyId };
}

export async function addMember(
  owner: TestDevice,
  member: TestDevice,
  storyId: string,
  role: MemberRole,
): Promise<void> {
  const { code } = await inviteMember({ ...owner.dependencies, syncEngine: owner.engine }, storyId, {
    role,
    label: '',
  });
  await joinEdition({ ...member.dependencies, syncEngine: member.engine }, code);
  await syncDevices(owner, member);
}

export interface EditionFixture {
  server: TestServer;
  owner: TestDevice;
  ownerSession: Session;
  member: TestDevice;
  memberSession: Session;
  memberId: string;
  storyId: string;
}

/** An owner and a member, both with the sync switch off, who share a story with the pages "One." and "Two.". */
export async function createEdition(role: MemberRole): Promise<EditionFixture> {
  const server = await createTestServer();
  const ownerSession = await createSession(server);
  const memberSession = await createSession(server);
  const owner = await createDevice(server, ownerSession, { isSyncEnabled: false });
  const member = await createDevice(server, memberSession, { isSyncEnabled: false });
  const storyId = owner.addStory(undefined, { answers: { ...createEmptyAnswers(), hard: 'The drill' } });
  await addMember(owner, member, storyId, role);
  const { members } = await fetchEdition(owner.dependencies.api, storyId, new AbortController().signal);
  return { server, owner, ownerSession, member, memberSession, memberId: members[0]?.id ?? '', storyId };
}

/** Accounts and sessions stay. */
export async function deleteServerStories({ pool }: TestServer): Promise<void> {
  await pool.query('delete from stories; delete from memberships; delete from media_files');
}

/** Returns the function that restores the backup. */
export async function backUpServerStories(server: TestServer): Promise<() => Promise<void>> {
  const selections = STORY_TABLE_NAMES.map(
    (name) => `(select coalesce(json_agg(t), '[]')::text from ${name} t) as ${name}`,
  );
  const { rows } = await server.pool.query<Record<string, string>>(`select ${selections.join(', ')}`);
  return async () => {
    await deleteServerStories(server);
    for (const name of STORY_TABLE_NAMES) {
      await server.pool.query(`insert into ${name} select * from json_populate_recordset(null::${name}, $1)`, [
        rows[0]?.[name],
      ]);
    }
  };
}
