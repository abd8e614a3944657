import type { Account } from '@social-story/core/api/account.ts';
import type { PurchaseRequest, Store } from '@social-story/core/api/billing.ts';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import type { SubscriptionRow } from '../../db/tables/billing.ts';
import { ApiError } from '../../http/api-error.ts';
import { getAccount } from '../accounts/service.ts';
import { listSubscriptionsDueForCheck, updateCheckTime } from './queries.ts';
import { StoreVerificationError, type ReceiptVerifier, type StoreNotification } from './receipt-verifier.ts';
import { recordSubscription } from './record-subscription.ts';

/** Rejects with `invalid_receipt` if verification fails, and `store_unavailable` on a timeout or any other error. */
async function callStore<Result>(
  context: AppContext,
  store: Store,
  operation: (verifier: ReceiptVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = context.receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError('feature_not_configured', `the server has no credentials for store ${store}`);
  }
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(() => timeout.reject(new Error(`store ${store} timed out`)), context.timeouts.storeMs);
  try {
    return await Promise.race([operation(verifier), timeout.promise]);
  } catch (error) {
    if (error instanceof StoreVerificationError) {
      throw new ApiError('invalid_receipt', error.message);
    }
    throw new ApiError('store_unavailable', `store ${store} is unavailable; retry later`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

function isInvalidReceiptError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_receipt';
}

async function refreshSubscription(
  context: AppContext,
  store: Store,
  subscriptionId: string,
  senderId: string | null,
): Promise<SubscriptionRow> {
  const checkedAt = context.clock.now();
  const subscription = await callStore(context, store, (verifier) => verifier.fetchSubscription(subscriptionId));
  return runTransaction(context.pool, (transaction) =>
    recordSubscription(transaction, { store, subscription, checkedAt, senderId }),
  );
}

export async function verifyPurchase(
  context: AppContext,
  accountId: string,
  { store, receipt }: PurchaseRequest,
): Promise<Account> {
  await context.rateLimiter.consumePoint('receiptVerifications', accountId);
  const subscriptionId = await callStore(context, store, (verifier) => verifier.verifyReceipt(receipt));
  const subscription = await refreshSubscription(context, store, subscriptionId, accountId);
  if (subscription.state !== 'active' || subscription.expiresAt <= context.clock.now()) {
    throw new ApiError('subscription_inactive', 'the subscription is pending, expired or refunded');
  }
  if (subscription.accountId !== accountId) {
    throw new ApiError('subscription_in_use', 'the subscription belongs to another account');
  }
  return getAccount(context, context.db, accountId);
}

/** A notification only causes a refresh, so a repeated or late one is harmless. */
export async function handleStoreNotification(
  context: AppContext,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const subscriptionId = await callStore(context, store, (verifier) => verifier.verifyNotification(notification));
  if (subscriptionId === null) {
    return;
  }
  try {
    await refreshSubscription(context, store, subscriptionId, null);
  } catch (error) {
    // An authentic notification about another product is acknowledged, or the store would repeat it.
    if (!isInvalidReceiptError(error)) {
      throw error;
    }
  }
}

/** Finds the renewals whose notification was missed. */
export async function refreshEndedSubscriptions(context: AppContext): Promise<void> {
  for (const subscription of await listSubscriptionsDueForCheck(context.db, context.clock.now())) {
    try {
      await refreshSubscription(context, subscription.store, subscription.id, null);
    } catch (error) {
      if (isInvalidReceiptError(error)) {
        // The store no longer knows a subscription that ended long ago.
        await updateCheckTime(context.db, subscription, context.clock.now());
      } else {
        context.logger.error({ err: error, store: subscription.store }, 'subscription refresh failed');
      }
    }
  }
}
