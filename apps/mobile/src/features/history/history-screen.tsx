import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { formatLastRead } from '../../components/format-last-read.ts';
import { formatCount } from '../../components/format-text.ts';
import { ListItem } from '../../components/list-item.tsx';
import { TabScreen } from '../../components/tab-screen.tsx';
import { SPACING } from '../../components/theme.ts';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import { ReminderStatusBanner } from '../reminders/reminder-status-banner.tsx';
import { CoverThumbnail } from './cover-thumbnail.tsx';
import { listHistoryEntries, type HistoryEntry } from './history-entries.ts';
import { HistoryOffBanner } from './history-off-banner.tsx';

export function HistoryScreen(): ReactNode {
  const { clock } = useAppContext().services;
  const router = useRouter();
  const entries = useObservedWhileFocused(listHistoryEntries);

  function renderEntry({ story, lastReadAt, reminderCount }: HistoryEntry): ReactElement {
    const details = [
      story.answers.readerName,
      formatLastRead(lastReadAt, clock.now()),
      reminderCount > 0 && formatCount(reminderCount, 'reminder'),
    ];
    return (
      <ListItem
        title={story.title}
        subtitle={compact(details).join(' · ')}
        leading={<CoverThumbnail story={story} />}
        hasChevron
        onPress={() => router.navigate(`/story/${story.id}/history`)}
      />
    );
  }

  return (
    <TabScreen title="History">
      <FlashList
        data={entries}
        keyExtractor={({ story }) => story.id}
        renderItem={({ item }) => renderEntry(item)}
        // By default the list would scroll past a story that moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <HistoryOffBanner />
            <ReminderStatusBanner />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            symbolId="spiral-calendar"
            title="No readings yet"
            message="Each story's readings and reminders will be here."
          >
            <Button label="Choose a story" onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  header: { paddingBottom: SPACING.md },
});
