import { fetchProducts, type ProductSubscriptionAndroid, type ProductSubscriptionIOS } from 'expo-iap';
import type { SubscriptionProduct } from '../purchases.ts';

interface Subscription {
  product: SubscriptionProduct;
  /** Google Play only: identifies the plan that `product` describes. */
  offerToken?: string;
}

const ISO_PERIOD_UNITS: Record<string, SubscriptionProduct['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function convertAppStoreProduct(product: ProductSubscriptionIOS): Subscription {
  const unit = product.subscriptionPeriodUnitIOS;
  if (!unit || unit === 'empty') {
    throw new Error(`product ${product.id} has no subscription period`);
  }
  const count = Number(product.subscriptionPeriodNumberIOS ?? 1);
  return { product: { displayPrice: product.displayPrice, period: { count, unit } } };
}

/** Uses the base plan, which has one pricing phase. The product's own `displayPrice` may be that of a trial. */
function convertPlayProduct(product: ProductSubscriptionAndroid): Subscription {
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  // `billingPeriod` is an ISO 8601 duration such as P1M.
  const unit = phase && ISO_PERIOD_UNITS[phase.billingPeriod.slice(-1)];
  if (!basePlan?.offerTokenAndroid || !phase || !unit) {
    throw new Error(`product ${product.id} has no base plan`);
  }
  const count = Number(phase.billingPeriod.slice(1, -1));
  return {
    product: { displayPrice: phase.formattedPrice, period: { count, unit } },
    offerToken: basePlan.offerTokenAndroid,
  };
}

export async function fetchSubscription(productId: string): Promise<Subscription> {
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new Error(`the store has no subscription with productId ${productId}`);
  }
  return product.platform === 'ios' ? convertAppStoreProduct(product) : convertPlayProduct(product);
}
