// The package's entry point declares the type of icons.json, so tsc does not parse its 9 MB.
import { chars, icons } from '@iconify-json/fluent-emoji-flat';
import emojis from 'emojibase-data/en/compact.json' with { type: 'json' };
import type { SymbolData } from './symbol-catalog.ts';

/** Only `loadSymbolCatalog` imports this module. A static import would evaluate the data at start-up. */
export const SYMBOL_DATA: SymbolData = { iconSet: icons, symbolIdsByHexcode: chars, emojis };
