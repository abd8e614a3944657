import { suggestPageSymbols } from '@social-story/core/pictures/suggest-page-symbols.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { SymbolCatalog } from '@social-story/core/symbols/symbol-catalog.ts';
import { difference, uniq } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ChoiceTile } from '../../components/choice-tile.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { SearchField } from '../../components/search-field.tsx';
import { SymbolIcon } from '../../components/symbol-icon.tsx';
import { Text } from '../../components/text.tsx';
import { TileGrid } from '../../components/tile-grid.tsx';
import { useToast } from '../../components/use-toast.ts';
import type { StoryPage } from '../../components/use-editable-page.ts';

const MAX_SYMBOL_COUNT = STORY_LIMITS.symbolsPerPicture;

interface SymbolPanelProps extends StoryPage {
  catalog: SymbolCatalog;
  selectedIds: string[];
  onChange: (symbolIds: string[]) => void;
}

export const SymbolPanel = observer(function SymbolPanel({
  story,
  page,
  catalog,
  selectedIds,
  onChange,
}: SymbolPanelProps): ReactNode {
  const { skinTone } = useAppContext().stores.settings.get();
  const showToast = useToast();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const resultIds = useMemo(
    () =>
      query === ''
        ? suggestPageSymbols(story, page, catalog).map((symbolId) => catalog.applySkinTone(symbolId, skinTone))
        : catalog.search(query, skinTone),
    [story, page, catalog, query, skinTone],
  );
  // A chosen symbol is always listed, so that it can be removed.
  const listedIds = uniq([...difference(selectedIds, resultIds), ...resultIds]);

  function toggleSymbol(symbolId: string): void {
    if (selectedIds.includes(symbolId)) {
      onChange(difference(selectedIds, [symbolId]));
    } else if (selectedIds.length < MAX_SYMBOL_COUNT) {
      onChange([...selectedIds, symbolId]);
    } else {
      showToast({ message: `A picture can have up to ${MAX_SYMBOL_COUNT} symbols. Tap a chosen one to remove it.` });
    }
  }

  return (
    <>
      <SearchField label="Search symbols" value={searchText} onChangeText={setSearchText} />
      <FieldLabel
        label={query === '' ? 'Suggested for this page' : 'Results'}
        note={`Choose up to ${MAX_SYMBOL_COUNT}`}
      />
      {resultIds.length === 0 && (
        <Text color="textSecondary" aria-live="polite">
          No symbols found. Try another English word, or use a photo.
        </Text>
      )}
      <TileGrid minTileWidth={76}>
        {listedIds.map((symbolId) => (
          <ChoiceTile
            key={symbolId}
            role="checkbox"
            label={catalog.getLabel(symbolId)}
            isSelected={selectedIds.includes(symbolId)}
            onPress={() => toggleSymbol(symbolId)}
          >
            <SymbolIcon symbolId={symbolId} size="70%" />
          </ChoiceTile>
        ))}
      </TileGrid>
    </>
  );
});
