import { DEVICE_ACCOUNT_ID_KEY, DEVICE_SECRET_KEY } from '@social-story/mobile/storage/device-secret.ts';
import { deleteAccount } from '@social-story/mobile/use-cases/delete-account.ts';
import { deleteStory } from '@social-story/mobile/use-cases/delete-story.ts';
import { detachAccount } from '@social-story/mobile/use-cases/detach-account.ts';
import { copyOtherAccountStories } from '@social-story/mobile/use-cases/other-account-stories.ts';
import { signOut } from '@social-story/mobile/use-cases/sign-out.ts';
import { noop } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { interceptNextRequest } from '../app/intercept-request.ts';
import { SignedInClient } from '../server/test-client.ts';
import { dumpDatabase } from '../server/test-storage.ts';
import { createEdition, createOwnDevices, createSession } from './sync-fixtures.ts';
import { createDevice, syncDevices } from './test-device.ts';

describe('the sync switch', () => {
  test('a second device transfers nothing before its user agrees', async () => {
    const { server, session } = await createOwnDevices();
    const device = await createDevice(server, session, { isSyncEnabled: false });
    device.addStory(['Private.']);

    await syncDevices(device);

    expect([device.listRequests(), device.listSyncStates()]).toEqual([['GET /sync/manifest'], ['local']]);
  });

  test('turning it off stops a run in progress', async () => {
    const { phone, storyId } = await createOwnDevices();
    await phone.addPhoto(storyId);
    interceptNextRequest(phone.services, `/stories/${storyId}/upload-urls`, async (sendRequest) => {
      const response = new Response(await (await sendRequest()).text());
      phone.stores.sync.setSwitch(phone.accountId, false);
      return response;
    });

    await syncDevices(phone);

    expect(phone.listRequests()).toEqual([`POST /stories/${storyId}/upload-urls`]);
  });

  test('a change made offline is recorded in the account later', async () => {
    const { server, session, phone } = await createOwnDevices();
    phone.services.network.setOnline(false);
    phone.stores.sync.setSwitch(phone.accountId, false);
    await phone.engine.runSync();

    phone.services.network.setOnline(true);
    await syncDevices(phone);

    expect(await new SignedInClient(server, session).getAccount()).toMatchObject({ syncEnabled: false });
  });
});

describe('signOut', () => {
  test('removes shared stories from storage and keeps own ones', async () => {
    const { member, storyId } = await createEdition('editor');
    member.addStory(['Mine.']);

    await signOut(member.dependencies);

    expect(member.listTexts()).toEqual(['Mine.']);
    expect([...member.services.keyValueStorage.items].join()).not.toContain(storyId);
  });

  test('removes on request only the own stories that are complete on the server', async () => {
    const { phone } = await createOwnDevices();
    const editedStoryId = phone.addStory(['Old.']);
    await phone.addPhoto(phone.addStory(['Refused photo.']), 0, new Uint8Array([1]));
    await syncDevices(phone);
    phone.setPageText(editedStoryId, 0, 'Unsent.');
    phone.addStory(['Local.']);

    await signOut(phone.dependencies, { shouldRemoveSyncedStories: true });

    expect(phone.listTexts()).toEqual(['Unsent.', 'Refused photo.', 'Local.']);
  });

  test('removes no own story if another device has deleted the account', async () => {
    const { phone, tablet } = await createOwnDevices();
    await deleteAccount(tablet.dependencies, tablet.accountId);

    await signOut(phone.dependencies, { shouldRemoveSyncedStories: true });

    expect(phone.listTexts()).toEqual(['One.', 'Two.']);
  });

  test('removes shared stories even if secure storage fails', async () => {
    const { member, storyId } = await createEdition('viewer');
    member.services.secureStorage.isFailingWrites = true;

    await signOut(member.dependencies);

    expect(member.stores.stories.findRecordIncludingHidden(storyId)).toBeUndefined();
  });

  test('discards a pull that is in flight', async () => {
    const { owner, member, storyId } = await createEdition('viewer');
    owner.setPageText(storyId, 0, 'Edited.');
    interceptNextRequest(member.services, '/sync/pull', async (sendRequest) => {
      const response = new Response(await (await sendRequest()).text());
      await signOut(member.dependencies);
      return response;
    });

    await syncDevices(owner, member);

    expect(member.stores.stories.findRecordIncludingHidden(storyId)).toBeUndefined();
  });

  test.each([
    ['erases the device secret of an account with an email address', 'jo@example.com', null],
    ['keeps the device secret of an account without one', null, 'secret'],
  ])('%s', async (_name, email, expected) => {
    const { session, phone } = await createOwnDevices();
    phone.stores.session.updateAccount({ ...session.account, email });
    await phone.services.secureStorage.setItem(DEVICE_SECRET_KEY, 'secret');
    await phone.services.secureStorage.setItem(DEVICE_ACCOUNT_ID_KEY, session.account.id);

    await signOut(phone.dependencies);

    expect(await phone.services.secureStorage.getItem(DEVICE_SECRET_KEY)).toBe(expected);
  });

  test('keeps a device secret that opens another account', async () => {
    const { phone } = await createOwnDevices();
    await phone.services.secureStorage.setItem(DEVICE_SECRET_KEY, 'secret');
    await phone.services.secureStorage.setItem(DEVICE_ACCOUNT_ID_KEY, phone.services.createUuid());

    await signOut(phone.dependencies);

    expect(await phone.services.secureStorage.getItem(DEVICE_SECRET_KEY)).toBe('secret');
  });
});

test('detachAccount leaves own stories as local ones, and nothing of the account in storage', async () => {
  const { member } = await createEdition('editor');
  const { accountId } = member;
  member.stores.sync.setSwitch(accountId, true);
  member.addStory(['Mine.']);
  const deletedStoryId = member.addStory();
  await syncDevices(member);
  await deleteStory(member.dependencies, deletedStoryId);

  await detachAccount(member.dependencies);

  expect(member.listTexts()).toEqual(['Mine.']);
  expect([...member.services.keyValueStorage.items].join()).not.toContain(accountId);
});

describe('after another account signs in', () => {
  test("the first account's stories are not uploaded", async () => {
    const { server, phone, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Private.');

    await phone.signIn(await createSession(server));
    await syncDevices(phone);

    expect(await dumpDatabase(server)).not.toContain('Private.');
  });

  test("a sign-in on a full disk does not send the first account's stories after a restart", async () => {
    const { server, phone, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Private.');
    await phone.stores.session.expireSession();
    await phone.stores.storage.flush();
    phone.services.keyValueStorage.isFailingWrites = true;
    await phone.signIn(await createSession(server), { isSyncEnabled: false }).catch(noop);

    await phone.restartApp();
    await syncDevices(phone);

    expect(JSON.stringify(phone.services.requests)).not.toContain('Private.');
  });

  test("deleting the first account's story does not reach its other devices", async () => {
    const { server, session, phone, tablet, storyId } = await createOwnDevices();
    await phone.signIn(await createSession(server));

    await deleteStory(phone.dependencies, storyId);
    await phone.signIn(session);
    await syncDevices(phone, tablet);

    expect(tablet.listTexts()).toEqual(['One.', 'Two.']);
  });

  test("the first account's stories are copied on request", async () => {
    const { server, phone } = await createOwnDevices();
    const otherSession = await createSession(server);
    const otherDevice = await createDevice(server, otherSession);
    await phone.signIn(otherSession);

    await copyOtherAccountStories(phone.dependencies, phone.accountId);
    await syncDevices(phone, otherDevice);

    expect([phone.listTexts(), otherDevice.listTexts()]).toEqual([
      ['One.', 'Two.'],
      ['One.', 'Two.'],
    ]);
  });

  test('a story shared with the first account is hidden, also after the second signs out', async () => {
    const { server, member, storyId } = await createEdition('viewer');
    await member.stores.session.expireSession();

    await member.signIn(await createSession(server));
    const storyWhileSignedIn = member.stores.stories.findStory(storyId);
    await signOut(member.dependencies);

    expect([storyWhileSignedIn, member.listStories()]).toEqual([undefined, []]);
  });

  test("a hidden story's unsent edit is sent when its account returns", async () => {
    const { server, owner, member, memberSession, storyId } = await createEdition('editor');
    member.setPageText(storyId, 0, 'Editor.');
    await member.signIn(await createSession(server));
    await syncDevices(member);

    await member.signIn(memberSession);
    await syncDevices(member, owner);

    expect(owner.listTexts()).toEqual(['Editor.', 'Two.']);
  });

  test("an owner on a member's device gets the member's unsent edit and keeps the private answers", async () => {
    const { owner, ownerSession, member, storyId } = await createEdition('editor');
    member.setPageText(storyId, 0, 'Editor.');

    await member.signIn(ownerSession);
    await syncDevices(member, owner);

    expect([owner.listTexts(), owner.getStory(storyId).answers.hard]).toEqual([['Editor.', 'Two.'], 'The drill']);
  });

  test("a member on the owner's device gets the edition without the private answers", async () => {
    const { owner, memberSession } = await createEdition('viewer');

    await owner.signIn(memberSession);
    await syncDevices(owner);

    expect(owner.stores.stories.listRecords()).toMatchObject([
      { local: { answers: { hard: '' } }, sync: { role: 'viewer' } },
    ]);
  });

  test("a member on the owner's device neither loses nor uploads the owner's unsent edit", async () => {
    const { server, owner, memberSession, storyId } = await createEdition('editor');
    owner.setPageText(storyId, 0, 'Private.');

    await owner.signIn(memberSession);
    await syncDevices(owner);

    expect(owner.listTexts()).toEqual(['Private.', 'Two.', 'One.', 'Two.']);
    expect(await dumpDatabase(server)).not.toContain('Private.');
  });
});
