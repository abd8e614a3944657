import { isPluralNoun } from '../../sentences/clauses.ts';
import { DETERMINERS, PREPOSITIONS } from '../../sentences/function-words.ts';
import { findBaseForm, isBaseVerb } from '../../sentences/verbs.ts';
import { findDeterminer, isKnownNoun, isModifier } from './nouns.ts';
import { isFunctionWord, isVerbForm, THIRD_PERSON } from './word-classes.ts';

/** A determiner would change the meaning of "shake hands" or "by bus". */
const FIXED_PHRASE =
  /^(?:(?:shak|hold|join)\w* hands|mov\w+ house|by (?:bus|car|train|plane|boat|bike|taxi)|on (?:vacation|holiday))$/;

/** Returns the determiner for the noun phrase that opens `words`, if it needs one and its last word is certain. */
function findMissingDeterminer(words: string[]): string | undefined {
  if (words[0] === 'first' && /^(?:day|time|night|week)$/.test(words[1] ?? '')) {
    return 'my';
  }
  // "5 minute warning"
  if (/^(?:\d+|two|five|ten)$/.test(words[0] ?? '') && words[1] === 'minute' && isKnownNoun(words[2] ?? '')) {
    return 'a';
  }
  const endIndex = words.findIndex((word) => !isModifier(word) && !isKnownNoun(word));
  const phrase = endIndex === -1 ? words : words.slice(0, endIndex);
  const nextWord = words[phrase.length] ?? ',';
  if (/['’]s$/.test(nextWord)) {
    return findDeterminer(nextWord.slice(0, -2));
  }
  const headNoun = phrase.at(-1) ?? '';
  const isPredicate = findBaseForm(nextWord) !== null && !isModifier(headNoun) && !isKnownNoun(nextWord.slice(0, -1));
  if (!isFunctionWord(nextWord) && !isPredicate && /\w/.test(nextWord) && !/^(?:cut|\w+ed)$/.test(nextWord)) {
    return undefined;
  }
  const isNewThing = phrase[0] === 'new' && isKnownNoun(headNoun);
  if (isNewThing) {
    return isPluralNoun(headNoun) ? undefined : 'a';
  }
  const determiner = findDeterminer(headNoun);
  if (determiner && /^(?:first|favou?rite)$/.test(phrase[0] ?? '')) {
    return 'my';
  }
  return determiner === 'a' && /^[aeiox]/.test(phrase[0] ?? '') ? 'an' : determiner;
}

function canPrecedeNounPhrase(word: string | undefined, previousWord: string): boolean {
  if (word === undefined || PREPOSITIONS.has(word) || ['up', 'off', 'down'].includes(word)) {
    return true;
  }
  if (/^(?:gets|goes|turns|looks|feels|sounds)$/.test(word)) {
    return false;
  }
  if (word === 'and') {
    return isKnownNoun(previousWord) || isPluralNoun(previousWord);
  }
  return (
    isVerbForm(word) && !isModifier(word) && !DETERMINERS.has(previousWord) && (!isKnownNoun(word) || word === 'visit')
  );
}

/** Restores the determiners of note-style text: "dentist counts teeth" becomes "the dentist counts my teeth". */
export function insertDeterminers(fragment: string): string {
  const tokens = fragment.split(/(?=[ ,])/);
  const words = tokens.map((token) => token.trim());
  // "My" would be wrong in "she opens mouth".
  const isThirdPerson = THIRD_PERSON.test(fragment);
  return tokens
    .map((token, index) => {
      const opensPhrase = canPrecedeNounPhrase(words[index - 1], words[index - 2] ?? '');
      const isSecondAction = words[index - 1] === 'and' && isBaseVerb(words[index] ?? '');
      const isFixedPhrase = FIXED_PHRASE.test(`${words[index - 1]} ${words[index]}`);
      const determiner =
        opensPhrase && !isSecondAction && !isFixedPhrase ? findMissingDeterminer(words.slice(index)) : undefined;
      return determiner && !(determiner === 'my' && isThirdPerson) ? token.replace(/^ ?/, `$&${determiner} `) : token;
    })
    .join('');
}
