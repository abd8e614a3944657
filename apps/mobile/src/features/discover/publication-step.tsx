import { RATE_LIMITS } from '@social-story/core/api/limits.ts';
import type { TemplateContent } from '@social-story/core/api/templates.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { listPersonalWords } from '@social-story/core/templates/personal-details.ts';
import { buildTemplateContent, setTemplateText } from '@social-story/core/templates/template-content.ts';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Column } from '../../components/column.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import type { ApiErrorMessages } from '../../components/error-message.ts';
import { Note } from '../../components/note.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { useDiscardGuard } from '../../components/use-discard-guard.tsx';
import { updateAccount } from '../../use-cases/account.ts';
import { publishTemplate } from '../../use-cases/templates.ts';
import { PublicationResult } from './publication-result.tsx';
import { PublishButton } from './publish-button.tsx';
import { TemplateEditor } from './template-editor.tsx';
import { useOwnTemplates } from './template-queries.ts';

const ERROR_MESSAGES: ApiErrorMessages = {
  author_banned: 'A moderator stopped this account from publishing templates.',
  rate_limited: `You can publish up to ${RATE_LIMITS.publications.count} times a day. Please try again tomorrow.`,
};

/** Edits a copy of the story's text, so nothing here changes the story. */
export const PublicationStep = observer(function PublicationStep({
  story,
  readerName,
}: {
  story: Story;
  readerName: string;
}): ReactNode {
  const app = useAppContext();
  const [initialContent] = useState(() => buildTemplateContent(story, readerName));
  const [content, setContent] = useState(initialContent);
  const earlierTemplate = useOwnTemplates().data?.find(({ storyId }) => storyId === story.id);
  const publication = useMutation({
    mutationFn: async (sentContent: TemplateContent) => {
      if (!app.stores.session.account?.contentRulesAccepted) {
        await updateAccount(app, { contentRulesAccepted: true });
      }
      return publishTemplate(app, { storyId: story.id, ...sentContent });
    },
  });
  const savedContent =
    publication.isSuccess && publication.data.state !== 'rejected' ? publication.variables : initialContent;
  const { discardSheet } = useDiscardGuard({
    hasChanges: !isEqual(content, savedContent),
    title: 'Discard your edits?',
    message: "They aren't published, and they aren't saved in your story.",
  });

  const preview = (
    <Screen
      title="Publish as a template"
      footer={
        <>
          <ErrorBanner error={publication.error} messages={ERROR_MESSAGES} />
          <PublishButton
            content={content}
            isPublishing={publication.isPending}
            onPublish={() => publication.mutate(content)}
          />
        </>
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          Only this text will be public
        </Text>
        <Text color="textSecondary">Tap a line to change it. Your story stays as it is.</Text>
        <Note icon={Lock} text="No pictures or narration are shared, and no one sees who wrote it." />
      </Column>
      {earlierTemplate?.state === 'published' && (
        <Banner message="This replaces the template that you already published from this story." />
      )}
      <TemplateEditor
        content={content}
        personalWords={listPersonalWords(story.answers)}
        violations={earlierTemplate?.violations ?? []}
        isDisabled={publication.isPending}
        onChangeText={(location, text) => setContent(setTemplateText(content, location, text, readerName))}
      />
    </Screen>
  );

  return (
    <>
      {publication.isSuccess ? <PublicationResult template={publication.data} onEdit={publication.reset} /> : preview}
      {discardSheet}
    </>
  );
});
