import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import { listLibraryEntries } from '../library/library-entries.ts';
import { StoryGrid } from '../library/story-grid.tsx';

export function StartersScreen(): ReactNode {
  const entries = useObservedWhileFocused(listLibraryEntries).filter(({ section }) => section === 'starters');
  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <Stack.Screen options={{ title: 'Starter stories' }} />
      <StoryGrid entries={entries} emptyState={null} />
    </SafeAreaView>
  );
}
