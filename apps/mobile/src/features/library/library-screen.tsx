import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { SearchField } from '../../components/search-field.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { TabScreen } from '../../components/tab-screen.tsx';
import { SPACING } from '../../components/theme.ts';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import { SyncSummaryNote } from '../sync/sync-summary-note.tsx';
import { useManualSync } from '../sync/use-manual-sync.ts';
import { FirstStoryPrompt } from './first-story-prompt.tsx';
import { LibraryBanners } from './library-banners.tsx';
import {
  filterEntriesByReader,
  filterEntriesBySection,
  listLibraryEntries,
  listReaderNames,
  searchEntries,
  sortEntries,
  type LibrarySection,
} from './library-entries.ts';
import { NoSharedStories } from './no-shared-stories.tsx';
import { ReaderFilter } from './reader-filter.tsx';
import { SortButton } from './sort-button.tsx';
import { StoryGrid } from './story-grid.tsx';

const SECTION_OPTIONS: { value: LibrarySection; label: string }[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'shared', label: 'Shared with me' },
  { value: 'starters', label: 'Starters' },
];

export const LibraryScreen = observer(function LibraryScreen(): ReactNode {
  const { librarySortOrder } = useAppContext().stores.settings.get();
  const router = useRouter();
  const allEntries = useObservedWhileFocused(listLibraryEntries);
  const { isSyncing, startSync } = useManualSync();
  const [section, setSection] = useState<LibrarySection>('mine');
  const [query, setQuery] = useState('');
  const [chosenReaderName, setChosenReaderName] = useState<string | null>(null);

  // Memoized, so that a keystroke in the search field sorts nothing.
  const sectionEntries = useMemo(() => {
    const entries = filterEntriesBySection(allEntries, section);
    return section === 'starters' ? entries : sortEntries(entries, librarySortOrder);
  }, [allEntries, section, librarySortOrder]);
  const readerNames = useMemo(() => listReaderNames(sectionEntries), [sectionEntries]);
  const readerName = readerNames.find((name) => name === chosenReaderName) ?? null;
  const matchingEntries = searchEntries(filterEntriesByReader(sectionEntries, readerName), query);
  const archivedCount = filterEntriesBySection(allEntries, 'archived').length;
  const hasNoOwnStories = section === 'mine' && sectionEntries.length === 0;

  function renderEmptyState(): ReactNode {
    if (hasNoOwnStories) {
      return (
        <FirstStoryPrompt
          starterEntries={filterEntriesBySection(allEntries, 'starters')}
          onShowStarters={() => setSection('starters')}
        />
      );
    }
    if (sectionEntries.length === 0) {
      return <NoSharedStories />;
    }
    return (
      <EmptyState
        symbolId="magnifying-glass-tilted-left"
        title="No stories found"
        message="Try fewer or different words."
      />
    );
  }

  return (
    <TabScreen
      title="Library"
      isFullWidth
      actions={
        <>
          <IconButton label="Import a story" icon={FileDown} onPress={() => router.navigate('/import')} />
          {section !== 'starters' && sectionEntries.length > 1 && <SortButton />}
        </>
      }
    >
      <StoryGrid
        entries={matchingEntries}
        emptyState={renderEmptyState()}
        refreshing={isSyncing}
        onRefresh={startSync}
        header={
          <>
            <LibraryBanners />
            <SegmentedControl label="Stories to show" options={SECTION_OPTIONS} value={section} onChange={setSection} />
            {sectionEntries.length > 0 && <SearchField label="Search stories" value={query} onChangeText={setQuery} />}
            {readerNames.length > 0 && (
              <ReaderFilter readerNames={readerNames} selectedName={readerName} onSelect={setChosenReaderName} />
            )}
            <SyncSummaryNote />
          </>
        }
        footer={
          <>
            {section === 'shared' && (
              <Button label="Enter an invitation code" variant="tonal" onPress={() => router.navigate('/invite')} />
            )}
            {section === 'mine' && archivedCount > 0 && (
              <Button
                label={`Archived stories (${archivedCount})`}
                variant="plain"
                onPress={() => router.navigate('/archive')}
              />
            )}
          </>
        }
      />
      {sectionEntries.length > 0 && (
        <View style={styles.floatingButton}>
          <IconButton
            label="New story"
            icon={Plus}
            variant="primary"
            size={64}
            onPress={() => router.navigate('/new-story')}
          />
        </View>
      )}
    </TabScreen>
  );
});

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', right: SPACING.screen, bottom: SPACING.lg },
});
