import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createFakeReceipt } from '@social-story/dev-server/fake-receipt.ts';
import { createTestServer } from '@social-story/test/server/create-test-server.ts';
import { createIdentity, signJwt } from '@social-story/test/server/signed-tokens.ts';
import { startMockServer, type MockResponse, type MockServer } from '@social-story/test/server/start-mock-server.ts';
import { createDeviceClient, TestClient } from '@social-story/test/server/test-client.ts';
import { describe, expect, test } from 'vitest';
import { StoreVerificationError } from '../modules/billing/receipt-verifier.ts';
import { PlayVerifier } from './play-verifier.ts';

const google = createIdentity('Token issuer');
const notificationAudience = 'https://stories.example/webhooks/play';
const notificationAccount = 'push@project.example';
const lineItem = { productId: 'plus_monthly', expiryTime: '2027-02-04T09:00:00Z', latestSuccessfulOrderId: 'GPA.1..0' };
const purchase = { subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE', lineItems: [lineItem] };

async function createFixture(
  response: MockResponse = { body: purchase },
): Promise<{ verifier: PlayVerifier; store: MockServer }> {
  const store = await startMockServer(() => response);
  const keyServer = await startMockServer(() => ({ body: { 'key-1': google.publicKey } }));
  // An explicit token, so that the library contacts nothing but the two mocks.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'test-token' });
  const verifier = new PlayVerifier({
    packageName: 'com.example.stories',
    publisher: androidpublisher({ version: 'v3', auth: credentials, rootUrl: store.url }),
    oauthClient: new auth.OAuth2({ endpoints: { oauth2FederatedSignonPemCertsUrl: keyServer.url } }),
    notificationAudience,
    notificationAccount,
  });
  return { verifier, store };
}

function createAuthorization(changes: object = {}, issuer = google): string {
  const issuedAtSeconds = Math.floor(Date.now() / 1000);
  const claims = {
    iss: 'https://accounts.google.com',
    aud: notificationAudience,
    email: notificationAccount,
    email_verified: true,
    iat: issuedAtSeconds,
    exp: issuedAtSeconds + 3600,
  };
  return `Bearer ${signJwt({ ...claims, ...changes }, issuer, { kid: 'key-1' })}`;
}

function createMessage(notification: object): object {
  return { message: { data: btoa(JSON.stringify(notification)) } };
}

describe('fetchSubscription', () => {
  test("returns the current period of this app's purchase", async () => {
    const { verifier, store } = await createFixture({
      body: {
        ...purchase,
        linkedPurchaseToken: 'token-0',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-1' },
      },
    });

    expect(await verifier.fetchSubscription('token-1')).toEqual({
      id: 'token-1',
      replacedId: 'token-0',
      periodId: 'GPA.1..0',
      isActive: true,
      expiresAt: new Date('2027-02-04T09:00:00Z'),
      accountId: 'account-1',
    });
    expect(store.requests).toMatchObject([
      { url: '/androidpublisher/v3/applications/com.example.stories/purchases/subscriptionsv2/tokens/token-1' },
    ]);
  });

  test.each([
    ['CANCELED', true],
    ['IN_GRACE_PERIOD', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('state %s: isActive is %s', async (state, isActive) => {
    const { verifier } = await createFixture({
      body: { ...purchase, subscriptionState: `SUBSCRIPTION_STATE_${state}` },
    });

    expect(await verifier.fetchSubscription('token-1')).toMatchObject({ isActive });
  });

  test('rejects another product', async () => {
    const { verifier } = await createFixture({
      body: { ...purchase, lineItems: [{ ...lineItem, productId: 'other' }] },
    });

    await expect(verifier.fetchSubscription('token-1')).rejects.toThrow(StoreVerificationError);
  });
});

test.each([
  { status: 400, error: { message: 'Invalid Value' }, code: 'invalid_receipt' },
  { status: 410, error: { message: 'Gone' }, code: 'invalid_receipt' },
  { status: 400, error: 'invalid_grant', code: 'store_unavailable' },
  { status: 500, error: { message: 'Internal error' }, code: 'store_unavailable' },
])("the dev fake's receipt gives $code after one HTTP $status from the store", async ({ status, error, code }) => {
  const { verifier, store } = await createFixture({ status, body: { error } });
  const client = await createDeviceClient(await createTestServer({ receiptVerifiers: { play: verifier } }));
  const receipt = createFakeReceipt({ accountId: client.accountId, purchasedAt: new Date(0) });

  const response = await client.post('/purchases', { store: 'play', receipt });

  expect(response.body).toMatchObject({ code });
  expect(store.requests).toHaveLength(1);
});

describe('a notification', () => {
  test.each([
    { notification: { subscriptionNotification: { purchaseToken: 'token-1' } }, expected: 'token-1' },
    { notification: { voidedPurchaseNotification: { purchaseToken: 'token-1' } }, expected: 'token-1' },
    { notification: { testNotification: {} }, expected: null },
  ])('$notification concerns $expected', async ({ notification, expected }) => {
    const { verifier } = await createFixture();

    const subscriptionId = await verifier.verifyNotification({
      body: createMessage(notification),
      authorizationHeader: createAuthorization(),
    });

    expect(subscriptionId).toBe(expected);
  });

  test.each([
    { fault: 'no token', authorization: '' },
    { fault: 'a forged token', authorization: createAuthorization({}, createIdentity('Forger')) },
    { fault: 'an expired token', authorization: createAuthorization({ iat: 1, exp: 2 }) },
    { fault: 'another audience', authorization: createAuthorization({ aud: 'https://other.example' }) },
    { fault: 'another sender', authorization: createAuthorization({ email: 'other@project.example' }) },
    { fault: 'an unverified sender', authorization: createAuthorization({ email_verified: false }) },
  ])('with $fault is refused before the store is asked', async ({ authorization }) => {
    const { verifier, store } = await createFixture();
    const client = new TestClient(await createTestServer({ receiptVerifiers: { play: verifier } }));

    const response = await client.post(
      '/webhooks/play',
      createMessage({ subscriptionNotification: { purchaseToken: 'token-1' } }),
      { authorization },
    );

    expect(response.status).toBe(400);
    expect(store.requests).toEqual([]);
  });
});
