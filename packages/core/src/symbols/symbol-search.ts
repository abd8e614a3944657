import MiniSearch, { type Query, type SearchOptions } from 'minisearch';
import { listVocabularyEntries } from './vocabulary/vocabulary-entries.ts';
import { listWordForms, splitWords } from './word-forms.ts';

export interface SymbolDescription {
  id: string;
  label: string;
  tags: string[];
}

// A shorter word is one edit away from too many others: "beer" would find "bear".
const FUZZY_MIN_LENGTH = 5;
const FUZZY_OPTIONS: SearchOptions = { fuzzy: (term) => term.length >= FUZZY_MIN_LENGTH && 0.25, maxFuzzy: 2 };

function createWordQuery(word: string): Query {
  return {
    combineWith: 'OR',
    queries: listWordForms(word),
    prefix: (form) => form === word,
  };
}

/** Full-text search over the symbols' names, their emoji tags and the vocabulary. */
export class SymbolSearch {
  private readonly index = new MiniSearch({
    fields: ['name', 'label', 'tags', 'words', 'phrases'],
    tokenize: splitWords,
    // One word of a phrase says little: "fire drill" is a bell, but "fire" is not.
    searchOptions: { boost: { label: 3, words: 2, phrases: 0.3 } },
  });

  constructor(symbols: SymbolDescription[]) {
    const termsBySymbolId = new Map<string, string[]>();
    for (const { symbolIds, terms } of listVocabularyEntries()) {
      for (const symbolId of symbolIds) {
        termsBySymbolId.set(symbolId, [...(termsBySymbolId.get(symbolId) ?? []), ...terms]);
      }
    }
    for (const symbol of symbols) {
      const terms = termsBySymbolId.get(symbol.id) ?? [];
      const words = terms.filter((term) => !term.includes(' '));
      const phrases = terms.filter((term) => term.includes(' '));
      this.index.add({ ...symbol, name: symbol.id, words, phrases });
    }
  }

  /** Symbols that match every word of `text`. Typos are allowed only when nothing matches as typed. */
  findSymbolIds(text: string): string[] {
    const query: Query = { combineWith: 'AND', queries: splitWords(text).map(createWordQuery) };
    const exactResults = this.index.search(query);
    const results = exactResults.length > 0 ? exactResults : this.index.search(query, FUZZY_OPTIONS);
    return results.map(({ id }) => String(id));
  }
}
