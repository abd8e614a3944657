import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createNativePurchases } from './purchases.ts';

jest.mock('expo-iap');

const iap = jest.requireMock('expo-iap');
const ACCOUNT_ID = '3f0c1a52-8d0e-4d55-9a55-0c1f6f3b7a10';
const paidPurchase = { purchaseState: 'purchased', purchaseToken: 'paid-token' };
const pendingPurchase = { purchaseState: 'pending', purchaseToken: 'pending-token' };
const monthlyPhase = { formattedPrice: '4,99 €', billingPeriod: 'P1M' };
const trialPhase = { formattedPrice: 'Free', billingPeriod: 'P1W' };
const playProduct = {
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [trialPhase, monthlyPhase] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [monthlyPhase] } },
  ],
};
const appStoreProduct = {
  type: 'subs',
  platform: 'ios',
  displayPrice: '4,99 €',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'month',
};
const storeEvents = new EventEmitter();
const purchases = createNativePurchases('plus');

function addStoreListener(name: string, listener: () => void): { remove: () => void } {
  storeEvents.on(name, listener);
  return { remove: () => storeEvents.off(name, listener) };
}

function emitOnRequest(name: 'updated' | 'failed', event: object): void {
  iap.requestPurchase.mockImplementation(async () => void storeEvents.emit(name, event));
}

beforeEach(() => {
  jest.resetAllMocks();
  storeEvents.removeAllListeners();
  iap.purchaseUpdatedListener.mockImplementation((listener: () => void) => addStoreListener('updated', listener));
  iap.purchaseErrorListener.mockImplementation((listener: () => void) => addStoreListener('failed', listener));
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([playProduct]);
  emitOnRequest('updated', paidPurchase);
});

test.each([playProduct, appStoreProduct])('reports the recurring price and period on $platform', async (product) => {
  iap.fetchProducts.mockResolvedValue([product]);

  expect(await purchases.getProduct()).toEqual({ displayPrice: '4,99 €', period: { count: 1, unit: 'month' } });
});

test('rejects if the store does not have the product', async () => {
  iap.fetchProducts.mockResolvedValue([]);

  await expect(purchases.getProduct()).rejects.toThrow('productId plus');
});

test('requests the base plan for the account', async () => {
  await purchases.purchase(ACCOUNT_ID);

  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: 'plus', appAccountToken: ACCOUNT_ID },
      google: {
        skus: ['plus'],
        obfuscatedAccountId: ACCOUNT_ID,
        subscriptionOffers: [{ sku: 'plus', offerToken: 'base' }],
      },
    },
  });
});

test.each([
  ['ios', 'app-store'],
  ['android', 'play'],
] as const)('on %s, resolves with an unfinished transaction of %s', async (os, store) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(await purchases.purchase(ACCOUNT_ID)).toMatchObject({
    status: 'purchased',
    transaction: { store, receipt: 'paid-token' },
  });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('resolves with a purchase that is returned without an event', async () => {
  iap.requestPurchase.mockResolvedValue([paidPurchase]);

  expect(await purchases.purchase(ACCOUNT_ID)).toMatchObject({ status: 'purchased' });
});

test('gives a pending purchase no transaction', async () => {
  emitOnRequest('updated', pendingPurchase);

  expect(await purchases.purchase(ACCOUNT_ID)).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'already-owned'],
  ['network-error', 'failed'],
])('maps the error event %s to %s', async (code, status) => {
  emitOnRequest('failed', { code });

  expect(await purchases.purchase(ACCOUNT_ID)).toEqual({ status });
});

test('fails a purchase if the store is unreachable', async () => {
  iap.initConnection.mockRejectedValue(new Error('no billing service'));

  expect(await purchases.purchase(ACCOUNT_ID)).toEqual({ status: 'failed' });
});

test('restores the paid purchases that are available after restorePurchases', async () => {
  iap.restorePurchases.mockImplementation(async () =>
    iap.getAvailablePurchases.mockResolvedValue([pendingPurchase, paidPurchase]),
  );

  expect(await purchases.restore()).toMatchObject([{ receipt: 'paid-token' }]);
});

test('finishes a transaction without consuming it', async () => {
  iap.getAvailablePurchases.mockResolvedValue([paidPurchase]);
  const [transaction] = await purchases.restore();

  await transaction?.finish();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: paidPurchase, isConsumable: false });
});

test.each(['ios', 'android'] as const)('lists only unfinished transactions on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  const finishedPurchase = { ...paidPurchase, purchaseToken: 'finished-token', isAcknowledgedAndroid: true };
  iap.getAvailablePurchases.mockResolvedValue([finishedPurchase, pendingPurchase, paidPurchase]);
  iap.getPendingTransactionsIOS.mockResolvedValue([paidPurchase]);

  expect(await purchases.listUnfinished()).toMatchObject([{ receipt: 'paid-token' }]);
});

test('reports a transaction that the store replays on connection', () => {
  iap.initConnection.mockImplementation(async () => storeEvents.emit('updated', paidPurchase));
  const listener = jest.fn();

  purchases.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ receipt: 'paid-token' }));
});

test('does not also report to subscribers what purchase resolves with', async () => {
  const listener = jest.fn();
  purchases.subscribe(listener);

  await purchases.purchase(ACCOUNT_ID);

  expect(listener).not.toHaveBeenCalled();
});
