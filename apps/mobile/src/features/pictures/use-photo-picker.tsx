import type { ImageFile } from '@social-story/core/story/page-schema.ts';
import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import type { PhotoRequest } from '../../platform/photo-picker.ts';
import type { PhotoTarget } from '../../storage/pending-picture-store.ts';
import { CameraDeniedError, pickPhoto } from '../../use-cases/pick-photo.ts';

export const PHOTO_FAILURE_MESSAGE =
  "Couldn't add that photo. Free up some space on this device, or try another photo.";

interface PhotoPickerControls {
  openPicker: (request: PhotoRequest) => void;
  /** The source of the pick in progress. */
  activeSource: PhotoRequest['source'] | undefined;
  /** Says why the last pick failed. */
  failureBanner: ReactNode;
}

export function usePhotoPicker(target: PhotoTarget, onPicked: (file: ImageFile) => void): PhotoPickerControls {
  const app = useAppContext();
  const pick = useMutation({ mutationFn: (request: PhotoRequest) => pickPhoto(app, target, request) });

  function openPicker(request: PhotoRequest): void {
    if (!pick.isPending) {
      pick.mutate(request, { onSuccess: (file) => file && onPicked(file) });
    }
  }

  function renderFailureBanner(): ReactNode {
    if (pick.error instanceof CameraDeniedError) {
      return (
        <Banner
          tone="warning"
          icon={CameraOff}
          message="The camera is turned off for this app. You can still choose a photo, use symbols or generate a picture."
          action={{ label: 'Open settings', onPress: () => void app.services.systemLinks.openSettings() }}
        />
      );
    }
    return pick.isError && <Banner tone="warning" message={PHOTO_FAILURE_MESSAGE} />;
  }

  return {
    openPicker,
    activeSource: pick.isPending ? pick.variables.source : undefined,
    failureBanner: renderFailureBanner(),
  };
}
