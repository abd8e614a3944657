import { TermIndex, type TermMatch } from './term-index.ts';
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
const REPETITION_FACTOR = 1.1;
/** Below every kind: "We do not run" is not a page about running. */
const NEGATED_SCORE = 0.1;
const INTRODUCED_NAME = /(?<=\b(?:Dr|Doctor|Mr|Mrs|Ms|Coach|Nurse|Aunt|Uncle|named))\.? \p{Lu}\p{L}+/gu;
/** The first words of a name such as "Park Road School". */
const LOCALITY_NAME = /\p{Lu}\p{L}+ (?:Road|Street|Avenue|Lane|Hill|Valley|Creek|Park)(?= \p{Lu})/gu;

/** "Dr. Bell" is a doctor and not a bell, and "Miss Fox" is not about missing someone. */
function removeNames(text: string): string {
  return text
    .replace(/\bMiss(?= \p{Lu})/gu, 'Ms')
    .replace(INTRODUCED_NAME, '')
    .replace(LOCALITY_NAME, '');
}

function scoreTerm({ value, wordCount, isNegated }: TermMatch<Meaning>): number {
  return isNegated ? NEGATED_SCORE : SCORE_BY_KIND[value.kind] + (wordCount > 1 ? PHRASE_BONUS : 0);
}

/** Per symbol id, the number of unambiguous terms that refer to it. */
function countMentions(terms: TermMatch<Meaning>[]): Map<string, number> {
  const mentionCounts = new Map<string, number>();
  for (const symbolId of terms.flatMap(({ value }) => (value.kind === 'ambiguous' ? [] : value.symbolIds))) {
    mentionCounts.set(symbolId, (mentionCounts.get(symbolId) ?? 0) + 1);
  }
  return mentionCounts;
}

/** The symbols of `meaning`, best first. For an ambiguous word, the most mentioned sense is best. */
function rankSymbolIds({ kind, symbolIds }: Meaning, mentionCounts: Map<string, number>): string[] {
  if (kind !== 'ambiguous') {
    return symbolIds;
  }
  return [...symbolIds].sort((first, second) => (mentionCounts.get(second) ?? 0) - (mentionCounts.get(first) ?? 0));
}

/** One match per symbol, best first. A tie goes to the earlier mention. */
function rankMatches(terms: TermMatch<Meaning>[], mentionCounts: Map<string, number>): SymbolMatch[] {
  const matches = new Map<string, SymbolMatch>();
  for (const term of terms) {
    const [symbolId, ...alternativeIds] = rankSymbolIds(term.value, mentionCounts);
    if (symbolId === undefined) {
      continue;
    }
    const earlierMatch = matches.get(symbolId);
    if (earlierMatch) {
      earlierMatch.score = Math.max(earlierMatch.score, scoreTerm(term)) * REPETITION_FACTOR;
    } else {
      matches.set(symbolId, { symbolId, alternativeIds, score: scoreTerm(term) });
    }
  }
  return [...matches.values()].sort((first, second) => second.score - first.score);
}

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

  /** The ranked matches of each text. All `texts` together select the sense of an ambiguous word. */
  matchTexts(texts: string[]): SymbolMatch[][] {
    const termsByText = texts.map((text) => this.index.findMatches(removeNames(text)));
    const mentionCounts = countMentions(termsByText.flat());
    return termsByText.map((terms) => rankMatches(terms, mentionCounts));
  }
}
