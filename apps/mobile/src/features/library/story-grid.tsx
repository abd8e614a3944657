import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../components/theme.ts';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import type { LibraryEntry } from './library-entries.ts';
import { StoryCard } from './story-card.tsx';

const MIN_COLUMN_WIDTH = 200;
const CELL_PADDING = SPACING.sm;
const FLOATING_BUTTON_CLEARANCE = 96;

type StoryGridProps = Pick<FlashListProps<LibraryEntry>, 'refreshing' | 'onRefresh'> & {
  entries: LibraryEntry[];
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
};

export function StoryGrid({ entries, header, footer, emptyState, ...refreshProps }: StoryGridProps): ReactNode {
  const { width } = useWindowDimensions();
  const columnCount = useIsLargeText() ? 1 : Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));
  return (
    <FlashList
      {...refreshProps}
      data={entries}
      numColumns={columnCount}
      keyExtractor={({ story }) => story.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <StoryCard entry={item} />
        </View>
      )}
      // By default the list would scroll past a story that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      ListFooterComponent={<View style={[styles.cell, styles.footer]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen - CELL_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.md, padding: CELL_PADDING, paddingTop: 0 },
  footer: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  cell: { padding: CELL_PADDING },
});
