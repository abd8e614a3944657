import type { MemberRole } from '@social-story/core/api/editions.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { inviteMember, joinEdition, type EditionDependencies } from '@social-story/mobile/sync/editions.ts';
import { SyncEngine } from '@social-story/mobile/sync/sync-engine.ts';
import { loadDependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { createTestDevice } from './create-test-device.ts';

/** Runs `operation` and then a sync on a device whose app is not rendered. */
export async function runOnDevice<Result>(
  services: FakeServices,
  operation: (dependencies: EditionDependencies) => Result | Promise<Result>,
): Promise<Result> {
  const dependencies = await loadDependencies(services);
  const syncEngine = new SyncEngine(dependencies);
  const result = await operation({ ...dependencies, syncEngine });
  await syncEngine.runSync();
  await dependencies.stores.storage.close();
  return result;
}

interface InvitationFixture {
  story: Story;
  ownerDevice: FakeServices;
  code: string;
}

/** An owner with the sync switch off, who has invited "Grandma" to a story. */
export async function createInvitation(role: MemberRole, story = createTestStory()): Promise<InvitationFixture> {
  const ownerDevice = await createTestDevice({ stories: [story], account: {} });
  const { code } = await runOnDevice(ownerDevice, (owner) => inviteMember(owner, story.id, { role, label: 'Grandma' }));
  return { story, ownerDevice, code };
}

export async function createSharedStory(
  role: MemberRole,
  story?: Story,
): Promise<InvitationFixture & { memberDevice: FakeServices }> {
  const fixture = await createInvitation(role, story);
  const memberDevice = await createTestDevice({ account: {} });
  await runOnDevice(memberDevice, (member) => joinEdition(member, fixture.code));
  return { ...fixture, memberDevice };
}
