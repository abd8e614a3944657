import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { signOut } from '../../use-cases/sign-out.ts';

export function SignOutItem(): ReactNode {
  const app = useAppContext();
  const signOutRequest = useMutation({ mutationFn: () => signOut(app) });
  return (
    <ListItem title="Sign out" icon={LogOut} isDisabled={signOutRequest.isPending} onPress={signOutRequest.mutate} />
  );
}
