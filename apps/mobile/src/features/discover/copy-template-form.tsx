import { zodResolver } from '@hookform/resolvers/zod';
import type { Template } from '@social-story/core/api/templates.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { READER_NAME_PLACEHOLDER } from '@social-story/core/story/reader-name.ts';
import { hasWritingRules } from '@social-story/core/story/story-language.ts';
import { illustrateStory } from '@social-story/core/symbols/illustrate-story.ts';
import {
  createStoryFromTemplate,
  hasReaderNamePlaceholder,
} from '@social-story/core/templates/create-story-from-template.ts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { FormTextField } from '../../components/form-text-field.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';
import { SwitchItem } from '../../components/switch-item.tsx';
import { useOpenCreatedStory } from '../../components/use-open-created-story.ts';
import { useSymbolCatalog } from '../../components/use-symbol-catalog.ts';
import { TemplateText } from './template-text.tsx';

const nameSchema = createFieldSchema(STORY_LIMITS.readerNameLength);
const optionalNameSchema = z.object({ readerName: nameSchema });
const requiredNameSchema = z.object({ readerName: nameSchema.min(1, "Enter the child's name.") });

export function CopyTemplateForm({ template }: { template: Template }): ReactNode {
  const { services, stores } = useAppContext();
  const openCreatedStory = useOpenCreatedStory();
  const catalog = useSymbolCatalog();
  const [shouldAddSymbols, setShouldAddSymbols] = useState(hasWritingRules(template.language));
  const isNameRequired = hasReaderNamePlaceholder(template);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { readerName: '' },
    resolver: zodResolver(isNameRequired ? requiredNameSchema : optionalNameSchema),
  });

  const submitForm = handleSubmit(({ readerName }) => {
    const story = createStoryFromTemplate(template, readerName, services);
    const { skinTone } = stores.settings.get();
    stores.stories.addStory(shouldAddSymbols && catalog ? illustrateStory(story, catalog, skinTone) : story);
    openCreatedStory(story.id);
  });

  return (
    <Screen
      title="Copy to my library"
      footer={
        <Button
          label="Create my copy"
          isLoading={shouldAddSymbols && !catalog}
          isDisabled={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="readerName"
        label="Who is it for?"
        note={isNameRequired ? `Replaces ${READER_NAME_PLACEHOLDER}` : 'Optional'}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ListSection>
        <SwitchItem
          label="Add symbols to the pages"
          subtitle="You can change every picture and word"
          value={shouldAddSymbols}
          onChange={setShouldAddSymbols}
        />
      </ListSection>
      <TemplateText content={template} />
    </Screen>
  );
}
