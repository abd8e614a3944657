import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button.tsx';
import { TextField } from './text-field.tsx';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && <IconButton label="Clear search" icon={X} onPress={() => onChangeText('')} />}
    />
  );
}
