import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatCount } from '../../components/format-text.ts';
import { useToast } from '../../components/use-toast.ts';
import { recoverPendingPictures } from '../../use-cases/generate-picture.ts';

/** Fetches the generated pictures that never arrived: at launch, on foreground, on reconnect and on sign-in. */
export function usePictureRecovery(): void {
  const app = useAppContext();
  const showToast = useToast();

  useEffect(() => {
    const { deviceStatus, session } = app.stores;

    async function recoverPictures(): Promise<void> {
      const pictureCount = await recoverPendingPictures(app);
      if (pictureCount > 0) {
        showToast({ message: `Added ${formatCount(pictureCount, 'picture')} that you generated earlier.` });
      }
    }

    return reaction(
      () => deviceStatus.isOnline && deviceStatus.isForeground && session.account !== null,
      (canReachServer) => canReachServer && void recoverPictures(),
      { fireImmediately: true },
    );
  }, [app, showToast]);
}
