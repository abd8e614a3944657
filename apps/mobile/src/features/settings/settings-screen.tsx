import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ADVICE_NOTICE } from '../../components/advice-notice.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { TabScreen } from '../../components/tab-screen.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { AccountSection } from '../account/account-section.tsx';
import { DeleteAccountSection } from '../account/delete-account-section.tsx';
import { BackupSection } from '../backup/backup-section.tsx';
import { ConsentSwitchItem } from '../consent/consent-switch-item.tsx';
import { DiscoverSettingsSection } from '../discover/discover-settings-section.tsx';
import { ReadingSettingsSection } from '../reader/reading-settings-section.tsx';
import { SyncSettingsItems } from '../sync/sync-settings-items.tsx';
import { DefaultWriterItem } from './default-writer-item.tsx';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <AccountSection />
        <ListSection title="Writing and privacy">
          <ConsentSwitchItem />
          <SyncSettingsItems />
          <DefaultWriterItem />
        </ListSection>
        <ReadingSettingsSection />
        <BackupSection />
        <DiscoverSettingsSection />
        <ListSection title="About">
          <ListItem title="Credits and licenses" hasChevron onPress={() => router.navigate('/licenses')} />
        </ListSection>
        <DeleteAccountSection />
        <Text variant="caption" color="textSecondary">
          {ADVICE_NOTICE} Review AI drafts before reading.
        </Text>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.screen, paddingTop: SPACING.xs },
});
