import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { useToast } from '../../components/use-toast.ts';
import { completeInterruptedPick } from '../../use-cases/pick-photo.ts';
import { getCutoutRoute } from './cutout-route.ts';
import { PHOTO_FAILURE_MESSAGE } from './use-photo-picker.tsx';
import { usePictureRecovery } from './use-picture-recovery.ts';

/** Finishes the photo pick and the generated pictures that were in progress when the app was closed. */
export function PendingPhotoHandler(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const showToast = useToast();
  usePictureRecovery();

  useEffect(() => {
    async function resumePick(): Promise<void> {
      const pick = await completeInterruptedPick(app);
      if (!pick) {
        return;
      }
      const { target, file } = pick;
      router.push(`/story/${target.storyId}`);
      router.push(`/story/${target.storyId}/picture?pageId=${target.pageId}`);
      if (target.purpose === 'cutout') {
        router.push(getCutoutRoute(target, 'photoId', file.id));
      }
    }

    resumePick().catch(() => showToast({ tone: 'warning', message: PHOTO_FAILURE_MESSAGE }));
  }, [app, router, showToast]);

  return null;
}
