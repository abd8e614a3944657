import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { formatStoryCount } from '../../components/format-text.ts';
import { PendingInviteBanner } from '../editions/pending-invite-banner.tsx';
import { PendingDraftBanner } from '../new-story/pending-draft-banner.tsx';
import { SyncBanners } from '../sync/sync-banners.tsx';

export const LibraryBanners = observer(function LibraryBanners(): ReactNode {
  const { stories, session } = useAppContext().stores;
  const router = useRouter();
  const unreadableCount = stories.countUnreadableRecords();
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatStoryCount(unreadableCount)} couldn't be opened. Nothing was deleted, and updating the app may help.`}
        />
      )}
      {session.expiredAccount && (
        <Banner
          message="You were signed out. Your stories are still here."
          action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
        />
      )}
      <PendingDraftBanner />
      <PendingInviteBanner />
      <SyncBanners />
    </>
  );
});
