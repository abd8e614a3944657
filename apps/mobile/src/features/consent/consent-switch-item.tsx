import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { getErrorMessage } from '../../components/error-message.ts';
import { SwitchItem } from '../../components/switch-item.tsx';
import { useToast } from '../../components/use-toast.ts';
import { updateAccount } from '../../use-cases/account.ts';
import { ConsentSheet } from './consent-sheet.tsx';

export const ConsentSwitchItem = observer(function ConsentSwitchItem(): ReactNode {
  const app = useAppContext();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawal = useMutation({
    mutationFn: () => updateAccount(app, { cloudConsent: false }),
    onError: (error) => showToast({ tone: 'warning', message: getErrorMessage(error) }),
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
