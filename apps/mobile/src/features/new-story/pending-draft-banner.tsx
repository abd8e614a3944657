import { useMutation } from '@tanstack/react-query';
import { useNavigation, useRouter } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import type { PendingDraft } from '../../storage/new-story-form.ts';
import { cancelPendingDraft, completePendingDraft, findPendingDraft } from '../../use-cases/write-cloud-draft.ts';
import { DRAFT_ERROR_MESSAGES } from './draft-error-messages.ts';

/** Offers the cloud draft whose response was lost, or whose screen or app was closed. */
export const PendingDraftBanner = observer(function PendingDraftBanner(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const navigation = useNavigation();
  const showError = useErrorToast(DRAFT_ERROR_MESSAGES);
  const completion = useMutation({
    mutationFn: (pending: PendingDraft) => completePendingDraft(app, pending),
    // The Library stays mounted below any screen that the user opens meanwhile, such as the Reader.
    onSuccess: (story) => navigation.isFocused() && router.navigate(`/story/${story.id}`),
    onError: showError,
  });
  const pendingDraft = findPendingDraft(app);
  if (!pendingDraft) {
    return null;
  }
  return (
    <Banner
      icon={Cloud}
      message={`Your cloud draft for “${pendingDraft.form.situation}” hasn't arrived yet.`}
      action={{ label: 'Get draft', isLoading: completion.isPending, onPress: () => completion.mutate(pendingDraft) }}
      onDismiss={() => void cancelPendingDraft(app).catch(showError)}
    />
  );
});
