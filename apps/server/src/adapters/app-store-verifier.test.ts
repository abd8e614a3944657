import { AppStoreServerAPIClient, SignedDataVerifier, Status, type Environment } from '@apple/app-store-server-library';
import { createFakeReceipt } from '@social-story/dev-server/fake-receipt.ts';
import { createCertificateChain, createIdentity } from '@social-story/test/server/signed-tokens.ts';
import { startMockServer, type MockResponse, type MockServer } from '@social-story/test/server/start-mock-server.ts';
import { describe, expect, test } from 'vitest';
import { StoreVerificationError, type StoreNotification } from '../modules/billing/receipt-verifier.ts';
import { AppStoreVerifier, SIGNED_ENVIRONMENTS, type AppStoreEnvironment } from './app-store-verifier.ts';

const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();
const app = { bundleId: 'com.example.stories', appAppleId: 123, environment: 'Production' };
const accountId = '6f1c2b9e-8a41-4c1d-9d57-0a3e5b7c9d11';
const transaction = {
  ...app,
  productId: 'plus_monthly',
  originalTransactionId: '1000',
  transactionId: '1001',
  webOrderLineItemId: '2001',
  expiresDate: Date.parse('2027-02-04T09:00:00Z'),
  appAccountToken: accountId,
};

function signTransaction(changes: object = {}): string {
  return trustedChain.signPayload({ ...transaction, ...changes });
}

function createEnvironment(name: Environment, storeUrl: string): AppStoreEnvironment {
  const apiClient = new AppStoreServerAPIClient(
    createIdentity('API key').privateKey,
    'key-id',
    'issuer-id',
    app.bundleId,
    name,
  );
  // The client has no base URL option; makeFetchRequest is its extension point.
  Object.assign(apiClient, { makeFetchRequest: (path: string) => fetch(`${storeUrl}/${name}${path}`) });
  return {
    name,
    apiClient,
    verifier: new SignedDataVerifier([trustedChain.rootCertificate], false, name, app.bundleId, app.appAppleId),
  };
}

async function createFixture(
  response: MockResponse = { body: {} },
): Promise<{ verifier: AppStoreVerifier; store: MockServer }> {
  const store = await startMockServer(() => response);
  return {
    store,
    verifier: new AppStoreVerifier(SIGNED_ENVIRONMENTS.map((name) => createEnvironment(name, store.url))),
  };
}

function createStatusResponse(status: Status, changes: object = {}): MockResponse {
  const signedRenewalInfo = trustedChain.signPayload({
    ...app,
    gracePeriodExpiresDate: Date.parse('2027-02-20T09:00:00Z'),
  });
  const item = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: signTransaction(changes),
    signedRenewalInfo,
  };
  return { body: { data: [{ lastTransactions: [item] }] } };
}

describe('verifyReceipt', () => {
  test.each(['Production', 'Sandbox'])('accepts a transaction of the environment %s', async (environment) => {
    const { verifier } = await createFixture();

    expect(await verifier.verifyReceipt(signTransaction({ environment }))).toBe(`${environment}:1000`);
  });

  const [header, , signature] = signTransaction().split('.');
  const [, alteredPayload] = signTransaction({ originalTransactionId: '9' }).split('.');

  test.each([
    { fault: 'an untrusted root', receipt: untrustedChain.signPayload(transaction) },
    { fault: 'an altered payload', receipt: [header, alteredPayload, signature].join('.') },
    { fault: 'no signature', receipt: [header, alteredPayload, ''].join('.') },
    { fault: 'another app', receipt: signTransaction({ bundleId: 'com.example.other' }) },
    { fault: 'another product', receipt: signTransaction({ productId: 'other' }) },
    { fault: 'the environment Xcode', receipt: untrustedChain.signPayload({ ...transaction, environment: 'Xcode' }) },
    { fault: 'the environment LocalTesting', receipt: signTransaction({ environment: 'LocalTesting' }) },
    { fault: "the dev fake's format", receipt: createFakeReceipt({ accountId, purchasedAt: new Date(0) }) },
  ])('rejects a receipt with $fault', async ({ receipt }) => {
    const { verifier } = await createFixture();

    await expect(verifier.verifyReceipt(receipt)).rejects.toThrow(StoreVerificationError);
  });
});

describe('verifyNotification', () => {
  function createNotification(data: object, chain = trustedChain): StoreNotification {
    return {
      body: { signedPayload: chain.signPayload({ data: { ...app, ...data } }) },
      authorizationHeader: undefined,
    };
  }

  test.each([
    { subject: 'Plus', data: { signedTransactionInfo: signTransaction() }, expected: 'Production:1000' },
    {
      subject: 'another product',
      data: { signedTransactionInfo: signTransaction({ productId: 'other' }) },
      expected: null,
    },
    { subject: 'no transaction', data: {}, expected: null },
  ])('returns $expected for $subject', async ({ data, expected }) => {
    const { verifier } = await createFixture();

    expect(await verifier.verifyNotification(createNotification(data))).toBe(expected);
  });

  test.each([
    { fault: 'an untrusted root', notification: createNotification({}, untrustedChain) },
    { fault: 'another app', notification: createNotification({ appAppleId: 999 }) },
    { fault: 'no payload', notification: { body: {}, authorizationHeader: undefined } },
  ])('rejects a notification with $fault', async ({ notification }) => {
    const { verifier } = await createFixture();

    await expect(verifier.verifyNotification(notification)).rejects.toThrow(StoreVerificationError);
  });
});

describe('fetchSubscription', () => {
  test.each(['Production', 'Sandbox'])('returns the current period from the environment %s', async (environment) => {
    const { verifier, store } = await createFixture(createStatusResponse(Status.ACTIVE, { environment }));

    expect(await verifier.fetchSubscription(`${environment}:1000`)).toEqual({
      id: `${environment}:1000`,
      replacedId: null,
      periodId: `${environment}:2001`,
      isActive: true,
      expiresAt: new Date('2027-02-04T09:00:00Z'),
      accountId,
    });
    expect(store.requests).toMatchObject([{ url: `/${environment}/inApps/v1/subscriptions/1000` }]);
  });

  test.each([
    { state: 'expired', response: createStatusResponse(Status.EXPIRED) },
    { state: 'in billing retry', response: createStatusResponse(Status.BILLING_RETRY) },
    { state: 'revoked', response: createStatusResponse(Status.REVOKED) },
    { state: 'refunded', response: createStatusResponse(Status.ACTIVE, { revocationDate: 1 }) },
  ])('a subscription that is $state is not active', async ({ response }) => {
    const { verifier } = await createFixture(response);

    expect(await verifier.fetchSubscription('Production:1000')).toMatchObject({ isActive: false });
  });

  test('extends the same period through a grace period', async () => {
    const { verifier } = await createFixture(createStatusResponse(Status.BILLING_GRACE_PERIOD));

    expect(await verifier.fetchSubscription('Production:1000')).toMatchObject({
      isActive: true,
      periodId: 'Production:2001',
      expiresAt: new Date('2027-02-20T09:00:00Z'),
    });
  });

  test.each([
    { status: 404, isRejection: true },
    { status: 500, isRejection: false },
  ])('HTTP $status: isRejection is $isRejection', async ({ status, isRejection }) => {
    const { verifier } = await createFixture({ status, body: {} });

    await expect(verifier.fetchSubscription('Production:1000')).rejects.toSatisfy(
      (error) => error instanceof StoreVerificationError === isRejection,
    );
  });
});
