import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { SwitchItem } from '../../components/switch-item.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useToast } from '../../components/use-toast.ts';
import { setExitPasscodeRequired } from '../../use-cases/set-exit-passcode-required.ts';

export const ExitPasscodeItem = observer(function ExitPasscodeItem(): ReactNode {
  const app = useAppContext();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (isRequired: boolean) => setExitPasscodeRequired(app, isRequired),
    onSuccess: (result, isRequired) => {
      if (result === 'unavailable' && isRequired) {
        showToast({ tone: 'warning', message: 'Set a passcode for this device in system settings first.' });
      }
    },
    onError: showError,
  });
  return (
    <SwitchItem
      label="Passcode to leave a story"
      subtitle="For a device with several children's stories"
      value={app.stores.readerSettings.get().isExitPasscodeRequired}
      isDisabled={isPending}
      onChange={mutate}
    />
  );
});
