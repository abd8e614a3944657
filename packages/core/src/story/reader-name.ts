import { COMMON_WORD_NAMES, NAME_PARTICLES, WORDS_ENDING_IN_S } from './reader-name-words.ts';

export const READER_NAME_PLACEHOLDER = '[name]';

const PLACEHOLDER_VARIANTS = /\[ ?name ?\]/gi;

// U+1160 to U+11FF are the vowels and final consonants of a decomposed Hangul syllable.
const CHARACTER_WITH_MARKS = /[^][\p{M}\u1160-\u11ff]*/gu;
// Latin accents, Hebrew and Arabic vowel points, and invisible formatting. Indic vowel signs distinguish names.
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655\p{Cf}]/gu;
const BASE_CHARACTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  ʻ: "'",
};

// These scripts write a name and its neighbouring word or particle without a space.
const UNSPACED_SCRIPT =
  '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}]';
const UNSPACED_NAME = new RegExp(`^${UNSPACED_SCRIPT}`, 'u');
const WORD_CHARACTER = `(?!${UNSPACED_SCRIPT})[\\p{L}\\p{M}]`;
// Hebrew and Arabic attach "and", "to" and "with" to the name.
const WORD_START = `(?<=(?<!${WORD_CHARACTER})[ובלמשوفبل]{0,2})`;
const WORD_END = `(?=(s?)(?!${WORD_CHARACTER}|'t\\b))`;

/** Initials ("a.j") or a word ("d'andre"). */
const NAME_PART = /(?:\p{L}\. ?)+\p{L}(?!\p{L})|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:'\p{L}+)*/gu;
/** A family name and a two-character given name, written without a space. */
const CJK_FULL_NAME = /^[\p{sc=Han}\p{sc=Hangul}]{3,4}$/u;
/** "may i play?" */
const MODAL_QUESTION = /^(?:may|will) (?:i|we|you|he|she|they|it|there|the|my)\b[^.!,]*\?/;
const CLAUSE_START = /(?:^|[.!?,] |\n|\b(?:when|if|then|because) )$/;
/** "max hates" */
const PERSON_PREDICATE = /^\w+ (?:is|has|hates|likes|loves|needs|wants|gets|goes|sits|feels|cries|doesn'?t)\b/;
/** "my name is max", "taking lily" */
const PERSON_INTRODUCTION = /\b(?:name is|named|i am|i'm|takes?|taking|helps?|helping|bring|bringing) $/;
/** "my son max", "mom and jack" */
const RELATION = /\b(?:son|daughter|brother|sister|student|(?:mom|mum|dad|me) and) $/;
/** "my son will sit" */
const MODAL_VERB = /^(?:will|may|can) \w/;
const CONTEXT_LENGTH = 120;

interface FoldedText {
  text: string;
  /** For each code unit of `text`, the index of its character in the source. */
  sourceIndexes: number[];
}

/** Removes letter case and accents. */
function foldText(source: string): FoldedText {
  let text = '';
  const sourceIndexes: number[] = [];
  for (const match of source.matchAll(CHARACTER_WITH_MARKS)) {
    const character = match[0].normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '').normalize('NFC');
    text += BASE_CHARACTERS[character] ?? character;
    while (sourceIndexes.length < text.length) {
      sourceIndexes.push(match.index);
    }
  }
  return { text, sourceIndexes };
}

/** `namePart` holds only letters, digits, apostrophes and the periods of initials, so it needs no escaping. */
function buildPartPattern(namePart: string): string {
  if (!namePart.includes('.') && !/^[a-z]{2}$/.test(namePart)) {
    return namePart.replaceAll("'", "'?");
  }
  const initials = [...namePart.replace(/[. ]/g, '')];
  return `(?:${initials.join('\\.')}\\.?|${initials.join('\\. ')}\\.|${initials.join('')})`;
}

function isIdentifyingPart(namePart: string, partIndex: number): boolean {
  if (namePart.length === 1) {
    return UNSPACED_NAME.test(namePart);
  }
  return partIndex === 0 || !NAME_PARTICLES.has(namePart);
}

/** Matches the full name or one of its parts. Group 1 is a possessive "s" that follows without an apostrophe. */
function buildNamePattern(nameParts: string[]): RegExp {
  const fullName = nameParts.map(buildPartPattern).join('[ \\t\\p{Pd}・·]{0,3}');
  const variants = [fullName, ...nameParts.filter(isIdentifyingPart).map(buildPartPattern)];
  if (CJK_FULL_NAME.test(fullName)) {
    variants.push(fullName.slice(-2));
  }
  const anyVariant = `(?:${variants.join('|')})`;
  const wholeWord = `${WORD_START}${anyVariant}(?:\\p{Pd}${anyVariant})?${WORD_END}`;
  return new RegExp([wholeWord, ...variants.filter((variant) => UNSPACED_NAME.test(variant))].join('|'), 'gu');
}

function isPersonReference(textBefore: string, textFromWord: string): boolean {
  const isWholeText = textBefore === '' && /^\w+\W*$/.test(textFromWord);
  const isSubject = CLAUSE_START.test(textBefore) && PERSON_PREDICATE.test(textFromWord);
  const isOwner = /^\w+'s /.test(textFromWord) && !/\b(?:the|an?|my) (?:\w+ )?$/.test(textBefore);
  const isRelative = RELATION.test(textBefore) && !MODAL_VERB.test(textFromWord);
  return isWholeText || isSubject || isOwner || isRelative || PERSON_INTRODUCTION.test(textBefore);
}

function isOrdinaryWord(sourceWord: string, match: RegExpExecArray): boolean {
  const [foldedWord, possessiveSuffix] = match;
  if (possessiveSuffix) {
    return foldedWord.length < 3 || COMMON_WORD_NAMES.has(foldedWord) || WORDS_ENDING_IN_S.has(`${foldedWord}s`);
  }
  const textBefore = match.input.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const textFromWord = match.input.slice(match.index, match.index + CONTEXT_LENGTH);
  const opensQuestion = /(?:^|[^\w ] ?)$/.test(textBefore) && MODAL_QUESTION.test(textFromWord);
  return (COMMON_WORD_NAMES.has(sourceWord) && !isPersonReference(textBefore, textFromWord)) || opensQuestion;
}

/**
 * Replaces `readerName` and each of its parts with the placeholder: whole words, in any letter case, with or without
 * accents. A name that is also a common word is kept where it opens a question ("May I play?") and in lower case,
 * unless it is plainly a person there ("max hates noise").
 */
export function maskReaderName(text: string, readerName: string): string {
  const nameParts = foldText(readerName).text.match(NAME_PART);
  if (!nameParts) {
    return text;
  }
  const folded = foldText(text);
  let maskedText = '';
  let copiedLength = 0;
  for (const match of folded.text.matchAll(buildNamePattern(nameParts))) {
    const startIndex = folded.sourceIndexes[match.index] ?? text.length;
    const endIndex = folded.sourceIndexes[match.index + match[0].length] ?? text.length;
    if (!isOrdinaryWord(text.slice(startIndex, endIndex), match)) {
      maskedText += text.slice(copiedLength, startIndex) + READER_NAME_PLACEHOLDER;
      copiedLength = endIndex;
    }
  }
  return maskedText + text.slice(copiedLength);
}

/** Restores the name. With a blank `readerName` the placeholder is kept, so that no sentence loses a word. */
export function unmaskReaderName(text: string, readerName: string): string {
  const name = readerName.trim();
  // A replacer function, because `$` is special in a replacement string.
  return name === '' ? text : text.replace(PLACEHOLDER_VARIANTS, () => name);
}
