import { FlashList } from '@shopify/flash-list';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/column.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { FieldError } from '../../components/field-error.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { SearchField } from '../../components/search-field.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { QueryPlaceholder } from './query-placeholder.tsx';
import { SkeletonCards } from './skeleton-cards.tsx';
import { StartersPrompt } from './starters-prompt.tsx';
import { TemplateCard } from './template-card.tsx';
import { useTemplateList } from './template-queries.ts';
import { useDebouncedValue } from './use-debounced-value.ts';

const SEARCH_DELAY_MS = 250;

const querySchema = createFieldSchema(API_LIMITS.templateQueryLength);

interface TemplateFeedProps {
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

export function TemplateFeed({ searchText, onChangeSearchText }: TemplateFeedProps): ReactNode {
  const parsedQuery = querySchema.safeParse(searchText);
  const query = useDebouncedValue(parsedQuery.data ?? '', SEARCH_DELAY_MS);
  const list = useTemplateList(query);
  // `isRefetching` would also show the pull-to-refresh spinner for a refetch in the background.
  const refresh = useMutation({ mutationFn: () => list.refetch() });

  function loadNextPage(): void {
    if (list.hasNextPage) {
      void list.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderEmptyState(): ReactNode {
    if (!list.data || list.isPlaceholderData) {
      return <QueryPlaceholder query={list} />;
    }
    if (query !== '') {
      return (
        <StartersPrompt
          symbolId="magnifying-glass-tilted-left"
          title="No templates found"
          message="Try fewer or different words."
        />
      );
    }
    return (
      <StartersPrompt
        symbolId="seedling"
        title="No templates yet"
        message="You can publish one of your stories from its Share screen."
      />
    );
  }

  return (
    <FlashList
      aria-label="Templates"
      data={list.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <TemplateCard template={item} index={index} />}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SearchField label="Search templates" value={searchText} onChangeText={onChangeSearchText} />
          <FieldError message={parsedQuery.error?.issues[0]?.message} />
          <Text variant="callout" color="textSecondary">
            Shared by other people who use this app. Read one through before you use it.
          </Text>
          {list.isRefetchError && <ErrorBanner error={list.error} onRetry={refresh.mutate} />}
        </Column>
      }
      ListEmptyComponent={<View>{renderEmptyState()}</View>}
      ListFooterComponent={
        <View>
          {list.isFetchingNextPage && <SkeletonCards cardCount={1} />}
          {list.isFetchNextPageError && <ErrorBanner error={list.error} onRetry={loadNextPage} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  header: { paddingBottom: SPACING.md },
});
