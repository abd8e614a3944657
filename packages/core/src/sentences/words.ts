const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’-]*/gu;

/** Creates a lookup table from whitespace-separated words. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Turns comma-separated regular expression sources into one non-capturing group. */
export function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

/** Creates a case-insensitive pattern that matches any phrase of the comma-separated `phraseLists` as whole words. */
export function createPhrasePattern(...phraseLists: string[]): RegExp {
  return new RegExp(`\\b(?:${phraseLists.map(joinAlternatives).join('|')})(?!\\w)`, 'i');
}

export function listWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function capitalizeText(text: string): string {
  return text.replace(/^[¿¡"“(]?\p{Ll}(?!\p{Lu})/u, (start) => start.toUpperCase());
}
