import type { Invite } from '@social-story/core/api/editions.ts';
import { formatInviteCode } from '@social-story/core/api/invite-code.ts';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { cancelInvite } from '../../api/editions.ts';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useToast } from '../../components/use-toast.ts';
import { ConfirmedItem } from './confirmed-item.tsx';
import { ROLE_LABELS } from './member-roles.ts';
import { useEditionChange } from './use-edition.ts';

const CANCELLATION_CONFIRMATION = {
  title: 'Delete this invitation?',
  message: 'Its link and code stop working.',
  confirmLabel: 'Delete',
};

export function InviteDetails({ storyId, invite }: { storyId: string; invite: Invite }): ReactNode {
  const { api, services } = useAppContext();
  const showToast = useToast();
  const goBack = useGoBack();
  const code = formatInviteCode(invite.code);
  // The message leaves out the title, which can name the child or the situation.
  const message = `Join my story in Social Story Creator: ${invite.url}\n\nOr enter this code in the app: ${code}`;
  const sharing = useMutation({ mutationFn: () => services.shareSheet.shareText(message) });
  const copying = useMutation({
    mutationFn: () => services.clipboard.setText(code),
    onSuccess: () => showToast({ message: 'Code copied' }),
  });
  const cancellation = useEditionChange(storyId);

  async function cancelAndClose(): Promise<void> {
    await cancelInvite(api, storyId, invite.id);
    goBack();
  }

  return (
    <Screen
      title="Invitation"
      footer={<Button label="Send link" icon={Share} isLoading={sharing.isPending} onPress={sharing.mutate} />}
    >
      <Text role="heading" variant="title">
        {invite.label ? `Ready for ${invite.label}` : 'Ready to send'}
      </Text>
      <Text color="textSecondary">
        Send the link, or tell them the code. It works for the first person who uses it, so keep it private.
      </Text>
      <Card>
        <Text variant="heading" isCentered selectable>
          {code}
        </Text>
        <Button label="Copy code" icon={Copy} variant="tonal" isCompact onPress={copying.mutate} />
      </Card>
      <ErrorBanner error={sharing.error ?? copying.error} />
      <ListSection>
        <ListItem title="Joins as" value={ROLE_LABELS[invite.role].title} />
        <ListItem title="Works until" value={format(new Date(invite.expiresAt), 'MMM d, h:mm a')} />
        <ConfirmedItem
          title="Delete invitation"
          icon={X}
          confirmation={CANCELLATION_CONFIRMATION}
          isDisabled={cancellation.isPending}
          onConfirm={() => cancellation.mutate(cancelAndClose)}
        />
      </ListSection>
    </Screen>
  );
}
