import { createFakeReceipt } from '@social-story/dev-server/fake-receipt.ts';
import type { Clock } from '@social-story/mobile/platform/clock.ts';
import type {
  PurchaseResult,
  Purchases,
  StoreTransaction,
  SubscriptionProduct,
} from '@social-story/mobile/platform/purchases.ts';

/** One store account, in memory. It charges nothing, and only the dev server accepts its receipts. */
export class FakePurchases implements Purchases {
  /** How `purchase` ends. */
  outcome: PurchaseResult['status'] = 'purchased';
  isStoreReachable = true;
  readonly receipts: string[] = [];
  readonly finishedReceipts = new Set<string>();
  #pendingAccountId: string | null = null;
  readonly #listeners = new Set<(transaction: StoreTransaction) => void>();
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  async getProduct(): Promise<SubscriptionProduct> {
    this.#assertReachable();
    return { displayPrice: '$4.99', period: { count: 1, unit: 'month' } };
  }

  async purchase(accountId: string): Promise<PurchaseResult> {
    const status = this.isStoreReachable ? this.outcome : 'failed';
    if (status === 'pending') {
      this.#pendingAccountId = accountId;
    }
    return status === 'purchased' ? { status, transaction: this.#issueTransaction(accountId) } : { status };
  }

  async restore(): Promise<StoreTransaction[]> {
    this.#assertReachable();
    return this.receipts.map((receipt) => this.#createTransaction(receipt));
  }

  async listUnfinished(): Promise<StoreTransaction[]> {
    const transactions = await this.restore();
    return transactions.filter(({ receipt }) => !this.finishedReceipts.has(receipt));
  }

  subscribe(listener: (transaction: StoreTransaction) => void): () => void {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.#assertReachable();
  }

  /** Completes the purchase that ended as `pending`, and reports it to the subscribers. */
  approvePending(): void {
    if (!this.#pendingAccountId) {
      throw new Error('no purchase is pending');
    }
    const transaction = this.#issueTransaction(this.#pendingAccountId);
    this.#pendingAccountId = null;
    this.#listeners.forEach((listener) => listener(transaction));
  }

  #issueTransaction(accountId: string): StoreTransaction {
    const receipt = createFakeReceipt({ accountId, purchasedAt: this.#clock.now() });
    this.receipts.push(receipt);
    return this.#createTransaction(receipt);
  }

  #createTransaction(receipt: string): StoreTransaction {
    return { store: 'app-store', receipt, finish: async () => void this.finishedReceipts.add(receipt) };
  }

  #assertReachable(): void {
    if (!this.isStoreReachable) {
      throw new Error('isStoreReachable is false');
    }
  }
}
