import { createTestServer, type TestServer } from '@social-story/test/server/create-test-server.ts';
import {
  countStatuses,
  createSignedInClient,
  runInParallel,
  TestClient,
  type TestResponse,
} from '@social-story/test/server/test-client.ts';
import { dumpDatabase } from '@social-story/test/server/test-storage.ts';
import { describe, expect, test } from 'vitest';

const email = 'parent@example.com';

async function requestCode(server: TestServer): Promise<string> {
  await new TestClient(server).post('/auth/request', { email });
  return server.mailer.getLatestCode(email);
}

function verifyCode(server: TestServer, code: string): Promise<TestResponse> {
  return new TestClient(server).post('/auth/verify', { email, code });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

describe('a sign-in code', () => {
  test('opens a free account with 3 story credits and 10 picture credits', async () => {
    const server = await createTestServer();

    const response = await verifyCode(server, await requestCode(server));

    expect(response.body).toMatchObject({
      account: { email, signInMethod: 'email', plan: 'free', storyCredits: 3, pictureCredits: 10 },
    });
  });

  test('matches an address in any letter case and with surrounding spaces', async () => {
    const server = await createTestServer();
    const { accountId } = await createSignedInClient(server, { email });
    const client = new TestClient(server);
    await client.post('/auth/request', { email: ' PARENT@example.com' });

    const response = await client.post('/auth/verify', {
      email: 'Parent@Example.COM ',
      code: server.mailer.getLatestCode(email),
    });

    expect(response.body).toMatchObject({ account: { id: accountId } });
  });

  test.each([
    { seconds: 599, status: 200 },
    { seconds: 600, status: 400 },
  ])('gives $status after $seconds seconds', async ({ seconds, status }) => {
    const server = await createTestServer();
    const code = await requestCode(server);

    server.clock.advanceTime({ seconds });

    expect((await verifyCode(server, code)).status).toBe(status);
  });

  test('works once, also for simultaneous requests', async () => {
    const server = await createTestServer();
    const code = await requestCode(server);

    const responses = await runInParallel(4, () => verifyCode(server, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 3 });
  });

  test.each([
    { wrongCount: 4, status: 200 },
    { wrongCount: 5, status: 400 },
  ])('gives $status after $wrongCount simultaneous wrong codes', async ({ wrongCount, status }) => {
    const server = await createTestServer();
    const code = await requestCode(server);

    await runInParallel(wrongCount, () => verifyCode(server, getWrongCode(code)));

    expect((await verifyCode(server, code)).status).toBe(status);
  });

  test('is not valid for another address', async () => {
    const server = await createTestServer();
    const code = await requestCode(server);

    const response = await new TestClient(server).post('/auth/verify', { email: 'other@example.com', code });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  test('is stored as a hash, and so is its address', async () => {
    const server = await createTestServer();

    const code = await requestCode(server);

    expect(await dumpDatabase(server)).not.toMatch(new RegExp(`[(,]${code}[,)]|${email}`));
  });
});

describe('POST /auth/request', () => {
  test('responds alike for a known and an unknown address', async () => {
    const server = await createTestServer();
    const client = await createSignedInClient(server, { email });

    const responses = [
      await client.post('/auth/request', { email }),
      await client.post('/auth/request', { email: 'unknown@example.com' }),
    ];

    expect(responses).toMatchObject([
      { status: 204, body: '' },
      { status: 204, body: '' },
    ]);
  });

  test.each(['parent', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'rejects the address %j',
    async (invalidEmail) => {
      const client = new TestClient(await createTestServer());

      const response = await client.post('/auth/request', { email: invalidEmail });

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );
});

describe('rate limits', () => {
  test('allow 10 code requests per address', async () => {
    const server = await createTestServer();

    const responses = await runInParallel(12, () => new TestClient(server).post('/auth/request', { email }));

    expect(countStatuses(responses)).toEqual({ 204: 10, 429: 2 });
  });

  test('allow 100 code requests per IP address, whatever an untrusted X-Forwarded-For says', async () => {
    const server = await createTestServer({ trustProxy: undefined });

    const responses = await runInParallel(101, (index) =>
      new TestClient(server).post('/auth/request', { email: `${index}@example.com` }),
    );

    expect(countStatuses(responses)).toEqual({ 204: 100, 429: 1 });
  });

  test('refuse the right code after 20 wrong codes for the address', async () => {
    const server = await createTestServer();
    const firstCode = await requestCode(server);
    await runInParallel(20, () => verifyCode(server, getWrongCode(firstCode)));

    const response = await verifyCode(server, await requestCode(server));

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited', rateLimitName: 'wrongCodesPerEmail' },
    });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('do not count a right code as a wrong one', async () => {
    const server = await createTestServer();
    await runInParallel(19, () => verifyCode(server, '000000'));
    await verifyCode(server, await requestCode(server));

    const response = await verifyCode(server, await requestCode(server));

    expect(response.status).toBe(200);
  });
});
