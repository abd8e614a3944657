import { uniqBy } from 'es-toolkit';
import Cloud from 'lucide-react-native/icons/cloud';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { formatNotice, formatRejection } from './sync-messages.ts';

export const SyncBanners = observer(function SyncBanners(): ReactNode {
  const { stores, syncEngine } = useAppContext();
  const { sync } = stores;
  const { account } = stores.session;
  if (!account) {
    return null;
  }
  const isSyncOffered = account.syncEnabled && sync.getAccountState(account.id).isEnabled === null;
  // A full account rejects many stories for the same reason.
  const rejections = uniqBy([...syncEngine.status.rejections.values()], ({ reason }) => reason);
  return (
    <>
      {isSyncOffered && (
        <Banner
          icon={Cloud}
          message="Your account syncs stories. Download them, and upload the ones on this device?"
          action={{ label: 'Turn on sync', onPress: () => sync.setSwitch(account.id, true) }}
          onDismiss={() => sync.updateAccountState(account.id, { isEnabled: false })}
        />
      )}
      {sync.listNotices(account.id).map((notice) => (
        <Banner
          key={notice.storyId}
          tone="status"
          message={formatNotice(notice)}
          onDismiss={() => sync.removeNotice(notice)}
        />
      ))}
      {rejections.map(({ reason, story }) => (
        <Banner key={reason} tone="warning" message={formatRejection(reason, story?.title)} />
      ))}
    </>
  );
});
