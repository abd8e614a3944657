import { accountSchema } from '@social-story/core/api/account.ts';
import type { ErrorCode } from '@social-story/core/api/errors.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import { createFakeServices, type FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { waitFor } from '@testing-library/react-native';
import { requestAccountDeletion } from '../api/account.ts';
import { startApp, type AppRuntime } from '../start-app.ts';
import { refreshAccount } from './account.ts';
import { purchasePlus, restorePlus, type PurchaseOutcome } from './purchase-plus.ts';

const HOUR_MS = 3_600_000;

const runningApps: AppRuntime[] = [];
let services: FakeServices;
let app: AppRuntime;

async function startTestApp(device: FakeServices): Promise<AppRuntime> {
  const runtime = await startApp(device);
  runningApps.push(runtime);
  return runtime;
}

async function stopApps(): Promise<void> {
  await Promise.all(runningApps.splice(0).map(({ stop }) => stop()));
}

function startPurchase(): Promise<PurchaseOutcome> {
  return purchasePlus(app, accountSchema.parse(app.stores.session.account).id);
}

function failNextVerification(code: ErrorCode, status: number): void {
  interceptNextRequest(
    services,
    '/purchases',
    async () => new Response(JSON.stringify({ code, message: code }), { status }),
  );
}

beforeEach(async () => {
  services = await createTestDevice({ account: {} });
  app = await startTestApp(services);
});

afterEach(stopApps);

test('a purchase adds the allowance to the initial credits', async () => {
  await startPurchase();

  expect(app.stores.session.account).toMatchObject({ plan: 'plus', storyCredits: 33, pictureCredits: 110 });
});

test('finishes a transaction that the server verified', async () => {
  await startPurchase();

  expect(services.purchases.finishedReceipts.size).toBe(1);
});

test.each([
  { code: 'store_unavailable', status: 503, outcome: 'unverified', finishedCount: 0 },
  { code: 'unauthorized', status: 401, outcome: 'unverified', finishedCount: 0 },
  { code: 'invalid_receipt', status: 400, outcome: 'invalid', finishedCount: 0 },
  { code: 'subscription_inactive', status: 409, outcome: 'inactive', finishedCount: 1 },
] as const)('$code gives $outcome and finishes $finishedCount', async ({ code, status, ...expected }) => {
  failNextVerification(code, status);

  const outcome = await startPurchase();

  expect({ outcome, finishedCount: services.purchases.finishedReceipts.size }).toEqual(expected);
});

test('starts no purchase offline', async () => {
  services.network.setOnline(false);

  await expect(startPurchase()).rejects.toMatchObject({ code: 'offline' });
  expect(services.purchases.receipts).toEqual([]);
});

describe('an unfinished transaction', () => {
  beforeEach(async () => {
    failNextVerification('store_unavailable', 503);
    await startPurchase();
  });

  test('is sent again at the next start', async () => {
    await stopApps();

    const { stores } = await startTestApp(services);

    await waitFor(() => expect(stores.session.plan).toBe('plus'));
  });

  test('is sent again on reconnect', async () => {
    services.network.setOnline(false);
    services.network.setOnline(true);

    await waitFor(() => expect(app.stores.session.plan).toBe('plus'));
  });

  test('is restored when the store reports a new purchase as already owned', async () => {
    services.purchases.outcome = 'already-owned';

    expect(await startPurchase()).toBe('active');
  });
});

describe('restorePlus on a second account', () => {
  async function restoreOnNewAccount(): Promise<PurchaseOutcome> {
    const device = await createTestDevice({
      services: createFakeServices({ purchases: services.purchases }),
      account: {},
    });
    return restorePlus(await startTestApp(device));
  }

  test('is refused while the first account exists', async () => {
    await startPurchase();

    expect(await restoreOnNewAccount()).toBe('in-use');
  });

  test('succeeds after the first account is deleted', async () => {
    await startPurchase();
    await requestAccountDeletion(app.api);

    expect(await restoreOnNewAccount()).toBe('active');
  });
});

test.each([
  [23, 'plus'],
  [25, 'unconfirmed'],
  [-25, 'unconfirmed'],
])('an offline start %i hours after a purchase has the plan %s', async (hourCount, expectedPlan) => {
  await startPurchase();
  await stopApps();
  services.network.setOnline(false);
  services.clock.advance(hourCount * HOUR_MS);

  const { stores } = await startTestApp(services);

  expect(stores.session.plan).toBe(expectedPlan);
});

test('an account refresh confirms an outdated plan', async () => {
  await startPurchase();
  services.clock.advance(25 * HOUR_MS);

  await refreshAccount(app);

  expect(app.stores.session.plan).toBe('plus');
});
