import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppProviders } from './app-providers.tsx';
import { FailureScreen } from './features/app-shell/failure-screen.tsx';
import type { Services } from './platform/services.ts';
import { startApp, type AppRuntime } from './start-app.ts';

const FONTS = {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_500Medium,
  AtkinsonHyperlegibleNext_600SemiBold,
  AtkinsonHyperlegibleNext_700Bold,
};

async function loadRuntime(services: Services): Promise<AppRuntime | 'failed'> {
  try {
    await loadFonts(FONTS);
    return await startApp(services);
  } catch (error) {
    console.error(error);
    return 'failed';
  }
}

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');
  // Outside the component: Android remounts the root when it recreates the activity, and the stores must stay single.
  let startup = loadRuntime(services);

  function App(): ReactNode {
    const [runtime, setRuntime] = useState<AppRuntime | 'failed' | 'loading'>('loading');

    useEffect(() => {
      if (runtime === 'loading') {
        void startup.then(setRuntime);
      } else {
        SplashScreen.hide();
      }
    }, [runtime]);

    function retryStartup(): void {
      startup = loadRuntime(services);
      setRuntime('loading');
    }

    if (runtime === 'loading') {
      return null;
    }
    if (runtime === 'failed') {
      return <FailureScreen actionLabel="Try again" onPress={retryStartup} />;
    }
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
