import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { canPublishStory } from '../../use-cases/templates.ts';

export const PublishTemplateItem = observer(function PublishTemplateItem({ story }: { story: Story }): ReactNode {
  const { stores } = useAppContext();
  const router = useRouter();
  const { readerName } = story.answers;
  if (!canPublishStory(stores, story.id)) {
    return null;
  }
  return (
    <ListItem
      title="Publish as a template"
      subtitle={readerName === '' ? 'Text only, for others to copy' : `Text only, with ${readerName}'s name removed`}
      icon={Globe}
      hasChevron
      onPress={() => router.navigate(`/story/${story.id}/publish`)}
    />
  );
});
