import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { applyReaderNameChange } from '@social-story/core/story/replace-reader-name.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { AutosaveTextField } from '../../components/autosave-text-field.tsx';
import { getErrorMessage } from '../../components/error-message.ts';
import { createFieldSchema } from '../../components/field-schema.ts';
import { useToast } from '../../components/use-toast.ts';

const readerNameSchema = createFieldSchema(STORY_LIMITS.readerNameLength);

/** Saves the name as it is typed. The story's text follows when the screen closes, once the name is complete. */
export function ReaderNameField({ story, undoGroupKey }: { story: Story; undoGroupKey: string }): ReactNode {
  const { stories } = useAppContext().stores;
  const showToast = useToast();
  const storyId = story.id;

  useFocusEffect(
    useCallback(() => {
      const previousName = stories.findStory(storyId)?.answers.readerName ?? '';
      return () => {
        if (!stories.findRecord(storyId)) {
          return;
        }
        try {
          stories.editStory(storyId, (current) => applyReaderNameChange(current, previousName), undoGroupKey);
        } catch (error) {
          showToast({ tone: 'warning', message: `The story still says “${previousName}”. ${getErrorMessage(error)}` });
        }
      };
    }, [showToast, stories, storyId, undoGroupKey]),
  );

  function saveName(readerName: string): void {
    stories.editStory(
      storyId,
      (current) => ({ ...current, answers: { ...current.answers, readerName } }),
      undoGroupKey,
    );
  }

  return (
    <AutosaveTextField
      label="Reader's name"
      note="Optional"
      autoCapitalize="words"
      autoCorrect={false}
      initialText={story.answers.readerName}
      schema={readerNameSchema}
      onSave={saveName}
    />
  );
}
