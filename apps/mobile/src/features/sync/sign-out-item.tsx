import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { Button } from '../../components/button.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { signOut } from '../../use-cases/sign-out.ts';
import { getSignOutEffects } from './sign-out-effects.ts';
import { SignOutWarnings } from './sign-out-warnings.tsx';

/** Asks first if the sign-out affects a story. */
export const SignOutItem = observer(function SignOutItem(): ReactNode {
  const app = useAppContext();
  const showError = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isPending, mutate } = useMutation({
    mutationFn: (options: { shouldRemoveSyncedStories: boolean }) => signOut(app, options),
    onError: showError,
    onSettled: () => setIsSheetOpen(false),
  });
  const { account } = app.stores.session;
  if (!account) {
    return null;
  }
  const accountId = account.id;
  const effects = isSheetOpen && getSignOutEffects(app.stores, accountId);

  function signOutKeepingStories(): void {
    mutate({ shouldRemoveSyncedStories: false });
  }

  function startSignOut(): void {
    if (Object.values(getSignOutEffects(app.stores, accountId)).some((storyCount) => storyCount > 0)) {
      setIsSheetOpen(true);
    } else {
      signOutKeepingStories();
    }
  }

  return (
    <>
      <ListItem title="Sign out" icon={LogOut} isDisabled={isPending} onPress={startSignOut} />
      {effects && (
        <BottomSheet title="Sign out?" onClose={() => setIsSheetOpen(false)}>
          <SignOutWarnings effects={effects} />
          <Button label="Sign out and keep my stories" isLoading={isPending} onPress={signOutKeepingStories} />
          {effects.removableCount > 0 && (
            <Button
              label="Sign out and remove synced stories"
              variant="tonal"
              isDisabled={isPending}
              onPress={() => mutate({ shouldRemoveSyncedStories: true })}
            />
          )}
          <Button label="Cancel" variant="plain" isDisabled={isPending} onPress={() => setIsSheetOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
});
