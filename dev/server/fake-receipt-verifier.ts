import { hash } from 'node:crypto';
import type { Clock } from '@social-story/server/context.ts';
import {
  StoreVerificationError,
  type ReceiptVerifier,
  type StoreSubscription,
} from '@social-story/server/modules/billing/receipt-verifier.ts';
import { parseFakeReceipt } from './fake-receipt.ts';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Accepts a receipt of `createFakeReceipt` as a subscription that renews every 30 days and belongs to the first
 * account that sends it. It keeps no state: the subscription's id starts with the time of purchase.
 */
export class FakeReceiptVerifier implements ReceiptVerifier {
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  async verifyReceipt(receipt: string): Promise<string> {
    const purchase = parseFakeReceipt(receipt);
    if (!purchase) {
      throw new StoreVerificationError('receipt was not created by createFakeReceipt');
    }
    return `${purchase.purchasedAt.getTime()}:${hash('sha256', receipt)}`;
  }

  async verifyNotification(): Promise<never> {
    throw new StoreVerificationError('the fake store sends no notifications');
  }

  async fetchSubscription(subscriptionId: string): Promise<StoreSubscription> {
    const purchasedAtMs = Number.parseInt(subscriptionId);
    const periodIndex = Math.max(0, Math.floor((this.#clock.now().getTime() - purchasedAtMs) / PERIOD_MS));
    return {
      id: subscriptionId,
      replacedId: null,
      periodId: `${subscriptionId}:${periodIndex}`,
      isActive: true,
      expiresAt: new Date(purchasedAtMs + (periodIndex + 1) * PERIOD_MS),
      accountId: null,
    };
  }
}
