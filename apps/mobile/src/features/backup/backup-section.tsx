import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { PickFileItem } from '../import/pick-file-item.tsx';

export function BackupSection(): ReactNode {
  const router = useRouter();
  return (
    <ListSection title="Backup">
      <ListItem
        title="Back up my stories"
        subtitle="One file to keep, or to move to a new phone"
        hasChevron
        onPress={() => router.navigate('/backup')}
      />
      <PickFileItem title="Restore from a backup" subtitle="Your stories here stay as they are" />
    </ListSection>
  );
}
