import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { MembershipItems } from './membership-items.tsx';
import { OwnerItems } from './owner-items.tsx';

export const EditionSection = observer(function EditionSection({ story }: { story: Story }): ReactNode {
  const { stories, sync } = useAppContext().stores;
  const router = useRouter();

  function renderItems(): ReactNode {
    const record = stories.findRecord(story.id);
    if (!record) {
      return (
        <ListItem
          title="This is a starter story"
          subtitle="Change anything to make your own copy, then invite others to it"
          icon={Users}
        />
      );
    }
    if (sync.accountId === undefined) {
      return (
        <ListItem
          title="Sign in to share"
          subtitle="Read or edit together with other adults"
          icon={UserPlus}
          color="accent"
          hasChevron
          onPress={() => router.navigate('/sign-in')}
        />
      );
    }
    if (record.sync && record.sync.accountId !== sync.accountId) {
      return (
        <ListItem
          title="This story is from another account"
          subtitle="To invite others, copy it to this account in Settings"
          icon={Users}
          hasChevron
          onPress={() => router.dismissTo('/settings')}
        />
      );
    }
    const role = stories.getRole(story.id);
    return role === 'owner' ? <OwnerItems storyId={story.id} /> : <MembershipItems story={story} role={role} />;
  }

  return <ListSection title="Share privately">{renderItems()}</ListSection>;
});
