import type { IconifyJSON } from '@iconify-json/fluent-emoji-flat';
import type { SkinTone } from './skin-tone.ts';
import { formatSymbolLabel } from './symbol-labels.ts';
import { SymbolMatcher, type SymbolMatch } from './symbol-matcher.ts';
import { SymbolSearch, type SymbolDescription } from './symbol-search.ts';
import { UNSUITABLE_SYMBOL_IDS } from './unsuitable-symbols.ts';

export interface SymbolData {
  iconSet: IconifyJSON;
  /** The keys are in lowercase and have no variation selector. */
  symbolIdsByHexcode: Record<string, string>;
  emojis: { hexcode: string; group?: number; tags?: string[] }[];
}

const ICON_SIZE = 32;
const MAX_RESULT_COUNT = 60;
const SKIN_TONE_SUFFIX = /-(?:medium-light|medium-dark|light|medium|dark)$/;
/** The emojibase groups of animals, food, places, activities and objects. */
const OBJECT_GROUPS = new Set([3, 4, 5, 6, 7]);

export class SymbolCatalog {
  private readonly data: SymbolData;
  private symbolMatcher: SymbolMatcher | undefined;
  private symbolSearch: SymbolSearch | undefined;

  constructor(data: SymbolData) {
    this.data = data;
  }

  /** A complete `<svg>` element, or undefined for an unknown `symbolId`. */
  getSvg(symbolId: string): string | undefined {
    const body = this.findBody(symbolId);
    return body && `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">${body}</svg>`;
  }

  /** A short name, the same in every skin tone. */
  getLabel(symbolId: string): string {
    return formatSymbolLabel(this.applySkinTone(symbolId, 'default'));
  }

  /** Replaces the skin tone of `symbolId`. A symbol that has no skin tones is returned unchanged. */
  applySkinTone(symbolId: string, skinTone: SkinTone): string {
    const baseId = symbolId.replace(SKIN_TONE_SUFFIX, '');
    // The suffix alone proves nothing: police-car-light is not a variant of police-car.
    if (this.findBody(`${baseId}-medium-dark`) === undefined) {
      return symbolId;
    }
    return skinTone === 'default' ? baseId : `${baseId}-${skinTone}`;
  }

  /** Symbol ids for a search box, best first. Tolerates an unfinished word, an inflection and a typo. */
  search(query: string, skinTone: SkinTone): string[] {
    this.symbolSearch ??= new SymbolSearch(this.listSuitableSymbols());
    // The article selects the noun sense of "break" or "watch".
    const suggestedIds = this.suggest(`a ${query}`, 'default');
    return this.formatResults([...suggestedIds, ...this.symbolSearch.findSymbolIds(query)], skinTone);
  }

  /** Symbol ids for a page's text or a situation, best first. Empty when nothing fits. */
  suggest(text: string, skinTone: SkinTone): string[] {
    const matches = this.matchTexts([text]).flat();
    const bestIds = matches.map((match) => match.symbolId);
    return this.formatResults([...bestIds, ...matches.flatMap((match) => match.alternativeIds)], skinTone);
  }

  /** The scored matches of each of one story's `texts`, without skin tones. */
  matchTexts(texts: string[]): SymbolMatch[][] {
    this.symbolMatcher ??= new SymbolMatcher(
      this.listSuitableSymbols()
        .filter(({ isObject }) => isObject)
        .map(({ id }) => id),
    );
    return this.symbolMatcher.matchTexts(texts);
  }

  private findBody(symbolId: string): string | undefined {
    const { icons, aliases = {} } = this.data.iconSet;
    if (Object.hasOwn(icons, symbolId)) {
      return icons[symbolId]?.body;
    }
    const alias = Object.hasOwn(aliases, symbolId) ? aliases[symbolId] : undefined;
    const parentBody = alias && icons[alias.parent]?.body;
    return alias?.hFlip ? `<g transform="translate(${ICON_SIZE} 0) scale(-1 1)">${parentBody}</g>` : parentBody;
  }

  private formatResults(baseIds: string[], skinTone: SkinTone): string[] {
    return [...new Set(baseIds)].slice(0, MAX_RESULT_COUNT).map((baseId) => this.applySkinTone(baseId, skinTone));
  }

  private listSuitableSymbols(): (SymbolDescription & { isObject: boolean })[] {
    return this.data.emojis.flatMap(({ hexcode, group, tags = [] }) => {
      const id = this.data.symbolIdsByHexcode[hexcode.toLowerCase().replaceAll('-fe0f', '')];
      if (id === undefined || group === undefined || UNSUITABLE_SYMBOL_IDS.has(id)) {
        return [];
      }
      return [{ id, label: formatSymbolLabel(id), tags, isObject: OBJECT_GROUPS.has(group) }];
    });
  }
}
