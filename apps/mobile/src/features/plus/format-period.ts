import type { SubscriptionProduct } from '../../platform/purchases.ts';

export function formatPeriod({ count, unit }: SubscriptionProduct['period']): string {
  return count === 1 ? `a ${unit}` : `every ${count} ${unit}s`;
}
