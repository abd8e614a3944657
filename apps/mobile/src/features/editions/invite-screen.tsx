import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { InviteDetails } from './invite-details.tsx';
import { useEdition } from './use-edition.ts';

/** One of the owner's pending invitations. */
export const InviteScreen = observer(function InviteScreen(): ReactNode {
  const { storyId, inviteId } = useLocalSearchParams<{ storyId: string; inviteId: string }>();
  const edition = useEdition(storyId);
  const goBack = useGoBack();
  const invite = edition.data?.invites.find(({ id }) => id === inviteId);
  if (!edition.isEnabled) {
    return <StoryNotFound />;
  }
  if (invite) {
    return <InviteDetails storyId={storyId} invite={invite} />;
  }
  return (
    <Screen title="Invitation">
      <ErrorBanner error={edition.error} onRetry={() => void edition.refetch()} />
      {edition.isFetching && <Text color="textSecondary">Loading the invitation…</Text>}
      {edition.isPaused && <Text color="textSecondary">Connect to the internet to see this invitation.</Text>}
      {edition.isSuccess && edition.fetchStatus === 'idle' && (
        <EmptyState
          symbolId="people-hugging"
          title="This invitation has ended"
          message="It was used or deleted, or it has expired."
        >
          <Button label="See who has this story" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
});
