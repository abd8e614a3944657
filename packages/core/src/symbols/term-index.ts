import { listWordForms, splitWords } from './word-forms.ts';

const DETERMINERS = new Set(['a', 'an', 'the', 'my', 'your', 'his', 'her', 'our', 'their', 'some']);
const NEGATIONS = new Set(['no', 'not', 'never', 'dont', 'doesnt', 'isnt', 'arent', 'wont', 'without']);
const CLAUSE_BOUNDARY = /[.,;:!?()"“”\n]/;

interface Token {
  word: string;
  hasDeterminer: boolean;
}

interface IndexedTerm<Value> {
  tokens: Token[];
  value: Value;
}

export interface TermMatch<Value> {
  value: Value;
  wordCount: number;
  isNegated: boolean;
}

function splitTokens(text: string): Token[] {
  const words = splitWords(text);
  return words
    .map((word, index) => ({ word, hasDeterminer: DETERMINERS.has(words[index - 1] ?? '') }))
    .filter(({ word }) => !DETERMINERS.has(word));
}

function matchesToken(termToken: Token, textToken: Token | undefined): boolean {
  if (!textToken || (termToken.hasDeterminer && !textToken.hasDeterminer)) {
    return false;
  }
  return listWordForms(textToken.word).includes(termToken.word);
}

/** More words are more specific. Between terms of equal length, the one that requires a determiner is. */
function getSpecificity(tokens: Token[]): number {
  return tokens.length + (tokens.some((token) => token.hasDeterminer) ? 0.5 : 0);
}

/**
 * Finds English words and phrases in text, in any inflection.
 *
 * Determiners in the text are skipped: "brush teeth" matches "brushing her teeth". A determiner in a term stands for
 * any determiner, which tells a noun from a verb: "a watch" matches "my watch" but not "I watch".
 */
export class TermIndex<Value> {
  private readonly termsByFirstWord = new Map<string, IndexedTerm<Value>[]>();

  addTerm(term: string, value: Value): void {
    const tokens = splitTokens(term);
    const firstWord = tokens[0]?.word ?? '';
    this.termsByFirstWord.set(firstWord, [...(this.termsByFirstWord.get(firstWord) ?? []), { tokens, value }]);
  }

  /** Matches in text order. They do not overlap: the words of a matched phrase do not match on their own. */
  findMatches(text: string): TermMatch<Value>[] {
    const matches: TermMatch<Value>[] = [];
    for (const tokens of text.split(CLAUSE_BOUNDARY).map(splitTokens)) {
      let startIndex = 0;
      while (startIndex < tokens.length) {
        const term = this.findMostSpecificTerm(tokens, startIndex);
        if (term) {
          const isNegated = NEGATIONS.has(tokens[startIndex - 1]?.word ?? '');
          matches.push({ value: term.value, wordCount: term.tokens.length, isNegated });
        }
        startIndex += term?.tokens.length ?? 1;
      }
    }
    return matches;
  }

  /** A tie goes to the uninflected match ("glasses" before "glass"), and then to the term that was added first. */
  private findMostSpecificTerm(tokens: Token[], startIndex: number): IndexedTerm<Value> | undefined {
    return listWordForms(tokens[startIndex]?.word ?? '')
      .flatMap((form) => this.termsByFirstWord.get(form) ?? [])
      .filter((term) => term.tokens.every((token, offset) => matchesToken(token, tokens[startIndex + offset])))
      .sort((first, second) => getSpecificity(second.tokens) - getSpecificity(first.tokens))[0];
  }
}
