import { useMutation } from '@tanstack/react-query';
import { Redirect, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Note } from '../../components/note.tsx';
import { ProgressNotice } from '../../components/progress-notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { useAbortController } from '../../components/use-abort-controller.ts';
import { useOpenCreatedStory } from '../../components/use-open-created-story.ts';
import { buildDraftRequest } from '../../use-cases/draft-request.ts';
import { cancelPendingDraft, findPendingDraft, writeCloudDraft } from '../../use-cases/write-cloud-draft.ts';
import { useCloudAccess } from '../consent/use-cloud-access.tsx';
import { DRAFT_ERROR_MESSAGES } from './draft-error-messages.ts';
import { DraftRequestSummary } from './draft-request-summary.tsx';
import { isFormValid } from './form-errors.ts';
import { useSubmittedForm } from './use-submitted-form.ts';

export const ConfirmationScreen = observer(function ConfirmationScreen(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const form = useSubmittedForm();
  const openCreatedStory = useOpenCreatedStory();
  const { requireCloudAccess, cloudAccessPrompt } = useCloudAccess('storyCredits');
  const { createSignal, abort } = useAbortController();
  const draft = useMutation({ mutationFn: () => writeCloudDraft(app, form, createSignal()) });
  const cancellation = useMutation({
    mutationFn: () => cancelPendingDraft(app),
    onSettled: (finishedStory) => {
      // If the draft had already finished, its own request is about to open it.
      if (!finishedStory) {
        abort();
      }
    },
  });

  function navigateOnError(error: Error): void {
    if (hasErrorCode(error, 'unauthorized')) {
      router.navigate('/sign-in');
    } else if (hasErrorCode(error, 'no_credits')) {
      router.navigate('/plus');
    }
  }

  function sendRequest(): void {
    cancellation.reset();
    draft.mutate(undefined, { onSuccess: (story) => openCreatedStory(story.id), onError: navigateOnError });
  }

  function submitForm(): void {
    // A pending draft may already have used the last credit, and repeating it needs none.
    if (findPendingDraft(app)) {
      sendRequest();
    } else {
      draft.reset();
      requireCloudAccess(sendRequest);
    }
  }

  function renderFooter(): ReactNode {
    if (draft.isPending || draft.isSuccess) {
      return (
        <ProgressNotice
          message="Writing your draft…"
          isCancelling={cancellation.isPending}
          onCancel={cancellation.mutate}
        />
      );
    }
    const isErrorHandled = hasErrorCode(draft.error, 'aborted', 'generation_cancelled', 'unauthorized', 'no_credits');
    const error = isErrorHandled ? cancellation.error : draft.error;
    return (
      <>
        {cloudAccessPrompt}
        <ErrorBanner error={error} messages={DRAFT_ERROR_MESSAGES} />
        <Button label={error ? 'Retry' : 'Send and write'} onPress={submitForm} />
        {error && (
          <Button label="Choose another writer" variant="plain" onPress={() => router.dismissTo('/new-story/writer')} />
        )}
      </>
    );
  }

  if (!isFormValid(form)) {
    return <Redirect href="/new-story" />;
  }
  return (
    <Screen title="What will be sent" footer={renderFooter()}>
      <DraftRequestSummary request={buildDraftRequest(form)} />
      <Note icon={Lock} text="Nothing else is sent to the AI provider. A finished draft uses 1 credit." />
    </Screen>
  );
});
