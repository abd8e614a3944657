import type { MemberRole } from '@social-story/core/api/editions.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { deleteStory } from '../../use-cases/delete-story.ts';
import { ConfirmedItem } from './confirmed-item.tsx';
import { getLeaveConfirmation } from './leave-confirmation.ts';

export function MembershipItems({ story, role }: { story: Story; role: MemberRole }): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const showError = useErrorToast();

  function leaveStory(): void {
    router.dismissTo('/');
    deleteStory(app, story.id).catch(showError);
  }

  return (
    <>
      <ListItem
        title={role === 'editor' ? 'Shared with you to edit' : 'Shared with you to read'}
        subtitle="Only its owner can invite others"
        icon={Users}
      />
      <ConfirmedItem title="Leave" icon={LogOut} confirmation={getLeaveConfirmation(story)} onConfirm={leaveStory} />
    </>
  );
}
