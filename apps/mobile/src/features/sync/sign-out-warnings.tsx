import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Banner } from '../../components/banner.tsx';
import { formatCount, formatStoryCount } from '../../components/format-text.ts';
import { Text } from '../../components/text.tsx';
import type { SignOutEffects } from './sign-out-effects.ts';
import { useManualSync } from './use-manual-sync.ts';

export function SignOutWarnings({ effects }: { effects: SignOutEffects }): ReactNode {
  const { isSyncing, startSync } = useManualSync();
  const { sharedCount, unsentSharedCount, removableCount, unsentOwnCount, unsentDeletionCount } = effects;
  const unsentMessage = compact([
    unsentSharedCount > 0 &&
      `Your changes to ${formatCount(unsentSharedCount, 'shared story', 'shared stories')} haven't synced and will be lost.`,
    unsentOwnCount > 0 && `Changes to ${unsentOwnCount} of your stories haven't synced. They stay on this device.`,
    unsentDeletionCount > 0 &&
      `${formatStoryCount(unsentDeletionCount)} that you removed will stay in your account until you sync.`,
  ]).join(' ');
  return (
    <>
      {unsentMessage !== '' && (
        <Banner
          tone="warning"
          message={unsentMessage}
          action={{ label: 'Sync first', isLoading: isSyncing, onPress: startSync }}
        />
      )}
      {sharedCount > 0 && (
        <Text color="textSecondary">Stories shared with you leave this device until you sign in again.</Text>
      )}
      {removableCount > 0 && (
        <Text color="textSecondary">
          {formatCount(removableCount, 'story is', 'stories are')} synced to your account. Removing synced stories from
          this device also deletes their reading history and reminders. Your other stories stay.
        </Text>
      )}
    </>
  );
}
