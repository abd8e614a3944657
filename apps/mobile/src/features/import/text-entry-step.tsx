import { parseStoryText, type ParsedStoryText } from '@social-story/core/export/parse-story-text.ts';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { getErrorMessage } from '../../components/error-message.ts';
import { FieldLabel } from '../../components/field-label.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useToast } from '../../components/use-toast.ts';

interface TextEntryStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onPreview: (parsedText: ParsedStoryText) => void;
}

export function TextEntryStep({ text, onChangeText, onPreview }: TextEntryStepProps): ReactNode {
  const { clipboard } = useAppContext().services;
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setErrorMessage(undefined);
    onChangeText(newText);
  }

  async function pasteText(): Promise<void> {
    const copiedText = await clipboard.getText().catch(() => '');
    if (copiedText.trim() === '') {
      setErrorMessage("There's nothing to paste. Copy the story's text first.");
    } else {
      changeText(copiedText);
    }
  }

  function clearText(): void {
    changeText('');
    showToast({ message: 'Text cleared', action: { label: 'Undo', onPress: () => changeText(text) } });
  }

  function previewPages(): void {
    try {
      const parsedText = parseStoryText(text);
      if (parsedText.pages.length === 0) {
        setErrorMessage('Paste or type the story first.');
      } else {
        onPreview(parsedText);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Screen title="Paste text" footer={<Button label="Preview pages" onPress={previewPages} />}>
      <Column>
        <Row isSpaceBetween>
          <FieldLabel label="Story text" />
          {text === '' ? (
            <Button label="Paste" icon={ClipboardPaste} variant="plain" onPress={pasteText} />
          ) : (
            <Button label="Clear" icon={X} variant="plain" onPress={clearText} />
          )}
        </Row>
        <TextField
          label="Story text"
          isLabelHidden
          multiline
          placeholder={'My haircut\n\nI sit in a big chair.\n\nThe hairdresser cuts my hair.'}
          value={text}
          onChangeText={changeText}
          error={errorMessage}
          style={styles.input}
        />
      </Column>
      <Text variant="callout" color="textSecondary">
        A short first line becomes the title. An empty line starts a new page.
      </Text>
    </Screen>
  );
}

// A fixed height keeps the error message in view below a long text.
const styles = StyleSheet.create({ input: { height: 260, textAlignVertical: 'top' } });
