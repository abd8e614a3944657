import { expect, test } from 'vitest';
import { loadSymbolCatalog } from '../load-symbol-catalog.ts';
import { UNSUITABLE_SYMBOL_IDS } from '../unsuitable-symbols.ts';
import { listVocabularyEntries } from './vocabulary-entries.ts';

const catalog = await loadSymbolCatalog();
const entries = listVocabularyEntries();
const symbolIds = entries.flatMap((entry) => entry.symbolIds);

test('refers only to existing symbols', () => {
  expect(symbolIds.filter((symbolId) => catalog.getSvg(symbolId) === undefined)).toEqual([]);
});

test('refers to no unsuitable symbol', () => {
  expect(symbolIds.filter((symbolId) => UNSUITABLE_SYMBOL_IDS.has(symbolId))).toEqual([]);
});

test('has no term that another entry shadows', () => {
  const shadowedTerms = entries.flatMap((entry) =>
    entry.terms.filter((term) => catalog.suggest(term, 'default')[0] !== entry.symbolIds[0]),
  );

  expect(shadowedTerms).toEqual([]);
});
