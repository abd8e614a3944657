import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/chip.tsx';
import { HorizontalList } from '../../components/horizontal-list.tsx';
import { ReaderSheet, type ReaderSelection } from './reader-sheet.tsx';

const RECENT_READER_COUNT = 6;

export function ReaderFilter(props: ReaderSelection): ReactNode {
  const { readerNames, selectedName, onSelect } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipNames = readerNames.slice(0, RECENT_READER_COUNT);
  if (selectedName !== null && !chipNames.includes(selectedName)) {
    chipNames.unshift(selectedName);
  }
  return (
    <>
      <HorizontalList>
        <Chip
          label="All readers"
          trailingIcon={ChevronDown}
          isSelected={selectedName === null}
          onPress={() => setIsSheetOpen(true)}
        />
        {chipNames.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={name === selectedName}
            onPress={() => onSelect(name === selectedName ? null : name)}
          />
        ))}
      </HorizontalList>
      {isSheetOpen && <ReaderSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
