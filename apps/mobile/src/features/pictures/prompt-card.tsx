import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { Note } from '../../components/note.tsx';
import { Text } from '../../components/text.tsx';
import { findPendingPicture } from '../../use-cases/generate-picture.ts';
import type { StoryPage } from '../../components/use-editable-page.ts';

/** Shows the text that `GenerateControls` sends. */
export const PromptCard = observer(function PromptCard({
  story,
  page,
  prompt,
}: StoryPage & { prompt: string }): ReactNode {
  const router = useRouter();
  // A pending picture is repeated with its own prompt, even if the page has changed since.
  const pending = findPendingPicture(useAppContext(), { storyId: story.id, pageId: page.id });
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        What will be sent
      </Text>
      <MaskedText text={pending?.request.prompt ?? prompt} variant="callout" />
      <Note icon={Lock} text="The reader's name and your photos are not sent." />
      {!pending && (
        <Button
          label="Edit scene plan"
          variant="tonal"
          isCompact
          onPress={() => router.navigate(`/story/${story.id}/scene-plan`)}
        />
      )}
    </Card>
  );
});
