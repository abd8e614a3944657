import { SymbolCatalog } from './symbol-catalog.ts';

/** Evaluates 9 MB of symbol data, so call it on first use and keep the result. */
export async function loadSymbolCatalog(): Promise<SymbolCatalog> {
  const [{ icons, chars }, { default: emojis }] = await Promise.all([
    // The entry point re-exports icons.json with declared types, so tsc does not parse the JSON.
    import('@iconify-json/fluent-emoji-flat'),
    import('emojibase-data/en/compact.json', { with: { type: 'json' } }),
  ]);
  return new SymbolCatalog({ iconSet: icons, symbolIdsByHexcode: chars, emojis });
}
