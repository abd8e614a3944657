import { changeMemberRole, removeMember, revokeEdition } from '@social-story/mobile/api/editions.ts';
import { deleteStory } from '@social-story/mobile/use-cases/delete-story.ts';
import { expect, test } from 'vitest';
import { interceptNextRequest } from '../app/intercept-request.ts';
import { dumpDatabase } from '../server/test-storage.ts';
import { addMember, createEdition, type EditionFixture } from './sync-fixtures.ts';
import { syncDevices } from './test-device.ts';

test('edits go both ways with the sync switch off', async () => {
  const { owner, member, storyId } = await createEdition('editor');
  owner.setPageText(storyId, 0, 'Owner.');
  member.setPageText(storyId, 1, 'Editor.');

  await syncDevices(owner, member, owner);

  expect([owner.listTexts(), member.listTexts()]).toEqual([
    ['Owner.', 'Editor.'],
    ['Owner.', 'Editor.'],
  ]);
});

test("an invitation uploads none of the owner's other stories", async () => {
  const { server, owner, member } = await createEdition('viewer');
  owner.addStory(['Private.']);

  await addMember(owner, member, owner.addStory(), 'viewer');

  expect(await dumpDatabase(server)).not.toContain('Private.');
});

test("the private answers stay with the owner through an editor's edit", async () => {
  const { owner, member, storyId } = await createEdition('editor');
  member.setPageText(storyId, 0, 'Editor.');

  await syncDevices(member, owner);

  expect([owner.getStory(storyId).answers.hard, member.getStory(storyId).answers.hard]).toEqual(['The drill', '']);
});

test('a viewer cannot edit', async () => {
  const { member, storyId } = await createEdition('viewer');

  expect(() => member.setPageText(storyId, 0, 'Viewer.')).toThrow('read-only');
});

test('a viewer who becomes an editor can edit', async () => {
  const { owner, member, memberId, storyId } = await createEdition('viewer');
  await changeMemberRole(owner.dependencies.api, storyId, memberId, 'editor');
  await syncDevices(member);

  member.setPageText(storyId, 0, 'Editor.');
  await syncDevices(member, owner);

  expect(owner.listTexts()).toEqual(['Editor.', 'Two.']);
});

test("an editor who became a viewer adopts the server's document and is told", async () => {
  const { owner, member, memberId, storyId } = await createEdition('editor');
  member.setPageText(storyId, 0, 'Editor.');
  await member.addPhoto(storyId);
  owner.setPageText(storyId, 1, 'Owner.');
  await changeMemberRole(owner.dependencies.api, storyId, memberId, 'viewer');

  await syncDevices(owner, member);

  expect([member.listTexts(), member.listNoticeKinds()]).toEqual([['One.', 'Owner.'], ['editsRejected']]);
});

test.each<[string, (fixture: EditionFixture) => Promise<void>]>([
  ['removes the member', ({ owner, storyId, memberId }) => removeMember(owner.dependencies.api, storyId, memberId)],
  ['revokes the edition', ({ owner, storyId }) => revokeEdition(owner.dependencies.api, storyId)],
  ['deletes the story', ({ owner, storyId }) => deleteStory(owner.dependencies, storyId)],
])('when the owner %s, the member loses the story and its files, and is told', async (_name, endAccess) => {
  const fixture = await createEdition('editor');
  const { owner, member, storyId } = fixture;
  await member.addPhoto(storyId);

  await endAccess(fixture);
  await syncDevices(owner, member);

  expect([member.listStories(), member.services.fileSystem.files.size]).toEqual([[], 0]);
  expect(member.listNoticeKinds()).toEqual(['revoked']);
});

test("the owner receives a member's last edit and photo after the member has left", async () => {
  const { owner, member, storyId } = await createEdition('editor');
  member.setPageText(storyId, 0, 'Editor.');
  const fileName = await member.addPhoto(storyId);
  await syncDevices(member);
  await deleteStory(member.dependencies, storyId);
  await syncDevices(member);
  interceptNextRequest(
    owner.services,
    `/stories/${storyId}/media/${fileName}`,
    async () => new Response(null, { status: 500 }),
  );
  await owner.engine.runSync();

  await syncDevices(owner);

  expect([owner.listTexts(), await owner.stores.media.listFileNames(storyId)]).toEqual([
    ['Editor.', 'Two.'],
    [fileName],
  ]);
});

test('leaving ends the membership without a notice', async () => {
  const { member, storyId } = await createEdition('viewer');

  await deleteStory(member.dependencies, storyId);
  await syncDevices(member, member);

  expect([member.listStories(), member.listNoticeKinds()]).toEqual([[], []]);
});

test('a new invitation cancels a departure that was not yet sent', async () => {
  const { owner, member, storyId } = await createEdition('viewer');
  await deleteStory(member.dependencies, storyId);

  await addMember(owner, member, storyId, 'editor');

  expect(member.listTexts()).toEqual(['One.', 'Two.']);
});

test('with the switch off, edits are no longer uploaded once the edition is revoked', async () => {
  const { server, owner, storyId } = await createEdition('viewer');
  await revokeEdition(owner.dependencies.api, storyId);
  await syncDevices(owner);

  owner.setPageText(storyId, 0, 'Private.');
  await syncDevices(owner);

  expect(await dumpDatabase(server)).not.toContain('Private.');
});

test('undo does nothing once an editor has become a viewer', async () => {
  const { owner, member, memberId, storyId } = await createEdition('editor');
  member.setPageText(storyId, 0, 'Editor.');
  await syncDevices(member);
  await changeMemberRole(owner.dependencies.api, storyId, memberId, 'viewer');
  await syncDevices(member);

  member.stores.stories.undoEdit(storyId);

  expect(member.listTexts()).toEqual(['Editor.', 'Two.']);
});
