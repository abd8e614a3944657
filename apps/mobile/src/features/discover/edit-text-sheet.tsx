import { zodResolver } from '@hookform/resolvers/zod';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { ButtonRow } from '../../components/button-row.tsx';
import { Button } from '../../components/button.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { FormTextField } from '../../components/form-text-field.tsx';

const sentenceSchema = createFieldSchema(STORY_LIMITS.sentenceLength);

const FIELDS = {
  title: {
    label: 'Title',
    note: undefined,
    schema: createFieldSchema(STORY_LIMITS.titleLength).min(1, 'Give the template a title.'),
  },
  situation: { label: 'Situation', note: 'Optional', schema: createFieldSchema(STORY_LIMITS.situationLength) },
  sentence: { label: 'Sentence', note: 'Clear it to leave it out', schema: sentenceSchema },
  onlySentence: {
    label: 'Sentence',
    note: undefined,
    schema: sentenceSchema.min(1, 'A template needs at least one sentence.'),
  },
};

interface EditTextSheetProps {
  field: keyof typeof FIELDS;
  initialText: string;
  onSave: (text: string) => void;
  onCancel: () => void;
}

/** Dismissing the sheet saves the text. Only its Cancel button discards it. */
export function EditTextSheet({ field, initialText, onSave, onCancel }: EditTextSheetProps): ReactNode {
  const { label, note, schema } = FIELDS[field];
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitForm = handleSubmit(({ text }) => onSave(text));
  return (
    <BottomSheet title="Edit for the template" onShow={() => setFocus('text')} onClose={() => void submitForm()}>
      <FormTextField control={control} name="text" label={label} note={note} multiline />
      <ButtonRow>
        <Button label="Cancel" variant="tonal" onPress={onCancel} />
        <Button label="Save" isFlexible onPress={() => void submitForm()} />
      </ButtonRow>
    </BottomSheet>
  );
}
