import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppContext } from './app-context.ts';
import type { AppRuntime } from './start-app.ts';

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  return (
    <AppContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppContext>
  );
}
