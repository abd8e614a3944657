import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { SwitchItem } from '../../components/switch-item.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { updateAccount } from '../../use-cases/account.ts';
import { ConsentSheet } from './consent-sheet.tsx';

export const ConsentSwitchItem = observer(function ConsentSwitchItem(): ReactNode {
  const app = useAppContext();
  const showError = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawal = useMutation({
    mutationFn: () => updateAccount(app, { cloudConsent: false }),
    onError: showError,
  });
  const { account } = app.stores.session;
  return (
    <>
      <SwitchItem
        label="Cloud writing and pictures"
        subtitle={account ? 'Sends what you confirm to an AI provider' : 'Sign in to use this'}
        value={account?.cloudConsent === true && !withdrawal.isPending}
        isDisabled={!account}
        onChange={(isOn) => (isOn ? setIsSheetOpen(true) : withdrawal.mutate())}
      />
      {isSheetOpen && <ConsentSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
