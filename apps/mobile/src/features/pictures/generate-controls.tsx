import type { GeneratedImage } from '@social-story/core/pictures/story-pictures.ts';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ProgressNotice } from '../../components/progress-notice.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import type { PendingPicture } from '../../storage/pending-picture-store.ts';
import { cancelPendingPicture, findPendingPicture, generatePicture } from '../../use-cases/generate-picture.ts';
import { useCloudAccess } from '../consent/use-cloud-access.tsx';
import { getPictureErrorMessage, PENDING_PICTURE_MESSAGE } from './picture-error-message.ts';
import type { StoryPage } from '../../components/use-editable-page.ts';

interface GenerateControlsProps extends StoryPage {
  prompt: string;
  /** Called once `image` is in the story, unless the controls were unmounted meanwhile. */
  onGenerated: (image: GeneratedImage) => void;
}

/** The footer that starts, retries and cancels a page's generated picture. Leaving the screen does not stop it. */
export const GenerateControls = observer(function GenerateControls({
  story,
  page,
  prompt,
  onGenerated,
}: GenerateControlsProps): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const { session, pendingPictures } = app.stores;
  const { requireCloudAccess, cloudAccessPrompt } = useCloudAccess('pictureCredits');
  const storyId = story.id;
  const mutationKey = ['picture', storyId, page.id];
  const generation = useMutation({
    mutationKey,
    mutationFn: () => generatePicture(app, { storyId, page, request: { prompt, style: story.sceneStyle } }),
  });
  const cancellation = useMutation({
    mutationKey,
    mutationFn: (pending: PendingPicture) => cancelPendingPicture(app, pending),
  });
  // The cache also has the error of a request that failed while the controls were unmounted.
  const lastError = useMutationState({ filters: { mutationKey }, select: ({ state }) => state.error }).at(-1);
  const errorMessage = getPictureErrorMessage(lastError);
  const pending = findPendingPicture(app, { storyId, pageId: page.id });

  function handleResult(image: GeneratedImage | null): void {
    if (image) {
      onGenerated(image);
    }
  }

  function sendRequest(): void {
    generation.mutate(undefined, {
      onSuccess: handleResult,
      // Another device may have used the last credit.
      onError: (error) => hasErrorCode(error, 'no_credits') && router.navigate('/plus'),
    });
  }

  if (!pending) {
    return (
      <>
        {cloudAccessPrompt}
        {errorMessage !== undefined && <Banner tone="warning" message={errorMessage} />}
        <Text variant="callout" color="textSecondary" isCentered>
          Uses 1 picture credit.{session.account && ` You have ${session.account.pictureCredits} left.`}
        </Text>
        <Button
          label={errorMessage === undefined ? 'Generate' : 'Retry'}
          icon={Sparkles}
          onPress={() => requireCloudAccess(sendRequest)}
        />
      </>
    );
  }
  if (pendingPictures.activeRequests.has(pending.idempotencyKey)) {
    return (
      <ProgressNotice
        message="Making your picture…"
        isCancelling={cancellation.isPending}
        onCancel={() => cancellation.mutate(pending)}
      />
    );
  }
  // A pending picture may already have used the last credit, so Retry does not ask for one.
  return (
    <>
      <Banner tone="warning" message={errorMessage ?? PENDING_PICTURE_MESSAGE} />
      <Row isWrapping>
        <Button
          label="Cancel"
          variant="tonal"
          isFlexible
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(pending, { onSuccess: handleResult })}
        />
        <Button label="Retry" isFlexible onPress={sendRequest} />
      </Row>
    </>
  );
});
