import type { Store } from '@social-story/core/api/billing.ts';
import { MONTHLY_CREDITS } from '@social-story/core/api/limits.ts';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { SubscriptionRow } from '../../db/tables/billing.ts';
import { hasAccount } from '../accounts/queries.ts';
import { getAllowance, insertAllowance, lockSubscription, upsertSubscription } from './queries.ts';
import type { StoreSubscription } from './receipt-verifier.ts';

interface SubscriptionUpdate {
  store: Store;
  subscription: StoreSubscription;
  checkedAt: Date;
  /** The account that sent the receipt; null for a notification or a scheduled check. */
  senderId: string | null;
}

async function findPurchaserId(transaction: Database, subscription: StoreSubscription): Promise<string | null> {
  const accountId = z.uuid().safeParse(subscription.accountId).data;
  return accountId !== undefined && (await hasAccount(transaction, accountId)) ? accountId : null;
}

/** Returns the subscription that `subscription` continues, the first time that it is replaced. */
async function replacePredecessor(
  transaction: Database,
  { store, subscription }: SubscriptionUpdate,
): Promise<SubscriptionRow | null> {
  if (subscription.replacedId === null || !subscription.isActive) {
    return null;
  }
  const predecessor = await lockSubscription(transaction, store, subscription.replacedId);
  if (!predecessor || predecessor.state === 'replaced') {
    return null;
  }
  return upsertSubscription(transaction, { ...predecessor, state: 'replaced' });
}

/**
 * Idempotent. A subscription belongs to the account that purchased it. Only when that account is deleted, or the
 * purchase named none, does it go to the first account that sends its receipt.
 */
export async function recordSubscription(transaction: Database, update: SubscriptionUpdate): Promise<SubscriptionRow> {
  const { store, subscription, checkedAt, senderId } = update;
  const stored = await lockSubscription(transaction, store, subscription.id);
  if (stored && (stored.state === 'replaced' || stored.checkedAt > checkedAt)) {
    return upsertSubscription(transaction, { ...stored, accountId: stored.accountId ?? senderId });
  }

  // Subscribing again within a paid period gives a new period id, but must not give new credits.
  const predecessor = await replacePredecessor(transaction, update);
  const credits = predecessor ? await getAllowance(transaction, predecessor.allowanceId) : MONTHLY_CREDITS;
  const allowanceId = `${store}:${subscription.periodId}`;
  await insertAllowance(transaction, { ...credits, id: allowanceId });

  const purchaserId = await findPurchaserId(transaction, subscription);
  return upsertSubscription(transaction, {
    store,
    id: subscription.id,
    accountId: purchaserId ?? stored?.accountId ?? predecessor?.accountId ?? senderId,
    allowanceId,
    state: subscription.isActive ? 'active' : 'inactive',
    expiresAt: subscription.expiresAt,
    checkedAt,
  });
}
