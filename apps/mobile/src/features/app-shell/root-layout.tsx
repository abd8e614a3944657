import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TEXT_STYLES } from '../../components/theme.ts';
import { ToastProvider } from '../../components/toast-provider.tsx';
import { useColors } from '../../components/use-colors.ts';
import { useIsMotionReduced } from '../../components/use-is-motion-reduced.ts';
import { PendingPhotoHandler } from '../pictures/pending-photo-handler.tsx';
import { ReminderTapHandler } from '../reminders/reminder-tap-handler.tsx';
import { SaveFailureBanner } from './save-failure-banner.tsx';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useIsMotionReduced();
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.divider,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style="auto" />
      <SaveFailureBanner />
      {/* Measures the insets again, because the banner takes over the top one. */}
      <SafeAreaProvider>
        <ToastProvider>
          <Stack
            screenOptions={{
              title: '',
              animation: isMotionReduced ? 'none' : 'default',
              headerShadowVisible: false,
              headerBackButtonDisplayMode: 'minimal',
              headerTintColor: colors.textPrimary,
              headerTitleAlign: 'center',
              headerTitleStyle: { fontFamily: TEXT_STYLES.heading.fontFamily, fontSize: TEXT_STYLES.heading.fontSize },
            }}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            <Stack.Screen name="onboarding" options={{ headerShown: false }} />
            <Stack.Screen name="story/[storyId]/read" options={{ headerShown: false, gestureEnabled: false }} />
          </Stack>
          <ReminderTapHandler />
          <PendingPhotoHandler />
        </ToastProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
