import { Redirect, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppContext } from '../../app-context.ts';
import { ADVICE_NOTICE } from '../../components/advice-notice.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { SamplePages } from './sample-pages.tsx';
import { useWindowDimensions } from 'react-native';

/** Below this window height the illustration would push the notice off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 720;

export const OnboardingScreen = observer(function OnboardingScreen(): ReactNode {
  const { settings } = useAppContext().stores;
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (settings.get().hasCompletedOnboarding) {
    return <Redirect href="/" />;
  }
  return (
    <Screen
      footer={
        <>
          <Button label="Continue without account" onPress={() => settings.update({ hasCompletedOnboarding: true })} />
          <Button label="Sign in" variant="plain" onPress={() => router.navigate('/sign-in')} />
        </>
      }
    >
      <Column gap="md" style={{ flexGrow: 1, justifyContent: 'center', paddingTop: insets.top }}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <SamplePages />}
        <Text variant="calloutStrong" color="accent" isCentered>
          Social Story Creator
        </Text>
        <Text role="heading" variant="display" isCentered>
          Know what to expect, one&nbsp;page at&nbsp;a&nbsp;time
        </Text>
        <Text color="textSecondary" isCentered>
          Write calm picture stories that show a child what will happen and what can help.
        </Text>
      </Column>
      <Banner message={ADVICE_NOTICE} />
    </Screen>
  );
});
