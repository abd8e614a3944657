import type { AuthorBlock } from '@social-story/core/api/templates.ts';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { unblockAuthor } from '../../use-cases/templates.ts';
import { useDiscoverAction } from './use-discover-action.ts';

export function BlockedAuthorItem({ block }: { block: AuthorBlock }): ReactNode {
  const app = useAppContext();
  const { isPending, mutate } = useDiscoverAction();
  const title = block.templateTitle === null ? 'Author of an earlier template' : `Author of “${block.templateTitle}”`;
  return (
    <ListItem
      title={title}
      subtitle={`Blocked on ${format(block.createdAt, 'MMM d, yyyy')}`}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock: ${title}`}
          variant="plain"
          isCompact
          isLoading={isPending}
          onPress={() =>
            mutate({ sendRequest: () => unblockAuthor(app, block.id), successMessage: 'Author unblocked.' })
          }
        />
      }
    />
  );
}
