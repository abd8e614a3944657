import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { ConsentSheet } from './consent-sheet.tsx';

export const CLOUD_OFFLINE_MESSAGE = "You're offline – try the on-device writer or write by hand";

interface CloudAccess {
  /** Runs `action` if a generation may start. Otherwise shows what is missing: network, session, credits or consent. */
  requireCloudAccess: (action: () => void) => void;
  /** The offline banner and the consent sheet. Render it above the screen's main button. */
  cloudAccessPrompt: ReactNode;
}

/** Call it from an `observer` component. */
export function useCloudAccess(creditField: 'storyCredits' | 'pictureCredits'): CloudAccess {
  const { session, deviceStatus } = useAppContext().stores;
  const router = useRouter();
  const [hasTriedOffline, setHasTriedOffline] = useState(false);
  const [awaitingConsent, setAwaitingConsent] = useState<{ action: () => void } | null>(null);

  function requireCloudAccess(action: () => void): void {
    const { account } = session;
    if (!deviceStatus.isOnline) {
      setHasTriedOffline(true);
    } else if (!account) {
      router.navigate('/sign-in');
    } else if (account[creditField] === 0) {
      router.navigate('/plus');
    } else if (!account.cloudConsent) {
      setAwaitingConsent({ action });
    } else {
      action();
    }
  }

  const cloudAccessPrompt = (
    <>
      {hasTriedOffline && !deviceStatus.isOnline && (
        <Banner tone="warning" icon={CloudOff} message={CLOUD_OFFLINE_MESSAGE} />
      )}
      {awaitingConsent && <ConsentSheet onAllowed={awaitingConsent.action} onClose={() => setAwaitingConsent(null)} />}
    </>
  );
  return { requireCloudAccess, cloudAccessPrompt };
}
