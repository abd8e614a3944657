import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { Text } from '../../components/text.tsx';
import { formatPeriod } from './format-period.ts';
import { PURCHASE_BANNERS } from './purchase-banners.ts';

interface SubscriptionOfferProps {
  buttonLabel: string;
  isLoading: boolean;
  onSubscribe: () => void;
}

/** The store's price and period, and the button that accepts them. */
export function SubscriptionOffer({ buttonLabel, isLoading, onSubscribe }: SubscriptionOfferProps): ReactNode {
  const { purchases } = useAppContext().services;
  const {
    data: product,
    isLoadingError,
    refetch,
  } = useQuery({
    queryKey: ['subscription-product'],
    queryFn: () => purchases.getProduct(),
    networkMode: 'offlineFirst',
  });
  if (isLoadingError) {
    return (
      <Banner {...PURCHASE_BANNERS['store-unreachable']} action={{ label: 'Retry', onPress: () => void refetch() }} />
    );
  }
  return (
    <>
      {product ? (
        <Text color="textSecondary" isCentered>
          <Text variant="heading">{product.displayPrice}</Text> {formatPeriod(product.period)}
        </Text>
      ) : (
        <Text color="textSecondary" isCentered>
          Getting the price…
        </Text>
      )}
      <Button label={buttonLabel} isDisabled={!product} isLoading={isLoading} onPress={onSubscribe} />
      <Text variant="caption" color="textSecondary" isCentered>
        Renews until you cancel in your store account.
      </Text>
    </>
  );
}
