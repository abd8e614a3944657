import { zodResolver } from '@hookform/resolvers/zod';
import { copyStoryForReader } from '@social-story/core/story/copy-story.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { getErrorMessage } from '../../components/error-message.ts';
import { createFieldSchema } from '../../components/field-schema.ts';
import { FormTextField } from '../../components/form-text-field.tsx';
import { Note } from '../../components/note.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { useRouteStory } from '../../components/use-route-story.ts';

const nameSchema = createFieldSchema(STORY_LIMITS.readerNameLength);
const namesSchema = z.object({ previousName: nameSchema, readerName: nameSchema.min(1, "Enter the child's name.") });

export const CopyForReaderScreen = observer(function CopyForReaderScreen(): ReactNode {
  const { services, stores } = useAppContext();
  const router = useRouter();
  const story = useRouteStory();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { previousName: story?.answers.readerName ?? '', readerName: '' },
    resolver: zodResolver(namesSchema),
  });

  function createCopy(original: Story, names: z.infer<typeof namesSchema>): void {
    try {
      const copy = copyStoryForReader(original, names, services);
      stores.stories.addStory(copy);
      router.replace(`/story/${copy.id}`);
    } catch (error) {
      setError('readerName', { message: `This name doesn't fit. ${getErrorMessage(error)}` });
    }
  }

  if (!story) {
    return <StoryNotFound />;
  }
  return (
    <Screen
      title="Copy for another child"
      footer={
        <Button
          label="Create copy"
          isDisabled={formState.isSubmitSuccessful}
          onPress={() => handleSubmit((names) => createCopy(story, names))()}
        />
      }
    >
      <Text variant="title">{story.title}</Text>
      <FormTextField
        control={control}
        name="readerName"
        label="Who is the copy for?"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      <FormTextField
        control={control}
        name="previousName"
        label="Name to replace"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Note
        icon={Lock}
        text="The copy keeps the words and symbols. Photos, cutouts, generated pictures, narration, the scene plan and your answers are left out."
      />
    </Screen>
  );
});
