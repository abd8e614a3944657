import type { AgeBand } from '@social-story/core/story/answers-schema.ts';
import { setStoryLanguage } from '@social-story/core/story/edit-sentences.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { AgeBandField } from '../../components/age-band-field.tsx';
import { AutosaveTextField } from '../../components/autosave-text-field.tsx';
import { Button } from '../../components/button.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';
import { SelectItem } from '../../components/select-item.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useEditableStory } from '../../components/use-editable-story.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { ReaderNameField } from './reader-name-field.tsx';
import { STORY_LANGUAGES } from './story-languages.ts';

const titleSchema = createFieldSchema(STORY_LIMITS.titleLength).min(1, 'A story needs a title.');
const situationSchema = createFieldSchema(STORY_LIMITS.situationLength);
const UNDO_GROUP_KEY = 'details';

export const StoryDetailsScreen = observer(function StoryDetailsScreen(): ReactNode {
  const { stories } = useAppContext().stores;
  const story = useEditableStory();
  const goBack = useGoBack();
  if (!story) {
    return <StoryNotFound />;
  }
  const storyId = story.id;

  function editDetails(edit: (current: Story) => Story): void {
    stories.editStory(storyId, edit, UNDO_GROUP_KEY);
  }

  function saveAgeBand(ageBand: AgeBand): void {
    editDetails((current) => ({ ...current, answers: { ...current.answers, ageBand } }));
  }

  const languageItems = Object.entries(STORY_LANGUAGES).map(([language, title]) => ({
    title,
    isSelected: language === story.language,
    onPress: () => editDetails((current) => setStoryLanguage(current, language)),
  }));
  return (
    <Screen title="Title and details" gap="xl" footer={<Button label="Done" onPress={goBack} />}>
      <AutosaveTextField
        label="Title"
        multiline
        submitBehavior="blurAndSubmit"
        initialText={story.title}
        schema={titleSchema}
        onSave={(title) => editDetails((current) => ({ ...current, title }))}
      />
      <AutosaveTextField
        label="Situation"
        multiline
        submitBehavior="blurAndSubmit"
        initialText={story.situation}
        schema={situationSchema}
        onSave={(situation) => editDetails((current) => ({ ...current, situation }))}
      />
      {stories.getRole(storyId) === 'owner' && (
        <>
          <ReaderNameField story={story} undoGroupKey={UNDO_GROUP_KEY} />
          <AgeBandField label="Reader's age" value={story.answers.ageBand} onChange={saveAgeBand} />
        </>
      )}
      <ListSection>
        <SelectItem
          title="Language"
          subtitle="Automatic tags and tips work in English"
          value={STORY_LANGUAGES[story.language] ?? story.language}
          items={languageItems}
        />
      </ListSection>
    </Screen>
  );
});
