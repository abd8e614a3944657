import { FEELING } from '../../sentences/feeling-words.ts';
import {
  DETERMINERS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../sentences/function-words.ts';
import { findBaseForm, isAuxiliary, isBaseVerb, isGerund } from '../../sentences/verbs.ts';
import { createWordSet } from '../../sentences/words.ts';
import { isKnownNoun, isModifier } from './nouns.ts';

export const THIRD_PERSON = /\b(?:he|she|him|his|her)\b|\[name\]/i;

const FEELING_WORD = new RegExp(`^${FEELING}$`);
const OTHER_COMMON_WORDS = createWordSet(`
  and or but not then sometimes maybe too very just only everyone everybody someone somebody something nobody
`);

export function isFunctionWord(word: string): boolean {
  const wordSets = [DETERMINERS, PARTICLES, PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS, OTHER_COMMON_WORDS];
  return isAuxiliary(word) || wordSets.some((wordSet) => wordSet.has(word));
}

export function isVerbForm(word: string): boolean {
  return isBaseVerb(word) || isGerund(word) || findBaseForm(word) !== null;
}

/** Whether the lower-case `word` is a known verb, noun or adjective, and so probably not a name. */
export function isCommonWord(word: string): boolean {
  return (
    isVerbForm(word) ||
    isModifier(word) ||
    isKnownNoun(word) ||
    isKnownNoun(word.replace(/s$/, '')) ||
    FEELING_WORD.test(word)
  );
}
