import { expect, test } from 'vitest';
import { loadSymbolCatalog } from './load-symbol-catalog.ts';
import { UNSUITABLE_SYMBOL_IDS } from './unsuitable-symbols.ts';

const catalog = await loadSymbolCatalog();
const unsuitableIds = [...UNSUITABLE_SYMBOL_IDS];

test('lists only existing symbols', () => {
  expect(unsuitableIds.filter((symbolId) => catalog.getSvg(symbolId) === undefined)).toEqual([]);
});

test.each(['search', 'suggest'] as const)('%s returns no unsuitable symbol for the name of one', (methodName) => {
  const resultIds = unsuitableIds.flatMap((symbolId) => catalog[methodName](catalog.getLabel(symbolId), 'default'));

  expect(resultIds.filter((symbolId) => UNSUITABLE_SYMBOL_IDS.has(symbolId))).toEqual([]);
});

test.each([
  ['gun', 'water-pistol'],
  ['knife', 'kitchen-knife'],
  ['shot', 'tumbler-glass'],
  ['drink', 'wine-glass'],
  ['smoke', 'cigarette'],
  ['finger', 'middle-finger-dark'],
  ['dead', 'skull'],
  ['hotel', 'love-hotel'],
])('a search for %s omits %s', (query, symbolId) => {
  expect(catalog.search(query, 'dark')).not.toContain(symbolId);
});
