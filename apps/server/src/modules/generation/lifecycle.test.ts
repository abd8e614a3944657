import {
  createTestServer,
  type TestServer,
  type TestServerOverrides,
} from '@social-story/test/server/create-test-server.ts';
import {
  DeferredProvider,
  dentistDraftRequest,
  parkPictureRequest,
} from '@social-story/test/server/generation-fixtures.ts';
import { createSignedInClient, SignedInClient } from '@social-story/test/server/test-client.ts';
import { describe, expect, test } from 'vitest';

const keyHeader = { 'idempotency-key': 'key-1' };

interface Fixture {
  server: TestServer;
  client: SignedInClient;
  provider: DeferredProvider;
}

async function createFixture(overrides: TestServerOverrides = {}): Promise<Fixture> {
  const provider = new DeferredProvider();
  const server = await createTestServer({ draftWriter: provider, pictureMaker: provider, ...overrides });
  return { server, provider, client: await createSignedInClient(server, { cloudConsent: true }) };
}

describe.each([
  {
    path: '/draft',
    body: dentistDraftRequest,
    otherBody: { ...dentistDraftRequest, ageBand: '13+' },
    chargedCredits: { storyCredits: 2, pictureCredits: 10 },
  },
  {
    path: '/picture',
    body: parkPictureRequest,
    otherBody: { ...parkPictureRequest, style: 'flat' },
    chargedCredits: { storyCredits: 3, pictureCredits: 9 },
  },
])('POST $path', ({ path, body, otherBody, chargedCredits }) => {
  const initialCredits = { storyCredits: 3, pictureCredits: 10 };

  test('does not call the provider without consent', async () => {
    const { client, provider } = await createFixture();
    await client.patch('/account', { cloudConsent: false });

    const response = await client.post(path, body);

    expect(response).toMatchObject({ status: 403, body: { code: 'consent_required' } });
    expect(provider.signals).toHaveLength(0);
  });

  test('does not call the provider without credits', async () => {
    const { server, client, provider } = await createFixture();
    await server.pool.query('update accounts set story_credits = 0, picture_credits = 0');

    const response = await client.post(path, body);

    expect(response).toMatchObject({ status: 402, body: { code: 'no_credits' } });
    expect(provider.signals).toHaveLength(0);
  });

  test('responds 503 when the server has no provider', async () => {
    const { client } = await createFixture({ draftWriter: undefined, pictureMaker: undefined });

    expect(await client.post(path, body)).toMatchObject({ status: 503, body: { code: 'feature_not_configured' } });
  });

  test('aborts the provider and charges nothing on a timeout', async () => {
    const { client, provider } = await createFixture({ timeouts: { draftMs: 10, pictureMs: 10, storeMs: 10 } });

    const response = await client.post(path, body);

    expect(response).toMatchObject({ status: 503, body: { message: expect.stringContaining('no credit used') } });
    expect(provider.signals[0]?.aborted).toBe(true);
    expect(await client.getAccount()).toMatchObject(initialCredits);
  });

  test('charges nothing for a result that arrives after the deadline', async () => {
    const { server, client, provider } = await createFixture();
    const pendingResponse = client.post(path, body);
    await provider.waitForCalls(1);

    server.clock.advanceTime({ minutes: 2 });
    provider.releaseCalls();

    expect((await pendingResponse).status).toBe(503);
    expect(await client.getAccount()).toMatchObject(initialCredits);
  });

  test('returns the stored result for a repeated key, and charges once', async () => {
    const { client, provider } = await createFixture();
    provider.releaseCalls();
    const firstResponse = await client.post(path, body, keyHeader);

    const secondResponse = await client.post(path, body, keyHeader);

    expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
    expect(provider.signals).toHaveLength(1);
    expect(await client.getAccount()).toMatchObject(chargedCredits);
  });

  test('responds 409 to a repeated key while the generation runs', async () => {
    const { client, provider } = await createFixture();
    const pendingResponse = client.post(path, body, keyHeader);
    await provider.waitForCalls(1);

    const response = await client.post(path, body, keyHeader);
    provider.releaseCalls();

    expect(response).toMatchObject({ status: 409, body: { code: 'generation_running' } });
    expect((await pendingResponse).status).toBe(200);
  });

  test('responds 409 to a repeated key with another body', async () => {
    const { client, provider } = await createFixture();
    provider.releaseCalls();
    await client.post(path, body, keyHeader);

    const response = await client.post(path, otherBody, keyHeader);

    expect(response).toMatchObject({ status: 409, body: { code: 'idempotency_key_reused' } });
  });

  test('does not charge a repeated key whose result was deleted', async () => {
    const { client, provider } = await createFixture();
    provider.releaseCalls();
    await client.post(path, body, keyHeader);
    await client.delete('/generations/key-1');

    const response = await client.post(path, body, keyHeader);

    expect(response).toMatchObject({ status: 409, body: { code: 'idempotency_key_reused' } });
    expect(await client.getAccount()).toMatchObject(chargedCredits);
  });

  test('aborts the provider when another replica receives the cancel', async () => {
    const { client, provider } = await createFixture();
    const replicaClient = new SignedInClient(await createTestServer(), client.session);
    const pendingResponse = client.post(path, body, keyHeader);
    await provider.waitForCalls(1);

    await replicaClient.post('/generations/key-1/cancel');

    expect(await pendingResponse).toMatchObject({ status: 409, body: { code: 'generation_cancelled' } });
    expect(provider.signals[0]?.aborted).toBe(true);
  });

  test('charges nothing for a result that arrives after the cancel', async () => {
    const { client, provider } = await createFixture();
    const pendingResponse = client.post(path, body, keyHeader);
    await provider.waitForCalls(1);

    const cancelResponse = await client.post('/generations/key-1/cancel');
    provider.releaseCalls();
    await pendingResponse;

    expect(cancelResponse.body).toEqual({ state: 'cancelled' });
    expect(await client.getAccount()).toMatchObject(initialCredits);
  });

  test('charges nothing when the cancel overtakes its request', async () => {
    const { client } = await createFixture();
    await client.post('/generations/key-1/cancel');

    const response = await client.post(path, body, keyHeader);

    expect(response).toMatchObject({ status: 409, body: { code: 'generation_cancelled' } });
    expect(await client.getAccount()).toMatchObject(initialCredits);
  });

  test('keeps the result available at 0 credits when the cancel is too late', async () => {
    const { server, client, provider } = await createFixture();
    await server.pool.query('update accounts set story_credits = 1, picture_credits = 1');
    provider.releaseCalls();
    await client.post(path, body, keyHeader);

    const cancelResponse = await client.post('/generations/key-1/cancel');

    expect(cancelResponse.body).toEqual({ state: 'succeeded' });
    expect((await client.post(path, body, keyHeader)).status).toBe(200);
  });
});
