import {
  createTestServer,
  type TestServer,
  type TestServerOverrides,
} from '@social-story/test/server/create-test-server.ts';
import { dentistDraftRequest } from '@social-story/test/server/generation-fixtures.ts';
import {
  countStatuses,
  createDeviceClient,
  createSignedInClient,
  runInParallel,
  TestClient,
  type SignedInClient,
  type TestResponse,
} from '@social-story/test/server/test-client.ts';
import { waitUntil } from '@social-story/test/server/wait-until.ts';
import { describe, expect, test, vi, type Mock } from 'vitest';
import { DEFAULT_TIMEOUTS } from '../../context.ts';
import type { StoreSubscription } from './receipt-verifier.ts';

const email = 'parent@example.com';
const secondPeriod = { periodId: 'period-2', expiresAt: new Date('2027-03-04T09:00:00.000Z') };
const freeAccount = { plan: 'free', storyCredits: 3, pictureCredits: 10, allowanceResetAt: null };

interface Fixture {
  server: TestServer;
  client: SignedInClient;
  /** The store's state. A test changes it to simulate a renewal or a refund. */
  subscription: StoreSubscription;
  fetchSubscription: Mock<() => Promise<StoreSubscription>>;
}

function sendReceipt(client: TestClient): Promise<TestResponse> {
  return client.post('/purchases', { store: 'play', receipt: 'receipt' });
}

function sendNotification(server: TestServer): Promise<TestResponse> {
  return new TestClient(server).post('/webhooks/play', {});
}

/** An account that has paid in the store, and has not sent the receipt yet. */
async function createFixture(overrides: TestServerOverrides = {}): Promise<Fixture> {
  const subscription: StoreSubscription = {
    id: 'subscription-1',
    replacedId: null,
    periodId: 'period-1',
    isActive: true,
    expiresAt: new Date('2027-02-04T09:00:00.000Z'),
    accountId: null,
  };
  const fetchSubscription = vi.fn(async () => ({ ...subscription }));
  const getSubscriptionId = async (): Promise<string> => subscription.id;
  const server = await createTestServer({
    receiptVerifiers: {
      play: { verifyReceipt: getSubscriptionId, verifyNotification: getSubscriptionId, fetchSubscription },
    },
    ...overrides,
  });
  const client = await createSignedInClient(server, { email, cloudConsent: true });
  subscription.accountId = client.accountId;
  return { server, client, subscription, fetchSubscription };
}

/** A Plus account that has used one story credit. */
async function createSubscriberFixture(): Promise<Fixture> {
  const fixture = await createFixture();
  await sendReceipt(fixture.client);
  await fixture.client.post('/draft', dentistDraftRequest);
  return fixture;
}

describe('a purchase', () => {
  test('adds 30 stories and 100 pictures until the period ends', async () => {
    const { client } = await createFixture();

    expect((await sendReceipt(client)).body).toMatchObject({
      plan: 'plus',
      storyCredits: 33,
      pictureCredits: 110,
      allowanceResetAt: '2027-02-04T09:00:00.000Z',
    });
  });

  test('gives nothing to other accounts', async () => {
    const { server } = await createSubscriberFixture();

    const otherClient = await createDeviceClient(server);

    expect([otherClient.session.account, await otherClient.getAccount()]).toMatchObject([freeAccount, freeAccount]);
  });

  test('is granted once, however often its receipt and notification arrive', async () => {
    const { server, client } = await createSubscriberFixture();

    await runInParallel(5, () => Promise.all([sendReceipt(client), sendNotification(server)]));

    expect(await client.getAccount()).toMatchObject({ storyCredits: 32 });
  });

  test('is granted by its notification if the app never sends the receipt', async () => {
    const { server, client } = await createFixture();

    await sendNotification(server);

    expect(await client.getAccount()).toMatchObject({ plan: 'plus' });
  });

  test('gives 503 for a store that is not configured', async () => {
    const { client } = await createFixture({ receiptVerifiers: {} });

    expect(await sendReceipt(client)).toMatchObject({ status: 503, body: { code: 'feature_not_configured' } });
  });

  test('gives 503 when the store stalls', async () => {
    const { client, fetchSubscription } = await createFixture({ timeouts: { ...DEFAULT_TIMEOUTS, storeMs: 10 } });
    fetchSubscription.mockReturnValue(new Promise(() => undefined));

    expect(await sendReceipt(client)).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });
});

describe('the end of a period', () => {
  test('resets the allowance without carry-over on renewal', async () => {
    const { server, client, subscription } = await createSubscriberFixture();
    server.clock.advanceTime({ days: 31 });
    Object.assign(subscription, secondPeriod);

    await sendNotification(server);

    expect(await client.getAccount()).toMatchObject({ storyCredits: 33, allowanceResetAt: '2027-03-04T09:00:00.000Z' });
  });

  test('makes the server ask the store for a missed renewal, again after an outage', async () => {
    const { server, client, subscription, fetchSubscription } = await createSubscriberFixture();
    server.clock.advanceTime({ days: 31 });
    Object.assign(subscription, secondPeriod);
    fetchSubscription.mockRejectedValueOnce(new Error('outage'));

    await server.runJobs();
    await server.runJobs();

    expect(await client.getAccount()).toMatchObject({ plan: 'plus', storyCredits: 33 });
  });

  test('leaves the unused initial credits on a lapse', async () => {
    const { server, client } = await createSubscriberFixture();

    server.clock.advanceTime({ days: 31 });

    expect(await client.getAccount()).toMatchObject(freeAccount);
    expect((await sendReceipt(client)).body).toMatchObject({ code: 'subscription_inactive' });
  });

  test('makes the server ask about a lapsed subscription at doubling intervals', async () => {
    const { server, fetchSubscription } = await createSubscriberFixture();
    server.clock.advanceTime({ days: 31 });
    fetchSubscription.mockClear();

    for (let day = 1; day <= 8; day++) {
      server.clock.advanceTime({ days: 1 });
      await server.runJobs();
    }

    // On days 1, 3 and 7.
    expect(fetchSubscription).toHaveBeenCalledTimes(3);
  });
});

describe('a refund', () => {
  test('ends Plus at once, and the receipt does not restore it', async () => {
    const { server, client, subscription } = await createSubscriberFixture();
    subscription.isActive = false;

    await sendNotification(server);

    expect(await client.getAccount()).toMatchObject(freeAccount);
    expect((await sendReceipt(client)).body).toMatchObject({ code: 'subscription_inactive' });
  });

  test("is not undone by the store's earlier response arriving late", async () => {
    const { server, client, subscription, fetchSubscription } = await createFixture();
    const lateResponse = Promise.withResolvers<StoreSubscription>();
    fetchSubscription.mockReturnValueOnce(lateResponse.promise);
    const pendingNotification = sendNotification(server);
    await waitUntil(() => fetchSubscription.mock.calls.length === 1);
    server.clock.advanceTime({ seconds: 1 });
    subscription.isActive = false;
    await sendNotification(server);

    lateResponse.resolve({ ...subscription, isActive: true });
    await pendingNotification;

    expect(await client.getAccount()).toMatchObject(freeAccount);
  });
});

describe('a restore', () => {
  test('on a second device adds no credits', async () => {
    const { server } = await createSubscriberFixture();

    const response = await sendReceipt(await createSignedInClient(server, { email }));

    expect(response.body).toMatchObject({ plan: 'plus', storyCredits: 32 });
  });

  test.each([
    { order: 'before', createState: createFixture },
    { order: 'after', createState: createSubscriberFixture },
  ])("by another account $order the purchaser's receipt is refused", async ({ createState }) => {
    const { server, client } = await createState();

    const response = await sendReceipt(await createDeviceClient(server));

    expect(response).toMatchObject({ status: 409, body: { code: 'subscription_in_use' } });
    expect(await client.getAccount()).toMatchObject({ plan: 'plus' });
  });

  test("on a new account, after the purchaser's is deleted, continues the same allowance", async () => {
    const { server, client } = await createSubscriberFixture();
    await client.delete('/account');

    const response = await sendReceipt(await createDeviceClient(server));

    expect(response.body).toMatchObject({ plan: 'plus', storyCredits: 32 });
  });

  test('by several accounts at once succeeds for one', async () => {
    const { server, client } = await createFixture();
    await client.delete('/account');
    const clients = await runInParallel(4, () => createDeviceClient(server));

    const responses = await Promise.all(clients.map(sendReceipt));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
  });
});

test('subscribing again within a period continues its allowance, and the next renewal resets it', async () => {
  const { client, subscription } = await createSubscriberFixture();

  Object.assign(subscription, { id: 'subscription-2', replacedId: 'subscription-1', periodId: 'period-1b' });
  expect((await sendReceipt(client)).body).toMatchObject({ storyCredits: 32 });

  Object.assign(subscription, secondPeriod);
  expect((await sendReceipt(client)).body).toMatchObject({ storyCredits: 33 });
});
