import type { BannerProps } from '../../components/banner.tsx';
import type { PurchaseOutcome } from '../../use-cases/purchase-plus.ts';

export const PURCHASE_BANNERS: Record<PurchaseOutcome, Pick<BannerProps, 'tone' | 'message'>> = {
  active: { tone: 'status', message: 'Plus is on. Your credits are ready.' },
  pending: {
    tone: 'status',
    message: 'Your purchase is waiting for approval. Plus starts when the store confirms it.',
  },
  cancelled: { tone: 'status', message: 'Purchase canceled. You were not charged.' },
  failed: { tone: 'warning', message: "The store couldn't complete the purchase. Please try again." },
  unverified: {
    tone: 'warning',
    message: "We couldn't confirm your purchase yet. You don't need to pay again.",
  },
  inactive: { tone: 'warning', message: 'We found no active Plus subscription in your store account.' },
  'in-use': {
    tone: 'warning',
    message: 'This subscription belongs to another account. Sign in to that account to use it.',
  },
  invalid: {
    tone: 'warning',
    message: "The store didn't recognize this purchase. If you were charged, ask the store for a refund.",
  },
  'store-unreachable': { tone: 'warning', message: "We can't reach the store right now." },
};
