import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chip } from '../../components/chip.tsx';
import { Column } from '../../components/column.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/row.tsx';
import { TextField } from '../../components/text-field.tsx';

interface SuggestionFieldProps {
  label: string;
  placeholder: string;
  suggestions: readonly string[];
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

function appendSuggestion(text: string, suggestion: string): string {
  const trimmedText = text.trim();
  const separator = /(^|[,.;!?])$/.test(trimmedText) ? ' ' : ', ';
  return `${trimmedText}${separator}${suggestion}`.trim();
}

/** A text field with chips that append to it. */
export function SuggestionField({ suggestions, ...fieldProps }: SuggestionFieldProps): ReactNode {
  const { value, onChangeText } = fieldProps;
  const unusedSuggestions = suggestions.filter((suggestion) => !value.includes(suggestion));
  return (
    <Column gap="md">
      <TextField {...fieldProps} multiline />
      <Row isWrapping>
        {unusedSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            leading={<Icon source={Plus} size={16} />}
            onPress={() => onChangeText(appendSuggestion(value, suggestion))}
          />
        ))}
      </Row>
    </Column>
  );
}
