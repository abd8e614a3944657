import { useMutation } from '@tanstack/react-query';
import { Stack, useRouter } from 'expo-router';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { HeaderButton } from '../../components/header-button.tsx';
import { Screen } from '../../components/screen.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useToast } from '../../components/use-toast.ts';
import { purchasePlus, restorePlus, type PurchaseOutcome } from '../../use-cases/purchase-plus.ts';
import { LegalLinks } from './legal-links.tsx';
import { ManageSubscriptionButton } from './manage-subscription-button.tsx';
import { PlanDetails } from './plan-details.tsx';
import { PURCHASE_BANNERS } from './purchase-banners.ts';
import { SubscriptionOffer } from './subscription-offer.tsx';

/** Watches the plan rather than the purchase, because an approval or a retry upgrades it in the background. */
function useGoBackOnUpgrade(): void {
  const { session } = useAppContext().stores;
  const goBack = useGoBack();
  const showToast = useToast();
  useEffect(
    () =>
      reaction(
        () => session.account?.plan,
        (plan, previousPlan) => {
          if (previousPlan === 'free' && plan === 'plus') {
            showToast(PURCHASE_BANNERS.active);
            goBack();
          }
        },
      ),
    [session, goBack, showToast],
  );
}

export const PaywallScreen = observer(function PaywallScreen(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const { account, plan } = app.stores.session;
  const {
    data: outcome,
    error,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: (sendRequest: () => Promise<PurchaseOutcome>) => sendRequest(),
  });
  useGoBackOnUpgrade();

  function startStoreRequest(sendRequest: (accountId: string) => Promise<PurchaseOutcome>): void {
    if (account) {
      mutate(() => sendRequest(account.id));
    } else {
      router.navigate('/sign-in');
    }
  }

  function startRestore(): void {
    startStoreRequest(() => restorePlus(app));
  }

  function renderRestoreButton(): ReactNode {
    return <HeaderButton label="Restore purchase" isDisabled={isPending} onPress={startRestore} />;
  }

  function renderMainAction(): ReactNode {
    if (plan !== 'free') {
      return <ManageSubscriptionButton />;
    }
    if (app.stores.purchase.hasUnverifiedPurchase) {
      return (
        <>
          <Banner {...PURCHASE_BANNERS.unverified} />
          <Button label="Confirm my purchase" isLoading={isPending} onPress={startRestore} />
        </>
      );
    }
    return (
      <SubscriptionOffer
        buttonLabel={account ? 'Subscribe to Plus' : 'Sign in to subscribe'}
        isLoading={isPending}
        onSubscribe={() => startStoreRequest((accountId) => purchasePlus(app, accountId))}
      />
    );
  }

  return (
    <Screen
      gap="md"
      footer={
        <>
          <ErrorBanner error={error} />
          {outcome && outcome !== 'unverified' && <Banner {...PURCHASE_BANNERS[outcome]} />}
          {renderMainAction()}
        </>
      }
    >
      <Stack.Screen options={{ headerRight: renderRestoreButton }} />
      {plan === 'unconfirmed' && <Banner message="Connect to the internet so we can check that you still have Plus." />}
      <PlanDetails account={account} hasPlus={plan === 'plus'} />
      <LegalLinks />
    </Screen>
  );
});
