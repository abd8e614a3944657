import { useRef, useState, type ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { TextField } from '../../components/text-field.tsx';

/** Android keyboards can report a Backspace just after the change that it caused. */
const SAME_KEYSTROKE_MS = 80;

interface SentenceInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onBackspaceWhenEmpty: () => void;
}

export function SentenceInput({ text, onChangeText, onBackspaceWhenEmpty }: SentenceInputProps): ReactNode {
  const { clock } = useAppContext().services;
  const lastChangeTimeMs = useRef(0);
  const [hasFocused, setHasFocused] = useState(false);

  function handleChangeText(changedText: string): void {
    lastChangeTimeMs.current = clock.now().getTime();
    onChangeText(changedText);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const isNewKeystroke = clock.now().getTime() - lastChangeTimeMs.current > SAME_KEYSTROKE_MS;
    if (event.nativeEvent.key === 'Backspace' && text === '' && isNewKeystroke) {
      // The key must not also delete a character from the sentence that takes the focus.
      event.preventDefault();
      onBackspaceWhenEmpty();
    }
  }

  return (
    <TextField
      label="Sentence"
      isLabelHidden
      placeholder="Write a sentence"
      autoFocus
      multiline
      scrollEnabled={false}
      value={text}
      // Only the initial position of the caret is controlled.
      selection={hasFocused ? undefined : { start: text.length, end: text.length }}
      onFocus={() => setHasFocused(true)}
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
    />
  );
}
