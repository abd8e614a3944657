import { deburr } from 'es-toolkit';
import { createWordSet } from '../sentences/words.ts';
import type { StoryAnswers } from '../story/answers-schema.ts';

export interface TextSegment {
  text: string;
  isPersonal: boolean;
}

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
/** Includes the "s" of a possessive and the word of the reader name placeholder. */
const IMPERSONAL_WORDS = createWordSet(`
  a an and at by for from her his i in is me my name near of on or our s the their to we with
`);
// A script without letter case may have no spaces either, so its words match anywhere.
const WORD_CHARACTER = '[\\p{Lu}\\p{Ll}\\p{N}]';

/** The words of the answers about people and the place, with and without their accents. */
export function listPersonalWords({ people, place }: Pick<StoryAnswers, 'people' | 'place'>): string[] {
  const words = [...people, place].join(' ').match(WORD) ?? [];
  return words
    .filter((word) => !IMPERSONAL_WORDS.has(word.toLowerCase()))
    .flatMap((word) => [word.normalize('NFC'), word.normalize('NFD'), deburr(word)]);
}

/** Splits `text` at each run of `personalWords`, in any letter case. The segments join to `text`. */
export function splitPersonalDetails(text: string, personalWords: string[]): TextSegment[] {
  if (personalWords.length === 0) {
    return [{ text, isPersonal: false }];
  }
  const word = `(?<!${WORD_CHARACTER})(?:${personalWords.join('|')})(?!${WORD_CHARACTER})`;
  // With one capturing group, `split` puts the matches at the odd indexes.
  return text
    .split(new RegExp(`(${word}(?:\\.?[ -]${word})*)`, 'iu'))
    .map((segmentText, segmentIndex) => ({ text: segmentText, isPersonal: segmentIndex % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
