/**
 * - `concrete`: a thing, place or event that the symbol shows.
 * - `action`: an action, a feeling or a person who is present.
 * - `ambiguous`: a word with several senses. Each symbol is one sense, and the surrounding text selects among them.
 * - `generic`: a word that most pages contain, used when there is nothing better.
 */
export const TERM_KINDS = ['concrete', 'action', 'ambiguous', 'generic'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/**
 * A key lists symbol ids separated by spaces, best first. Its value lists terms separated by commas.
 * `TermIndex` describes how a term matches.
 */
export type Vocabulary = Partial<Record<TermKind, Record<string, string>>>;
