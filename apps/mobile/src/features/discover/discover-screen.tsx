import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { HeaderButton } from '../../components/header-button.tsx';
import { TabScreen } from '../../components/tab-screen.tsx';
import { SPACING } from '../../components/theme.ts';
import { StartersPrompt } from './starters-prompt.tsx';
import { TemplateFeed } from './template-feed.tsx';

export const DiscoverScreen = observer(function DiscoverScreen(): ReactNode {
  const { session, deviceStatus } = useAppContext().stores;
  const router = useRouter();
  const [searchText, setSearchText] = useState('');
  if (session.account && deviceStatus.isOnline) {
    return (
      <TabScreen
        title="Discover"
        actions={<HeaderButton label="My templates" onPress={() => router.navigate('/my-templates')} />}
      >
        <TemplateFeed searchText={searchText} onChangeSearchText={setSearchText} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Discover">
      <ScrollView contentContainerStyle={styles.prompt}>
        {deviceStatus.isOnline ? (
          <StartersPrompt
            symbolId="compass"
            title="Stories from other people"
            message="Sign in to find and copy templates. Starter stories need no account."
          >
            <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
          </StartersPrompt>
        ) : (
          <StartersPrompt
            symbolId="books"
            title="You're offline"
            message="Discover needs the internet. Starter stories are already on this device."
          />
        )}
      </ScrollView>
    </TabScreen>
  );
});

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.screen },
});
