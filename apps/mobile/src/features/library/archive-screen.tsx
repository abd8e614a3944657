import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/empty-state.tsx';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import { listLibraryEntries, sortEntries } from './library-entries.ts';
import { StoryGrid } from './story-grid.tsx';

export function ArchiveScreen(): ReactNode {
  const entries = useObservedWhileFocused(listLibraryEntries).filter(({ section }) => section === 'archived');
  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      <Stack.Screen options={{ title: 'Archived stories' }} />
      <StoryGrid
        entries={sortEntries(entries, 'edited')}
        emptyState={
          <EmptyState
            symbolId="card-file-box"
            title="Nothing archived"
            message="Archive a story from its menu in the Library to keep it here."
          />
        }
      />
    </SafeAreaView>
  );
}
