import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { PURCHASE_BANNERS } from './purchase-banners.ts';

export function ManageSubscriptionButton(): ReactNode {
  const { purchases } = useAppContext().services;
  const { isError, isPending, mutate } = useMutation({ mutationFn: () => purchases.openSubscriptionSettings() });
  return (
    <>
      {isError && <Banner {...PURCHASE_BANNERS['store-unreachable']} />}
      <Button label="Manage subscription" variant="tonal" isLoading={isPending} onPress={mutate} />
    </>
  );
}
