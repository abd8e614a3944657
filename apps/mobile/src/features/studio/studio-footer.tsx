import { hasWritingRules } from '@social-story/core/story/story-language.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/row.tsx';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import type { SentenceEditor } from './sentence-editor.ts';
import { SentenceToolbar } from './sentence-toolbar.tsx';

export const StudioFooter = observer(function StudioFooter({
  sentenceEditor,
  story,
}: {
  sentenceEditor: SentenceEditor;
  story: Story;
}): ReactNode {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { focusedSentence } = sentenceEditor;
  if (focusedSentence) {
    return (
      <SentenceToolbar
        sentenceEditor={sentenceEditor}
        sentence={focusedSentence}
        canTagAutomatically={hasWritingRules(story.language)}
      />
    );
  }
  return (
    <Row gap="md" isWrapping>
      <Button
        label="Share"
        icon={Share}
        variant="tonal"
        isFlexible={isLargeText}
        onPress={() => router.navigate(`/story/${story.id}/share`)}
      />
      <Button label="Read" icon={BookOpen} isFlexible onPress={() => router.navigate(`/story/${story.id}/read`)} />
    </Row>
  );
});
