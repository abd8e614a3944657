import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { SearchField } from '../../components/search-field.tsx';
import { foldText } from './library-entries.ts';

export interface ReaderSelection {
  readerNames: string[];
  /** Null selects all readers. */
  selectedName: string | null;
  onSelect: (readerName: string | null) => void;
}

export function ReaderSheet({
  readerNames,
  selectedName,
  onSelect,
  onClose,
}: ReaderSelection & { onClose: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const matchingNames = readerNames
    .filter((name) => foldText(name).includes(foldText(query.trim())))
    .sort(new Intl.Collator().compare);

  function selectReader(readerName: string | null): void {
    onSelect(readerName);
    onClose();
  }

  return (
    <BottomSheet title="Readers" onClose={onClose}>
      <SearchField label="Search readers" value={query} onChangeText={setQuery} />
      <View>
        <ListItem title="All readers" isSelected={selectedName === null} onPress={() => selectReader(null)} />
        {matchingNames.map((name) => (
          <ListItem key={name} title={name} isSelected={name === selectedName} onPress={() => selectReader(name)} />
        ))}
      </View>
    </BottomSheet>
  );
}
