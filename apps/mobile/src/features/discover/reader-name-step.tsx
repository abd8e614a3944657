import { zodResolver } from '@hookform/resolvers/zod';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { READER_NAME_PLACEHOLDER } from '@social-story/core/story/reader-name.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { buildTemplateContent } from '@social-story/core/templates/template-content.ts';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Divider } from '../../components/divider.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { FormTextField } from '../../components/form-text-field.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { TemplateText } from './template-text.tsx';

const formSchema = z.object({ readerName: createFieldSchema(STORY_LIMITS.readerNameLength) });

interface ReaderNameStepProps {
  story: Story;
  /** `readerName` is empty if the text names no child. */
  onAnswer: (readerName: string) => void;
}

export function ReaderNameStep({ story, onAnswer }: ReaderNameStepProps): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { readerName: '' }, resolver: zodResolver(formSchema) });
  const hasName = useWatch({ control, name: 'readerName' }).trim() !== '';
  const submitForm = handleSubmit(({ readerName }) => onAnswer(readerName));
  return (
    <Screen
      title="Publish as a template"
      footer={
        <Button
          label={hasName ? 'Remove this name' : "It doesn't name the child"}
          variant={hasName ? 'primary' : 'tonal'}
          onPress={() => void submitForm()}
        />
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          Does the text name the child?
        </Text>
        <Text color="textSecondary">
          If it does, enter the name. The template says {READER_NAME_PLACEHOLDER} instead.
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="readerName"
        label="Child's name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Divider />
      <TemplateText content={buildTemplateContent(story, '')} />
    </Screen>
  );
}
