import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '../../components/use-colors.ts';

/** The whole screen, without the status bar. */
export function ReaderFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      {isFocused && <StatusBar hidden />}
      {children}
    </SafeAreaView>
  );
}
