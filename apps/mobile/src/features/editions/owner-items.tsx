import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { revokeEdition } from '../../api/editions.ts';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ConfirmedItem } from './confirmed-item.tsx';
import { MemberAvatar } from './member-avatar.tsx';
import { MemberItem } from './member-item.tsx';
import { ROLE_LABELS } from './member-roles.ts';
import { useEdition, useEditionChange } from './use-edition.ts';

const REVOCATION_CONFIRMATION = {
  title: 'Stop sharing this story?',
  message: "It leaves everyone else's devices when they next sync, and invitations stop working. You keep the story.",
  confirmLabel: 'Stop sharing with everyone',
};

export const OwnerItems = observer(function OwnerItems({ storyId }: { storyId: string }): ReactNode {
  const { api } = useAppContext();
  const router = useRouter();
  const edition = useEdition(storyId);
  const revocation = useEditionChange(storyId);
  const { members = [], invites = [] } = edition.data ?? {};
  return (
    <>
      {edition.isLoading && <ListItem title="Checking who has this story…" icon={Users} color="textSecondary" />}
      {edition.isPaused && (
        <ListItem title="You're offline" subtitle="Connect to see or change who has this story" icon={Users} />
      )}
      {edition.isError && (
        <ListItem
          title="Couldn't load who has this story"
          value="Retry"
          icon={CircleAlert}
          color="warning"
          onPress={() => void edition.refetch()}
        />
      )}
      {members.map((member) => (
        <MemberItem key={member.id} storyId={storyId} member={member} />
      ))}
      {invites.map((invite) => (
        <ListItem
          key={invite.id}
          title={invite.label || 'Invitation'}
          subtitle="Not joined yet"
          value={ROLE_LABELS[invite.role].title}
          leading={<MemberAvatar label={invite.label} background="surfaceMuted" />}
          hasChevron
          onPress={() => router.navigate(`/story/${storyId}/invite?inviteId=${invite.id}`)}
        />
      ))}
      <ListItem
        title="Invite a viewer or editor"
        subtitle={`The link works for ${API_LIMITS.inviteTtlDays} days`}
        icon={UserPlus}
        color="accent"
        hasChevron
        onPress={() => router.navigate(`/story/${storyId}/new-invite`)}
      />
      {members.length + invites.length > 0 && (
        <ConfirmedItem
          title="Stop sharing"
          icon={UserX}
          confirmation={REVOCATION_CONFIRMATION}
          isDisabled={revocation.isPending}
          onConfirm={() => revocation.mutate(() => revokeEdition(api, storyId))}
        />
      )}
    </>
  );
});
