import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';

export const DiscoverSettingsSection = observer(function DiscoverSettingsSection(): ReactNode {
  const { account } = useAppContext().stores.session;
  const router = useRouter();
  if (!account) {
    return null;
  }
  return (
    <ListSection title="Templates">
      <ListItem title="My templates" hasChevron onPress={() => router.navigate('/my-templates')} />
      <ListItem title="Blocked authors" hasChevron onPress={() => router.navigate('/blocked-authors')} />
    </ListSection>
  );
});
