import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { formatStoryCount } from '../../components/format-text.ts';
import { ListItem } from '../../components/list-item.tsx';
import { Text } from '../../components/text.tsx';
import { useObservedWhileFocused } from '../../components/use-observed-while-focused.ts';
import type { Stores } from '../../storage/load-stores.ts';
import { copyOtherAccountStories, listOtherAccountRecords } from '../../use-cases/other-account-stories.ts';

export function OtherAccountStoriesItem({ accountId }: { accountId: string }): ReactNode {
  const app = useAppContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const storyCount = useObservedWhileFocused(
    useCallback((stores: Stores) => listOtherAccountRecords(stores, accountId).length, [accountId]),
  );
  const copying = useMutation({
    mutationFn: () => copyOtherAccountStories(app, accountId),
    onSuccess: () => {
      setIsSheetOpen(false);
      void app.syncEngine.runSync();
    },
  });
  if (storyCount === 0) {
    return null;
  }
  return (
    <>
      <ListItem
        title={`${formatStoryCount(storyCount)} from another account`}
        subtitle="Not synced with this account"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Copy to this account?" onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">
            The copies replace them on this device, and you can sync and share them. The other account keeps what it had
            already synced.
          </Text>
          <ErrorBanner error={copying.error} />
          <Button label="Copy to this account" isLoading={copying.isPending} onPress={copying.mutate} />
          <Button label="Cancel" variant="tonal" onPress={() => setIsSheetOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
