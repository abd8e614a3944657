import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { TextField, type TextFieldProps } from './text-field.tsx';

type AutosaveTextFieldProps = TextFieldProps & {
  initialText: string;
  schema: z.ZodString;
  onSave: (text: string) => void;
};

/** Saves each valid change. Invalid text stays in the field, with its error. */
export function AutosaveTextField({ initialText, schema, onSave, ...props }: AutosaveTextFieldProps): ReactNode {
  const [text, setText] = useState(initialText);
  const errorMessage = schema.safeParse(text).error?.issues[0]?.message;

  function handleChangeText(changedText: string): void {
    setText(changedText);
    const result = schema.safeParse(changedText);
    if (result.success) {
      onSave(result.data);
    }
  }

  return (
    <TextField
      {...props}
      value={text}
      onChangeText={handleChangeText}
      error={errorMessage && `Not saved. ${errorMessage}`}
    />
  );
}
