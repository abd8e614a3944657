import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { photoStoryFields } from '@social-story/test/server/media-requests.ts';
import {
  addMember,
  createInvite,
  createStoryFixture,
  getEdition,
  getManifest,
  pushStory,
} from '@social-story/test/server/sync-requests.ts';
import { countStatuses, createDeviceClient, runInParallel, TestClient } from '@social-story/test/server/test-client.ts';
import { dumpDatabase } from '@social-story/test/server/test-storage.ts';
import { describe, expect, test } from 'vitest';

describe('an invitation', () => {
  test('is listed as pending, and as a labelled member once accepted', async () => {
    const fixture = await createStoryFixture();
    const invite = await createInvite(fixture, 'editor', 'Grandma');
    const invitee = await createDeviceClient(fixture.server);
    expect(await getEdition(fixture)).toEqual({ members: [], invites: [invite] });

    await invitee.post(`/invites/${invite.code}`);

    expect(await getEdition(fixture)).toEqual({
      members: [
        {
          id: expect.not.stringContaining(invitee.accountId),
          label: 'Grandma',
          role: 'editor',
          joinedAt: '2027-01-04T09:00:00.000Z',
        },
      ],
      invites: [],
    });
  });

  test('accepts its code as a person types it', async () => {
    const fixture = await createStoryFixture();
    const { code } = await createInvite(fixture);
    const invitee = await createDeviceClient(fixture.server);

    const response = await invitee.post(`/invites/${encodeURIComponent(code.toLowerCase().replaceAll('-', ' '))}`);

    expect(response.body).toEqual({ storyId: fixture.story.id, role: 'viewer' });
  });

  test('admits one of several simultaneous accounts', async () => {
    const fixture = await createStoryFixture();
    const { code } = await createInvite(fixture);
    const invitees = await runInParallel(6, () => createDeviceClient(fixture.server));

    const responses = await Promise.all(invitees.map((invitee) => invitee.post(`/invites/${code}`)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 404: 5 });
  });

  test('can be accepted again by its member, which does not restore an earlier role', async () => {
    const fixture = await createStoryFixture();
    const { member, memberPath, invite } = await addMember(fixture, 'editor');
    await fixture.owner.patch(memberPath, { role: 'viewer' });

    const response = await member.post(`/invites/${invite.code}`);

    expect(response.body).toEqual({ storyId: fixture.story.id, role: 'viewer' });
  });

  test('does not readmit a removed member', async () => {
    const fixture = await createStoryFixture();
    const { member, memberPath, invite } = await addMember(fixture, 'editor');
    await fixture.owner.delete(memberPath);

    expect(await member.post(`/invites/${invite.code}`)).toMatchObject({
      status: 404,
      body: { code: 'invalid_invite' },
    });
  });

  test.each([
    { hours: 167, status: 200 },
    { hours: 168, status: 404 },
  ])('gives $status after $hours hours', async ({ hours, status }) => {
    const fixture = await createStoryFixture();
    const { code } = await createInvite(fixture);
    const invitee = await createDeviceClient(fixture.server);

    fixture.server.clock.advanceTime({ hours });

    expect((await invitee.post(`/invites/${code}`)).status).toBe(status);
  });

  test('admits nobody once it is cancelled', async () => {
    const fixture = await createStoryFixture();
    const invite = await createInvite(fixture);
    const invitee = await createDeviceClient(fixture.server);

    await fixture.owner.delete(`/stories/${fixture.story.id}/invites/${invite.id}`);

    expect((await invitee.post(`/invites/${invite.code}`)).status).toBe(404);
  });

  test('removes its member if it was accepted before it is cancelled', async () => {
    const fixture = await createStoryFixture();
    const { member, invite } = await addMember(fixture, 'viewer');

    await fixture.owner.delete(`/stories/${fixture.story.id}/invites/${invite.id}`);

    expect(await getManifest(member)).toMatchObject([{ state: 'revoked' }]);
  });

  test('is refused after 20 failed codes of the account', async () => {
    const fixture = await createStoryFixture();
    const { code } = await createInvite(fixture);
    const guesser = await createDeviceClient(fixture.server);

    await runInParallel(20, (index) => guesser.post(`/invites/${index}`));

    expect((await guesser.post(`/invites/${code}`)).status).toBe(429);
  });

  test('has no stored code', async () => {
    const fixture = await createStoryFixture();

    const { code } = await createInvite(fixture);

    expect(await dumpDatabase(fixture.server)).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
  });

  test('is refused when the story has 50', async () => {
    const { owner, story } = await createStoryFixture();

    const responses = await runInParallel(51, () => owner.post(`/stories/${story.id}/invites`, { role: 'viewer' }));

    expect(countStatuses(responses)).toEqual({ 200: 50, 409: 1 });
  });
});

describe('the invitation page', () => {
  test('opens the app and shows the code, but nothing of the story', async () => {
    const fixture = await createStoryFixture();
    const { code, url } = await createInvite(fixture);

    const { body } = await new TestClient(fixture.server).get(new URL(url).pathname);

    expect(body).toContain(`href="socialstory://invite/${code}"`);
    expect(body).toContain(`<code>${code}</code>`);
    expect(body).not.toMatch(/dentist|Grandma/);
  });

  test('does not consume the invitation', async () => {
    const fixture = await createStoryFixture();
    const invite = await createInvite(fixture);

    await (await createDeviceClient(fixture.server)).get(`/invites/${invite.code}`);

    expect(await getEdition(fixture)).toEqual({ members: [], invites: [invite] });
  });

  test('does not reflect markup', async () => {
    const { owner } = await createStoryFixture();

    const { body } = await owner.get(`/invites/${encodeURIComponent('"><script>abcd</script>')}`);

    expect(body).not.toMatch(/<script/i);
  });
});

describe('a membership', () => {
  test('becomes read-only when its role is changed to viewer', async () => {
    const fixture = await createStoryFixture();
    const { member, memberPath } = await addMember(fixture, 'editor');

    await fixture.owner.patch(memberPath, { role: 'viewer' });

    expect(await pushStory(member, fixture.story, fixture.version)).toMatchObject({ status: 'forbidden' });
  });

  test('reveals nothing about the story once it is removed', async () => {
    const fixture = await createStoryFixture(photoStoryFields);
    const { member, memberPath } = await addMember(fixture, 'viewer');
    await createInvite(fixture);

    await fixture.owner.delete(memberPath);

    expect(await getManifest(member)).toEqual([
      {
        storyId: fixture.story.id,
        role: 'viewer',
        state: 'revoked',
        version: null,
        isShared: false,
        missingFileNames: [],
      },
    ]);
  });

  test('ends when its member leaves, and no other does', async () => {
    const fixture = await createStoryFixture();
    const { member } = await addMember(fixture, 'viewer');
    await addMember(fixture, 'editor');

    await member.delete(`/stories/${fixture.story.id}/members/me`);

    expect(await getEdition(fixture)).toMatchObject({ members: [{ role: 'editor' }] });
  });

  test("cannot be changed through another account's story", async () => {
    const fixture = await createStoryFixture();
    const { member, memberPath } = await addMember(fixture, 'viewer');
    const ownStory = createTestStory();
    await pushStory(member, ownStory);

    const response = await member.patch(memberPath.replace(fixture.story.id, ownStory.id), { role: 'editor' });

    expect(response.status).toBe(404);
  });
});

test("revoking an edition ends its memberships and invitations, and keeps the owner's story", async () => {
  const fixture = await createStoryFixture();
  const { member } = await addMember(fixture, 'editor');
  await createInvite(fixture);

  await fixture.owner.delete(`/stories/${fixture.story.id}/members`);

  expect(await getManifest(member)).toMatchObject([{ state: 'revoked' }]);
  expect(await getEdition(fixture)).toEqual({ members: [], invites: [] });
});
