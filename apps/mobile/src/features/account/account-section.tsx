import { useRouter } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatCredits } from '../../components/format-text.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { SignOutItem } from '../sync/sign-out-item.tsx';

const PLAN_TITLES = { free: 'Free plan', plus: 'Plus plan', unconfirmed: 'Connect to check your plan' };

export const AccountSection = observer(function AccountSection(): ReactNode {
  const { account, plan } = useAppContext().stores.session;
  const router = useRouter();
  if (!account) {
    return (
      <ListSection>
        <ListItem
          title="Sign in"
          subtitle="For cloud writing, sync and sharing"
          icon={CircleUser}
          hasChevron
          onPress={() => router.navigate('/sign-in')}
        />
      </ListSection>
    );
  }
  return (
    <ListSection>
      <ListItem title={account.email ?? 'Signed in with this device'} icon={CircleUser} />
      {account.email === null && (
        <ListItem
          title="Add an email address"
          subtitle="Keeps your account if you lose this device"
          icon={MailPlus}
          color="accent"
          hasChevron
          onPress={() => router.navigate('/add-email')}
        />
      )}
      <ListItem
        title={PLAN_TITLES[plan]}
        subtitle={plan === 'unconfirmed' ? undefined : `Credits: ${formatCredits(account)}`}
        value={plan === 'free' ? 'Get Plus' : undefined}
        icon={Sparkles}
        hasChevron
        onPress={() => router.navigate('/plus')}
      />
      <SignOutItem />
    </ListSection>
  );
});
