import type { ParsedStoryText } from '@social-story/core/export/parse-story-text.ts';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { ButtonRow } from '../../components/button-row.tsx';
import { Button } from '../../components/button.tsx';
import { FormTextField } from '../../components/form-text-field.tsx';
import { formatCount } from '../../components/format-text.ts';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { PagePreviews } from './page-previews.tsx';

interface TextPreviewStepProps {
  pages: ParsedStoryText['pages'];
  control: Control<{ title: string; readerName: string }>;
  isCreating: boolean;
  onEditText: () => void;
  onCreate: () => void;
}

export function TextPreviewStep({ pages, control, isCreating, onEditText, onCreate }: TextPreviewStepProps): ReactNode {
  return (
    <Screen
      title="Preview"
      footer={
        <ButtonRow>
          <Button label="Edit text" variant="tonal" onPress={onEditText} />
          <Button label="Create story" isFlexible isDisabled={isCreating} onPress={onCreate} />
        </ButtonRow>
      }
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="readerName"
        label="Who is it for?"
        note="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Text role="heading" variant="heading">
        {formatCount(pages.length, 'page')}
      </Text>
      <PagePreviews pages={pages} />
    </Screen>
  );
}
