import type { TemplateContent } from '@social-story/core/api/templates.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { useRouter } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ContentRulesSheet } from './content-rules-sheet.tsx';

interface PublishButtonProps {
  content: TemplateContent;
  isPublishing: boolean;
  /** Called once the author is signed in and has accepted the content rules, now or earlier. */
  onPublish: () => void;
}

function findContentProblem({ title, pages }: TemplateContent): string | undefined {
  if (pages.length === 0) {
    return 'A template is text only. Write a sentence in your story first.';
  }
  if (pages.length > STORY_LIMITS.pageCount) {
    return `A template can have up to ${STORY_LIMITS.pageCount} pages. This has ${pages.length}.`;
  }
  return title === '' ? 'Give the template a title.' : undefined;
}

export const PublishButton = observer(function PublishButton({
  content,
  isPublishing,
  onPublish,
}: PublishButtonProps): ReactNode {
  const { account } = useAppContext().stores.session;
  const router = useRouter();
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);
  const problem = findContentProblem(content);

  function acceptRules(): void {
    setIsRulesSheetOpen(false);
    onPublish();
  }

  if (problem !== undefined) {
    return <Banner tone="warning" message={problem} />;
  }
  if (!account) {
    return <Button label="Sign in to publish" onPress={() => router.navigate('/sign-in')} />;
  }
  return (
    <>
      <Button
        label="Publish"
        icon={Globe}
        isLoading={isPublishing}
        onPress={account.contentRulesAccepted ? onPublish : () => setIsRulesSheetOpen(true)}
      />
      {isRulesSheetOpen && <ContentRulesSheet onAccept={acceptRules} onClose={() => setIsRulesSheetOpen(false)} />}
    </>
  );
});
