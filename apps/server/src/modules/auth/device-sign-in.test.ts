import { randomUUID } from 'node:crypto';
import { createTestServer, type TestServer } from '@social-story/test/server/create-test-server.ts';
import {
  countStatuses,
  createDeviceClient,
  createSignedInClient,
  runInParallel,
  TestClient,
  type TestResponse,
} from '@social-story/test/server/test-client.ts';
import { dumpDatabase } from '@social-story/test/server/test-storage.ts';
import { describe, expect, test } from 'vitest';

const deviceSecret = '5f0c1a9e7b3d4c2a8e6f1b0d9c7a5e3f';
const email = 'parent@example.com';

async function addEmail(server: TestServer, client: TestClient): Promise<TestResponse> {
  await client.post('/auth/request', { email });
  return client.post('/account/email', { email, code: server.mailer.getLatestCode(email) });
}

describe('POST /auth/device', () => {
  test('opens an account without an email address', async () => {
    const client = await createDeviceClient(await createTestServer());

    expect(await client.getAccount()).toMatchObject({ email: null, signInMethod: 'device', storyCredits: 3 });
  });

  test('opens one account for one secret, also for simultaneous requests', async () => {
    const server = await createTestServer();

    const clients = await runInParallel(5, () => createDeviceClient(server, deviceSecret));

    expect(new Set(clients.map(({ accountId }) => accountId)).size).toBe(1);
  });

  test('stores no deviceSecret', async () => {
    const server = await createTestServer();

    await createDeviceClient(server, deviceSecret);

    expect(await dumpDatabase(server)).not.toContain(deviceSecret);
  });

  test('rejects a secret of fewer than 32 characters', async () => {
    const client = new TestClient(await createTestServer());

    const response = await client.post('/auth/device', { deviceSecret: deviceSecret.slice(1) });

    expect(response.status).toBe(400);
  });

  test('allows 50 new accounts per IP address', async () => {
    const client = new TestClient(await createTestServer());

    const responses = await runInParallel(52, () => client.post('/auth/device', { deviceSecret: randomUUID() }));

    expect(countStatuses(responses)).toEqual({ 200: 50, 429: 2 });
  });
});

describe('POST /account/email', () => {
  test('lets a device account sign in by email afterwards', async () => {
    const server = await createTestServer();
    const deviceClient = await createDeviceClient(server);

    await addEmail(server, deviceClient);

    expect((await createSignedInClient(server, { email })).accountId).toBe(deviceClient.accountId);
  });

  test('refuses an address that has an account', async () => {
    const server = await createTestServer();
    await createSignedInClient(server, { email });

    const response = await addEmail(server, await createDeviceClient(server));

    expect(response).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
  });

  test('does not reveal that an address has an account without its code', async () => {
    const server = await createTestServer();
    await createSignedInClient(server, { email });
    const deviceClient = await createDeviceClient(server);

    const response = await deviceClient.post('/account/email', { email, code: '000000' });

    expect(response.body).toMatchObject({ code: 'invalid_code' });
  });

  test('does not replace an existing address', async () => {
    const server = await createTestServer();

    const response = await addEmail(server, await createSignedInClient(server));

    expect(response.status).toBe(403);
  });
});
