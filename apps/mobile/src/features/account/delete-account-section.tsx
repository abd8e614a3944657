import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { ConfirmationContent } from '../../components/confirmation-content.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useToast } from '../../components/use-toast.ts';
import { deleteAccount } from '../../use-cases/delete-account.ts';
import { ManageSubscriptionButton } from '../plus/manage-subscription-button.tsx';

const DELETION_MESSAGE =
  'This deletes your credits, your templates and everything you synced, and ends all sharing. It cannot be undone. Your own stories on this device stay here.';
const SUBSCRIPTION_MESSAGE =
  'Deleting your account does not cancel Plus. Cancel it in the store, or keep it and restore it on a new account.';

export const DeleteAccountSection = observer(function DeleteAccountSection(): ReactNode {
  const app = useAppContext();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: (accountId: string) => deleteAccount(app, accountId),
    onSuccess: () => showToast({ message: 'Account deleted. Your stories are still on this device.' }),
    onError: showError,
    onSettled: () => setIsSheetOpen(false),
  });
  const { account } = app.stores.session;
  if (!account) {
    return null;
  }
  return (
    <>
      <ListSection>
        <ListItem title="Delete account" color="danger" onPress={() => setIsSheetOpen(true)} />
      </ListSection>
      {(isSheetOpen || deletion.isPending) && (
        <BottomSheet title="Delete your account?" onClose={() => setIsSheetOpen(false)}>
          {account.plan === 'plus' && (
            <>
              <Banner tone="warning" message={SUBSCRIPTION_MESSAGE} />
              <ManageSubscriptionButton />
            </>
          )}
          <ConfirmationContent
            message={DELETION_MESSAGE}
            confirmLabel="Delete my account"
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate(account.id)}
            onCancel={() => setIsSheetOpen(false)}
          />
        </BottomSheet>
      )}
    </>
  );
});
