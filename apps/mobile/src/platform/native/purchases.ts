import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { PurchaseResult, Purchases, StoreTransaction } from '../purchases.ts';
import { fetchSubscription } from './fetch-subscription.ts';
import { getErrorCode } from './get-error-code.ts';

/** Null unless the purchase is paid: a pending one must be neither verified nor finished. */
function createTransaction(purchase: Iap.Purchase): StoreTransaction | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) {
    return null;
  }
  return {
    store: Platform.OS === 'ios' ? 'app-store' : 'play',
    receipt: purchase.purchaseToken,
    finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

function createTransactions(purchases: Iap.Purchase[]): StoreTransaction[] {
  return purchases.map(createTransaction).filter((transaction) => transaction !== null);
}

function convertPurchase(purchase: Iap.Purchase): PurchaseResult {
  const transaction = createTransaction(purchase);
  return transaction ? { status: 'purchased', transaction } : { status: 'pending' };
}

function convertError(error: unknown): PurchaseResult {
  switch (getErrorCode(error)) {
    case Iap.ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case Iap.ErrorCode.DeferredPayment:
    case Iap.ErrorCode.Pending:
      return { status: 'pending' };
    case Iap.ErrorCode.AlreadyOwned:
      return { status: 'already-owned' };
    default:
      return { status: 'failed' };
  }
}

/** Resolves with undefined if the outcome will arrive only as an event. */
async function requestSubscription(sku: string, accountId: string): Promise<Iap.Purchase | undefined> {
  await Iap.initConnection();
  const { offerToken } = await fetchSubscription(sku);
  const result = await Iap.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: accountId },
      google: {
        skus: [sku],
        obfuscatedAccountId: accountId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    },
  });
  return Array.isArray(result) ? result[0] : (result ?? undefined);
}

/** Every method calls `initConnection`, so that a failed or dropped connection is retried. */
export function createNativePurchases(productId: string): Purchases {
  let isPurchasing = false;

  return {
    async getProduct() {
      await Iap.initConnection();
      return (await fetchSubscription(productId)).product;
    },

    async purchase(accountId) {
      const subscriptions: { remove(): void }[] = [];
      isPurchasing = true;
      // The outcome arrives as an event, through the request's promise, or both, depending on the store and the case.
      const result = await new Promise<PurchaseResult>((resolve) => {
        subscriptions.push(
          Iap.purchaseUpdatedListener((purchase) => resolve(convertPurchase(purchase))),
          Iap.purchaseErrorListener((error) => resolve(convertError(error))),
        );
        requestSubscription(productId, accountId).then(
          (purchase) => purchase && resolve(convertPurchase(purchase)),
          (error: unknown) => resolve(convertError(error)),
        );
      });
      isPurchasing = false;
      subscriptions.forEach((subscription) => subscription.remove());
      return result;
    },

    async restore() {
      await Iap.initConnection();
      await Iap.restorePurchases();
      return createTransactions(await Iap.getAvailablePurchases());
    },

    async listUnfinished() {
      await Iap.initConnection();
      if (Platform.OS === 'ios') {
        return createTransactions(await Iap.getPendingTransactionsIOS());
      }
      const purchases: Iap.PurchaseAndroid[] = await Iap.getAvailablePurchases();
      return createTransactions(purchases.filter((purchase) => !purchase.isAcknowledgedAndroid));
    },

    subscribe(listener) {
      // Before connecting, because the store replays unfinished transactions on connection.
      const subscription = Iap.purchaseUpdatedListener((purchase) => {
        const transaction = createTransaction(purchase);
        if (transaction && !isPurchasing) {
          listener(transaction);
        }
      });
      // A device without a store has nothing to report. The other methods surface the failure.
      Iap.initConnection().catch(noop);
      return () => subscription.remove();
    },

    async openSubscriptionSettings() {
      await Iap.initConnection();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
