import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { AUTHOR_BLOCKS_QUERY_KEY, fetchAuthorBlocks } from '../../api/author-blocks.ts';
import { useAppContext } from '../../app-context.ts';
import { EmptyState } from '../../components/empty-state.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';
import { BlockedAuthorItem } from './blocked-author-item.tsx';
import { QueryPlaceholder } from './query-placeholder.tsx';

export const BlockedAuthorsScreen = observer(function BlockedAuthorsScreen(): ReactNode {
  const { api, stores } = useAppContext();
  const query = useQuery({
    queryKey: AUTHOR_BLOCKS_QUERY_KEY,
    queryFn: ({ signal }) => fetchAuthorBlocks(api, signal),
    enabled: stores.session.account !== null,
  });
  const blocks = query.data ?? [];
  return (
    <Screen title="Blocked authors">
      {!query.isSuccess && <QueryPlaceholder query={query} />}
      {query.isSuccess && blocks.length === 0 && (
        <EmptyState
          symbolId="people-hugging"
          title="No one is blocked"
          message="You can block an author from a template's menu in Discover."
        />
      )}
      {blocks.length > 0 && (
        <ListSection>
          {blocks.map((block) => (
            <BlockedAuthorItem key={block.id} block={block} />
          ))}
        </ListSection>
      )}
    </Screen>
  );
});
