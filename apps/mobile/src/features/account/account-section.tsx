import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatCredits } from '../../components/format-text.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { signOut } from '../../use-cases/sign-out.ts';

export const AccountSection = observer(function AccountSection(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const signOutRequest = useMutation({ mutationFn: () => signOut(app) });
  const { account } = app.stores.session;
  if (!account) {
    return (
      <ListSection>
        <ListItem
          title="Sign in"
          subtitle="For cloud writing, sync and sharing"
          icon={CircleUser}
          hasChevron
          onPress={() => router.push('/sign-in')}
        />
      </ListSection>
    );
  }
  return (
    <ListSection>
      <ListItem title={account.email ?? 'Signed in with this device'} icon={CircleUser} />
      <ListItem
        title={account.plan === 'plus' ? 'Plus plan' : 'Free plan'}
        subtitle={`Credits: ${formatCredits(account)}`}
        icon={Sparkles}
        hasChevron
        onPress={() => router.push('/plus')}
      />
      <ListItem title="Sign out" icon={LogOut} isDisabled={signOutRequest.isPending} onPress={signOutRequest.mutate} />
    </ListSection>
  );
});
