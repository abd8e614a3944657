import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { SwitchItem } from '../../components/switch-item.tsx';
import { OtherAccountStoriesItem } from './other-account-stories-item.tsx';
import { SyncNowItem } from './sync-now-item.tsx';

export const SyncSettingsItems = observer(function SyncSettingsItems(): ReactNode {
  const { sync } = useAppContext().stores;
  const { accountId, isEnabled } = sync;
  const isSignedIn = accountId !== undefined;
  const signedInSubtitle = isEnabled ? 'Private to your account' : 'Stories stay on this device unless you share them';
  return (
    <>
      <SwitchItem
        label="Sync my stories"
        subtitle={isSignedIn ? signedInSubtitle : 'Stories stay on this device. Sign in to sync.'}
        value={isEnabled}
        isDisabled={!isSignedIn}
        onChange={(isOn) => isSignedIn && sync.setSwitch(accountId, isOn)}
      />
      <SyncNowItem />
      {isSignedIn && <OtherAccountStoriesItem accountId={accountId} />}
    </>
  );
});
