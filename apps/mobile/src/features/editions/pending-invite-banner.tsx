import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';

export const PendingInviteBanner = observer(function PendingInviteBanner(): ReactNode {
  const { pendingInviteCode } = useAppContext().stores.sync;
  const router = useRouter();
  const code = pendingInviteCode.get();
  if (code === null) {
    return null;
  }
  return (
    <Banner
      icon={Mail}
      message="You have an invitation to a story."
      action={{ label: 'Open invitation', onPress: () => router.navigate(`/invite/${code}`) }}
      onDismiss={() => pendingInviteCode.set(null)}
    />
  );
});
