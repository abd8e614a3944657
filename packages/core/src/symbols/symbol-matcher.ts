import { TermIndex } from './term-index.ts';
import { IGNORED_TERMS } from './vocabulary/ignored-terms.ts';
import { listVocabularyEntries } from './vocabulary/vocabulary-entries.ts';
import type { TermKind } from './vocabulary/vocabulary.ts';

/** One thing that a text mentions. */
export interface SymbolMatch {
  symbolId: string;
  /** Other pictures of the same thing. */
  alternativeIds: string[];
  score: number;
}

interface Meaning {
  symbolIds: string[];
  kind: TermKind;
}

export const SCORE_BY_KIND: Record<TermKind, number> = { concrete: 4, action: 3, ambiguous: 2.5, generic: 1 };
const PHRASE_BONUS = 0.5;
const REPETITION_BONUS = 0.4;
const TITLE_AND_SURNAME = /\b(Dr|Doctor|Mr|Mrs|Ms|Miss|Coach|Nurse|Aunt|Uncle)\.? \p{Lu}\p{L}+/gu;

/** Ranks the symbols for the things that a text mentions. */
export class SymbolMatcher {
  private readonly index = new TermIndex<Meaning>();

  /** Each of `objectSymbolIds` also matches by its own name, unless the vocabulary defines or ignores that name. */
  constructor(objectSymbolIds: string[]) {
    for (const { terms, ...meaning } of listVocabularyEntries()) {
      for (const term of terms) {
        this.index.addTerm(term, meaning);
      }
    }
    for (const term of IGNORED_TERMS) {
      this.index.addTerm(term, { symbolIds: [], kind: 'generic' });
    }
    for (const symbolId of objectSymbolIds) {
      this.index.addTerm(symbolId, { symbolIds: [symbolId], kind: 'concrete' });
    }
  }

  /** Best first; a tie goes to the earlier mention. `context` selects the sense of an ambiguous word. */
  findMatches(text: string, context: string): SymbolMatch[] {
    const matches = new Map<string, SymbolMatch>();
    for (const { value: meaning, wordCount } of this.index.findMatches(text.replace(TITLE_AND_SURNAME, '$1'))) {
      const [symbolId, ...alternativeIds] =
        meaning.kind === 'ambiguous' ? this.sortSenses(meaning.symbolIds, context) : meaning.symbolIds;
      if (symbolId === undefined) {
        continue;
      }
      const termScore = SCORE_BY_KIND[meaning.kind] + (wordCount > 1 ? PHRASE_BONUS : 0);
      const earlierMatch = matches.get(symbolId);
      if (earlierMatch) {
        earlierMatch.score = Math.max(earlierMatch.score, termScore) + REPETITION_BONUS;
      } else {
        matches.set(symbolId, { symbolId, alternativeIds, score: termScore });
      }
    }
    return [...matches.values()].sort((first, second) => second.score - first.score);
  }

  /** Orders `senseIds` by how often the unambiguous terms of `context` refer to each. */
  private sortSenses(senseIds: string[], context: string): string[] {
    const contextIds = this.index
      .findMatches(context)
      .flatMap(({ value }) => (value.kind === 'ambiguous' ? [] : value.symbolIds));
    const countMentions = (symbolId: string): number => contextIds.filter((id) => id === symbolId).length;
    return [...senseIds].sort((first, second) => countMentions(second) - countMentions(first));
  }
}
