import { zodResolver } from '@hookform/resolvers/zod';
import type { ParsedStoryText } from '@social-story/core/export/parse-story-text.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppContext } from '../../app-context.ts';
import { createFieldSchema } from '../../components/field-schema.ts';
import { useDiscardGuard } from '../../components/use-discard-guard.tsx';
import { useOpenCreatedStory } from '../../components/use-open-created-story.ts';
import { createStoryFromText } from '../../use-cases/create-story-from-text.ts';
import { TextEntryStep } from './text-entry-step.tsx';
import { TextPreviewStep } from './text-preview-step.tsx';

const detailsSchema = z.object({
  title: createFieldSchema(STORY_LIMITS.titleLength).min(1, 'Give the story a title.'),
  readerName: createFieldSchema(STORY_LIMITS.readerNameLength),
});

export function ImportTextScreen(): ReactNode {
  const app = useAppContext();
  const openCreatedStory = useOpenCreatedStory();
  const [text, setText] = useState('');
  const [parsedTitle, setParsedTitle] = useState('');
  const [preview, setPreview] = useState<ParsedStoryText | null>(null);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    defaultValues: { title: '', readerName: '' },
    resolver: zodResolver(detailsSchema),
  });

  const { disableGuard, discardSheet } = useDiscardGuard({
    hasChanges: text.trim() !== '',
    title: 'Discard this text?',
    message: "It isn't saved as a story yet.",
    onPreviousStep: preview ? () => setPreview(null) : undefined,
  });

  function showPreview(parsedText: ParsedStoryText): void {
    // A title that the user typed is kept.
    if (getValues('title') === parsedTitle) {
      setValue('title', parsedText.title ?? '');
    }
    setParsedTitle(parsedText.title ?? '');
    setPreview(parsedText);
  }

  function createStory(parsedText: ParsedStoryText, details: z.infer<typeof detailsSchema>): void {
    const story = createStoryFromText(app, parsedText, details);
    disableGuard();
    openCreatedStory(story.id);
  }

  if (preview) {
    return (
      <TextPreviewStep
        pages={preview.pages}
        control={control}
        isCreating={formState.isSubmitting || formState.isSubmitSuccessful}
        onEditText={() => setPreview(null)}
        onCreate={() => handleSubmit((details) => createStory(preview, details))()}
      />
    );
  }
  return (
    <>
      <TextEntryStep text={text} onChangeText={setText} onPreview={showPreview} />
      {discardSheet}
    </>
  );
}
