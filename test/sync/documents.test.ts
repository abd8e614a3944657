import { randomUUID } from 'node:crypto';
import type { Page } from '@social-story/core/story/page-schema.ts';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { dropNextResponse, interceptNextRequest } from '../app/intercept-request.ts';
import { createTestPage, getSentenceLocation } from '../fakes/create-test-story.ts';
import { createTestServer } from '../server/create-test-server.ts';
import { createOwnDevices, createSession } from './sync-fixtures.ts';
import { createDevice, syncDevices, type TestDevice } from './test-device.ts';

/** About 24 kB in UTF-8. */
function createLargePage(): Page {
  return createTestPage([], {
    image: { source: 'generated', id: randomUUID(), width: 1, height: 1, prompt: '歯'.repeat(8000) },
  });
}

describe('request counts', () => {
  test('a sync with no change is one 304', async () => {
    const { phone } = await createOwnDevices();
    let status = 0;
    interceptNextRequest(phone.services, '/sync/manifest', async (sendRequest) => {
      const response = await sendRequest();
      status = response.status;
      return response;
    });

    await syncDevices(phone);

    expect([phone.listRequests(), status]).toEqual([['GET /sync/manifest'], 304]);
  });

  test('one edit reaches another device in 4 requests', async () => {
    const { phone, tablet, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Edited.');

    await syncDevices(phone, tablet);

    expect(tablet.listTexts()).toEqual(['Edited.', 'Two.']);
    expect([...phone.listRequests(), ...tablet.listRequests()]).toHaveLength(4);
  });

  test('200 stories reach a new device in 12 requests, upload included', async () => {
    const server = await createTestServer();
    const session = await createSession(server);
    const phone = await createDevice(server, session);
    range(200).forEach(() => phone.addStory());
    await syncDevices(phone);
    const tablet = await createDevice(server, { ...session, account: { ...session.account, syncEnabled: true } });

    await syncDevices(tablet);

    expect(tablet.listStories()).toHaveLength(200);
    expect([...phone.listRequests(), ...tablet.listRequests()]).toHaveLength(12);
  });

  test('calls during a run share one later run', async () => {
    const { phone } = await createOwnDevices();
    let laterRuns: Promise<void>[] = [];
    let concurrentRequestCount = 0;
    interceptNextRequest(phone.services, '/sync/manifest', async (sendRequest) => {
      laterRuns = range(3).map(() => phone.engine.runSync());
      const response = await sendRequest();
      concurrentRequestCount = phone.listRequests().length;
      return response;
    });

    await phone.engine.runSync();
    await Promise.all(laterRuns);

    expect([concurrentRequestCount, phone.listRequests().length]).toEqual([1, 2]);
  });
});

describe('the queue', () => {
  test('an offline edit is pending', async () => {
    const { phone, storyId } = await createOwnDevices();
    phone.services.network.setOnline(false);
    phone.setPageText(storyId, 0, 'Edited.');

    await phone.engine.runSync();

    expect(phone.listSyncStates()).toEqual(['pending']);
  });

  test('an unsent edit is sent after a restart', async () => {
    const { phone, tablet, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Edited.');
    await phone.stores.storage.flush();

    await phone.restartApp();
    await syncDevices(phone, tablet);

    expect(tablet.listTexts()).toEqual(['Edited.', 'Two.']);
  });

  test('typing through lost responses and restarts makes no conflict copy', async () => {
    const { phone, tablet, storyId } = await createOwnDevices();

    for (const text of ['We', 'We wait', 'We wait here.']) {
      phone.setPageText(storyId, 0, text);
      dropNextResponse(phone.services, '/sync/push');
      await phone.engine.runSync();
      await phone.restartApp();
    }
    await syncDevices(phone, tablet);

    expect(tablet.listTexts()).toEqual(['We wait here.', 'Two.']);
  });

  test('a push that cannot be persisted is not sent', async () => {
    const { phone, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Edited.');
    phone.services.keyValueStorage.isFailingWrites = true;

    await phone.engine.runSync();

    expect(phone.listRequests()).not.toContain('POST /sync/push');
  });

  test('stories that exceed one batch in size all arrive', async () => {
    const { phone, tablet } = await createOwnDevices();
    range(3).forEach(() => phone.addStory([], { pages: range(35).map(createLargePage) }));

    await syncDevices(phone, tablet);

    expect(tablet.listStories()).toHaveLength(4);
  });
});

describe('a rejected story', () => {
  function rejectNextPush({ services }: TestDevice, storyId: string): void {
    const results = [{ storyId, status: 'invalid' }];
    interceptNextRequest(services, '/sync/push', async () => Response.json({ results }));
  }

  test.each([
    ['is too large', { pages: range(50).map(createLargePage) }],
    ['fails the whole request', { id: 'ABCDEFAB-0000-4000-8000-000000000000' }],
  ])('does not block the others if it %s', async (_name, fields) => {
    const { phone, tablet } = await createOwnDevices();
    phone.addStory([], fields);
    phone.addStory(['Three.']);

    await phone.engine.runSync();
    await syncDevices(tablet);

    expect(tablet.listTexts()).toEqual(['One.', 'Two.', 'Three.']);
  });

  test('is not sent again by the next run', async () => {
    const { phone, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Edited.');
    rejectNextPush(phone, storyId);

    await syncDevices(phone, phone);

    expect(phone.listRequests()).toEqual(['GET /sync/manifest', 'GET /sync/manifest']);
    expect(phone.engine.status.rejections.get(storyId)?.reason).toBe('invalid');
  });

  test('is sent again once it is edited', async () => {
    const { phone, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Edited.');
    rejectNextPush(phone, storyId);
    await syncDevices(phone);

    phone.stores.stories.undoEdit(storyId);
    await syncDevices(phone);

    expect([phone.listSyncStates(), phone.engine.status.rejections.size]).toEqual([['synced'], 0]);
  });

  test('a pulled document of a later schema version does not block the others', async () => {
    const { phone, tablet } = await createOwnDevices();
    range(2).forEach(() => phone.addStory());
    interceptNextRequest(tablet.services, '/sync/pull', async (sendRequest) => {
      const body = await (await sendRequest()).text();
      return new Response(body.replace('"schemaVersion":1', '"schemaVersion":2'));
    });

    await syncDevices(phone, tablet);

    expect([tablet.listStories().length, tablet.engine.status.rejections.size]).toEqual([2, 1]);
  });
});

describe('a pull', () => {
  function typeText(device: TestDevice, storyId: string, text: string): void {
    device.stores.sync.setTypedSentence({ storyId, ...getSentenceLocation(device.getPage(storyId, 0), 0) });
    device.setPageText(storyId, 0, text);
  }

  test('keeps an edit made while it is in flight', async () => {
    const { phone, tablet, storyId } = await createOwnDevices();
    tablet.setPageText(storyId, 1, 'Tablet.');
    interceptNextRequest(phone.services, '/sync/pull', (sendRequest) => {
      phone.setPageText(storyId, 0, 'Phone.');
      return sendRequest();
    });

    await syncDevices(tablet, phone);

    expect(phone.listTexts()).toEqual(['Phone.', 'Tablet.']);
  });

  test.each([
    ['waits while it would change the sentence being typed', 0, ['Pho', 'Two.']],
    ['changes other pages during typing', 1, ['Pho', 'Tablet.']],
  ])('%s', async (_name, pageIndex, expected) => {
    const { phone, tablet, storyId } = await createOwnDevices();
    typeText(phone, storyId, 'Pho');
    tablet.setPageText(storyId, pageIndex, 'Tablet.');

    await syncDevices(tablet, phone);

    expect(phone.listTexts()).toEqual(expected);
  });

  test('keeps both texts once the typing ends', async () => {
    const { phone, tablet, storyId } = await createOwnDevices();
    typeText(phone, storyId, 'Phone.');
    tablet.setPageText(storyId, 0, 'Tablet.');
    await syncDevices(tablet, phone);

    phone.stores.sync.setTypedSentence(null);
    await syncDevices(phone, tablet);

    expect([tablet.listTexts(), tablet.listSyncStates()]).toEqual([['Tablet.', 'Phone.', 'Two.'], ['conflict']]);
  });

  test("ends the undo history, so undo cannot revert another person's edit", async () => {
    const { phone, tablet, storyId } = await createOwnDevices();
    phone.setPageText(storyId, 0, 'Phone.');
    tablet.setPageText(storyId, 1, 'Tablet.');
    await syncDevices(tablet, phone);

    phone.stores.stories.undoEdit(storyId);

    expect(phone.listTexts()).toEqual(['Phone.', 'Tablet.']);
  });
});

test('an edit can be undone after its push', async () => {
  const { phone, storyId } = await createOwnDevices();
  phone.setPageText(storyId, 0, 'Edited.');
  await syncDevices(phone);

  phone.stores.stories.undoEdit(storyId);

  expect(phone.listTexts()).toEqual(['One.', 'Two.']);
});
