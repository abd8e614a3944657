import type { Clock } from '@social-story/server/context.ts';
import {
  StoreVerificationError,
  type ReceiptVerifier,
  type StoreSubscription,
} from '@social-story/server/modules/billing/receipt-verifier.ts';
import { parseFakeReceipt } from './fake-receipt.ts';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Treats a receipt of `createFakeReceipt` as the id of a subscription that renews every 30 days. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  async verifyReceipt(receipt: string): Promise<string> {
    return receipt;
  }

  async verifyNotification(): Promise<never> {
    throw new StoreVerificationError('the fake store sends no notifications');
  }

  async fetchSubscription(subscriptionId: string): Promise<StoreSubscription> {
    const purchase = parseFakeReceipt(subscriptionId);
    if (!purchase) {
      throw new StoreVerificationError('subscriptionId was not created by createFakeReceipt');
    }
    const purchasedAtMs = purchase.purchasedAt.getTime();
    const periodIndex = Math.max(0, Math.floor((this.#clock.now().getTime() - purchasedAtMs) / PERIOD_MS));
    return {
      id: subscriptionId,
      replacedId: null,
      periodId: `${subscriptionId}.${periodIndex}`,
      isActive: true,
      expiresAt: new Date(purchasedAtMs + (periodIndex + 1) * PERIOD_MS),
      accountId: purchase.accountId,
    };
  }
}
