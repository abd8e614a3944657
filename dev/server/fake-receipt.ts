// The app's fake Purchases imports this file, so it has no Node import.

const PREFIX = 'fake-receipt';

export interface FakePurchase {
  accountId: string;
  purchasedAt: Date;
}

/** `fake-receipt.<accountId>.<purchasedAt in epoch milliseconds>`. Only the dev server accepts it. */
export function createFakeReceipt({ accountId, purchasedAt }: FakePurchase): string {
  return [PREFIX, accountId, purchasedAt.getTime()].join('.');
}

export function parseFakeReceipt(receipt: string): FakePurchase | null {
  const [prefix, accountId, purchasedAtMs] = receipt.split('.');
  const purchasedAt = new Date(Number(purchasedAtMs));
  return prefix === PREFIX && accountId && !Number.isNaN(purchasedAt.getTime()) ? { accountId, purchasedAt } : null;
}
