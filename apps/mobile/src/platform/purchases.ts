import type { PurchaseRequest } from '@social-story/core/api/billing.ts';

export interface SubscriptionProduct {
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  period: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

export interface StoreTransaction extends PurchaseRequest {
  /** Call it only after the server has verified `receipt`. Google refunds an unfinished purchase after three days. */
  finish(): Promise<void>;
}

/** A `pending` purchase arrives later through `subscribe`. After `already-owned`, call `restore`. */
export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'already-owned' | 'failed' };

/** The store's billing for the Plus subscription. All but `purchase` reject if the store is unreachable. */
export interface Purchases {
  getProduct(): Promise<SubscriptionProduct>;
  /** `accountId` is a UUID, which the store signs into the receipt. */
  purchase(accountId: string): Promise<PurchaseResult>;
  /** The active subscriptions of the user's store account. May ask for that account's password. */
  restore(): Promise<StoreTransaction[]>;
  /** Paid transactions that were never finished. Shows no prompt. */
  listUnfinished(): Promise<StoreTransaction[]>;
  /** Reports renewals and approved pending purchases. Call it at start-up. Returns the unsubscribe function. */
  subscribe(listener: (transaction: StoreTransaction) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>;
}
